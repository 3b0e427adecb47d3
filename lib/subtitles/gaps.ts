import { changesMeaning, partsHeardNumber, partsWrittenNumber, type Side } from './meaning'
import { edgeAt, positionsFrom } from './script-text'
import { scoreStarts } from './sounds'
import { PAUSE_MS, type Heard } from './timing'
import { WEIGHTS } from './weights'
import type { Unit } from '@/lib/follow/language'
import type { ScriptIndex } from '@/lib/follow/script-index'

/** Heard tokens, and the script's tokens that they stand for; null if they stay as heard. */
export type Passage = { heardFrom: number; heardTo: number; positions: number[] | null }

/**
 * What was heard between two sure stretches. The reader was at `from` before it and at `to` after
 * it; `to` is null until they are heard in the script again.
 */
export type Gap = { heardFrom: number; heardTo: number; from: number; to: number | null }

/** `noise` is the share of words that the recogniser has been mishearing. */
export type Hearing = { index: ScriptIndex; heard: Heard[]; noise: number }

/** So many tokens of the gap are the script's, read on from one end or up to the other. */
type Reach = { heard: number; written: number; score: number }

const MAX_TOKENS = 40
const IN_NUMBER = 20
/** Past this share of misheard words, one stray "no" or "two" is no evidence of anything. */
const UNRELIABLE = 0.4

/** Decides how much of a gap was the script misheard, and how much the reader's own words. */
export function readGap(hearing: Hearing, gap: Gap): Passage[] {
  const { index, heard } = hearing
  const { heardFrom, heardTo, from, to } = gap
  const length = heardTo - heardFrom
  const count = Math.min(length, MAX_TOKENS)
  const room = Math.ceil(count * 1.5) + 2
  const ahead = positionsFrom(index.script, from, room)
  const behind = to === null ? [] : positionsFrom(index.script, to, -room)
  // A Chinese recogniser mishears English words far more often than Chinese ones.
  const isForeign =
    index.language.locale !== 'en-US' &&
    [...ahead.slice(0, 2), ...behind.slice(0, 2)].some(
      (at) => index.units[at].isWord && at >= from && at < (to ?? Infinity)
    )
  const noise = hearing.noise + (isForeign ? WEIGHTS.foreign : 0)
  const said = heard.slice(heardFrom, heardTo).map(({ unit }) => unit)
  const written = (positions: number[]): Unit[] => positions.map((at) => index.units[at])
  const forward = scoreStarts(said.slice(0, count), written(ahead), noise, false)
  const backward = scoreStarts(said.reverse().slice(0, count), written(behind), noise, true)

  const pauseCost = (at: number): number => {
    if (partsHeardNumber(heard, at)) return IN_NUMBER
    return (heard[at]?.restMs ?? PAUSE_MS) >= PAUSE_MS ? 0 : WEIGHTS.noPause
  }
  const edgeCosts = (positions: number[]): number[] =>
    positions.map((at) =>
      partsWrittenNumber(index, at)
        ? IN_NUMBER
        : [0, WEIGHTS.atComma, WEIGHTS.inClause][edgeAt(index.script, at)]
    )
  const leaving = edgeCosts([from, ...ahead.map((at) => at + 1)])
  const joining = to === null ? [0] : edgeCosts([to, ...behind])
  const heads = bestReaches(forward, leaving, (taken) => pauseCost(heardFrom + taken))
  const tails = bestReaches(backward, joining, (taken) => pauseCost(heardTo - taken))

  // How many tokens the script has between the two ends; below zero when the reader went back.
  const between = to === null ? Infinity : to < from ? to - from : countBefore(ahead, to, room)
  let best = { head: heads[0], tail: tails[0], score: -Infinity }
  for (const head of heads) {
    for (const tail of tails) {
      const own = length - head.heard - tail.heard
      if (own < 0) break
      const unsaid = to === null ? 0 : between - head.written - tail.written
      const total = head.score + tail.score - strayingCost(own, unsaid, noise)
      if (total > best.score) best = { head, tail, score: total }
    }
  }

  const isAtOneEdge = to !== null && (leaving[0] === 0) !== (joining[0] === 0)
  const whole =
    (forward[length]?.[between] ?? -Infinity) +
    timeEvidence(heard, gap, between - length) +
    (between === length ? WEIGHTS.sameLength * noise : 0) +
    (between > length && isAtOneEdge ? WEIGHTS.clippedEdge : 0)
  if (whole >= best.score) {
    const meetings = meetingsOf(hearing, gap, ahead.slice(0, between), forward, backward)
    return meetings.flatMap((passage) => unlessChanged(hearing, passage))
  }
  const [ownFrom, ownTo] = [heardFrom + best.head.heard, heardTo - best.tail.heard]
  return [
    { heardFrom, heardTo: ownFrom, positions: ahead.slice(0, best.head.written) },
    { heardFrom: ownFrom, heardTo: ownTo, positions: null },
    { heardFrom: ownTo, heardTo, positions: behind.slice(0, best.tail.written).reverse() },
  ].flatMap((passage) => unlessChanged(hearing, passage))
}

export function isChanged({ index, heard, noise }: Hearing, passage: Passage): boolean {
  const { heardFrom, heardTo, positions } = passage
  if (!positions || noise > UNRELIABLE) return false
  const said: Side = {
    units: heard.slice(heardFrom, heardTo).map(({ unit }) => unit),
    next: heard[heardTo]?.unit,
  }
  const units = positions.map((at) => index.units[at])
  return changesMeaning(said, { units, next: index.units[positions[positions.length - 1] + 1] })
}

function unlessChanged(hearing: Hearing, passage: Passage): Passage[] {
  const kept = isChanged(hearing, passage) ? { ...passage, positions: null } : passage
  return kept.heardTo > kept.heardFrom || kept.positions?.length ? [kept] : []
}

/** For each number of heard tokens, the best place in the script to stop at. */
function bestReaches(
  scores: number[][],
  edgeCosts: number[],
  pauseCost: (heard: number) => number
): Reach[] {
  return scores.map((row, heard) => {
    let written = 0
    for (let at = 1; at < row.length; at++) {
      if (row[at] - edgeCosts[at] > row[written] - edgeCosts[written]) written = at
    }
    return { heard, written, score: row[written] - edgeCosts[written] - pauseCost(heard) }
  })
}

function strayingCost(own: number, unsaid: number, noise: number): number {
  const { adding, skipping, rewording, repeating, doubt } = WEIGHTS
  if (unsaid < 0) return repeating + doubt * noise
  if (own === 0 && unsaid === 0) return 0
  return (own === 0 ? skipping : unsaid === 0 ? adding : rewording) + doubt * noise
}

/** Words that the recogniser dropped still took their time, and words that the reader left out did not. */
function timeEvidence(heard: Heard[], { heardFrom, heardTo }: Gap, unheard: number): number {
  if (unheard <= 0 || unheard === Infinity || heardTo === heard.length) return 0
  // A pause shows before the first word of the result that holds it.
  let first = heardFrom
  while (first > 0 && !heard[first].leads) first--
  const around = heard.slice(first, heardTo + 1)
  if (around.some(({ opens }) => opens)) return 0
  const spareMs = around.reduce((sum, { restMs }) => sum + restMs, 0)
  const share = Math.min(1, spareMs / (unheard * WEIGHTS.leastWordMs))
  return Math.min(unheard, 3) * (share * WEIGHTS.inTime - (1 - share) * WEIGHTS.noTime)
}

function countBefore(positions: number[], limit: number, room: number): number {
  const count = positions.findIndex((at) => at >= limit)
  return count >= 0 ? count : positions.length < room ? positions.length : Infinity
}

/** Parts a misheard stretch at the script's punctuation, so that each clause keeps its own times. */
function meetingsOf(
  { index, heard }: Hearing,
  { heardFrom, heardTo }: Gap,
  positions: number[],
  forward: number[][],
  backward: number[][]
): Passage[] {
  const length = heardTo - heardFrom
  const passages: Passage[] = []
  let [taken, written] = [0, 0]
  for (let at = 1; at < positions.length; at++) {
    if (edgeAt(index.script, positions[at]) === 2) continue
    const fit = (count: number): number =>
      forward[count][at] +
      (backward[length - count]?.[positions.length - at] ?? -Infinity) +
      Math.min(2, (heard[heardFrom + count]?.restMs ?? 0) / PAUSE_MS)
    let meeting = taken
    for (let count = taken + 1; count <= length; count++) {
      if (fit(count) > fit(meeting)) meeting = count
    }
    passages.push({
      heardFrom: heardFrom + taken,
      heardTo: heardFrom + meeting,
      positions: positions.slice(written, at),
    })
    ;[taken, written] = [meeting, at]
  }
  return [
    ...passages,
    { heardFrom: heardFrom + taken, heardTo, positions: positions.slice(written) },
  ]
}
