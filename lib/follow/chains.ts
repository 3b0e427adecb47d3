import type { Match } from './matches'
import type { ScriptIndex } from './script-index'
import { TUNING } from './tuning'

/** One account of where the reader is: a match, joined to the matches that led to it. */
export type Link = {
  match: Match | null
  previous: Link | null
  /** Script tokens behind the reader, and tokens heard, at the end of the match. */
  position: number
  heardCount: number
  score: number
  /** `score`, less the cost of what has been heard since. Valid for the latest token only. */
  odds: number
  /** Whether the reader came here by reading on, not by an aside, a skip or a repeat. */
  inStep: boolean
  /** Characters matched lately on this run, and the position at which the run began. */
  support: number
  runStart: number
  /** The running mean of unmatched tokens per match, while in step. */
  looseness: number
}

/** `heardCount` and `pausedAt` count tokens heard: until now, and until the last pause. */
type Moment = { heardCount: number; pausedAt: number; cursor: number }

const MAX_SUPPORT = 8
const MAX_SLIP = 2
const ASIDE_TOKENS = 6

export function originAt(position: number, heardCount: number): Link {
  return {
    match: null,
    previous: null,
    position,
    heardCount,
    score: 0,
    odds: 0,
    inStep: true,
    support: 0,
    runStart: position,
    looseness: 0,
  }
}

/** Joins each match to the link that explains it best, and keeps the likeliest, best first. */
export function extendChains(
  index: ScriptIndex,
  links: Link[],
  matches: Match[],
  { heardCount, pausedAt, cursor }: Moment
): Link[] {
  const { sentences, sentenceAt } = index.script
  const { slip, misheard, inserted, dropped, offEdge } = TUNING
  const kept = rate(links, heardCount)
  let floor = kept[0].odds - TUNING.beamMargin
  const fresh = new Map<number, Link>()

  for (const match of matches) {
    const { from, to, evidence } = match
    const heardBefore = heardCount - match.length
    const entering = Math.min(
      TUNING.maxEntering,
      offEdge * (from - sentences[sentenceAt[from]].from)
    )
    const resuming = from >= cursor ? TUNING.resume + dropped * (from - cursor) : Infinity
    const skip = TUNING.skip + entering - (heardBefore === pausedAt ? TUNING.skipAfterPause : 0)
    let score = floor - evidence
    let previous: Link | null = null
    let inStep = false
    for (let at = 0; at < links.length; at++) {
      let link: Link | null = links[at]
      while (link && link.heardCount > heardBefore) link = link.previous
      if (!link || link.score <= score) continue
      const unmatched = heardBefore - link.heardCount
      const passed = from - link.position
      const strictness = strictnessOf(link)
      const loss = 1 / (1 + TUNING.leniencyOfLoss * link.looseness)
      let reading = Infinity
      let moving = 0
      if (passed >= 0) {
        const surplus = unmatched - passed
        if (unmatched + passed === 0) reading = TUNING.followOn
        else if (surplus > 0)
          reading = strictness * (slip + inserted * surplus) + loss * misheard * passed
        else reading = strictness * slip + loss * (misheard * unmatched - dropped * surplus)
      }
      if (passed > 0) {
        const sentence = sentences[sentenceAt[link.position]]
        const unread = link.position === sentence.from ? 0 : sentence.to - link.position
        const leaving = Math.min(TUNING.maxLeaving, offEdge * unread)
        const skipping = skip + TUNING.skipDistance * Math.log(passed) + leaving
        const afterAside =
          TUNING.skipAfterAside * strictness * Math.min(1, unmatched / ASIDE_TOKENS)
        moving = Math.min(dropped * passed, skipping) + afterAside + TUNING.slipBeforeMove
      } else if (passed < 0) {
        moving = TUNING.repeat + TUNING.repeatDistance * Math.log(-passed) + entering
      }
      const straying = TUNING.followOn + waitingCost(link, unmatched) + Math.min(moving, resuming)
      const total = link.score - Math.min(reading, straying) - TUNING.looseMatch * link.looseness
      if (total <= score) continue
      score = total
      previous = link
      inStep = reading <= straying
    }
    score += evidence
    if (!previous || score <= (fresh.get(to)?.score ?? -Infinity)) continue
    const unmatched = heardBefore - previous.heardCount
    const { looseness } = previous
    const carried = inStep
      ? previous.support - TUNING.supportDecay * strictnessOf(previous) * unmatched
      : 0
    const size = index.sizeBefore[to] - index.sizeBefore[from]
    fresh.set(to, {
      match,
      previous,
      position: to,
      heardCount,
      score,
      odds: score,
      inStep,
      support: Math.min(MAX_SUPPORT, Math.max(0, carried) + size),
      runStart: inStep ? previous.runStart : from,
      looseness: inStep
        ? looseness + TUNING.leniencyRate * (Math.min(unmatched, MAX_SLIP) - looseness)
        : looseness,
    })
    floor = Math.max(floor, score - TUNING.beamMargin)
  }

  // Links that wait out an aside lose no more odds, and would fill the beam for good.
  let waiting = 0
  const older = kept.filter(
    (link) =>
      waitingCost(link, heardCount - link.heardCount) < TUNING.aside ||
      ++waiting <= TUNING.beamWaiting
  )
  return [...fresh.values(), ...older]
    .filter((link) => link.odds >= floor)
    .sort(byOdds)
    .slice(0, TUNING.beamWidth)
}

/** Brings `odds` up to date, and orders the links by it. */
export function rate(links: Link[], heardCount: number): Link[] {
  for (const link of links) link.odds = link.score - waitingCost(link, heardCount - link.heardCount)
  return links.sort(byOdds)
}

/** The log odds that the reader is at this position or further on. */
export function oddsAtOrPast(links: Link[], position: number): number {
  let short = 0
  let past = 0
  for (const link of links) {
    const weight = Math.exp(link.odds - links[0].odds)
    if (link.position >= position) past += weight
    else short += weight
  }
  return Math.log(past / short)
}

function waitingCost(link: Link, unmatched: number): number {
  if (unmatched === 0) return 0
  return Math.min(TUNING.aside, strictnessOf(link) * (TUNING.slip + TUNING.inserted * unmatched))
}

function strictnessOf(link: Link): number {
  return 1 / (1 + TUNING.leniency * link.looseness)
}

function byOdds(a: Link, b: Link): number {
  return b.odds - a.odds || a.position - b.position
}
