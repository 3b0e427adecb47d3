import { clamp } from '@/lib/collections'

/** Clock times in the life of one video file. */
export type FileTimes = {
  calledAt: number
  /** Only a browser tells. */
  firstFrameAt: number | null
  firstBytesAt: number | null
  /** When the first stop was sent or, without one, when the camera answered. */
  endedAt: number
}

const LEEWAY_MS = 1000

/** The clock time of the video's first frame. Phones do not report it, so it is worked back. */
export function videoZero(times: FileTimes, durationMs: number | null, isClean: boolean): number {
  const { calledAt, firstFrameAt, firstBytesAt, endedAt } = times
  if (firstFrameAt !== null) return firstFrameAt
  const fallback = firstBytesAt ?? calledAt
  if (durationMs === null) return fallback
  // An interrupted file may have ended well before the app heard of it, which makes this too late.
  const latest = isClean ? fallback + LEEWAY_MS : fallback
  const zero = endedAt - durationMs
  // A file runs a few frames past the stop call, which puts the estimate just before the start.
  return zero >= calledAt - LEEWAY_MS && zero <= latest ? clamp(zero, calledAt, latest) : fallback
}
