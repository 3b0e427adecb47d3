import { z } from 'zod'
import { timestamp } from './fields'

export const scriptSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  createdAt: timestamp,
  updatedAt: timestamp,
})

/** What the Editor holds and has not saved. Its id is the script's. */
export const unsavedScriptSchema = z.object({ id: z.string(), title: z.string(), body: z.string() })

/** How far the work on a script has got. Its id is the script's. */
export const progressSchema = z.object({
  id: z.string(),
  /** Where in the body the sentence starts at which the reading stopped. */
  offset: z.int().nonnegative(),
  lastTakeNumber: z.int().nonnegative(),
})

export const termSchema = z.discriminatedUnion('kind', [
  z.object({ id: z.string(), kind: z.literal('word'), text: z.string(), heard: z.null() }),
  z.object({ id: z.string(), kind: z.literal('correction'), text: z.string(), heard: z.string() }),
])

export type Script = z.infer<typeof scriptSchema>
export type UnsavedScript = z.infer<typeof unsavedScriptSchema>
export type Progress = z.infer<typeof progressSchema>
export type Term = z.infer<typeof termSchema>
export type TermInput = Pick<Term, 'kind' | 'text' | 'heard'>
