import { weighCircumstances } from './circumstances'
import {
  changesMeaning,
  isFigure,
  partsHeardNumber,
  partsWrittenNumber,
  type Side,
} from './meaning'
import { edgeAt, NO_EDGE, positionsFrom, SENTENCE_EDGE } from './script-text'
import { scoreStarts } from './sounds'
import type { Heard } from './timing'
import { WEIGHTS } from './weights'
import type { Unit } from '@/lib/follow/language'
import type { ScriptIndex, Stretch } from '@/lib/follow/script-index'
import { REST_MS } from '@/lib/speech/pace'

/**
 * Heard tokens, and the script's tokens that they stand for; null if they stay as heard. Those may
 * still be a rendering of a stretch of the script in spoken Cantonese.
 */
export type Passage = {
  heardFrom: number
  heardTo: number
  positions: number[] | null
  renders?: Stretch
}

/**
 * What was heard between two sure stretches. The reader was at `from` before it and at `to` after
 * it; `to` is null until they are heard in the script again.
 */
export type Gap = { heardFrom: number; heardTo: number; from: number; to: number | null }

/** `noise` and `fidelity` are what the tally says of the recogniser and of the reader. */
export type Hearing = { index: ScriptIndex; heard: Heard[]; noise: number; fidelity: number }

/** So many tokens of the gap are the script's, read on from one end or up to the other. */
type Reach = { heard: number; written: number; score: number }

const MAX_TOKENS = 40
const MAX_DROPPED = 4
const UNPROVEN_TOKENS = 8
const IN_NUMBER = 20
/** Past this share of misheard words, one stray "no" or "two" is no evidence of anything. */
const UNRELIABLE = 0.4

/** Decides how much of a gap was the script misheard, and how much the reader's own words. */
export function readGap(hearing: Hearing, gap: Gap): Passage[] {
  const { index, heard, noise } = hearing
  const { heardFrom, heardTo, from, to } = gap
  const length = heardTo - heardFrom
  const count = Math.min(length, MAX_TOKENS)
  const room = Math.ceil(count * 1.5) + MAX_DROPPED
  const ahead = positionsFrom(index.script, from, room)
  const behind = to === null ? [] : positionsFrom(index.script, to, -room)
  const said = heard.slice(heardFrom, heardTo).map(({ unit }) => unit)
  const written = (positions: number[]): Unit[] => positions.map((at) => index.units[at])
  const forward = scoreStarts(said.slice(0, count), written(ahead), noise, false)
  const backward = scoreStarts(said.reverse().slice(0, count), written(behind), noise, true)

  const pauseCost = (at: number): number => {
    if (partsHeardNumber(heard, at)) return IN_NUMBER
    return (heard[at]?.restMs ?? REST_MS) >= REST_MS ? 0 : WEIGHTS.noPause
  }
  const edgeCost = (at: number): number => {
    if (partsWrittenNumber(index, at)) return IN_NUMBER
    return edgeAt(index.script, at) === SENTENCE_EDGE ? 0 : WEIGHTS.inSentence
  }
  const leaving = forward.at(-1)!.map((_, at) => edgeCost(at === 0 ? from : ahead[at - 1] + 1))
  const joining = backward
    .at(-1)!
    .map((_, at) => (to === null ? 0 : edgeCost(behind[at - 1] ?? to)))
  const heads = bestReaches(forward, leaving, (taken) => pauseCost(heardFrom + taken))
  const tails = bestReaches(backward, joining, (taken) => pauseCost(heardTo - taken))

  // How many tokens the script has between the two ends; below zero when the reader went back.
  const between = to === null ? Infinity : to < from ? to - from : countBefore(ahead, to, room)
  let best = { head: heads[0], tail: tails[0], score: -Infinity }
  // Last words after a pause have only their sounds to speak for them.
  const standsAlone = to === null && heard[heardFrom].opens
  for (const head of heads) {
    if (standsAlone && forward[head.heard][head.written] < 0) continue
    for (const tail of tails) {
      const own = length - head.heard - tail.heard
      if (own < 0) break
      const unsaid = to === null ? 0 : between - head.written - tail.written
      const unproven = to === null ? head.written - UNPROVEN_TOKENS : Math.min(0, between) - unsaid
      const isLone = own === 1 && unsaid !== 0 && !heard[heardFrom + head.heard].unit.isWord
      const cost = strayingCost(own, unsaid, noise) + unprovenCost(unproven, noise)
      const total = head.score + tail.score - cost - (isLone ? WEIGHTS.loneCharacter : 0)
      if (total > best.score) best = { head, tail, score: total }
    }
  }

  const sounds = forward[length]?.[between]
  const positions = ahead.slice(0, between)
  if (sounds !== undefined && sounds + weighCircumstances(hearing, gap, positions) >= best.score) {
    const meetings = meetingsOf(hearing, gap, positions, forward, backward)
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
  return changesMeaning(
    said,
    { units, next: index.units[positions[positions.length - 1] + 1] },
    noise
  )
}

/** What was heard wins where the meaning hangs on it: up to the nearest words that both sides have. */
function unlessChanged(hearing: Hearing, passage: Passage): Passage[] {
  const { heardFrom, heardTo, positions } = passage
  if (heardTo === heardFrom && !positions?.length) return []
  if (!positions || !isChanged(hearing, passage)) return [passage]
  const shared = positions.findIndex((position, at) => {
    const { unit } = hearing.heard[heardFrom + at] ?? {}
    return (
      heardFrom + at < heardTo && unit?.key === hearing.index.units[position].key && !isFigure(unit)
    )
  })
  if (shared < 0) return heardTo > heardFrom ? [{ ...passage, positions: null }] : []
  const middle = heardFrom + shared
  return [
    ...unlessChanged(hearing, {
      heardFrom,
      heardTo: middle,
      positions: positions.slice(0, shared),
    }),
    { heardFrom: middle, heardTo: middle + 1, positions: [positions[shared]] },
    ...unlessChanged(hearing, {
      heardFrom: middle + 1,
      heardTo,
      positions: positions.slice(shared + 1),
    }),
  ]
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
  if (own === 0 && unsaid === 0) return 0
  const { adding, skipping, rewording, repeating, doubt } = WEIGHTS
  const cost = unsaid < 0 ? repeating : own === 0 ? skipping : unsaid === 0 ? adding : rewording
  return cost + doubt * noise + (unsaid === 1 ? WEIGHTS.skippingOne : 0)
}

/** A poor recogniser's asides pass for any text, so script that no later match bears out costs more. */
function unprovenCost(tokens: number, noise: number): number {
  return WEIGHTS.unproven * noise ** 2 * Math.max(0, tokens)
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
    if (edgeAt(index.script, positions[at]) === NO_EDGE) continue
    const fit = (count: number): number =>
      (forward[count][at] ?? -Infinity) +
      (backward[length - count]?.[positions.length - at] ?? -Infinity) +
      Math.min(2, (heard[heardFrom + count]?.restMs ?? 0) / REST_MS)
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
