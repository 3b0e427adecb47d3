import { DEFAULT_PACE } from './pace'
import { speedSettingOf, type FollowMode, type Locale, type Settings } from '@/lib/model'
import { countCharacters } from '@/lib/script/limits'
import { positionAt, spokenLength, type ParsedScript } from '@/lib/script/parse'
import { fittingLocale, writingOf } from '@/lib/script/writing'

/** `basis` is what it goes by: the scroll speed, the reader's past readings, or `DEFAULT_PACE`. */
export type RunningTime = { ms: number; basis: 'scroll' | 'own-pace' | 'default-pace' }

/** How long the script runs from this offset to its end. */
export function runningTime(
  script: ParsedScript,
  settings: Settings,
  { from = 0, mode = settings.followMode }: { from?: number; mode?: FollowMode } = {}
): RunningTime {
  if (mode === 'fixed') {
    const characters = countCharacters(script.body.slice(from))
    return {
      ms: (characters / settings[speedSettingFor(script, settings)]) * 60_000,
      basis: 'scroll',
    }
  }
  const pace = settings.pace[localeFor(script, settings)]
  return {
    ms: (spokenLength(script, positionAt(script, from)) / (pace ?? DEFAULT_PACE)) * 60_000,
    basis: pace ? 'own-pace' : 'default-pace',
  }
}

/** The language that this script will be heard in. */
export function localeFor(script: ParsedScript, { locale, chineseLocale }: Settings): Locale {
  return fittingLocale(script, locale, chineseLocale)
}

/** The script's writing decides which speed applies. Where that is not plain, the language does. */
export function speedSettingFor(
  script: ParsedScript | null,
  { locale }: Pick<Settings, 'locale'>
): ReturnType<typeof speedSettingOf> {
  const writing = script && writingOf(script)
  return speedSettingOf(writing ? (writing === 'english' ? 'en-US' : 'zh-HK') : locale)
}
