import { LineBreaker } from 'linebreak'
import glyphWidths from './glyph-widths.json'
import type { Span } from './spans'
import { countBelow } from '@/lib/collections'

/** `scale` is below 1 for a word that shrinks to fit. */
export type Line = Span & { scale: number; isHyphenated: boolean }

const WIDTHS: Record<number, number | undefined> = glyphWidths
const EMOJI_EMS = 1.3
const HYPHEN_EMS = 0.4
const LEAST_SCALE = 0.4
const INVISIBLE = /[\p{M}\p{Cf}\p{Cc}\p{Zl}\p{Zp}\p{Emoji_Modifier}]/u
const BLANK = /^[\s\p{Cf}]*$/u
const BETWEEN_LETTERS = /^[\p{Ll}\p{Lu}\u00ad][\p{Ll}\p{Lu}]$/u
const measured = new Map<number, number>()

/** A script's lines, broken no further than they are asked for, and never twice. */
export class LineLayout {
  private readonly rest: Iterator<Line>
  private readonly lines: Line[] = []

  constructor(text: string, emsPerLine: number) {
    this.rest = breakLines(text, emsPerLine)
  }

  line(index: number): Line | undefined {
    this.countUpTo(index + 1)
    return this.lines[index]
  }

  /** How many lines there are, or `limit` if that is fewer. */
  countUpTo(limit: number): number {
    while (this.lines.length < limit && this.breakNext());
    return Math.min(limit, this.lines.length)
  }

  indexAt(offset: number): number {
    const { lines } = this
    while ((lines.at(-1)?.end ?? 0) <= offset && this.breakNext());
    return Math.max(0, countBelow(lines.length, (index) => lines[index].start, offset + 1) - 1)
  }

  private breakNext(): boolean {
    const next = this.rest.next()
    if (!next.done) this.lines.push(next.value)
    return !next.done
  }
}

/**
 * Breaks the script into lines from the bundled font's own widths, so that the line of any
 * character is known without measuring a view. A run of blank lines becomes one.
 */
export function* breakLines(text: string, emsPerLine: number): Generator<Line> {
  let blank: Line | null = null
  for (const line of fillLines(text, emsPerLine)) {
    if (!BLANK.test(text.slice(line.start, line.end))) {
      if (blank) yield blank
      blank = null
      yield line
    } else if (blank) blank.end = line.end
    else blank = line
  }
  if (blank) yield blank
}

/** The offset of the character that lies this many ems into a line. */
export function offsetInLine(text: string, { start, end, scale }: Line, ems: number): number {
  const last = start + text.slice(start, end).trimEnd().length - 1
  return Math.max(start, Math.min(last, offsetPast(text, { start, end }, ems / scale)))
}

function* fillLines(text: string, emsPerLine: number): Generator<Line> {
  let start = 0
  let used = 0
  function endLine(end: number, ems = 0): Line {
    const isHyphenated = BETWEEN_LETTERS.test(text.slice(end - 1, end + 1))
    const scale = Math.min(1, emsPerLine / ((ems || used) + (isHyphenated ? HYPHEN_EMS : 0)))
    const line = { start, end, scale, isHyphenated }
    ;[start, used] = [end, 0]
    return line
  }

  const breaker = new LineBreaker(text)
  let spaces = 0
  for (let from = 0, next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    const end = next.position
    const word = { start: from, end: from + text.slice(from, end).trimEnd().length }
    const width = widthOfSpan(text, word)
    if (width > 0 && from > start && used + spaces + width > emsPerLine) yield endLine(from)
    if (width <= emsPerLine) {
      if (width > 0) used += (from > start ? spaces : 0) + width
      spaces =
        widthOfSpan(text, { start: word.end, end }) + (width > 0 || from === start ? 0 : spaces)
      if (next.required) yield endLine(end)
    } else {
      // A word wider than a line shrinks. One that would get too small is cut in even parts.
      const parts = Math.ceil((width * LEAST_SCALE) / emsPerLine)
      for (let left = parts, rest = width; left > 1 && start < word.end; left--) {
        const cut = offsetPast(text, { start, end: word.end }, rest / left)
        const ems = widthOfSpan(text, { start, end: cut })
        rest -= ems
        if (cut > start) yield endLine(cut, ems)
      }
      if (start < end) yield endLine(end, widthOfSpan(text, { start, end: word.end }))
    }
    from = end
  }
  if (start < text.length) yield endLine(text.length)
}

/** The start of the first character that ends beyond this many ems. */
function offsetPast(text: string, { start, end }: Span, ems: number): number {
  let at = start
  for (let used = 0; at < end;) {
    const code = text.codePointAt(at)!
    if ((used += widthOf(code)) > ems) break
    at += code > 0xffff ? 2 : 1
  }
  return at
}

function widthOfSpan(text: string, { start, end }: Span): number {
  let width = 0
  for (let at = start; at < end; at++) {
    const code = text.codePointAt(at)!
    if (code > 0xffff) at++
    width += widthOf(code)
  }
  return width
}

function widthOf(code: number): number {
  let width = measured.get(code)
  if (width === undefined) measured.set(code, (width = measure(code)))
  return width
}

function measure(code: number): number {
  if (code === 0x09) return measure(0x20)
  const char = String.fromCodePoint(code)
  if (code >= 0x3400 && code <= 0x9fff) return 1
  if (INVISIBLE.test(char)) return 0
  if (code > 0xff && /\p{Extended_Pictographic}/u.test(char)) return EMOJI_EMS
  return (WIDTHS[code] ?? 1000) / 1000
}
