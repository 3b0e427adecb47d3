import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
  type SetCategoryOptions,
} from 'expo-speech-recognition'
import { Platform } from 'react-native'
import type { Locale } from '@/lib/model'

const GOOGLE_TAGS: Record<Locale, string[]> = {
  'zh-HK': ['yue-Hant-HK', 'zh-HK'],
  'zh-TW': ['cmn-Hant-TW', 'zh-TW'],
  'en-US': ['en-US'],
}
const ANDROID_13 = 33

/** Before Android 13 the speech service opens the microphone itself, and one side gets silence. */
export function canListenWhileRecording(): boolean {
  return Platform.OS !== 'android' || Platform.Version >= ANDROID_13
}

/** The tags to try, in order. */
export function tagsFor(locale: Locale): string[] {
  return Platform.OS === 'ios' ? [locale] : GOOGLE_TAGS[locale]
}

export function optionsFor(lang: string, hints: string[]): ExpoSpeechRecognitionOptions {
  return {
    lang,
    contextualStrings: hints,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: true,
    iosCategory: Platform.OS === 'ios' ? sharedCategory() : undefined,
  }
}

/** Each start sets the audio session, so one that a recording has set up is handed back as it is. */
function sharedCategory(): SetCategoryOptions {
  const current = ExpoSpeechRecognitionModule.getAudioSessionCategoryAndOptionsIOS()
  if (current.category === 'playAndRecord') return current
  return {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker'],
    mode: 'videoRecording',
  }
}
