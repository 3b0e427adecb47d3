import type { Log } from '@/lib/log'
import type { Locale } from '@/lib/model'
import type { SpeechEvent } from '@/lib/speech/utterances'

/** Every error ends the listening. */
export type RecognizerError =
  /** The microphone or speech permission is not granted. */
  | 'denied'
  /** Permissions are granted, but Dictation or the speech service is off or refuses. */
  | 'service-off'
  | 'network'
  | 'language'
  /** Something else has the microphone. */
  | 'busy'
  /** A call, Siri or an alarm. */
  | 'interrupted'
  /** There is no recogniser here, or it never answers. */
  | 'unavailable'

export type RecognitionEvent =
  | SpeechEvent
  /** The microphone's peak in dB below full scale, about every 100 ms. */
  | { type: 'level'; db: number }
  /** The start is taking long, and may yet succeed. */
  | { type: 'slow' }
  | { type: 'error'; code: RecognizerError }

export type Recognizer = {
  /**
   * Listens until stopped, and resolves once it listens or has given up. While it listens, a call
   * updates the language and hints.
   */
  start(locale: Locale, hints: string[]): Promise<void>
  /** Resolves once the last words have gone out as a final. */
  stop(): Promise<void>
}

export type RecognitionListener = (event: RecognitionEvent) => void

export type RecognizerFactory = (
  listener: RecognitionListener,
  log: Log,
  clock?: () => number
) => Recognizer

/** One way of asking the platform for a language. */
export type Attempt = { tag: string; isOnDevice: boolean }

/** The platform's own recogniser, which runs once for each `start`. */
export type Engine = {
  start(attempt: Attempt, hints: string[]): void
  stop(): void
  abort(): void
  /** No further run is wanted for now. */
  release(): void
}

export type EngineFactory = (listener: EngineListener, log: Log) => Engine

type EngineListener = {
  onStart(): void
  onResult(text: string, isFinal: boolean, confidence?: number): void
  onLevel(db: number): void
  /** Takes the Web Speech API's codes, which the phones' library uses too. */
  onError(code: string): void
  onEnd(): void
}
