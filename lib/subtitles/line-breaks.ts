import { MAX_CUE_LENGTH, MAX_CUE_MS } from './cues'
import { AT_PAUSE, cutCost, endsSentence, IN_WORD, isHan, partGap } from './cuts'
import type { Word } from './words'
import { countCharacters } from '@/lib/script/limits'

/** Measures a line of words. Its width is infinite if it is too long for a cue. */
type Ruler = {
  widthOf(start: number, end: number): number
  isCrowded(start: number, end: number): boolean
}

/** In Chinese characters. A clause may run a little over, sooner than be cut between words. */
const LINE_WIDTH = 20
const CLAUSE_WIDTH = 22
/** More Chinese characters than this are cut at a comma, where there is one. */
const EASY_COUNT = 12
const NARROW = LINE_WIDTH / MAX_CUE_LENGTH
/** A sentence that is over sooner than this shares its cue with the next. */
const BRIEF_MS = 750
const LONG_PAUSE_MS = 1500
/** In the units of `cutCost`: for the room that a line leaves, and a line that is brief, crowded or over. */
const [UNEVEN, BRIEF, CROWDED, OVERRUN] = [3, 6, 4.5, 4]

/** The first word of each cue. */
export function findCuts(words: Word[]): number[] {
  const cuts: number[] = []
  for (let from = 0, to = 1; from < words.length; from = to++) {
    while (to < words.length && !mustCut(words, from, to)) to++
    cuts.push(...breakSentence(words, from, to))
  }
  return cuts
}

export function textOf(words: Word[], from: number, to: number): string {
  let text = partGap(words[from].gap)[1] + words[from].text
  for (let at = from + 1; at < to; at++) text += words[at].gap + words[at].text
  text += partGap(to < words.length ? words[to].gap : words[to - 1].after)[0]
  return text.replaceAll('\n', ' ').trim()
}

function mustCut(words: Word[], from: number, at: number): boolean {
  const { mark, opens, restMs, startMs, isAfterBreak } = words[at]
  if (mark !== words[at - 1].mark) return true
  if (opens || restMs >= LONG_PAUSE_MS) return cutCost(words, at) < IN_WORD || mark === 'command'
  return (isAfterBreak || endsSentence(words, at)) && startMs - words[from].startMs >= BRIEF_MS
}

/** The cheapest cuts that leave every line within its limits. */
function breakSentence(words: Word[], from: number, to: number): number[] {
  const { widthOf, isCrowded } = measure(words, from, to)
  if (widthOf(from, to) <= LINE_WIDTH && !isCrowded(from, to)) return [from]

  // Only a clause that is too long itself is cut between words.
  const places = [from]
  for (let start = from, end = from + 1; start < to; start = end++) {
    while (end < to && !(words[end].gap.trim() && cutCost(words, end) < AT_PAUSE)) end++
    const first = widthOf(start, end) <= LINE_WIDTH ? end : start + 1
    for (let at = first; at <= end; at++) places.push(at)
  }

  const totals = [0]
  const previous = [0]
  for (let last = 1; last < places.length; last++) {
    const end = places[last]
    let least = Infinity
    previous[last] = last - 1
    for (let first = last - 1; first >= 0; first--) {
      const width = widthOf(places[first], end)
      if (width > CLAUSE_WIDTH) break
      const room = 1 - width / LINE_WIDTH
      const isBrief = words[end - 1].endMs - words[places[first]].startMs < BRIEF_MS
      const total =
        totals[first] +
        (room < 0 ? OVERRUN : UNEVEN * room * room) +
        (isBrief ? BRIEF : 0) +
        (isCrowded(places[first], end) ? CROWDED : 0)
      if (total < least) [least, previous[last]] = [total, first]
    }
    totals[last] =
      (least < Infinity ? least : totals[last - 1]) + (end < to ? cutCost(words, end) : 0)
  }
  const cuts: number[] = []
  for (let at = places.length - 1; at > 0; at = previous[at]) cuts.push(places[previous[at]])
  return cuts.reverse()
}

function measure(words: Word[], from: number, to: number): Ruler {
  // Up to where a cut before each word would end a line, and where it would begin the next.
  const ends: number[] = []
  const starts: number[] = []
  const hanBefore = [0]
  let length = 0
  for (let at = from; at <= to; at++) {
    const gap = words[at]?.gap ?? words[at - 1].after
    const [trail, lead] = partGap(gap)
    ends.push(length + trail.length)
    length += gap.length
    starts.push(length - lead.trimStart().length)
    if (at === to) break
    const { text } = words[at]
    length += text.length > 1 ? countCharacters(text) : 1
    hanBefore.push(hanBefore[at - from] + (isHan(text) ? 1 : 0))
  }
  const hanIn = (start: number, end: number): number =>
    hanBefore[end - from] - hanBefore[start - from]
  return {
    isCrowded: (start, end) => hanIn(start, end) > EASY_COUNT,
    widthOf(start, end) {
      const count = ends[end - from] - starts[start - from]
      const han = hanIn(start, end)
      const isLong =
        count > MAX_CUE_LENGTH || words[end - 1].endMs - words[start].startMs > MAX_CUE_MS
      return isLong ? Infinity : han + (count - han) * NARROW
    },
  }
}
