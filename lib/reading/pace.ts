import { spokenLength, type ParsedScript } from '@/lib/script/parse'

/** Beats a minute: 220 Chinese characters, or about 147 English words. */
export const DEFAULT_PACE = 220

/** A longer rest is a stop, and a longer step a skip. Neither says how fast the reader reads. */
const MAX_REST_MS = 4000
const MAX_STEP_BEATS = 20
const MIN_SAMPLE_MS = 10_000
/** A reading this long counts as much as all the earlier ones. */
const EQUAL_WEIGHT_MS = 60_000

/** Measures how fast the reader moves through a script, breaths and short rests included. */
export class PaceMeter {
  private last: { position: number; at: number } | null = null
  private beats = 0
  private ms = 0

  heardAt(script: ParsedScript, position: number, at: number): void {
    const { last } = this
    if (position === last?.position) return
    this.last = { position, at }
    if (!last || position < last.position || at - last.at > MAX_REST_MS) return
    const beats = spokenLength(script, last.position, position)
    if (beats > MAX_STEP_BEATS) return
    this.beats += beats
    this.ms += at - last.at
  }

  /** Folds what was measured into the pace so far, and starts afresh. Null until there is enough. */
  take(before: number | undefined): number | null {
    this.last = null
    if (this.ms < MIN_SAMPLE_MS || this.beats === 0) return null
    const measured = (this.beats / this.ms) * 60_000
    const weight = before === undefined ? 1 : this.ms / (this.ms + EQUAL_WEIGHT_MS)
    this.beats = this.ms = 0
    return measured * weight + (before ?? 0) * (1 - weight)
  }
}
