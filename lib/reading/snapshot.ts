import type { SpokenCommand } from '@/lib/follow/alignment'

export type ReadingState = 'idle' | 'running' | 'paused' | 'finished'

export type ReadingSnapshot = {
  state: ReadingState
  /** A UTF-16 offset, just after the furthest that the reader has got. */
  cursor: number
  sentenceIndex: number
  /** Sentence mode's progress toward moving on, from 0 to 1. */
  progress: number
  offer: number | null
  /** A UTF-16 offset, just after where the reader is now. Unlike the cursor, it also goes back. */
  view: number
  brightSentence: number
  /** Whether the reader has fallen silent in mid-sentence. */
  isStalled: boolean
  /** The last spoken command that was taken; a new object each time. */
  command: { kind: SpokenCommand } | null
  finishedBy: 'end' | 'button' | null
}

export const IDLE_SNAPSHOT: ReadingSnapshot = {
  state: 'idle',
  cursor: 0,
  sentenceIndex: 0,
  progress: 0,
  offer: null,
  view: 0,
  brightSentence: 0,
  isStalled: false,
  command: null,
  finishedBy: null,
}
