import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition'
import type { Recognizer, RecognizerError, RecognizerListener } from './contract'
import { optionsFor, tagsFor } from './options'
import type { Locale } from '@/lib/model'
import { Utterances } from '@/lib/speech/utterances'
import { now } from '@/lib/time'

const PAUSE_MS = 1200
const START_TIMEOUT_MS = 4000
const END_TIMEOUT_MS = 1500
const RESTART_GAP_MS = 250
const MAX_FAILURES = 3
/** iOS ends a run at its time limit with the same error as a failed set-up. */
const HEALTHY_RUN_MS = 10_000

const HARMLESS = ['no-speech', 'speech-timeout', 'aborted']
const FATAL: Record<string, RecognizerError> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  interrupted: 'interrupted',
}

type Phase = 'off' | 'starting' | 'listening' | 'ending' | 'resting'

/** Keeps the platform's recogniser listening, one run at a time, for as long as it is wanted. */
export class ExpoRecognizer implements Recognizer {
  private phase: Phase = 'off'
  private wanted: { locale: Locale; hints: string[] } | null = null
  private tagIndex = 0
  private failures = 0
  private runError: string | null = null
  private runStartedAt = 0
  private phaseTimer?: ReturnType<typeof setTimeout>
  private pauseTimer?: ReturnType<typeof setTimeout>
  private whenListening: (() => void)[] = []
  private whenEnded: (() => void)[] = []
  private readonly utterances: Utterances

  constructor(private readonly emit: RecognizerListener) {
    this.utterances = new Utterances(emit, now)
    // The web module cannot remove a listener from a live recogniser, so these stay for good.
    Speech.addListener('start', () => this.onListening())
    Speech.addListener('result', ({ results, isFinal }) =>
      this.onResult(results[0]?.transcript ?? '', isFinal)
    )
    Speech.addListener('error', ({ error }) => this.onError(error))
    Speech.addListener('end', () => this.onEnd())
  }

  start(locale: Locale, hints: string[]): Promise<void> {
    const isNewLocale = this.wanted?.locale !== locale
    this.wanted = { locale, hints }
    if (isNewLocale) {
      this.tagIndex = 0
      this.failures = 0
      this.endRun()
    }
    if (this.phase === 'listening') return Promise.resolve()
    const listening = new Promise<void>((resolve) => this.whenListening.push(resolve))
    if (this.phase === 'off') this.beginRun()
    return listening
  }

  stop(): Promise<void> {
    this.wanted = null
    release(this.whenListening)
    this.endRun()
    if (this.phase !== 'ending') return Promise.resolve()
    return new Promise((resolve) => this.whenEnded.push(resolve))
  }

  private beginRun(): void {
    if (!this.wanted) return this.enter('off')
    const { locale, hints } = this.wanted
    this.runError = null
    this.runStartedAt = now()
    this.enter('starting', START_TIMEOUT_MS, () => this.onError('start-timeout'))
    try {
      Speech.start(optionsFor(tagsFor(locale)[this.tagIndex], hints))
    } catch {
      this.enter('off')
      this.giveUp('unavailable')
    }
  }

  private endRun(): void {
    if (this.phase !== 'starting' && this.phase !== 'listening') return
    this.awaitEnd()
    Speech.stop()
  }

  private awaitEnd(): void {
    this.enter('ending', END_TIMEOUT_MS, () => {
      Speech.abort()
      this.onEnd()
    })
  }

  private onListening(): void {
    if (this.phase !== 'starting') return
    this.enter('listening')
    release(this.whenListening)
  }

  private onResult(text: string, isFinal: boolean): void {
    if (this.phase === 'off' || this.phase === 'resting') return
    this.onListening()
    this.failures = 0
    clearTimeout(this.pauseTimer)
    this.pauseTimer = setTimeout(() => this.utterances.close(), PAUSE_MS)
    this.utterances.result(text, isFinal)
  }

  /** An error that follows our own stop or abort, such as Android's `client`, means nothing. */
  private onError(code: string): void {
    if (this.phase !== 'starting' && this.phase !== 'listening') return
    this.runError = code
    this.awaitEnd()
  }

  private onEnd(): void {
    if (this.phase === 'off' || this.phase === 'resting') return
    const error = this.runError ?? (this.phase === 'starting' ? 'no-start' : null)
    const verdict = this.wanted && this.judge(error, this.wanted.locale)
    this.enter('resting', RESTART_GAP_MS * 2 ** this.failures, () => this.beginRun())
    clearTimeout(this.pauseTimer)
    this.utterances.end()
    release(this.whenEnded)
    if (verdict) this.giveUp(verdict)
  }

  /** Returns the error to report, or null when another run is worth trying. */
  private judge(error: string | null, locale: Locale): RecognizerError | null {
    if (error && FATAL[error]) return FATAL[error]
    if (error === 'language-not-supported') {
      return ++this.tagIndex < tagsFor(locale).length ? null : 'unavailable'
    }
    const ranLong = now() - this.runStartedAt >= HEALTHY_RUN_MS && error !== 'network'
    this.failures = !error || HARMLESS.includes(error) || ranLong ? 0 : this.failures + 1
    if (this.failures < MAX_FAILURES) return null
    return error === 'busy' || error === 'audio-capture' ? 'busy' : 'unavailable'
  }

  private giveUp(code: RecognizerError): void {
    this.wanted = null
    release(this.whenListening)
    this.emit({ type: 'error', code })
  }

  private enter(phase: Phase, timeoutMs?: number, onTimeout?: () => void): void {
    this.phase = phase
    clearTimeout(this.phaseTimer)
    if (onTimeout) this.phaseTimer = setTimeout(onTimeout, timeoutMs)
  }
}

function release(waiters: (() => void)[]): void {
  for (const resolve of waiters.splice(0)) resolve()
}
