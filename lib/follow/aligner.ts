import type { AlignedMatch, Alignment } from './alignment'
import { extendChains, rate } from './chains'
import type { Unit } from './language'
import { originAt, type Link } from './link'
import { findMatches } from './matches'
import { Pauses, type Pause } from './pauses'
import { isSettled } from './scope'
import type { ScriptIndex, Wordings } from './script-index'
import type { Token } from '@/lib/script/tokens'
import { EMPTY_TRANSCRIPT, restatedCount, revise } from '@/lib/speech/transcript'

/** A wording or a correction may begin in an earlier utterance. */
const HEARD_MEMORY = 100
const KEPT_LINKS = 64
const PLAIN_RULE_TOKENS = 12

/** After `count` tokens of the utterance, the reader was put at `position`. */
type Restart = { count: number; position: number }

/** Aligns one utterance with the script, redoing only the tokens that a result changes. */
export class Aligner {
  transcript = EMPTY_TRANSCRIPT
  private restarts: Restart[] = []
  /** The tokens before the last restart, to find it again when the recogniser revises them. */
  private spent: Token[] = []
  private readonly carried: number
  /** The links after each token of the utterance, from none. */
  private readonly history: Link[][]
  /** For each token of the utterance, the last pause before it. */
  private readonly lastPauses: Pause[] = []

  /** `links` and `heard` are what the `closedCount` tokens of earlier utterances left. */
  constructor(
    private readonly index: ScriptIndex,
    links = [originAt(0, 0)],
    private readonly heard: Unit[] = [],
    private readonly closedCount = 0,
    private readonly pauses = new Pauses(index)
  ) {
    this.history = [links]
    this.carried = heard.length
  }

  /** Tokens heard since the reading began. */
  get heardCount(): number {
    return this.closedCount + this.transcript.tokens.length
  }

  /** Returns the likeliest accounts of where the reader is, best first. */
  align(text: string, corrections: Wordings, nowMs: number): Link[] {
    const next = revise(this.transcript, text)
    const { tokens } = next
    this.notePause(tokens, nowMs)
    const shared = Math.min(next.shared, this.relocateRestart(tokens))
    this.transcript = next
    this.alignFrom(shared, corrections)
    return rate(this.index, this.linksAfter(tokens.length), this.heardCount)
  }

  /** Starts again from a position. What has been heard keeps its matches, but leads nowhere. */
  restartAt(position: number): void {
    this.spent = this.transcript.tokens
    const count = this.spent.length
    this.restarts = [...this.restarts.filter((other) => other.count < count), { count, position }]
  }

  /** Moves the last restart to after all that has been heard, which was said before it. */
  postponeRestart(position: number, corrections: Wordings): void {
    const last = this.restarts.pop()
    if (last) this.alignFrom(last.count, corrections)
    this.restartAt(position)
  }

  /** The aligner of the utterance after this one. */
  next(): Aligner {
    const count = this.transcript.tokens.length
    const heard = this.heard.slice(-HEARD_MEMORY)
    this.forgetOldLinks()
    return new Aligner(
      this.index,
      this.linksAfter(count),
      heard,
      this.closedCount + count,
      this.pauses
    )
  }

  /** The best chain's matches that end after `heardFrom` tokens of the utterance. */
  trace(heardFrom: number): Omit<Alignment, 'command'> {
    const { text, tokens } = this.transcript
    const bestAfter = (count: number): Link =>
      rate(this.index, this.history[count], this.closedCount + count)[0]
    const matches: AlignedMatch[] = []
    let link = bestAfter(tokens.length)
    for (let heardTo; (heardTo = link.heardCount - this.closedCount) > heardFrom;) {
      if (!link.previous && heardTo <= 0) break
      if (link.match) {
        const { from, to, kind, length } = link.match
        matches.push({ heardFrom: heardTo - length, heardTo, from, to, kind, inStep: link.inStep })
      }
      link = link.previous ?? bestAfter(heardTo)
    }
    return { text, tokens, matches: matches.reverse(), before: link.position }
  }

  /** Where a short utterance begins, if it is word for word the text before `end`, and unlike that at `rival`. */
  verbatimFrom(end: number, rival: number): number | null {
    const from = this.carried + (this.restarts.at(-1)?.count ?? 0)
    const count = this.heard.length - from
    if (count < 2 || count > PLAIN_RULE_TOKENS) return null
    const said = this.heard.slice(from)
    const fitting = (from: number): number =>
      said.filter(({ key }, at) => key === this.index.units[from + at]?.key).length
    return fitting(end - count) === count && fitting(rival) * 2 < count ? end - count : null
  }

  /** Where a link's match ends among the utterance's tokens; zero for earlier ones. */
  endOf(link: Link): number {
    return Math.max(0, link.heardCount - this.closedCount)
  }

  private notePause(tokens: Token[], nowMs: number): void {
    const count = this.transcript.tokens.length
    if (tokens.length <= count) return
    const [best] = this.linksAfter(count)
    const position = isSettled(best, this.heardCount) ? best.position : null
    const hasPaused = this.pauses.hear(tokens.slice(count), nowMs, count === 0, position)
    const pause = { heardCount: this.heardCount, clarity: this.pauses.clarity }
    this.lastPauses.length = tokens.length
    this.lastPauses.fill(hasPaused ? pause : this.lastPauses[count - 1], count)
  }

  private alignFrom(shared: number, corrections: Wordings): void {
    const { index, heard, history, closedCount } = this
    const { tokens } = this.transcript
    history.length = shared + 1
    heard.length = this.carried + shared
    for (let at = shared; at < tokens.length; at++) {
      const heardBefore = closedCount + at
      const links = rate(index, this.linksAfter(at), heardBefore)
      heard.push(index.language.unitOf(tokens[at]))
      const matches = findMatches(index, corrections, heard, links, heardBefore)
      const moment = { heardCount: heardBefore + 1, pause: this.lastPauses[at] }
      history.push(extendChains(index, links, matches, moment))
    }
  }

  /** Cuts the chains, so that an hour of reading holds no more memory than a minute. */
  private forgetOldLinks(): void {
    for (let link of this.history[0]) {
      for (let kept = 0; link.previous && kept < KEPT_LINKS; kept++) link = link.previous
      link.previous = null
    }
  }

  private linksAfter(count: number): Link[] {
    const restart = this.restarts.findLast((other) => other.count === count)
    const links = this.history[count]
    return restart ? [originAt(restart.position, this.closedCount + count, links[0])] : links
  }

  /** Returns how many leading tokens keep their links. */
  private relocateRestart(tokens: Token[]): number {
    const last = this.restarts.at(-1)
    if (!last) return Infinity
    const count = restatedCount(this.spent, tokens)
    if (count === 0) this.spent = []
    if (count === last.count) return Infinity
    const kept = Math.min(count, last.count)
    this.restarts = [...this.restarts.filter((other) => other.count < kept), { ...last, count }]
    return kept
  }
}
