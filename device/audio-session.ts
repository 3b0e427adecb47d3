import type { AudioMode } from 'expo-audio'
import { ExpoSpeechRecognitionModule, type SetCategoryOptions } from 'expo-speech-recognition'
import { Platform } from 'react-native'

/**
 * The one iOS category for everything that uses the microphone, so that no part changes the route
 * under another. It is the only one that expo-audio records in: that always allows Bluetooth.
 */
export const RECORDING_CATEGORY: SetCategoryOptions = {
  category: 'playAndRecord',
  categoryOptions: ['allowBluetooth', 'defaultToSpeaker'],
  mode: 'default',
}

/** The same category, as expo-audio is told it. */
export const RECORDING_MODE: Partial<AudioMode> = {
  allowsRecording: true,
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
}

/** For the camera, which picks a category of its own when it starts. Never call it during a take. */
export function setRecordingSession(): void {
  if (Platform.OS === 'ios') ExpoSpeechRecognitionModule.setCategoryIOS(RECORDING_CATEGORY)
}
