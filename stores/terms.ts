import { randomUUID } from 'expo-crypto'
import { createStoredList } from './persist'
import { termRecords } from '@/db/terms'
import type { Term, TermInput } from '@/lib/model'
import { termError, type TermError } from '@/lib/terms/validate'

export const terms = createStoredList(
  termRecords,
  (a, b) => Number(a.text > b.text) - Number(a.text < b.text)
)

/** Adds a term, or replaces the one with this id. Returns what is wrong with it, if anything. */
export function saveTerm(input: TermInput, id?: string): TermError | null {
  const error = termError(
    input,
    terms.all().filter((term) => term.id !== id)
  )
  if (error) return error
  void terms.put(toTerm(input, id))
  return null
}

export function toTerm({ text, heard }: TermInput, id: string = randomUUID()): Term {
  return heard === null
    ? { id, kind: 'word', text: text.trim(), heard: null }
    : { id, kind: 'correction', text: text.trim(), heard: heard.trim() }
}
