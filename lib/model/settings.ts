import { z } from 'zod'

export const LOCALES = ['zh-HK', 'zh-TW', 'en-US'] as const
const LANGUAGES = ['en', 'zh-HK', 'zh-TW'] as const
const FOLLOW_MODES = ['voice', 'sentence', 'fixed'] as const
const COUNTDOWNS = [0, 3, 10] as const

export const RANGES = {
  fontSize: { min: 18, max: 96, step: 2 },
  lineSpacing: { min: 1, max: 2.5, step: 0.1 },
  textWidth: { min: 0.4, max: 1, step: 0.05 },
  scrollCpm: { min: 10, max: 300, step: 10 },
  englishScrollCpm: { min: 10, max: 1200, step: 10 },
  panelHeight: { min: 0.25, max: 0.7, step: 0.05 },
  panelOpacity: { min: 0.3, max: 1, step: 0.05 },
} as const

const ranged = (name: keyof typeof RANGES): z.ZodNumber =>
  z.number().min(RANGES[name].min).max(RANGES[name].max)

export const settingsSchema = z.object({
  currentScriptId: z.string().nullable(),
  fontSize: ranged('fontSize'),
  lineSpacing: ranged('lineSpacing'),
  /** The fraction of the script view's width that the text takes. */
  textWidth: ranged('textWidth'),
  scrollCpm: ranged('scrollCpm'),
  englishScrollCpm: ranged('englishScrollCpm'),
  followMode: z.enum(FOLLOW_MODES),
  mirror: z.boolean(),
  landscape: z.boolean(),
  /** The language that is spoken. */
  locale: z.enum(LOCALES),
  /** The one to go back to for a Chinese script, after an English one. */
  chineseLocale: z.enum(['zh-HK', 'zh-TW']),
  /** The language of the interface. Null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  spokenCommands: z.boolean(),
  hasSeenCommandsTip: z.boolean(),
  countdownSeconds: z.literal(COUNTDOWNS),
  recordReferenceAudio: z.boolean(),
  panelHeight: ranged('panelHeight'),
  panelOpacity: ranged('panelOpacity'),
  followWhileFilming: z.boolean(),
  /** The reader's pace in past readings, in beats a minute, for each language that has one. */
  pace: z.partialRecord(z.enum(LOCALES), z.number().positive()),
})

export type Locale = (typeof LOCALES)[number]
export type Language = (typeof LANGUAGES)[number]
export type FollowMode = (typeof FOLLOW_MODES)[number]
export type Settings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = {
  currentScriptId: null,
  fontSize: 36,
  lineSpacing: 1.5,
  textWidth: 1,
  scrollCpm: 220,
  englishScrollCpm: 800,
  followMode: 'voice',
  mirror: false,
  landscape: false,
  locale: 'zh-HK',
  chineseLocale: 'zh-HK',
  language: null,
  spokenCommands: true,
  hasSeenCommandsTip: false,
  countdownSeconds: 3,
  recordReferenceAudio: false,
  panelHeight: 0.35,
  panelOpacity: 0.75,
  followWhileFilming: true,
  pace: {},
}

export function speedSettingOf(locale: Locale): 'scrollCpm' | 'englishScrollCpm' {
  return locale === 'en-US' ? 'englishScrollCpm' : 'scrollCpm'
}
