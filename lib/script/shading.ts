import { withoutMarks } from './markdown'
import type { ParsedScript } from './parse'
import type { Span } from './spans'
import { clamp, countBelow } from '@/lib/collections'

type Shade = 'behind' | 'matched' | 'current' | 'ahead' | 'direction'

/** Offsets at which the shade changes: behind, then matched, then current, then ahead. */
export type Marks = { matchedFrom: number; cursor: number; currentTo: number }

export function marksOf(script: ParsedScript, cursor: number, sentenceIndex: number): Marks {
  const { start = 0, end = 0 } = script.sentences[sentenceIndex] ?? {}
  const spokenTo = script.tokens[(script.sentences[sentenceIndex - 1]?.to ?? 0) - 1]?.end ?? 0
  // In sentence mode the highlight moves on early, and the unread rest of the last one stays lit.
  if (cursor < spokenTo) return { matchedFrom: cursor, cursor, currentTo: end }
  return { matchedFrom: start, cursor: Math.max(start, cursor), currentTo: end }
}

/** The same marks within one line, so that lines which they do not touch compare equal. */
export function marksIn({ start, end }: Span, marks: Marks): Marks {
  return {
    matchedFrom: clamp(marks.matchedFrom, start, end),
    cursor: clamp(marks.cursor, start, end),
    currentTo: clamp(marks.currentTo, start, end),
  }
}

export function shadeLine(
  { shown: body, optional: directions }: ParsedScript,
  line: Span,
  marks: Marks
): { text: string; shade: Shade }[] {
  const notes = directions.slice(
    countBelow(directions.length, (at) => directions[at].end, line.start + 1),
    countBelow(directions.length, (at) => directions[at].start, line.end)
  )
  const end = line.start + body.slice(line.start, line.end).trimEnd().length
  const edges = [
    line.start,
    end,
    ...Object.values(marks),
    ...notes.flatMap((note) => [note.start, note.end]),
  ]
  const cuts = [...new Set(edges.map((edge) => clamp(edge, line.start, end)))].sort((a, b) => a - b)
  return cuts.slice(0, -1).map((from, at) => ({
    text: withoutMarks(body.slice(from, cuts[at + 1])).replace(/\t/g, ' '),
    shade: notes.some((note) => note.start <= from && from < note.end)
      ? 'direction'
      : shadeAt(from, marks),
  }))
}

function shadeAt(offset: number, { matchedFrom, cursor, currentTo }: Marks): Shade {
  if (offset < matchedFrom) return 'behind'
  if (offset < cursor) return 'matched'
  return offset < currentTo ? 'current' : 'ahead'
}
