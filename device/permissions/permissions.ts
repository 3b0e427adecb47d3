import type { PermissionResponse } from 'expo'
import { requestRecordingPermissionsAsync } from 'expo-audio'
import { Camera } from 'expo-camera'
import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition'
import { Linking, Platform } from 'react-native'
import type { Log } from '@/lib/log'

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

/** What the user has said no to since the app was launched. */
const refused = new Set<Permission>()

export async function askSystem(
  permission: Permission,
  action: 'check' | 'request',
  log: Log
): Promise<PermissionStatus> {
  // Only iOS has a permission for speech recognition.
  if (permission === 'speech' && Platform.OS !== 'ios') return 'granted'
  try {
    const { status, canAskAgain } = await CALLS[permission][action]()
    if (status === 'granted') refused.delete(permission)
    else if (action === 'request') refused.add(permission)
    // Android reports an expired "Only this time" as denied, though it would prompt again.
    const wouldPrompt = Platform.OS === 'android' && canAskAgain && !refused.has(permission)
    return status === 'denied' && wouldPrompt ? 'undetermined' : status
  } catch (cause) {
    log.error(`${action} ${permission} permission`, cause)
    return 'undetermined'
  }
}

/** False in a browser, whose settings a page cannot open. */
export async function openSystemSettings(): Promise<boolean> {
  if (Platform.OS === 'web') return false
  await Linking.openSettings()
  return true
}
