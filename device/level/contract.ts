export const LEVEL_INTERVAL_MS = 100
export const SILENCE_DB = -100

/** The microphone's level without speech recognition. Calls may come in any order, and never reject. */
export type LevelMeter = {
  start(): Promise<void>
  /** Resolves once the microphone is free. */
  stop(): Promise<void>
  /** Where this is false, a second capture could cost a recording its sound: stop the meter first. */
  readonly worksWhileRecording: boolean
}

/** Takes dB below full scale, from `SILENCE_DB` to 0. */
export type LevelListener = (db: number) => void

/** An open microphone. */
export type LevelSource = { read(): number; close(): Promise<void> }
