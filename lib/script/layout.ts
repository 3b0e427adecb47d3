import { LineBreaker } from 'linebreak'
import glyphWidths from './glyph-widths.json'
import type { Span } from './spans'
import { countBelow } from '@/lib/collections'

const WIDTHS: Record<number, number | undefined> = glyphWidths
const EMOJI_EMS = 1.3
const INVISIBLE = /[\p{M}\p{Cf}\p{Cc}\p{Zl}\p{Zp}\p{Emoji_Modifier}]/u
const measured = new Map<number, number>()

/** A script's lines, broken no further than they are asked for, and never twice. */
export class LineLayout {
  private readonly rest: Iterator<Span>
  private readonly broken: Span[] = []
  private given: Span[] = []
  private isAllBroken = false

  constructor(body: string, emsPerLine: number) {
    this.rest = breakLines(body, emsPerLine)
  }

  get isAllGiven(): boolean {
    return this.given === this.broken
  }

  /** At least as far as `extra` lines past the offset's own. It is the same array while that serves. */
  linesPast(offset: number, extra: number): Span[] {
    const reaches = (lines: Span[]): boolean => (lines.at(-1 - extra)?.end ?? 0) > offset
    while (!reaches(this.broken) && this.breakNext());
    if (this.isAllBroken) this.given = this.broken
    else if (!reaches(this.given)) this.given = [...this.broken]
    return this.given
  }

  /** Returns false when no line was left. */
  breakNext(): boolean {
    const next = this.rest.next()
    if (next.done) this.isAllBroken = true
    else this.broken.push(next.value)
    return !next.done
  }
}

/**
 * Breaks the script into lines from the bundled font's own widths, so that the line of any
 * character is known without measuring a view. A run of blank lines becomes one.
 */
export function* breakLines(body: string, emsPerLine: number): Generator<Span> {
  let held: Span | undefined
  for (const end of lineEnds(body, emsPerLine)) {
    const start = held?.end ?? 0
    if (held && isBlank(body, start, end) && isBlank(body, held.start, start)) held.end = end
    else {
      if (held) yield held
      held = { start, end }
    }
  }
  if (held) yield held
}

function* lineEnds(body: string, emsPerLine: number): Generator<number> {
  let start = 0
  let used = 0
  const endLine = (end: number): number => {
    used = 0
    return (start = end)
  }

  const breaker = new LineBreaker(body)
  for (
    let from = 0, next = breaker.nextBreak();
    next;
    from = next.position, next = breaker.nextBreak()
  ) {
    for (let at = from; at < next.position;) {
      const code = body.codePointAt(at)!
      const width = widthOf(code)
      if (used + width > emsPerLine && width > 0 && code !== 0x20 && at > start) {
        // Carry the whole word down, unless it is wider than a line.
        if (from > start) at = from
        yield endLine(at)
        continue
      }
      used += width
      at += code > 0xffff ? 2 : 1
    }
    if (next.required) yield endLine(next.position)
  }
  if (start < body.length) yield body.length
}

export function lineAt(lines: Span[], offset: number): number {
  return Math.max(0, countBelow(lines.length, (index) => lines[index].start, offset + 1) - 1)
}

/** The offset of the character that lies this many ems into a line. */
export function offsetInLine(body: string, { start, end }: Span, ems: number): number {
  let at = start
  let used = 0
  for (const char of body.slice(start, end).trimEnd()) {
    used += widthOf(char.codePointAt(0)!)
    if (used > ems || at + char.length >= end) break
    at += char.length
  }
  return at
}

function isBlank(body: string, start: number, end: number): boolean {
  return body.slice(start, end).trim() === ''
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
