import { AppState, Platform } from 'react-native'
import { storage } from './async-storage'
import { microphone } from './expo-audio'
import { camera } from './expo-camera'
import { disk, legacy } from './expo-file-system'
import KeyEvents, { keyboard } from './expo-key-event'
import * as orientation from './expo-screen-orientation'
import { shareSheet } from './expo-sharing'
import { speech } from './expo-speech-recognition'
import { permissions } from './permissions'
import BlobUtil from './react-native-blob-util'

jest.doMock('expo-file-system/legacy', () => legacy)
jest.doMock('expo-key-event/build/ExpoKeyEventModule', () => KeyEvents)
jest.doMock('expo-screen-orientation', () => orientation)
jest.doMock('react-native-blob-util/ios', () => BlobUtil.ios)

const listeners = new Set<any>()
let version

Object.defineProperty(Platform, 'Version', { get: () => version })
AppState.addEventListener = (_, listener) => {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}

export function resetPhone() {
  version = Platform.OS === 'ios' ? '18.0' : 34
  for (const part of [storage, microphone, camera, disk, shareSheet, speech, permissions])
    part.reset()
  keyboard.reset()
  orientation.display.reset()
}

export function setAndroidVersion(apiLevel) {
  version = apiLevel
}

export function setAppState(state) {
  if (state === 'background' && Platform.OS === 'ios') setAppState('inactive')
  for (const listener of [...listeners]) listener(state)
  if (state === 'background') camera.interrupt()
}

/** The process dies: nothing in it runs again, and only what is on disk remains. */
export function killApp() {
  jest.clearAllTimers()
  listeners.clear()
  for (const part of [speech, camera, shareSheet]) part.disconnect()
}
