import type { StudioParts } from './parts'
import type { LevelMeter } from '@/device/level/contract'
import type { RecognitionEvent, Recognizer, RecognizerError } from '@/device/recognizer/contract'
import type { Locale } from '@/lib/model'
import {
  voiceObstacle,
  type Recording,
  type VoiceFailure,
  type VoiceObstacle,
} from '@/lib/reading/microphone-policy'
import type { SpeechEvent } from '@/lib/speech/utterances'
import { wait } from '@/lib/time'

type Holder = 'camera' | 'video' | 'reference' | 'background'

/** A hold on the microphone. It begins alone: nothing else listens until it admits others. */
export type Lease = {
  /** Lets recognition run beside the holder. Resolves when it listens, or has been given long enough. */
  admitOthers(): Promise<void>
  /** Resolves once the others have stopped, and the last words have been delivered. */
  excludeOthers(): Promise<void>
  release(): void
}

/** A reading that follows the voice. Each has one `hear`, which gets its last words too. */
export type Listener = {
  isRunning: boolean
  isDemo: boolean
  locale: Locale
  hints(): string[]
  hear(event: SpeechEvent): void
}

type Observer = { onChange(): void; onLevel(db: number): void; onInterrupted(): void }

const START_WAIT_MS = 2000
const SILENCE_MS = 12_000

/** The one owner of the microphone. It alone runs the recogniser and the meter, and sets the session. */
export class Microphone {
  private readonly leases = new Set<{ holder: Holder; isAlone: boolean }>()
  private readonly meter: LevelMeter
  private recognizer?: Recognizer
  private demoRecognizer?: Recognizer
  private listener: Listener | null = null
  /** What has been started, and for whom. The listener stays after a stop, for the last words. */
  private input: Recognizer | LevelMeter | null = null
  private heardBy: Listener | null = null
  private failure: VoiceFailure | null = null
  private stopped: Promise<unknown> = Promise.resolve()
  private started: Promise<unknown> = Promise.resolve()
  private silence?: ReturnType<typeof setTimeout>

  constructor(
    private readonly parts: StudioParts,
    private readonly observer: Observer
  ) {
    this.meter = parts.createLevelMeter((db) => this.onEvent({ type: 'level', db }), parts.log)
  }

  get recording(): Recording {
    return this.isHeldBy('video') ? 'video' : this.isHeldBy('reference') ? 'reference' : null
  }

  get obstacle(): VoiceObstacle | null {
    const { stores, canListenWhileRecording } = this.parts
    return voiceObstacle({
      isDenied: stores.isVoiceDenied(),
      failure: this.failure,
      recording: this.recording,
      canListenWhileRecording: canListenWhileRecording(),
      followWhileFilming: stores.useSettings.getState().followWhileFilming,
    })
  }

  isHeldBy(...holders: Holder[]): boolean {
    return [...this.leases].some(({ holder }) => holders.includes(holder))
  }

  acquire(holder: Holder): Lease {
    const lease = { holder, isAlone: true }
    const setAlone = async (isAlone: boolean): Promise<void> => {
      lease.isAlone = isAlone
      this.changed()
      await this.stopped
    }
    this.leases.add(lease)
    this.changed()
    return {
      excludeOthers: () => setAlone(true),
      admitOthers: async () => {
        await setAlone(false)
        await Promise.race([this.started, wait(START_WAIT_MS)])
      },
      release: () => {
        const wasRecording = this.recording !== null
        if (!this.leases.delete(lease)) return
        // What the recogniser could not do beside a recording, it may well do without one.
        if (wasRecording && !this.recording && this.failure === 'busy') this.setFailure(null)
        else this.changed()
      },
    }
  }

  /** A failure to set it is no reason not to try the recording or the player. */
  async setSession(use: Parameters<StudioParts['setAudioSession']>[0]): Promise<void> {
    if (use === 'playback' && this.recording) return
    await this.parts.setAudioSession(use).catch((cause) => this.parts.log.error('session', cause))
  }

  /** Says who wants to hear speech, if anyone does. */
  serve(listener: Listener | null): void {
    this.listener = listener
    if (!listener?.isDemo) this.demoRecognizer = undefined
    this.switchInput()
  }

  /** Resolves once a recogniser that is stopping has delivered its last words. */
  async lastWords(): Promise<void> {
    await this.stopped
  }

  setFailure(failure: VoiceFailure | null): void {
    const { stores } = this.parts
    if (!failure) stores.dismissToast(stores.currentStrings().prompter.voiceUnavailable)
    this.failure = failure
    this.changed()
  }

  private changed(): void {
    this.parts.stores.showStudio({ recording: this.recording })
    this.observer.onChange()
    this.switchInput()
  }

  private wantedInput(): Recognizer | LevelMeter | null {
    const { listener, recording, parts } = this
    if ([...this.leases].some(({ isAlone }) => isAlone)) return null
    // It runs on through a recording's pauses: a restart could disturb the sound, and the file's
    // subtitles need those words too.
    if (listener && (listener.isRunning || recording)) {
      const onEvent = (event: RecognitionEvent): void => this.onEvent(event)
      if (listener.isDemo) return (this.demoRecognizer ??= parts.createDemoRecognizer(onEvent))
      return (this.recognizer ??= parts.createRecognizer(onEvent, parts.log, parts.now))
    }
    const isAllowed = parts.stores.usePermissions.getState().microphone === 'granted'
    const isSafe = !recording || this.meter.worksWhileRecording
    return this.isHeldBy('camera') && isAllowed && isSafe ? this.meter : null
  }

  private switchInput(): void {
    const { listener, heardBy } = this
    const wanted = this.wantedInput()
    const isVoice = wanted !== null && wanted !== this.meter
    if (wanted !== this.input || (isVoice && listener?.hear !== heardBy?.hear)) this.stopInput()
    else if (!isVoice || listener?.hints === heardBy?.hints) return
    if (!wanted) return
    this.input = wanted
    if (isVoice) {
      this.heardBy = listener
      this.parts.stores.showStudio({ voice: 'starting', heard: '' })
      this.watchForSilence()
    }
    this.startInput(wanted)
  }

  private startInput(input: Recognizer | LevelMeter): void {
    const { stopped, heardBy } = this
    const isCurrent = (): boolean => this.input === input && this.stopped === stopped
    this.started = stopped.then(async () => {
      if (!isCurrent()) return
      if (input === this.meter) return this.meter.start()
      await input.start(heardBy!.locale, heardBy!.hints())
      if (isCurrent()) this.parts.stores.showStudio({ voice: 'listening' })
    })
  }

  private stopInput(): void {
    const { input } = this
    if (!input) return
    this.input = null
    clearTimeout(this.silence)
    this.parts.stores.showStudio({ voice: 'off', isSilent: false, level: null })
    this.stopped = Promise.all([this.stopped, input.stop()]).then(() => {})
  }

  private onEvent(event: RecognitionEvent): void {
    const { stores } = this.parts
    if (event.type === 'error') return void this.onError(event.code)
    if (event.type === 'slow') return stores.showStudio({ voice: 'slow' })
    if (event.type === 'level') return void (this.input && this.observer.onLevel(event.db))
    if (this.input && this.input !== this.meter) this.watchForSilence()
    this.heardBy?.hear(event)
  }

  private async onError(code: RecognizerError): Promise<void> {
    const { stores, log } = this.parts
    log.note('recogniser', code)
    if (code === 'interrupted') {
      this.observer.onInterrupted()
      // During a recording a restart would only be refused again, so voice waits for a tap.
      if (this.recording) this.setFailure('busy')
      return
    }
    this.setFailure(code === 'denied' ? 'service-off' : code)
    stores.showError(stores.currentStrings().prompter.voiceUnavailable)
    if (code !== 'denied') return
    // Where it is the permission, granting it is the cure.
    await stores.refreshPermissions()
    if (stores.isVoiceDenied()) this.failure = null
  }

  /**
   * A deaf recogniser and a quiet speaker look the same: restart once, then only offer a switch.
   * A restart resets the audio session, so there is none during a recording.
   */
  private watchForSilence(): void {
    const { useStudio, showStudio } = this.parts.stores
    clearTimeout(this.silence)
    if (useStudio.getState().isSilent) showStudio({ isSilent: false })
    this.silence = setTimeout(() => {
      const { input } = this
      if (!input || !this.listener?.isRunning) return this.watchForSilence()
      if (!this.recording) {
        this.stopped = input.stop()
        this.startInput(input)
      }
      this.silence = setTimeout(() => showStudio({ isSilent: true }), SILENCE_MS)
    }, SILENCE_MS)
  }
}
