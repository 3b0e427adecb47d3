import {
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio'
import { useEffect } from 'react'
import { Platform } from 'react-native'
import type { AudioRecorderHandle } from './contract'

const OPTIONS: RecordingOptions = { ...RecordingPresets.HIGH_QUALITY, directory: 'document' }

/** Owns the recorder, which expo-audio releases on unmount. Mount it once, above the screens. */
export function AudioRecorder({ onReady }: { onReady(handle: AudioRecorderHandle): void }): null {
  const recorder = useAudioRecorder(OPTIONS)

  useEffect(() => {
    onReady({
      async start() {
        await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true })
        // Without options, iOS would record over the last file.
        await recorder.prepareToRecordAsync(OPTIONS)
        recorder.record()
      },
      async stop() {
        const { durationMillis } = recorder.getStatus()
        await recorder.stop()
        if (!recorder.uri) throw new Error('The recorder made no file')
        return {
          uri: recorder.uri,
          extension: Platform.OS === 'web' ? 'webm' : 'm4a',
          durationMs: durationMillis,
        }
      },
    })
  }, [recorder, onReady])

  return null
}
