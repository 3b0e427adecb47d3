import { countDown } from './countdown'
import type { Microphone } from './microphone'
import type { StudioParts } from './parts'
import type { Reading } from './reading'
import type { ReferenceRecorder } from './reference-recorder'
import { localeFor } from '@/lib/reading/running-time'
import type { ParsedScript } from '@/lib/script/parse'
import { termError } from '@/lib/terms/validate'

type Crew = { microphone: Microphone; reading: Reading; reference: ReferenceRecorder }

/** What surrounds a reading: the steps before it starts, and the corrections offered after it. */
export class Prompter {
  private starting: AbortController | null = null
  private languageNotice: string | null = null
  private languageFittedTo: ParsedScript | null = null

  constructor(
    private readonly parts: StudioParts,
    private readonly crew: Crew
  ) {}

  /** Start and Resume: permissions, any countdown, the reference recorder, then the reading. */
  async start(): Promise<void> {
    if (this.starting) return
    const attempt = (this.starting = new AbortController())
    try {
      if (!this.crew.reading.view.isDemo) await this.prepare(attempt.signal)
      if (!attempt.signal.aborted) this.crew.reading.run()
    } finally {
      if (this.starting === attempt) this.starting = null
    }
  }

  cancelStart(): void {
    this.starting?.abort()
    this.starting = null
  }

  /** Calls off a start that is counting down. One that waits for a permission's prompt goes on. */
  cancelCountdown(): void {
    if (this.parts.stores.useStudio.getState().countdown !== null) this.cancelStart()
  }

  /** Begins reference audio under a reading that is already running. */
  async joinReference(): Promise<void> {
    const { reading, reference, microphone } = this.crew
    const { state, isDemo } = reading.view
    const isWanted = this.parts.stores.useSettings.getState().recordReferenceAudio
    const isTaken = microphone.isHeldBy('camera', 'video', 'reference')
    if (this.starting || !isWanted || isDemo || isTaken || state !== 'running') return
    const attempt = (this.starting = new AbortController())
    const beginReference = await reference.clear(attempt.signal)
    await beginReference()
    if (this.starting === attempt) this.starting = null
  }

  /** Once for each script, so that a language chosen by hand afterwards stays. */
  fitLanguage(): void {
    const { stores } = this.parts
    const { script, isDemo } = this.crew.reading.view
    if (!script || isDemo || script === this.languageFittedTo) return
    this.languageFittedTo = script
    const settings = stores.useSettings.getState()
    const locale = localeFor(script, settings)
    if (locale === settings.locale) return
    const strings = stores.currentStrings()
    stores.changeSettings({ locale })
    this.languageNotice = strings.prompter.languageSwitched(strings.locales[locale])
    stores.showToast(this.languageNotice)
  }

  onLanguageChanged(): void {
    if (this.languageNotice) this.parts.stores.dismissToast(this.languageNotice)
  }

  /** While a recording goes on, the reader may still redo the last line, so nothing is offered. */
  async offerSuggestions(): Promise<void> {
    const { stores } = this.parts
    const { reading, microphone } = this.crew
    await microphone.lastWords()
    if (reading.view.state !== 'finished' || reading.view.isDemo || microphone.recording) return
    const suggestions = reading
      .suggestions()
      .filter((found) => !termError({ kind: 'correction', ...found }, stores.terms.all()))
    stores.showStudio({ suggestions })
  }

  private async prepare(signal: AbortSignal): Promise<void> {
    const { stores } = this.parts
    const { reading, reference, microphone } = this.crew
    const { followMode, recordReferenceAudio } = stores.useSettings.getState()
    if (followMode !== 'fixed') await stores.requestPermissions('microphone', 'speech')
    if (reading.view.state !== 'paused' && !microphone.recording) microphone.setFailure(null)
    const withReference = recordReferenceAudio && !microphone.isHeldBy('camera', 'video')
    const beginReference = withReference ? await reference.clear(signal) : null
    const isFilming = microphone.recording === 'video'
    // Android 12 scrolls at a fixed speed as soon as the recorder starts.
    const isFixed =
      reading.view.mode === 'fixed' || (withReference && !this.parts.canListenWhileRecording())
    if (isFixed && !isFilming) await countDown(this.parts, signal)
    await beginReference?.()
  }
}
