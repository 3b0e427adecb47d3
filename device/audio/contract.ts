export type AudioRecorderHandle = {
  start(): Promise<void>
  /** The finished file, wherever the recorder put it, and its length by the recorder's count. */
  stop(): Promise<{ uri: string; extension: string; durationMs: number }>
}
