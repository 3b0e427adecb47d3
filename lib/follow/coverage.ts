import type { Link } from './link'
import type { ScriptIndex } from './script-index'

const MAX_MISHEARD = 12
/** Recognisers drop a word now and then. A longer silence is the reader's own skip. */
const MAX_SWALLOWED = 3

const UNREAD = 0
const SWALLOWED = 1
const SPOKEN = 2

/** Which characters of the script heard speech has lined up with. */
export class Coverage {
  private readonly credit: Uint8Array
  private furthest = 0

  constructor(private readonly index: ScriptIndex) {
    this.credit = new Uint8Array(index.units.length)
  }

  /** Credits a match, and the gap before it if about that much was spoken but misheard. */
  add({ match, previous, inStep, heardCount }: Link): void {
    if (!match || !previous) return
    const { requiredBefore, sentences, sentenceAt } = this.index.script
    const passed = requiredBefore[match.from] - requiredBefore[previous.position]
    const unmatched = heardCount - match.length - previous.heardCount
    const wasMisheard =
      unmatched * 2 >= passed && (inStep || (unmatched <= passed * 2 && passed <= MAX_MISHEARD))
    const wasSwallowed =
      previous.match && (inStep || unmatched === 0) && passed - unmatched <= MAX_SWALLOWED
    const gap = wasMisheard ? SPOKEN : wasSwallowed ? SWALLOWED : UNREAD
    for (let at = previous.position; at < match.from; at++) {
      this.credit[at] = Math.max(this.credit[at], gap)
    }
    // Whatever was left out before it, words heard just before the match are the sentence's opening.
    const opening = match.from - sentences[sentenceAt[match.from]].from
    const isOpened = opening <= Math.min(unmatched, MAX_SWALLOWED)
    this.credit.fill(SPOKEN, match.from - (isOpened ? opening : 0), match.to)
    this.furthest = Math.max(this.furthest, match.to)
  }

  /** The reader has been put here: the sentence so far counts as read, and nothing after it. */
  restartAt(position: number): void {
    const { sentences, sentenceAt } = this.index.script
    this.credit.fill(UNREAD, position, this.furthest)
    this.credit.fill(SPOKEN, sentences[sentenceAt[position]]?.from, position)
    this.furthest = position
  }

  /** The credited fraction of a sentence. Swallowed words count once the reader has left it. */
  fractionOf(sentenceIndex: number): number {
    const { requiredSizeBefore, script } = this.index
    const { from, to } = script.sentences[sentenceIndex]
    const least = this.furthest > to ? SWALLOWED : SPOKEN
    let credited = 0
    for (let at = from; at < Math.min(to, this.furthest); at++) {
      if (this.credit[at] >= least) credited += requiredSizeBefore[at + 1] - requiredSizeBefore[at]
    }
    return credited / (requiredSizeBefore[to] - requiredSizeBefore[from])
  }
}
