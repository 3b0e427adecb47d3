import type { Link } from './link'
import type { Match } from './matches'
import { cheapestMove, doubtOf, SAME_PLACE, STRAY_TOKENS, wait, type Gap, type Move } from './moves'
import type { Pause } from './pauses'
import type { ScriptIndex } from './script-index'
import { TUNING, weightOf } from './tuning'

/** How many tokens have been heard, and the last pause among them. */
type Moment = { heardCount: number; pause: Pause }

const BEAM_WIDTH = 20
const BEAM_WAITING = 6
const BEAM_MARGIN = 9
/** Only the likeliest link may jump. The others can but read on, to a match within reach. */
const REACH = 6
const MAX_SUPPORT = 8
const MAX_SLIP = 2
const STRAYS_PER_PROOF = 1.5
/** A skip or a repeat is forgotten over some 500 matches. */
const HABIT_KEPT = 0.998

/** Joins each match to the link that explains it best, and keeps the likeliest, best first. */
export function extendChains(
  index: ScriptIndex,
  links: Link[],
  matches: Match[],
  moment: Moment
): Link[] {
  const waiting = rate(index, links, moment.heardCount)
  // A loose reader's matches are few and far between, so their true chain starts further behind.
  const { looseness } = waiting[0]
  const margin = BEAM_MARGIN * (1 + looseness)
  let floor = waiting[0].odds - margin
  const fresh = new Map<number, Link>()
  for (const match of matches) {
    const toBeat = Math.max(floor, fresh.get(match.to)?.score ?? floor)
    const link = join(index, links, match, moment, toBeat)
    if (!link) continue
    fresh.set(match.to, link)
    floor = Math.max(floor, link.score - margin)
  }
  return [...fresh.values(), ...thinOut(waiting)]
    .filter((link) => link.odds >= floor)
    .sort(byOdds)
    .slice(0, BEAM_WIDTH * (1 + 2 * looseness))
}

/** Brings `odds` up to date, and orders the links by it. */
export function rate(index: ScriptIndex, links: Link[], heardCount: number): Link[] {
  for (const link of links) link.odds = link.score - wait(index, link, heardCount - link.heardCount)
  return links.sort(byOdds)
}

function join(
  index: ScriptIndex,
  links: Link[],
  match: Match,
  { heardCount, pause }: Moment,
  toBeat: number
): Link | null {
  const heardBefore = heardCount - match.length
  const sincePause = heardBefore - pause.heardCount
  const { requiredBefore } = index.script
  const passedBefore = requiredBefore[match.from]
  let best: { gap: Gap; move: Move } | null = null
  let score = toBeat
  for (let at = 0; at < links.length; at++) {
    let link: Link | null = links[at]
    while (link && link.heardCount > heardBefore) link = link.previous
    if (!link) continue
    const unmatched = heardBefore - link.heardCount
    const mayJump = at === 0
    if (!mayJump) {
      const passed = passedBefore - requiredBefore[link.position]
      if (match.from < link.position || passed > unmatched + REACH) continue
    }
    const ceiling = link.score + match.evidence
    if (ceiling <= score) continue
    const gap = { link, to: match.from, unmatched, sincePause, clarity: pause.clarity }
    const move = cheapestMove(index, gap, mayJump ? ceiling - score : 0)
    if (ceiling - move.cost <= score) continue
    score = ceiling - move.cost
    best = { gap, move }
  }
  return best && linkAfter(index, best.gap, best.move, match, heardCount, score)
}

function linkAfter(
  index: ScriptIndex,
  gap: Gap,
  { kind }: Move,
  match: Match,
  heardCount: number,
  score: number
): Link {
  const inStep = kind === 'read on'
  const staysPut = inStep || kind === 'aside'
  const { link: previous, unmatched } = gap
  const { sizeBefore } = index
  const confirmed = Math.min(
    match.length,
    match.evidence / (TUNING.proof * weightOf(index.units[match.from]))
  )
  const slips = Math.min(unmatched + (match.kind === 'near' ? 1 : 0), MAX_SLIP)
  const heard = Math.min(STRAY_TOKENS, previous.strays + unmatched, gap.sincePause)
  const strays =
    match.kind === 'near' ? heard + match.length : Math.max(0, heard - STRAYS_PER_PROOF * confirmed)
  const size = sizeBefore[match.to] - sizeBefore[match.from]
  const { looseness, samples } = previous
  const step = Math.max(TUNING.leniencyRate, 1 / (samples + TUNING.firstSamples))
  return {
    match,
    previous,
    position: match.to,
    heardCount,
    score,
    odds: score,
    inStep,
    support: Math.min(MAX_SUPPORT, size + (staysPut ? previous.support : 0)),
    runStart: inStep ? previous.runStart : match.from,
    strays,
    doubt:
      Math.max(kind === 'come back' ? 0 : previous.doubt, doubtOf(index, gap, kind)) - confirmed,
    left: staysPut ? previous.left : previous.position,
    looseness: inStep ? looseness + step * (slips - looseness) : looseness,
    samples: samples + 1,
    skips: HABIT_KEPT * previous.skips + Number(kind === 'skip'),
    repeats: HABIT_KEPT * previous.repeats + Number(kind === 'repeat'),
  }
}

/**
 * Links that wait out an aside lose no more odds, and would fill the beam for good. One that lies
 * just after a likelier one adds little, since that one can read on to the same words.
 */
function thinOut(links: Link[]): Link[] {
  const waitingAt: number[] = []
  return links.filter(({ score, odds, position }) => {
    if (odds > score - TUNING.aside) return true
    const isCovered = waitingAt.some((other) => other <= position && position <= other + SAME_PLACE)
    return !isCovered && waitingAt.push(position) <= BEAM_WAITING
  })
}

function byOdds(a: Link, b: Link): number {
  return b.odds - a.odds || a.position - b.position
}
