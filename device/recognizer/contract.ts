import type { Locale } from '@/lib/model'
import type { SpeechEvent } from '@/lib/speech/utterances'

/** `interrupted` is a call, Siri or an alarm. Every error ends the listening. */
export type RecognizerError = 'unavailable' | 'busy' | 'denied' | 'interrupted'

export type RecognizerEvent = SpeechEvent | { type: 'error'; code: RecognizerError }

export type Recognizer = {
  /**
   * Listens until stopped, and resolves once it listens or has given up. While it listens, a call
   * updates the language and hints.
   */
  start(locale: Locale, hints: string[]): Promise<void>
  /** Resolves once the last words have gone out as a final. */
  stop(): Promise<void>
}

export type RecognizerListener = (event: RecognizerEvent) => void
