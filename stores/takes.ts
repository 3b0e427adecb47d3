import { createStoredList, newestFirst } from './persist'
import { takeRecords } from '@/db/takes'
import type { FileRef } from '@/device/files/contract'
import type { VideoTake } from '@/lib/model'

export type KeptTake = VideoTake & { fileName: string }

export const takes = createStoredList(takeRecords, newestFirst)

export function isKept(take: VideoTake): take is KeptTake {
  return take.state !== 'recording' && take.fileName !== null
}

export function takeFile({ fileName }: KeptTake): FileRef {
  return { folder: 'takes', name: fileName }
}
