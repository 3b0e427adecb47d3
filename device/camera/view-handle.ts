import type { CameraView } from 'expo-camera'
import { Platform } from 'react-native'
import type { CameraHandle } from './contract'

export function handleOf(view: CameraView): CameraHandle {
  return {
    record: async () => (await view.recordAsync({ codec: 'avc1' }))?.uri.split('/').pop(),
    stop: () => view.stopRecording(),
    writesQuickTime: Platform.OS === 'ios',
  }
}
