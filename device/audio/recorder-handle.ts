import { RecordingPresets, type AudioRecorder, type RecordingOptions } from 'expo-audio'
import type { AudioRecorderHandle } from './contract'

export const OPTIONS: RecordingOptions = { ...RecordingPresets.HIGH_QUALITY, directory: 'document' }

const POLL_MS = 250

export function handleOf(recorder: AudioRecorder): AudioRecorderHandle {
  let timer: ReturnType<typeof setInterval> | undefined
  return {
    async start(onInterrupted) {
      // Without options, iOS would record over the last file.
      await recorder.prepareToRecordAsync(OPTIONS)
      recorder.record()
      // On iOS a call pauses the recorder and sends no event.
      timer = setInterval(() => {
        if (recorder.isRecording) return
        clearInterval(timer)
        onInterrupted()
      }, POLL_MS)
    },
    async stop() {
      clearInterval(timer)
      const { durationMillis } = recorder.getStatus()
      await recorder.stop()
      if (!recorder.uri) throw new Error('The recorder made no file')
      return { name: recorder.uri.split('/').pop()!, durationMs: durationMillis }
    },
  }
}
