import type { ScriptIndex } from './script-index'
import type { Token } from '@/lib/script/tokens'
import { beatsOf, isAfterRest, paceAfter, USUAL_PACE } from '@/lib/speech/pace'

/** How many tokens were heard before a pause, and how clearly pauses showed by then. */
export type Pause = { heardCount: number; clarity: number }

/** The running share of results that came after a pause, and how many it rests on. */
type Share = { mean: number; count: number }

const MEMORY = 40

/** Hears the reader's pauses in the times at which results come, and learns how much they tell. */
export class Pauses {
  private pace = USUAL_PACE
  private grewAt = -Infinity
  private readonly atSentenceEnds: Share = { mean: 0.5, count: 2 }
  private readonly inClauses: Share = { mean: 0.2, count: 4 }

  constructor(private readonly index: ScriptIndex) {}

  /** From 0 to 1. It is low where results come unevenly, or the reader runs sentences together. */
  get clarity(): number {
    return Math.max(0, this.atSentenceEnds.mean - this.inClauses.mean)
  }

  /** Whether a pause came before these new tokens. `position` is where the reader was, if that is sure. */
  hear(added: Token[], nowMs: number, opensUtterance: boolean, position: number | null): boolean {
    const beats = added.reduce((sum, token) => sum + beatsOf(token), 0)
    const ms = nowMs - this.grewAt
    const hasPaused = opensUtterance || isAfterRest(this.pace, ms, beats)
    this.grewAt = nowMs
    this.pace = paceAfter(this.pace, ms, beats)
    const share = position === null ? null : this.shareAt(position)
    if (share) share.mean += (Number(hasPaused) - share.mean) / Math.min(MEMORY, ++share.count)
    return hasPaused
  }

  private shareAt(position: number): Share | null {
    if (this.index.unreadAt[position] === 0) return this.atSentenceEnds
    return this.index.opensClause[position] ? null : this.inClauses
  }
}
