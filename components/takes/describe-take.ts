import { formatBytes, formatClock, formatDate } from '@/lib/format'
import type { VideoTake } from '@/lib/model'

export function describeTake({ durationMs, bytes, createdAt }: VideoTake): string {
  const duration = durationMs === null ? [] : [formatClock(durationMs)]
  return [...duration, formatBytes(bytes), formatDate(createdAt)].join(' · ')
}
