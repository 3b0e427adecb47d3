import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition'
import type { EngineFactory } from './contract'
import { isAndroid13OrLater } from './options'
import { RECORDING_CATEGORY } from '@/device/audio-session'
import { LEVEL_INTERVAL_MS } from '@/device/level/contract'
import { clamp } from '@/lib/collections'

/** iOS spreads -60 to 0 dB over -2 to 10, to resemble what Android's speech service reports. */
const VOLUME = { least: -2, most: 10, dbPerStep: 5 }

export const createEngine: EngineFactory = (listener) => {
  Speech.addListener('start', () => listener.onStart())
  Speech.addListener('result', ({ results, isFinal }) =>
    listener.onResult(results[0]?.transcript ?? '', isFinal)
  )
  Speech.addListener('volumechange', ({ value }) =>
    listener.onLevel((clamp(value, VOLUME.least, VOLUME.most) - VOLUME.most) * VOLUME.dbPerStep)
  )
  Speech.addListener('error', ({ error }) => listener.onError(error))
  Speech.addListener('end', () => listener.onEnd())

  return {
    start({ tag, isOnDevice }, hints) {
      Speech.start({
        lang: tag,
        requiresOnDeviceRecognition: isOnDevice,
        contextualStrings: hints,
        continuous: true,
        interimResults: true,
        maxAlternatives: 1,
        addsPunctuation: true,
        // `addsPunctuation` alone picks the slower formatting. An older Android lacks this key, and
        // the library fails the start on a key that it cannot find.
        androidIntentOptions: isAndroid13OrLater()
          ? { EXTRA_ENABLE_FORMATTING: 'latency' }
          : undefined,
        volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
        iosCategory: RECORDING_CATEGORY,
      })
    },
    stop: () => Speech.stop(),
    abort: () => Speech.abort(),
    release() {},
  }
}
