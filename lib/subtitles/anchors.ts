import type { Gap, Passage } from './gaps'
import { partsHeardNumber, partsWrittenNumber } from './meaning'
import { edgeAt, SENTENCE_EDGE } from './script-text'
import type { Heard } from './timing'
import type { AlignedMatch } from '@/lib/follow/alignment'
import type { ScriptIndex, Stretch } from '@/lib/follow/script-index'
import { REST_MS } from '@/lib/speech/pace'

/** A stretch whose place in the script is sure. It may be unfinished. With `renders`, it is shown as heard. */
export type Anchor = Gap & { to: number; renders?: Stretch; mayGoOn?: boolean }

const WORTH: Partial<Record<AlignedMatch['kind'], number>> = {
  exact: 1,
  sound: 0.5,
  reworded: 2,
  corrected: 2,
}
const LEAST_WORTH = 2

/** Joins the follower's matches into unbroken runs, and keeps those too long to be chance. */
export function findAnchors(index: ScriptIndex, heard: Heard[], matches: AlignedMatch[]): Anchor[] {
  const anchors: Anchor[] = []
  const cutsNumber = (heardAt: number, position: number): boolean =>
    partsHeardNumber(heard, heardAt) || partsWrittenNumber(index, position)
  for (let first = 0, last = 0; first < matches.length; first = ++last) {
    if (!WORTH[matches[first].kind]) continue
    while (followsOn(matches[last], matches[last + 1])) last++
    let [from, to] = [first, last]
    while (from <= to && cutsNumber(matches[from].heardFrom, matches[from].from)) from++
    while (from <= to && cutsNumber(matches[to].heardTo, matches[to].to)) to--
    let worth = 0
    for (let at = from; at <= to; at++) worth += worthOf(matches[at])
    const isSentence =
      worth >= 1 &&
      heard[matches[from].heardFrom].restMs >= REST_MS &&
      edgeAt(index.script, matches[from].from) === SENTENCE_EDGE &&
      edgeAt(index.script, matches[to].to) === SENTENCE_EDGE
    if (worth < LEAST_WORTH && !isSentence) continue
    for (let at = from; at <= to; at++) {
      const { heardFrom, heardTo, from: start, to: end } = matches[at]
      // Words take their times from the heard ones in turn, which holds only one for one.
      const goesOn = at > from && isOneForOne(matches[at - 1]) && isOneForOne(matches[at])
      const anchor = anchors[anchors.length - 1]
      if (goesOn) [anchor.heardTo, anchor.to] = [heardTo, end]
      else anchors.push({ heardFrom, heardTo, from: start, to: end })
    }
  }
  return anchors
}

export function passageOf({ heardFrom, heardTo, from, to, renders }: Anchor): Passage {
  if (renders) return { heardFrom, heardTo, positions: null, renders }
  const positions: number[] = []
  for (let at = from; at < to; at++) positions.push(at)
  return { heardFrom, heardTo, positions }
}

function worthOf({ kind, heardFrom, heardTo, from, to }: AlignedMatch): number {
  return WORTH[kind]! * (kind === 'exact' ? Math.min(heardTo - heardFrom, to - from) : 1)
}

function isOneForOne({ heardFrom, heardTo, from, to }: AlignedMatch): boolean {
  return heardTo - heardFrom === to - from
}

function followsOn(match: AlignedMatch, next: AlignedMatch | undefined): boolean {
  return next?.heardFrom === match.heardTo && next.from === match.to && next.kind in WORTH
}
