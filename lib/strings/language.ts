import type { Language } from '@/lib/model'

type DeviceLocale = { languageCode: string | null; regionCode: string | null }

/** The first of the device's languages that the app has, or else English. */
export function languageFor(locales: readonly DeviceLocale[]): Language {
  for (const { languageCode, regionCode } of locales) {
    if (languageCode === 'en') break
    if (languageCode === 'yue') return 'zh-HK'
    if (languageCode === 'zh') return regionCode === 'TW' ? 'zh-TW' : 'zh-HK'
  }
  return 'en'
}
