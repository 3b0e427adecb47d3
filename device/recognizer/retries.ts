import type { Attempt, RecognizerError } from './contract'
import { attemptsFor } from './options'
import type { Locale } from '@/lib/model'

/** A run that got no answer to its start. */
export const HANG = 'hang'

const MAX_FAILURES = 3
const MAX_HANGS = 2
/** iOS ends a run at its time limit with the same error as a failed set-up. */
const HEALTHY_RUN_MS = 10_000

const HARMLESS = ['no-speech', 'speech-timeout', 'aborted']
const FATAL: Record<string, RecognizerError> = {
  'not-allowed': 'service-off',
  'service-not-allowed': 'service-off',
  'language-not-supported': 'language',
  interrupted: 'interrupted',
}
const LASTING: Record<string, RecognizerError> = {
  network: 'network',
  busy: 'busy',
  'audio-capture': 'busy',
}

/** Decides, after each run in one language, how to try again or why to give up. */
export class Retries {
  failures = 0
  private readonly attempts: Attempt[]
  private index = 0
  private hasStarted = false
  private hasHeard = false

  constructor(readonly locale: Locale) {
    this.attempts = attemptsFor(locale)
  }

  get attempt(): Attempt {
    return this.attempts[this.index]
  }

  onStart(): void {
    this.hasStarted = true
  }

  onSpeech(): void {
    this.hasHeard = true
    this.failures = 0
  }

  /** Returns the error to report, or null when another run is worth trying. */
  onEnd(error: string | null, ranMs: number): RecognizerError | null {
    if (this.refusesAttempt(error) && this.tryNextAttempt()) return null
    if (error && FATAL[error]) return FATAL[error]
    if (!error || HARMLESS.includes(error) || (ranMs >= HEALTHY_RUN_MS && error !== 'network')) {
      this.failures = 0
      return null
    }
    // A model that will not load fails with several codes.
    if (this.attempt.isOnDevice && !this.hasHeard && error !== 'busy') this.tryNextAttempt()
    this.failures++
    if (this.failures < (error === HANG ? MAX_HANGS : MAX_FAILURES)) return null
    return LASTING[error] ?? 'unavailable'
  }

  /** Safari refuses to start for an unknown tag. iOS starts, then refuses for a missing model. */
  private refusesAttempt(error: string | null): boolean {
    if (error !== 'service-not-allowed') return error === 'language-not-supported'
    return this.attempt.isOnDevice ? !this.hasHeard : !this.hasStarted
  }

  private tryNextAttempt(): boolean {
    if (this.index + 1 === this.attempts.length) return false
    this.index++
    this.hasStarted = false
    return true
  }
}
