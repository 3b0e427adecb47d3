import { useEffect } from 'react'
import { Platform } from 'react-native'
import type { Language } from '@/lib/model'
import { useLanguage } from '@/stores/language'

/** The interface's language. A web page says it too, for screen readers and the choice of glyphs. */
export function usePageLanguage(): Language {
  const language = useLanguage()
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language
  }, [language])
  return language
}
