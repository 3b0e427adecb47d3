export const MAX_BODY_LENGTH = 30_000
export const MAX_TITLE_LENGTH = 80
export const MAX_IMPORT_BYTES = 50e6

export type FittedText = { text: string; wasCut: boolean }

const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g

/** A character is a Unicode code point, in every limit and counter. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0)
}

export function cutToLength(text: string, length: number): string {
  if (text.length <= length) return text
  let end = 0
  for (let kept = 0; kept < length && end < text.length; kept++) {
    end += text.codePointAt(end)! > 0xffff ? 2 : 1
  }
  return text.slice(0, end)
}

/** Line ends, as Windows, Word and Notes write them, become plain, and byte-order marks go. */
export function cleanBody(text: string): string {
  return text.replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n').replace(/\ufeff/g, '')
}

/** Fits an edit into the limit. The cut comes out of the new text, never out of what was there. */
export function fitEdit(before: string, edited: string): FittedText {
  const after = cleanBody(edited)
  if (after.length <= MAX_BODY_LENGTH || cutToLength(after, MAX_BODY_LENGTH) === after) {
    return { text: after, wasCut: false }
  }
  let head = 0
  while (head < before.length && before[head] === after[head]) head++
  if (isLowSurrogate(after, head)) head--
  let tail = 0
  while (
    tail < before.length - head &&
    before[before.length - 1 - tail] === after[after.length - 1 - tail]
  )
    tail++
  if (isLowSurrogate(after, after.length - tail)) tail--
  const end = after.length - tail
  return fitInsertion(after.slice(0, head), after.slice(head, end), after.slice(end))
}

/** Puts as much of the new text between `start` and `end` as the limit has room for. */
export function fitInsertion(start: string, inserted: string, end: string): FittedText {
  const whole = cleanBody(inserted)
  const kept = cutToLength(whole, MAX_BODY_LENGTH - countCharacters(start) - countCharacters(end))
  return { text: start + kept + end, wasCut: kept.length < whole.length }
}

export function titleError(title: string): 'titleBlank' | 'titleTooLong' | null {
  if (!/[^\s\p{Cf}]/u.test(title)) return 'titleBlank'
  return countCharacters(title.trim()) > MAX_TITLE_LENGTH ? 'titleTooLong' : null
}

/** As much of the text as a title holds, or nothing if it is blank. */
export function fitTitle(text: string): string {
  return titleError(text) === 'titleBlank' ? '' : cutToLength(text.trim(), MAX_TITLE_LENGTH).trim()
}

export function withSuffix(title: string, suffix: string): string {
  return cutToLength(title.trim(), MAX_TITLE_LENGTH - countCharacters(suffix)) + suffix
}

function isLowSurrogate(text: string, at: number): boolean {
  return at > 0 && text.codePointAt(at - 1)! > 0xffff
}
