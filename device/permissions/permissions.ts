import type { PermissionResponse } from 'expo'
import { requestRecordingPermissionsAsync } from 'expo-audio'
import { Camera } from 'expo-camera'
import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition'
import { Linking, Platform } from 'react-native'

export const PERMISSIONS = ['microphone', 'speech', 'camera'] as const

export type Permission = (typeof PERMISSIONS)[number]
export type PermissionStatus = 'granted' | 'denied' | 'undetermined'

type Call = () => Promise<PermissionResponse>

const CALLS: Record<Permission, { check: Call; request: Call }> = {
  // expo-audio's check prompts on the web; expo-camera's only looks.
  microphone: {
    check: () => Camera.getMicrophonePermissionsAsync(),
    request: () => requestRecordingPermissionsAsync(),
  },
  speech: {
    check: () => Speech.getSpeechRecognizerPermissionsAsync(),
    request: () => Speech.requestSpeechRecognizerPermissionsAsync(),
  },
  camera: {
    check: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync(),
  },
}

export async function askSystem(
  permission: Permission,
  action: 'check' | 'request'
): Promise<PermissionStatus> {
  // Only iOS has a permission for speech recognition.
  if (permission === 'speech' && Platform.OS !== 'ios') return 'granted'
  return CALLS[permission][action]().then(
    ({ status }) => status,
    () => 'undetermined'
  )
}

/** False in a browser, whose settings a page cannot open. */
export async function openSystemSettings(): Promise<boolean> {
  if (Platform.OS === 'web') return false
  await Linking.openSettings()
  return true
}
