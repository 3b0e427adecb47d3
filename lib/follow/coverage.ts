import type { Link } from './chains'
import type { ScriptIndex } from './script-index'

const MAX_MISHEARD = 12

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
    if (passed < 0) this.clearFrom(match.to)
    const unmatched = heardCount - match.length - previous.heardCount
    const wasSpoken =
      passed > 0 &&
      unmatched * 2 >= passed &&
      (inStep || (unmatched <= passed * 2 && passed <= MAX_MISHEARD))
    this.credit.fill(1, wasSpoken ? previous.position : match.from, match.to)
    this.furthest = Math.max(this.furthest, match.to)
  }

  clearFrom(position: number): void {
    this.credit.fill(0, position, this.furthest)
    this.furthest = Math.min(this.furthest, position)
  }

  /** The credited share of a sentence's characters. */
  shareOf(sentenceIndex: number): number {
    const { sizeBefore, script } = this.index
    const { from, to } = script.sentences[sentenceIndex]
    let credited = 0
    for (let at = from; at < Math.min(to, this.furthest); at++) {
      credited += this.credit[at] * (sizeBefore[at + 1] - sizeBefore[at])
    }
    return credited / (sizeBefore[to] - sizeBefore[from])
  }
}
