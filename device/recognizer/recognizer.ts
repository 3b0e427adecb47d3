import type {
  Engine,
  RecognitionListener,
  Recognizer,
  RecognizerError,
  RecognizerFactory,
} from './contract'
import { createEngine } from './engine'
import { HANG, Retries } from './retries'
import { TimedUtterances } from './timed-utterances'
import { askSystem } from '@/device/permissions/permissions'
import type { Log } from '@/lib/log'
import type { Locale } from '@/lib/model'
import { now } from '@/lib/time'

/** The platform's recogniser. Make it once: a phone has only one, and its events name no run. */
export const createRecognizer: RecognizerFactory = (listener, log, clock = now) =>
  new PlatformRecognizer(listener, log, clock)

const SLOW_START_MS = 1500
const START_TIMEOUT_MS = 4000
const END_TIMEOUT_MS = 1500
const RESTART_GAP_MS = 250

type Phase = 'off' | 'starting' | 'listening' | 'ending' | 'resting'

/** Keeps the engine listening, one run at a time, for as long as it is wanted. */
class PlatformRecognizer implements Recognizer {
  private phase: Phase = 'off'
  private wanted: { hints: string[]; retries: Retries } | null = null
  /** Outlasts a stop, so that the next start goes straight to the attempt that worked. */
  private lastRetries: Retries | null = null
  private runError: string | null = null
  private runStartedAt = 0
  private phaseTimer?: ReturnType<typeof setTimeout>
  private slowTimer?: ReturnType<typeof setTimeout>
  private whenListening: (() => void)[] = []
  private whenEnded: (() => void)[] = []
  private readonly utterances: TimedUtterances
  private readonly engine: Engine

  constructor(
    private readonly emit: RecognitionListener,
    private readonly log: Log,
    private readonly clock: () => number
  ) {
    this.utterances = new TimedUtterances(emit, clock)
    this.engine = createEngine(
      {
        onStart: () => this.onListening(),
        onResult: (...result) => this.onResult(...result),
        onLevel: (db) => this.wanted && emit({ type: 'level', db }),
        onError: (code) => this.onError(code),
        onEnd: () => void this.onEnd(),
      },
      log
    )
  }

  start(locale: Locale, hints: string[]): Promise<void> {
    const retries = this.lastRetries?.locale === locale ? this.lastRetries : new Retries(locale)
    const isNewLocale = retries !== this.wanted?.retries
    this.lastRetries = retries
    this.wanted = { hints, retries }
    if (isNewLocale) this.endRun()
    if (this.phase === 'listening') return Promise.resolve()
    if (this.whenListening.length === 0) {
      this.slowTimer = setTimeout(() => this.emit({ type: 'slow' }), SLOW_START_MS)
    }
    const listening = new Promise<void>((resolve) => this.whenListening.push(resolve))
    if (this.phase === 'off') this.beginRun()
    return listening
  }

  stop(): Promise<void> {
    this.unwant()
    this.endRun()
    if (this.phase !== 'ending') return Promise.resolve()
    return new Promise((resolve) => this.whenEnded.push(resolve))
  }

  private beginRun(): void {
    if (!this.wanted) return this.enter('off')
    const { attempt } = this.wanted.retries
    this.runError = null
    this.runStartedAt = this.clock()
    this.log.note('recognizer', `starting ${attempt.tag}${attempt.isOnDevice ? ' on device' : ''}`)
    this.enter('starting', START_TIMEOUT_MS, () => {
      this.onError(HANG)
      this.engine.abort()
    })
    try {
      this.engine.start(attempt, this.wanted.hints)
    } catch (cause) {
      this.log.error('recognizer', cause)
      this.enter('off')
      this.giveUp('unavailable')
    }
  }

  private endRun(): void {
    if (this.phase !== 'starting' && this.phase !== 'listening') return
    this.awaitEnd()
    this.engine.stop()
  }

  private awaitEnd(): void {
    this.enter('ending', END_TIMEOUT_MS, () => {
      this.log.note('recognizer', 'no end came')
      this.engine.abort()
      void this.onEnd()
    })
  }

  private onListening(): void {
    if (this.phase !== 'starting') return
    this.enter('listening')
    this.wanted?.retries.onStart()
    this.settleStart()
  }

  private onResult(text: string, isFinal: boolean, confidence?: number): void {
    if (this.phase === 'off' || this.phase === 'resting') return
    this.onListening()
    if (this.phase === 'listening') this.wanted?.retries.onSpeech()
    this.utterances.result(text, isFinal, confidence)
  }

  /** An error that follows our own stop or abort, such as Android's `client`, means nothing. */
  private onError(code: string): void {
    if (this.phase !== 'starting' && this.phase !== 'listening') return
    this.log.note('recognizer', `error ${code}`)
    this.runError = code
    this.awaitEnd()
  }

  private async onEnd(): Promise<void> {
    if (this.phase === 'off' || this.phase === 'resting') return
    const error = this.runError ?? (this.phase === 'starting' ? 'no-start' : null)
    const retries = this.wanted?.retries
    let verdict = retries?.onEnd(error, this.clock() - this.runStartedAt)
    this.enter('resting')
    this.utterances.end()
    release(this.whenEnded)
    // Each platform has one code for both a missing permission and a service that refuses.
    if (verdict === 'service-off' && (await lacksPermission(this.log))) verdict = 'denied'
    this.enter('resting', RESTART_GAP_MS * 2 ** (retries?.failures ?? 0), () => this.beginRun())
    if (verdict && retries === this.wanted?.retries) this.giveUp(verdict)
  }

  private giveUp(code: RecognizerError): void {
    this.log.note('recognizer', `gave up: ${code}`)
    this.lastRetries = null
    this.unwant()
    this.emit({ type: 'error', code })
  }

  private unwant(): void {
    this.wanted = null
    this.engine.release()
    this.settleStart()
  }

  private settleStart(): void {
    clearTimeout(this.slowTimer)
    release(this.whenListening)
  }

  private enter(phase: Phase, timeoutMs?: number, onTimeout?: () => void): void {
    this.phase = phase
    clearTimeout(this.phaseTimer)
    if (onTimeout) this.phaseTimer = setTimeout(onTimeout, timeoutMs)
  }
}

async function lacksPermission(log: Log): Promise<boolean> {
  const statuses = await Promise.all([
    askSystem('microphone', 'check', log),
    askSystem('speech', 'check', log),
  ])
  return statuses.some((status) => status !== 'granted')
}

function release(waiters: (() => void)[]): void {
  for (const resolve of waiters.splice(0)) resolve()
}
