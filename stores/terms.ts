import { randomUUID } from 'expo-crypto'
import { createStoredList } from './persist'
import { termRecords } from '@/db/terms'
import type { TermInput } from '@/lib/model'
import { termError, type TermError } from '@/lib/terms/validate'

export const terms = createStoredList(
  termRecords,
  (a, b) => Number(a.text > b.text) - Number(a.text < b.text)
)

/** Adds a term, or replaces the one with this id. Returns what is wrong with it, if anything. */
export function saveTerm(input: TermInput, id: string = randomUUID()): TermError | null {
  const error = termError(
    input,
    terms.all().filter((term) => term.id !== id)
  )
  if (error) return error
  const text = input.text.trim()
  void terms.put(
    input.heard === null
      ? { id, kind: 'word', text, heard: null }
      : { id, kind: 'correction', text, heard: input.heard.trim() }
  )
  return null
}
