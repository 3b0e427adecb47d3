import { extendChains, originAt, rate, type Link } from './chains'
import type { Unit } from './language'
import { findMatches, HEARD_MEMORY } from './matches'
import { scopeAround } from './scope'
import type { ScriptIndex, Wordings } from './script-index'
import type { Token } from '@/lib/script/tokens'
import { EMPTY_TRANSCRIPT, restatedCount, revise } from '@/lib/speech/transcript'

const LONG_RESULT = 32
const PLAIN_RULE_TOKENS = 12

/** Aligns the current utterance with the script, redoing only the tokens that a result changes. */
export class Aligner {
  transcript = EMPTY_TRANSCRIPT
  /** The start of the utterance, when it was heard before a reset and must not count. */
  private spent: Token[] = []
  private spentCount = 0
  private heard: Unit[] = []
  private carried = 0
  private closedCount = 0
  /** The links after each counted token of the utterance, from none. */
  private history: Link[][] = [[originAt(0, 0)]]

  constructor(private readonly index: ScriptIndex) {}

  /** Returns the likeliest accounts of where the reader is, best first. */
  align(text: string, corrections: Wordings, cursor: number): Link[] {
    const next = revise(this.transcript, text)
    const { tokens } = next
    const spentCount = restatedCount(this.spent, tokens)
    if (spentCount === 0) this.spent = []
    const shared = spentCount === this.spentCount ? Math.max(0, next.shared - spentCount) : 0
    this.transcript = next
    this.spentCount = spentCount
    this.history.length = shared + 1
    this.heard.length = this.carried + shared

    for (let at = shared; spentCount + at < tokens.length; at++) {
      this.heard.push(this.index.language.unitOf(tokens[spentCount + at]))
      // A long result can carry the reader out of the cursor's window before the cursor moves.
      const links = this.history[at]
      const centre = at - shared > LONG_RESULT ? links[0].position : cursor
      const scope = scopeAround(centre, links, this.closedCount + at)
      const matches = findMatches(this.index, corrections, this.heard, scope)
      this.history.push(
        extendChains(this.index, links, matches, {
          heardCount: this.closedCount + at + 1,
          pausedAt: this.closedCount,
          cursor,
        })
      )
    }
    return rate(this.history[this.history.length - 1], this.closedCount + this.history.length - 1)
  }

  /** Notes the utterance without aligning it. */
  overhear(text: string, position: number): void {
    this.transcript = revise(this.transcript, text)
    this.reset(position)
  }

  /** Starts again from a position, and discounts all that has been heard. */
  reset(position: number): void {
    this.spent = this.transcript.tokens
    this.spentCount = this.spent.length
    this.heard = []
    this.carried = 0
    this.closedCount += this.history.length
    this.history = [[originAt(position, this.closedCount)]]
  }

  close(): void {
    this.closedCount += this.history.length - 1
    this.history = this.history.slice(-1)
    this.heard = this.heard.slice(-HEARD_MEMORY)
    this.carried = this.heard.length
    this.transcript = EMPTY_TRANSCRIPT
    this.spent = []
    this.spentCount = 0
  }

  /** Whether a short utterance is word for word the text before `end`, and unlike that at `rival`. */
  isVerbatim(end: number, rival: number): boolean {
    const count = this.heard.length - this.carried
    if (count < 2 || count > PLAIN_RULE_TOKENS) return false
    const said = this.heard.slice(this.carried)
    const fitting = (from: number): number =>
      said.filter(({ key }, at) => key === this.index.units[from + at]?.key).length
    return fitting(end - count) === count && fitting(rival) * 2 < count
  }

  /** Where a link's match ends among the utterance's tokens; zero or less for earlier ones. */
  endOf(link: Link): number {
    const counted = link.heardCount - this.closedCount
    return counted > 0 ? counted + this.spentCount : 0
  }
}
