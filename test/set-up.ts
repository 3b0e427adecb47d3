import * as storage from './mocks/async-storage'
import * as audio from './mocks/expo-audio'
import * as camera from './mocks/expo-camera'
import * as fileSystem from './mocks/expo-file-system'
import * as sharing from './mocks/expo-sharing'
import * as speech from './mocks/expo-speech-recognition'
import * as video from './mocks/expo-video'
import * as system from './mocks/system'

const DEVICE_LOCALES = [{ languageCode: 'en', regionCode: 'HK' }]

// The same instances serve every launch of the app, as a phone's disk and services do.
const LIBRARIES = {
  '@react-native-async-storage/async-storage': storage,
  'expo-audio': audio,
  'expo-camera': camera,
  'expo-file-system': fileSystem,
  'expo-sharing': sharing,
  'expo-speech-recognition': speech,
  'expo-video': video,
  'expo-localization': { getLocales: () => DEVICE_LOCALES, useLocales: () => DEVICE_LOCALES },
  'expo-keep-awake': {
    activateKeepAwakeAsync: async () => {},
    deactivateKeepAwake: async () => {},
  },
  'expo-document-picker': { getDocumentAsync: jest.fn() },
  'expo-crypto': { randomUUID: jest.requireActual('node:crypto').randomUUID },
}
for (const [name, mock] of Object.entries(LIBRARIES)) jest.doMock(name, () => mock)
jest.doMock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })
  system.resetPhone()
})

afterEach(() => {
  sharing.shareSheet.close()
  jest.clearAllTimers()
})
