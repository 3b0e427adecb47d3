import { useEffect } from 'react'
import type { AudioRecorderHandle, AudioRecorderProps } from './contract'
import { recordStream, type StreamRecording } from '@/device/camera/record-stream'
import { now } from '@/lib/time'

const FORMATS = [
  { extension: 'm4a', mimeType: 'audio/mp4;codecs=mp4a.40.2' },
  { extension: 'm4a', mimeType: 'audio/mp4;codecs=opus' },
  { extension: 'webm', mimeType: 'audio/webm;codecs=opus' },
]

/** expo-audio holds a browser's recording in memory until it ends, so a reload would lose it. */
export function AudioRecorder({ onReady }: AudioRecorderProps): null {
  useEffect(() => onReady(createHandle()), [onReady])
  return null
}

function createHandle(): AudioRecorderHandle {
  let run: { recording: StreamRecording; ended: Promise<unknown>; startedAt: number } | null = null
  return {
    async start(onInterrupted) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true })
      const release = (): void => stream.getTracks().forEach((track) => track.stop())
      try {
        const recording = await recordStream(stream, 'recorder', FORMATS)
        // What was stored before a refused write still plays.
        const ended = Promise.allSettled([recording.done]).then(() => {
          release()
          if (run?.recording === recording) onInterrupted()
        })
        run = { recording, ended, startedAt: now() }
      } catch (cause) {
        release()
        throw cause
      }
    },
    async stop() {
      if (!run) throw new Error('The recorder made no file')
      const { recording, ended, startedAt } = run
      run = null
      recording.stop()
      await ended
      return { name: recording.name, durationMs: now() - startedAt }
    },
  }
}
