import { useAudioRecorder } from 'expo-audio'
import { useEffect } from 'react'
import type { AudioRecorderProps } from './contract'
import { handleOf, OPTIONS } from './recorder-handle'

/** Owns the recorder, which expo-audio releases on unmount. Mount it once, above the screens. */
export function AudioRecorder({ onReady }: AudioRecorderProps): null {
  const recorder = useAudioRecorder(OPTIONS)
  useEffect(() => onReady(handleOf(recorder)), [recorder, onReady])
  return null
}
