export type AudioRecorderHandle = {
  /** Records into a new file in the `recorder` folder. A call can end that with no stop asked for. */
  start(onInterrupted: () => void): Promise<void>
  /** The finished file's name, and its length by the recorder's count. */
  stop(): Promise<{ name: string; durationMs: number }>
}

export type AudioRecorderProps = { onReady(handle: AudioRecorderHandle): void }

/** Sets the phone's one audio session up for a use. */
export type SetAudioSession = (use: 'video' | 'reference' | 'playback') => Promise<void>
