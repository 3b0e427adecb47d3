export const VIDEO_BITS_PER_SECOND = 10_000_000

/** Only a browser tells these. */
type RecordingListener = { onFirstFrame(): void; onSoundLost(): void }

export type CameraHandle = {
  /**
   * Films into a new file in the `camera` folder, and resolves with its name when filming ends,
   * for whatever reason. It may reject and leave a file behind, or never settle.
   */
  record(listener: RecordingListener): Promise<string | undefined>
  /** Safe to repeat. A stop that comes very early may be lost. */
  stop(): void
  /** Whether its files are QuickTime, and so need room for a copy as MP4. */
  writesQuickTime: boolean
}

export type CameraPreviewProps = {
  withSound: boolean
  onReady(handle: CameraHandle): void
  onError(cause: unknown): void
}

/** A recorder rejects with this when storage refuses a write. Phones give no such sign. */
export class WriteRefused extends Error {
  name = 'WriteRefused'
}
