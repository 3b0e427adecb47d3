import { setAudioModeAsync } from 'expo-audio'
import type { SetAudioSession } from './contract'
import { RECORDING_MODE, setRecordingSession } from '@/device/audio-session'

export const setAudioSession: SetAudioSession = async (use) => {
  if (use === 'video') return setRecordingSession()
  await setAudioModeAsync(
    use === 'reference' ? RECORDING_MODE : { allowsRecording: false, playsInSilentMode: true }
  )
}
