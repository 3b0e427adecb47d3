import { z } from 'zod'

export const LOCALES = ['zh-HK', 'zh-TW', 'en-US'] as const
export const FOLLOW_MODES = ['voice', 'sentence', 'fixed'] as const

export const RANGES = {
  fontSize: { min: 18, max: 96, step: 2 },
  lineSpacing: { min: 1, max: 2.5, step: 0.1 },
  scrollCpm: { min: 10, max: 300, step: 10 },
  englishScrollCpm: { min: 10, max: 1200, step: 10 },
  panelHeight: { min: 0.25, max: 0.7, step: 0.05 },
  panelOpacity: { min: 0.3, max: 1, step: 0.05 },
} as const

const timestamp = z.iso.datetime()
const duration = z.number().nonnegative()
const ranged = (name: keyof typeof RANGES): z.ZodNumber =>
  z.number().min(RANGES[name].min).max(RANGES[name].max)

export const scriptSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  createdAt: timestamp,
  updatedAt: timestamp,
})

export const settingsSchema = z.object({
  currentScriptId: z.string().nullable(),
  fontSize: ranged('fontSize'),
  lineSpacing: ranged('lineSpacing'),
  scrollCpm: ranged('scrollCpm'),
  englishScrollCpm: ranged('englishScrollCpm'),
  followMode: z.enum(FOLLOW_MODES),
  mirror: z.boolean(),
  landscape: z.boolean(),
  locale: z.enum(LOCALES),
  recordReferenceAudio: z.boolean(),
  panelHeight: ranged('panelHeight'),
  panelOpacity: ranged('panelOpacity'),
  followWhileFilming: z.boolean(),
})

export const termSchema = z.discriminatedUnion('kind', [
  z.object({ id: z.string(), kind: z.literal('word'), text: z.string(), heard: z.null() }),
  z.object({ id: z.string(), kind: z.literal('correction'), text: z.string(), heard: z.string() }),
])

export const draftSchema = z.object({
  id: z.string(),
  scriptId: z.string(),
  scriptTitle: z.string(),
  createdAt: timestamp,
  cues: z.array(z.object({ startMs: duration, endMs: duration, text: z.string() })),
})

export const takeSchema = z.object({
  id: z.string(),
  scriptTitle: z.string(),
  createdAt: timestamp,
  /** `recording` outlives a take only when the app died; the next launch rescues its file. */
  state: z.enum(['recording', 'ready', 'interrupted']),
  fileName: z.string().nullable(),
  /** Null while the file has not been checked, or could not be. */
  durationMs: duration.nullable(),
  bytes: z.number(),
  hasAudio: z.boolean().nullable(),
})

export const referenceAudioSchema = z.object({
  fileName: z.string(),
  durationMs: duration,
  createdAt: timestamp,
  scriptId: z.string().nullable(),
})

export type Locale = (typeof LOCALES)[number]
export type FollowMode = (typeof FOLLOW_MODES)[number]
export type Script = z.infer<typeof scriptSchema>
export type Settings = z.infer<typeof settingsSchema>
export type Term = z.infer<typeof termSchema>
export type TermInput = Pick<Term, 'kind' | 'text' | 'heard'>
export type SubtitleDraft = z.infer<typeof draftSchema>
export type Cue = SubtitleDraft['cues'][number]
export type VideoTake = z.infer<typeof takeSchema>
export type ReferenceAudio = z.infer<typeof referenceAudioSchema>

export const DEFAULT_SETTINGS: Settings = {
  currentScriptId: null,
  fontSize: 36,
  lineSpacing: 1.5,
  scrollCpm: 220,
  englishScrollCpm: 800,
  followMode: 'voice',
  mirror: false,
  landscape: false,
  locale: 'zh-HK',
  recordReferenceAudio: false,
  panelHeight: 0.35,
  panelOpacity: 0.75,
  followWhileFilming: true,
}

export function speedSettingOf(locale: Locale): 'scrollCpm' | 'englishScrollCpm' {
  return locale === 'en-US' ? 'englishScrollCpm' : 'scrollCpm'
}
