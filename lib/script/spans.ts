import { countBelow } from '@/lib/collections'

/** UTF-16 offsets in the stored body. */
export type Span = { start: number; end: number }

export const LINE = /[^\r\n\v\f\u0085\u2028\u2029]+/g

export function findSpans(text: string, pattern: RegExp): Span[] {
  return Array.from(text.matchAll(pattern), ({ index, 0: found }) => ({
    start: index,
    end: index + found.length,
  }))
}

/** The same text, in order and with no overlap. */
export function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = []
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1)
    if (last && start <= last.end) last.end = Math.max(last.end, end)
    else if (start < end) merged.push({ start, end })
  }
  return merged
}

/** Overwrites each span with one character, so that offsets stay as they are. */
export function fillSpans(text: string, spans: Span[], filler: string): string {
  let filled = ''
  for (const { start, end } of mergeSpans(spans)) {
    filled += text.slice(filled.length, start) + filler.repeat(end - start)
  }
  return filled + text.slice(filled.length)
}

/** Those of the merged spans that reach into this one. */
export function spansWithin(spans: Span[], { start, end }: Span): Span[] {
  return spans.slice(
    countBelow(spans.length, (at) => spans[at].end, start + 1),
    countBelow(spans.length, (at) => spans[at].start, end)
  )
}
