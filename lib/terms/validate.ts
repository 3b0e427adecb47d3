import type { Term, TermInput } from '@/lib/model'
import { countCharacters } from '@/lib/script/limits'
import { normalize } from '@/lib/script/tokens'

export const MAX_TERM_LENGTH = 60

export type TermError = {
  field: 'text' | 'heard'
  reason: 'empty' | 'noWords' | 'tooLong' | 'sameAsText' | 'duplicateWord' | 'duplicateHeard'
}

/** `others` leaves out the term that is being edited. */
export function termError({ text, heard }: TermInput, others: readonly Term[]): TermError | null {
  const error = (heard === null ? null : fieldError('heard', heard)) ?? fieldError('text', text)
  if (error) return error
  const key = normalize(heard ?? text)
  if (heard === null) {
    const isKnown = others.some((term) => term.kind === 'word' && normalize(term.text) === key)
    return isKnown ? { field: 'text', reason: 'duplicateWord' } : null
  }
  if (heard.trim() === text.trim()) return { field: 'heard', reason: 'sameAsText' }
  const isKnown = others.some((term) => term.heard !== null && normalize(term.heard) === key)
  return isKnown ? { field: 'heard', reason: 'duplicateHeard' } : null
}

function fieldError(field: TermError['field'], value: string): TermError | null {
  if (!value.trim()) return { field, reason: 'empty' }
  if (countCharacters(value.trim()) > MAX_TERM_LENGTH) return { field, reason: 'tooLong' }
  return normalize(value) ? null : { field, reason: 'noWords' }
}
