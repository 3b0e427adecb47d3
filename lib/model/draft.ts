import { z } from 'zod'
import { duration, timestamp } from './fields'

/** Far more than a screen can show. It keeps a stray paste from filling a stored record. */
export const MAX_TYPED_CUE_LENGTH = 1000

export const cueSchema = z.object({
  startMs: duration,
  endMs: duration,
  text: z.string(),
  /** What the recogniser wrote, where that differs from the text. */
  heard: z.string().optional(),
  /** A fluff that was then said again, or a spoken command. */
  mark: z.enum(['repeat', 'command']).optional(),
  /** The user chose this text, so a later correction leaves it alone. */
  edited: z.literal(true).optional(),
})

/** A draft of a take, or of a part of the reference audio, has that file's id. */
export const draftSchema = z.object({
  id: z.string(),
  scriptId: z.string(),
  scriptTitle: z.string(),
  createdAt: timestamp,
  /** Null where format 1 did not record it. */
  source: z.enum(['take', 'recording', 'rehearsal']).nullable(),
  isEdited: z.boolean(),
  cues: z.array(cueSchema),
})

export type SubtitleDraft = z.infer<typeof draftSchema>
export type Cue = z.infer<typeof cueSchema>
