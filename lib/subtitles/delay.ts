import type { Heard } from './timing'
import { countBelow } from '@/lib/collections'

/** From a word's end to its result, where there is no level to learn it from. */
const DEFAULT_DELAY_MS = 500

type Onset = { atMs: number; quietMs: number }

const [LEAST_DELAY_MS, MOST_DELAY_MS, STEP_MS] = [-1000, 2600, 25]
/** Sound is speech within this much of the loudest lately, and above the middle of the range. */
const SPEECH_RANGE_DB = 20
const LEAST_RANGE_DB = 10
const RECENT_LEVELS = 100
const KEPT_LEVELS = 1200
const KEPT_ONSETS = 200
const LEAST_QUIET_MS = 150
/** A click, a knock or a ticking clock is over sooner. */
const LEAST_SOUND_MS = 270
const TELLING_QUIET_MS = 1000
const LEAST_REST_MS = 300
const NEAR_MS = 300
const MEMORY = 0.95

/** Learns how late results come, by holding their pauses against those in the microphone's level. */
export class Delay {
  ms = DEFAULT_DELAY_MS
  private levels: number[] = []
  private times: number[] = []
  private scanned = 0
  /** The latest unbroken sound, and the end of the last one that was long enough to be speech. */
  private sound = { startMs: -Infinity, endMs: -Infinity }
  private spokenUntil = -Infinity
  private onsets: Onset[] = []
  private readonly votes = new Float32Array((MOST_DELAY_MS - LEAST_DELAY_MS) / STEP_MS)

  level(db: number, atMs: number): void {
    this.levels.push(db)
    this.times.push(atMs)
    if (this.levels.length < 2 * KEPT_LEVELS) return
    this.levels = this.levels.slice(KEPT_LEVELS)
    this.times = this.times.slice(KEPT_LEVELS)
    this.scanned = Math.max(0, this.scanned - KEPT_LEVELS)
  }

  /** Each word after a pause votes for every delay that would put it where a sound began. */
  learn(heard: Heard[]): void {
    this.findOnsets()
    if (this.onsets.length === 0) return
    const { votes } = this
    for (const { startMs, slackMs, restMs } of heard) {
      if (restMs < LEAST_REST_MS) continue
      const width = NEAR_MS + slackMs
      for (let at = 0; at < votes.length; at++) votes[at] *= MEMORY
      for (const onset of this.onsetsBetween(startMs - MOST_DELAY_MS, startMs - LEAST_DELAY_MS)) {
        const weight = Math.min(onset.quietMs, restMs, TELLING_QUIET_MS) / width
        for (let at = 0; at < votes.length; at++) {
          const off = (LEAST_DELAY_MS + at * STEP_MS - (startMs - onset.atMs)) / width
          if (Math.abs(off) < 1) votes[at] += weight * (1 - off * off)
        }
      }
    }
    let most = 0
    votes.forEach((vote, at) => {
      const ms = LEAST_DELAY_MS + at * STEP_MS
      // Of two delays that fit alike, the one nearer the usual is likelier.
      const support = vote / (1 + Math.abs(ms - DEFAULT_DELAY_MS) / MOST_DELAY_MS)
      if (support > most) [most, this.ms] = [support, ms]
    })
  }

  /** When a word that follows a pause began: as the sound did, if one began about then. */
  startOf({ startMs, slackMs }: Pick<Heard, 'startMs' | 'slackMs'>): number {
    const width = NEAR_MS + slackMs
    let [best, most] = [startMs, 0]
    for (const { atMs, quietMs } of this.onsetsBetween(startMs - width, startMs + width)) {
      const fit = Math.min(quietMs, TELLING_QUIET_MS) * (1 - Math.abs(atMs - startMs) / width)
      if (fit > most) [best, most] = [atMs, fit]
    }
    return best
  }

  private onsetsBetween(fromMs: number, toMs: number): Onset[] {
    const { onsets } = this
    const below = (ms: number): number => countBelow(onsets.length, (at) => onsets[at].atMs, ms)
    return onsets.slice(below(fromMs), below(toMs))
  }

  /** This waits for a result, because only then do the levels surely hold speech to measure by. */
  private findOnsets(): void {
    const { levels, times, scanned } = this
    const from = Math.max(0, Math.min(scanned, levels.length - RECENT_LEVELS))
    const sorted = Float32Array.from(levels.slice(from)).sort()
    const [floor, peak] = [sorted[sorted.length >> 5], sorted[sorted.length - 3]]
    if (!(peak - floor >= LEAST_RANGE_DB)) return
    const threshold = peak - Math.min(SPEECH_RANGE_DB, (peak - floor) / 2)
    const quietFrom = times[0] - (levels[0] < threshold ? LEAST_QUIET_MS : 0)
    for (let at = Math.max(1, scanned); at < levels.length; at++) {
      if (levels[at] < threshold) continue
      // A level tells of the time since the one before it.
      const atMs = Math.max(times[at - 1], times[at] - LEAST_QUIET_MS)
      if (atMs - this.sound.endMs >= LEAST_QUIET_MS) this.sound.startMs = atMs
      this.sound.endMs = times[at]
      const { startMs, endMs } = this.sound
      if (endMs - startMs < LEAST_SOUND_MS) continue
      const quietMs = startMs - Math.max(this.spokenUntil, quietFrom)
      if (quietMs >= LEAST_QUIET_MS) this.onsets.push({ atMs: startMs, quietMs })
      this.spokenUntil = endMs
    }
    this.scanned = levels.length
    this.onsets = this.onsets.slice(-KEPT_ONSETS)
  }
}
