import type { Aligner } from './aligner'
import { weightWithin, type Link } from './link'
import { WINDOW_AHEAD } from './scope'
import type { ScriptIndex } from './script-index'
import { sentenceToSay } from './sentence-to-say'
import type { TermHelp } from './term-help'
import { TUNING } from './tuning'
import { isOptional } from '@/lib/script/parse'

const MIN_MATCH = 4
const MIN_MATCH_WITH_TERM = 3
/** A reader this few tokens from a position is as good as there. */
export const LEEWAY = 3

/** Decides when the chains are sure enough for the reader's place to move, forward or back. */
export class Tracker {
  position = 0
  /** Tokens heard when the reader was last found at `position`. */
  heardCount = 0
  /** Chains that end before this many tokens heard cannot take the place back. */
  private settledAt = 0
  private runStart = -1

  constructor(private readonly index: ScriptIndex) {}

  restartAt(position: number, heardCount: number): void {
    this.position = position
    this.heardCount = heardCount
    this.settledAt = 0
    this.runStart = -1
  }

  /** Returns the link that the reader is found on, or null while there is doubt. */
  follow(links: Link[], aligner: Aligner, termHelp: TermHelp): Link | null {
    const ahead = links.filter(
      (link) =>
        link.position > this.position && (this.readsOn(link) || this.isLongEnough(link, termHelp))
    )
    const likely = ahead.find((link) => this.isLikelyAhead(link, links))
    const latest = links.find((link) => aligner.endOf(link) > 0)
    const plain = ahead.find(
      (link) => link === latest && this.meetsPlainRule(link, aligner, termHelp)
    )
    const link = plain ?? likely ?? this.behind(links, termHelp)
    if (link) {
      if (link === plain && link !== links[0]) this.settledAt = link.heardCount
      this.position = link.position
      this.heardCount = link.heardCount
      this.runStart = link.runStart
      return link
    }
    const [best] = links
    const isHere = best.position <= this.position && best.position >= this.position - LEEWAY
    return isHere && this.isLongEnough(best, termHelp) ? best : null
  }

  private isLikelyAhead(link: Link, links: Link[]): boolean {
    const { requiredBefore } = this.index.script
    const distance = Math.max(1, requiredBefore[link.position] - requiredBefore[this.position])
    if (link.match?.kind === 'near' && link.looseness < TUNING.nearLooseness) return false
    if (link.doubt > 0 || (distance > LEEWAY && this.isOneWord(link))) return false
    if (distance > WINDOW_AHEAD && link.support <= MIN_MATCH) return false
    const needed = TUNING.caution * Math.log(distance)
    const first = link.position - Math.min(LEEWAY, distance - 1)
    const likeliest = links.find(({ position }) => position >= first && position <= link.position)
    if (link !== likeliest) return false
    return (
      Math.log(weightWithin(links, first, Infinity) / weightWithin(links, 0, first - 1)) >= needed
    )
  }

  /** A repeat, or reading on from before a false jump. A result that takes back a word is neither. */
  private behind(links: Link[], termHelp: TermHelp): Link | null {
    const [best] = links
    const isClear = best.position < this.position - LEEWAY
    if (!isClear || best.doubt > 0 || best.heardCount < this.settledAt || this.isOneWord(best))
      return null
    const { sentenceAt } = this.index.script
    const isNearby = sentenceAt[best.position] >= sentenceAt[this.position - 1] - 1
    if (!isNearby && best.match && !this.isLongEnough(best, termHelp)) return null
    const there = weightWithin(links, best.position - LEEWAY, best.position + LEEWAY)
    const odds = Math.log(
      there / weightWithin(links, this.position - LEEWAY, this.position + 2 * LEEWAY)
    )
    return odds >= TUNING.backCaution * Math.log(this.position - best.position) ? best : null
  }

  /** The spec's rule is the floor: a match in its window needs no odds if nothing speaks against it. */
  private meetsPlainRule({ position }: Link, aligner: Aligner, termHelp: TermHelp): boolean {
    const { sizeBefore } = this.index
    if (sizeBefore[position] - sizeBefore[this.position] > WINDOW_AHEAD) return false
    const from = aligner.verbatimFrom(position, this.position)
    if (from === null) return false
    const least = termHelp.overlapsTerm(from, position) ? MIN_MATCH_WITH_TERM : MIN_MATCH
    return sizeBefore[position] - sizeBefore[from] >= least
  }

  /** The spec's threshold: four characters, three in a term, or a whole shorter sentence. */
  private isLongEnough({ match, position, support, runStart }: Link, termHelp: TermHelp): boolean {
    if (!match) return false
    if (support >= MIN_MATCH) return true
    const recent = Math.max(runStart, position - MIN_MATCH_WITH_TERM)
    if (support >= MIN_MATCH_WITH_TERM && termHelp.overlapsTerm(recent, position)) return true
    const { script, requiredSizeBefore: before } = this.index
    const { from, to } = script.sentences[sentenceToSay(script, this.position)]
    return (
      before[position] === before[to] &&
      before[runStart] <= before[from] &&
      support >= before[to] - before[from] &&
      !isOptional(script, position - 1)
    )
  }

  private readsOn({ runStart, match }: Link): boolean {
    return runStart === this.runStart && match?.kind === 'exact' && match.from === this.position
  }

  private isOneWord({ position, runStart, match }: Link): boolean {
    return position - runStart === 1 && match?.kind !== 'corrected'
  }
}
