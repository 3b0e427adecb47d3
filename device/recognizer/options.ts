import { Platform } from 'react-native'
import type { Attempt } from './contract'
import type { Locale } from '@/lib/model'

const GOOGLE_TAGS: Record<Locale, string[]> = {
  'zh-HK': ['yue-Hant-HK', 'zh-HK'],
  'zh-TW': ['cmn-Hant-TW', 'zh-TW'],
  'en-US': ['en-US'],
}
const ANDROID_13 = 33

/** Before Android 13 the speech service opens the microphone itself, and one side gets silence. */
export function canListenWhileRecording(): boolean {
  return Platform.OS !== 'android' || isAndroid13OrLater()
}

export function isAndroid13OrLater(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_13
}

/**
 * The ways to ask for a language, best first. Apple's server ends a run each minute, and each new
 * run resets the audio session under a take. iOS ignores the wish where a locale has no model.
 */
export function attemptsFor(locale: Locale): Attempt[] {
  if (Platform.OS === 'ios') return [true, false].map((isOnDevice) => ({ tag: locale, isOnDevice }))
  return GOOGLE_TAGS[locale].map((tag) => ({ tag, isOnDevice: false }))
}
