import { create } from 'zustand'
import { persist } from './persist'
import { referenceAudioRecord, unfinishedAudioRecord } from '@/db/reference-audio'
import type { FileRef } from '@/device/files/contract'
import type { AudioPart, ReferenceAudio, UnfinishedAudio } from '@/lib/model'

type StoredAudio = { saved: ReferenceAudio | null; unfinished: UnfinishedAudio | null }

export const useReferenceAudio = create<StoredAudio>(() => ({ saved: null, unfinished: null }))

export async function loadReferenceAudio(): Promise<number> {
  const [saved, unfinished] = await Promise.all([
    referenceAudioRecord.load(),
    unfinishedAudioRecord.load(),
  ])
  useReferenceAudio.setState({ saved: saved.value, unfinished: unfinished.value })
  return saved.unreadable + unfinished.unreadable
}

/** `onStored` runs only once the record is written, which may be at a later try. */
export function saveReferenceAudio(
  saved: ReferenceAudio | null,
  onStored?: () => Promise<unknown>
): Promise<boolean> {
  useReferenceAudio.setState({ saved })
  return persist('reference-audio', async () => {
    await referenceAudioRecord.save(saved)
    await onStored?.()
  })
}

export function saveUnfinishedAudio(unfinished: UnfinishedAudio | null): Promise<boolean> {
  useReferenceAudio.setState({ unfinished })
  return persist('unfinished-audio', () => unfinishedAudioRecord.save(unfinished))
}

export function audioFile({ fileName }: AudioPart): FileRef {
  return { folder: 'audio', name: fileName }
}
