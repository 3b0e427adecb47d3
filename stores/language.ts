import { getLocales, useLocales } from 'expo-localization'
import { useSettings } from './settings-state'
import { STRINGS, type Strings } from '@/lib/strings'
import { languageFor } from '@/lib/strings/language'
import type { Language } from '@/lib/model'

/** The interface's language: the one chosen in Settings, or else the device's. */
export function useLanguage(): Language {
  const locales = useLocales()
  return useSettings((settings) => settings.language) ?? languageFor(locales)
}

/** For messages raised outside a render. Components call `useStrings`. */
export function currentStrings(): Strings {
  return STRINGS[useSettings.getState().language ?? languageFor(getLocales())]
}
