import { z } from 'zod'
import { duration, timestamp } from './fields'

export const takeSchema = z.object({
  id: z.string(),
  /** Null, like `number` and `sentences`, for a stray file and for a take of format 1. */
  scriptId: z.string().nullable(),
  scriptTitle: z.string(),
  /** Counts the script's takes from 1. A discarded take's number is not used again. */
  number: z.int().positive().nullable(),
  /** The first and last sentence read, counted from 0. */
  sentences: z.object({ first: z.int(), last: z.int() }).nullable(),
  createdAt: timestamp,
  /** `recording` outlives a take only when the app died; the next launch rescues its file. */
  state: z.enum(['recording', 'ready', 'interrupted']),
  fileName: z.string().nullable(),
  /** Null while the file has not been checked, or could not be. */
  durationMs: duration.nullable(),
  bytes: z.number(),
  hasAudio: z.boolean().nullable(),
  /** The time in the file at which its sound went missing. */
  soundLostAtMs: duration.nullable(),
})

/** An interruption ends a file, so the one recording goes on in a further part. */
export const referenceAudioSchema = z.object({
  createdAt: timestamp,
  scriptId: z.string().nullable(),
  /** False until Finish, so that the same reading can add to it. */
  isFinished: z.boolean(),
  parts: z.array(z.object({ id: z.string(), fileName: z.string(), durationMs: duration })).min(1),
})

/** The part being recorded. It outlives the recording only when the app died. */
export const unfinishedAudioSchema = z.object({
  id: z.string(),
  createdAt: timestamp,
  scriptId: z.string().nullable(),
  scriptTitle: z.string(),
  isContinuation: z.boolean(),
})

export type VideoTake = z.infer<typeof takeSchema>
export type ReferenceAudio = z.infer<typeof referenceAudioSchema>
export type AudioPart = ReferenceAudio['parts'][number]
export type UnfinishedAudio = z.infer<typeof unfinishedAudioSchema>
