import type { Link } from './chains'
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
    const passed = match.from - previous.position
    const unmatched = heardCount - match.length - previous.heardCount
    const wasMisheard =
      unmatched * 2 >= passed && (inStep || (unmatched <= passed * 2 && passed <= MAX_MISHEARD))
    const wasSwallowed = inStep && previous.match && passed - unmatched <= MAX_SWALLOWED
    const gap = wasMisheard ? SPOKEN : wasSwallowed ? SWALLOWED : UNREAD
    for (let at = previous.position; at < match.from; at++) {
      this.credit[at] = Math.max(this.credit[at], gap)
    }
    this.credit.fill(SPOKEN, match.from, match.to)
    this.furthest = Math.max(this.furthest, match.to)
  }

  clearFrom(position: number): void {
    this.credit.fill(UNREAD, position, this.furthest)
    this.furthest = Math.min(this.furthest, position)
  }

  /** The credited share of a sentence. Swallowed words count once the reader has left it. */
  shareOf(sentenceIndex: number): number {
    const { sizeBefore, script } = this.index
    const { from, to } = script.sentences[sentenceIndex]
    const least = this.furthest > to ? SWALLOWED : SPOKEN
    let credited = 0
    for (let at = from; at < Math.min(to, this.furthest); at++) {
      if (this.credit[at] >= least) credited += sizeBefore[at + 1] - sizeBefore[at]
    }
    return credited / (sizeBefore[to] - sizeBefore[from])
  }
}
