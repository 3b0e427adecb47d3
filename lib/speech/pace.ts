import type { Token } from '@/lib/script/tokens'

/** Running sums of the time and the beats between results that followed each other closely. */
export type Pace = { ms: number; beats: number }

export const USUAL_PACE: Pace = { ms: 2400, beats: 10 }

/** A rest this long is the reader's, and no jitter in the results. */
export const REST_MS = 250

const BEATS_PER_WORD = 1.4
const MEMORY_BEATS = 30

export function beatsOf({ isWord }: Token): number {
  return isWord ? BEATS_PER_WORD : 1
}

export function msToSay(pace: Pace, beats: number): number {
  return (beats * pace.ms) / pace.beats
}

/** Takes in a result that brought `beats`, `ms` after the one before, unless the reader rested. */
export function paceAfter(pace: Pace, ms: number, beats: number): Pace {
  if (isAfterRest(pace, ms, beats)) return pace
  const kept = Math.min(1, MEMORY_BEATS / pace.beats)
  return { ms: pace.ms * kept + ms, beats: pace.beats * kept + beats }
}

export function isAfterRest(pace: Pace, ms: number, beats: number): boolean {
  return ms - msToSay(pace, beats) >= REST_MS
}
