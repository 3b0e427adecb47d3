import type { LineLayout } from './layout'
import { offsetAt, positionAt, skipOptional, spokenLength, type ParsedScript } from './parse'
import { spansWithin } from './spans'

/** How many whole lines a view shows, and how many of them lie above its reading line. */
export type Rows = { rows: number; rowsAbove: number }

export type Reader = { view: number; isStalled: boolean; isSpeaking: boolean }

/** What must be on screen, in line numbers. Any top line from `leastTop` to `mostTop` shows it. */
export type Frame = {
  leastTop: number
  mostTop: number
  /** The line to read. */
  marked: number
  /** A line to say next that is too far down to show, and is held in the last row instead. */
  pinned: number | null
  /** The line that was held there last, until the scroll has brought it up. */
  arriving: number | null
}

/** A recogniser's results come about this many beats after the voice. */
const DELAY_BEATS = 3
/** Over half a minute's speech. Text with no full stops is not said again from its start. */
const LONGEST_RETAKE = 120

export function frameOf(
  script: ParsedScript,
  layout: LineLayout,
  { view, isStalled, isSpeaking }: Reader,
  { rows, rowsAbove }: Rows
): Frame {
  const { tokens, sentences, sentenceAt, requiredEnd } = script
  const lineOf = (token: number): number => layout.indexAt(tokens[token]?.start ?? 0)
  const spokenLineAfter = (line: number): number => {
    const token = skipOptional(script, positionAt(script, layout.line(line)?.end ?? 0))
    return token < requiredEnd ? Math.max(line + 1, lineOf(token)) : line
  }
  const unlessFitting = (first: number, last: number): number | null =>
    last - first < rows ? null : last
  const showing = (
    first: number,
    marked: number,
    last: number
  ): Omit<Frame, 'pinned' | 'arriving'> => ({
    leastTop: Math.min(first, Math.max(marked - rowsAbove, last - rows + 1)),
    mostTop: first,
    marked,
  })

  const position = positionAt(script, view)
  const next = nextToSay(script, position, view)
  const line = lineOf(next)
  const sentence = sentences[sentenceAt[next]]
  const first = skipOptional(script, sentence?.from ?? 0)
  if (isStalled && first < next && spokenLength(script, first, next) <= LONGEST_RETAKE) {
    const start = lineOf(first)
    // With two rows, the start needs both.
    const pinned = rows > 2 ? unlessFitting(start, line) : null
    return { ...showing(start, start, line), pinned, arriving: null }
  }

  // A reader rests between sentences, and there the recogniser catches up.
  let reached = next
  if (isSpeaking && first < next) {
    while (reached + 1 < sentence.to && spokenLength(script, next, reached) < DELAY_BEATS) {
      if (skipOptional(script, reached + 1) > reached + 1) break
      reached++
    }
  }
  const marked = Math.min(lineOf(reached), line + 1)
  return {
    ...showing(line, marked, spokenLineAfter(marked)),
    pinned: unlessFitting(line, spokenLineAfter(rows > 2 ? marked : line)),
    arriving:
      position < next ? unlessFitting(layout.indexAt(offsetAt(script, position) - 1), line) : null,
  }
}

/** The text stays where it is while it shows what it must. */
export function topFor({ leastTop, mostTop }: Frame, top: number): number {
  return top >= leastTop && top <= mostTop ? top : leastTop
}

/** Optional text is passed, unless the reader is in it or it lies inside the sentence. */
function nextToSay(script: ParsedScript, position: number, view: number): number {
  const { tokens, optional, requiredEnd, sentences, sentenceAt } = script
  const end = tokens[position]?.end
  const [span] = spansWithin(optional, { start: view - 1, end: view })
  if (span && offsetAt(script, position) > span.start && end <= span.end) return position
  if (position >= requiredEnd) return Math.max(0, position - 1)
  const first = skipOptional(script, sentences[sentenceAt[position]].from)
  const required = skipOptional(script, position)
  return position > first && required < sentences[sentenceAt[position]].to ? position : required
}
