import type { Term, TermInput } from '@/lib/model'
import { countCharacters } from '@/lib/script/limits'
import { tokenize } from '@/lib/script/tokens'

export const MAX_TERM_LENGTH = 60

export type TermError = {
  field: 'text' | 'heard'
  reason: 'empty' | 'noWords' | 'tooLong' | 'sameAsText' | 'duplicateWord' | 'duplicateHeard'
}

/** `others` leaves out the term that is being edited. */
export function termError({ text, heard }: TermInput, others: readonly Term[]): TermError | null {
  const error = (heard === null ? null : fieldError('heard', heard)) ?? fieldError('text', text)
  if (error) return error
  const key = wordsOf(heard ?? text)
  if (heard === null) {
    const isKnown = others.some((term) => term.kind === 'word' && wordsOf(term.text) === key)
    return isKnown ? { field: 'text', reason: 'duplicateWord' } : null
  }
  if (heard.trim() === text.trim()) return { field: 'heard', reason: 'sameAsText' }
  const isKnown = others.some((term) => term.heard !== null && wordsOf(term.heard) === key)
  return isKnown ? { field: 'heard', reason: 'duplicateHeard' } : null
}

/** Corrections match word for word, so "we work" and "wework" are two terms. */
function wordsOf(text: string): string {
  return tokenize(text)
    .map(({ key }) => key)
    .join(' ')
}

function fieldError(field: TermError['field'], value: string): TermError | null {
  if (!value.trim()) return { field, reason: 'empty' }
  if (countCharacters(value.trim()) > MAX_TERM_LENGTH) return { field, reason: 'tooLong' }
  return wordsOf(value) ? null : { field, reason: 'noWords' }
}
