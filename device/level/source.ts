import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio'
import { File } from 'expo-file-system'
import { Platform } from 'react-native'
import { SILENCE_DB, type LevelSource } from './contract'
import { RECORDING_MODE } from '@/device/audio-session'

export const WORKS_WHILE_RECORDING: boolean = false

/**
 * Meters a recording into the cache, which is then deleted. expo-audio's stream needs no file, but
 * on iOS it changes the category and ends the audio session that the camera is using.
 */
export async function openLevelSource(): Promise<LevelSource | null> {
  const options = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true }
  // eslint-disable-next-line import/namespace -- the rule misreads this default export
  const recorder = new AudioModule.AudioRecorder({
    ...options,
    ...(Platform.OS === 'ios' ? options.ios : options.android),
  })
  try {
    await setAudioModeAsync(RECORDING_MODE)
    await recorder.prepareToRecordAsync(options)
    recorder.record()
  } catch (cause) {
    recorder.release()
    throw cause
  }
  const file = new File(recorder.uri!)

  return {
    read: () => recorder.getStatus().metering ?? SILENCE_DB,
    close: () =>
      recorder.stop().finally(() => {
        recorder.release()
        if (file.exists) file.delete()
      }),
  }
}
