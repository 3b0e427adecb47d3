import type { SetAudioSession } from '@/device/audio/contract'
import type { Files } from '@/device/files/contract'
import type { LevelMeter } from '@/device/level/contract'
import type { Recognizer, RecognizerFactory } from '@/device/recognizer/contract'
import type { Log } from '@/lib/log'

/** What a studio is made with. The app hands it the real ones, and tests hand it stand-ins. */
export type StudioParts = {
  createRecognizer: RecognizerFactory
  createDemoRecognizer(listener: Parameters<RecognizerFactory>[0]): Recognizer
  createLevelMeter(onLevel: (db: number) => void, log: Log): LevelMeter
  canListenWhileRecording(): boolean
  setAudioSession: SetAudioSession
  files: Files
  /** The media library is large, and is loaded when a file is first checked. */
  loadMedia(): Promise<typeof import('@/lib/take/media')>
  now(): number
  newId(): string
  stores: typeof import('@/stores')
  log: Log
}
