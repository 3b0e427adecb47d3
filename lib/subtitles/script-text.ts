import { isOptional, shownText, skipOptional, type ParsedScript } from '@/lib/script/parse'

/** What lies before a position: a sentence's end, a clause's, or nothing. */
export const SENTENCE_EDGE = 0
export const CLAUSE_EDGE = 1
export const NO_EDGE = 2

const CLAUSE_MARK = /[，、：；—…（）()]|[,:]\s|^,$/
const ENDS_CLAUSE = /[，、：；。！？,:;.!?…\r\n]/
export const BRACKETS = /[()（）[\]［］【】〔〕]/g

export function edgeAt(script: ParsedScript, position: number): 0 | 1 | 2 {
  const { tokens, sentenceAt, requiredBefore, requiredEnd, sentences } = script
  const required = requiredBefore[position]
  if (position >= requiredEnd) return SENTENCE_EDGE
  if (required === requiredBefore[sentences[sentenceAt[position]].from]) return SENTENCE_EDGE
  if (required === requiredBefore[sentences[sentenceAt[position]].to]) return SENTENCE_EDGE
  if (tokens[position].start === tokens[position - 1].end) return NO_EDGE
  const isInNumber = tokens[position].key <= '9' && tokens[position - 1].key <= '9'
  return !isInNumber && CLAUSE_MARK.test(marksBefore(script, position)) ? CLAUSE_EDGE : NO_EDGE
}

/** The punctuation and spaces between a token and the one before it. */
export function marksBefore(script: ParsedScript, position: number): string {
  const start = position === 0 ? 0 : script.tokens[position - 1].end
  const end = script.tokens[position]?.start ?? script.body.length
  return start === end ? '' : shownText(script, { start, end })
}

/** The same after a token, or after the direction that follows it, as in "Hello (smile)." */
export function marksAfter(script: ParsedScript, position: number): string {
  const marks = marksBefore(script, position + 1)
  const next = skipOptional(script, position + 1)
  if (next === position + 1 || isOptional(script, position) || ENDS_CLAUSE.test(marks)) return marks
  return marksBefore(script, next).replace(BRACKETS, '')
}

export function textAt(script: ParsedScript, position: number): string {
  const token = script.tokens[position]
  return token.isWord ? shownText(script, token) : script.shown.slice(token.start, token.end)
}

/**
 * The next tokens that a reader at this position would say, or with a negative count the last ones,
 * nearest first. Optional text is among them only while the reader is in the middle of it.
 */
export function positionsFrom(script: ParsedScript, position: number, count: number): number[] {
  const step = Math.sign(count)
  const first = step > 0 ? position : position - 1
  const isInside = (at: number): boolean => at >= 0 && at < script.tokens.length
  let isReadingOptional = isInside(first - step) && isOptional(script, first - step)
  const positions: number[] = []
  for (let at = first; isInside(at) && positions.length < count * step; at += step) {
    isReadingOptional &&= isOptional(script, at)
    if (isReadingOptional || !isOptional(script, at)) positions.push(at)
  }
  return positions
}
