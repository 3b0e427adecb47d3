import type { Gap, Passage } from './gaps'
import { partsHeardNumber, partsWrittenNumber } from './meaning'
import { edgeAt, SENTENCE_EDGE } from './script-text'
import type { Heard } from './timing'
import type { AlignedMatch } from '@/lib/follow/alignment'
import type { ScriptIndex, Stretch } from '@/lib/follow/script-index'
import { REST_MS } from '@/lib/speech/pace'

/** A stretch whose place in the script is sure. It may be unfinished. With `renders`, it is shown as heard. */
export type Anchor = Gap & { to: number; renders?: Stretch; mayGoOn?: boolean }

/** Running counts of the tokens read from the script, and of those misheard. */
export type Tally = { read: number; misheard: number }

const WORTH: Partial<Record<AlignedMatch['kind'], number>> = {
  exact: 1,
  sound: 0.5,
  reworded: 2,
  corrected: 2,
}
const LEAST_WORTH = 2
const TALLY_MEMORY = 200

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
    for (let at = from; at <= to; at++) worth += WORTH[matches[at].kind]!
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

/** Between matches, about as much heard as written is taken for mishearing. */
export function tallyMatches({ read, misheard }: Tally, matches: AlignedMatch[]): Tally {
  const kept = Math.min(1, TALLY_MEMORY / read)
  const tally = { read: read * kept, misheard: misheard * kept }
  matches.forEach(({ heardFrom, heardTo, from, kind }, at) => {
    const said = at === 0 ? 0 : heardFrom - matches[at - 1].heardTo
    const written = at === 0 ? 0 : from - matches[at - 1].to
    const gap = Math.abs(said - written) <= 1 + written / 3 ? Math.max(said, written) : 0
    tally.read += gap + heardTo - heardFrom
    tally.misheard += gap + (kind === 'sound' || !WORTH[kind] ? heardTo - heardFrom : 0)
  })
  return tally
}

function isOneForOne({ heardFrom, heardTo, from, to }: AlignedMatch): boolean {
  return heardTo - heardFrom === to - from
}

function followsOn(match: AlignedMatch, next: AlignedMatch | undefined): boolean {
  return next?.heardFrom === match.heardTo && next.from === match.to && next.kind in WORTH
}
