export const FORMAT_VERSION = 2

export type RecordKind =
  | 'script'
  | 'unsaved-script'
  | 'progress'
  | 'settings'
  | 'term'
  | 'draft'
  | 'draft-cues'
  | 'take'
  | 'reference-audio'
  | 'unfinished-audio'

type Data = Record<string, unknown>
type Step = Partial<Record<RecordKind, (data: Data) => Data>>

/** The step at index `n` turns a record of version `n + 1` into the next version. */
const STEPS: Step[] = [
  {
    settings: (settings) => ({
      textWidth: 1,
      chineseLocale: settings.locale === 'zh-TW' ? 'zh-TW' : 'zh-HK',
      language: null,
      spokenCommands: true,
      hasSeenCommandsTip: false,
      countdownSeconds: 3,
      pace: {},
      ...settings,
    }),
    // Format 1 kept no note of edits, so a draft counts as edited and is never discarded unasked.
    draft: (draft) => ({ source: null, isEdited: true, ...draft }),
    take: (take) => ({
      scriptId: null,
      number: null,
      sentences: null,
      soundLostAtMs: null,
      ...take,
    }),
    'reference-audio': ({ fileName, durationMs, ...audio }) => ({
      ...audio,
      isFinished: true,
      parts: [{ id: fileName, fileName, durationMs }],
    }),
  },
]

export function migrate(kind: RecordKind, version: number, data: Data): Data {
  if (version > FORMAT_VERSION) throw new Error(`Stored by a newer release, in format ${version}`)
  return STEPS.slice(version - 1).reduce((older, step) => step[kind]?.(older) ?? older, data)
}
