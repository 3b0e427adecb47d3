import type { Line } from './layout'
import { HIDDEN } from './markdown'
import { offsetAt, shownText, type ParsedScript } from './parse'
import { spansWithin, type Span } from './spans'
import { clamp } from '@/lib/collections'

type Shade = 'behind' | 'matched' | 'current' | 'ahead' | 'direction'
/** A run keeps its `key` as the marks move, so that only its text changes. */
type Run = { key: string; text: string; shade: Shade }

/** Offsets at which the shade changes: behind, then matched, then current, then ahead. */
export type Marks = { matchedFrom: number; matchedTo: number; currentTo: number }

export function marksOf(script: ParsedScript, view: number, brightSentence: number): Marks {
  const { start = 0, end = 0, from = 0 } = script.sentences[brightSentence] ?? {}
  // In sentence mode the highlight moves on early, and the unread rest of the last one stays lit.
  if (view < offsetAt(script, from)) return { matchedFrom: view, matchedTo: view, currentTo: end }
  return { matchedFrom: start, matchedTo: clamp(view, start, end), currentTo: end }
}

/** The same marks within one line, so that lines which they do not touch compare equal. */
export function marksIn({ start, end }: Span, marks: Marks): Marks {
  return {
    matchedFrom: clamp(marks.matchedFrom, start, end),
    matchedTo: clamp(marks.matchedTo, start, end),
    currentTo: clamp(marks.currentTo, start, end),
  }
}

export function shadeLine(script: ParsedScript, line: Line, marks: Marks): Run[] {
  const optional = spansWithin(script.optional, line)
  const text = script.shown.slice(line.start, line.end)
  const end = line.start + text.replaceAll(HIDDEN, ' ').trimEnd().length
  const edges = [
    line.start,
    end,
    ...Object.values(marks),
    ...optional.flatMap((span) => [span.start, span.end]),
  ]
  const cuts = [...new Set(edges.map((edge) => clamp(edge, line.start, end)))].sort((a, b) => a - b)
  return cuts.slice(0, -1).map((start, at) => {
    const words = shownText(script, { start, end: cuts[at + 1] }).replace(/\t/g, ' ')
    const spansBegun = optional.filter((span) => span.start <= start)
    const shade = start < (spansBegun.at(-1)?.end ?? 0) ? 'direction' : shadeAt(start, marks)
    return {
      key: shade === 'direction' ? `${start}` : `${shade} ${spansBegun.length}`,
      text: line.isHyphenated && cuts[at + 1] === end ? `${words}-` : words,
      shade,
    }
  })
}

function shadeAt(offset: number, { matchedFrom, matchedTo, currentTo }: Marks): Shade {
  if (offset < matchedFrom) return 'behind'
  if (offset < matchedTo) return 'matched'
  return offset < currentTo ? 'current' : 'ahead'
}
