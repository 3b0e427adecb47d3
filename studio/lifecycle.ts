import type { Crew } from './crew'
import type { Lease } from './microphone'
import type { StudioParts } from './parts'

/** The app's launch, and its comings and goings. */
export class Lifecycle {
  private subscriptions: (() => void)[] = []
  private away: Lease | null = null

  constructor(
    private readonly parts: StudioParts,
    private readonly crew: Crew
  ) {}

  /** Rescues what a crash left, and begins to follow the stores, which must be loaded by now. */
  async launch(): Promise<void> {
    const { stores, log } = this.parts
    const { queue, takeFiles, audioFiles, reading, prompter } = this.crew
    this.disconnect()
    log.note('app', 'launched')
    // Whatever fails here is tried again at the next launch.
    await Promise.all([
      queue('permissions', stores.refreshPermissions),
      queue('rescue', () => takeFiles.rescue()),
      queue('rescue', () => audioFiles.rescue()),
      queue('clear', stores.clearTemporaryFiles),
      queue('backups', () => this.parts.files.keepOutOfBackups()),
    ])

    const { scripts, terms, useSettings, usePermissions, useStudio } = stores
    const sources = [scripts.useItems, terms.useItems, useSettings, usePermissions]
    this.subscriptions = [
      ...sources.map((source) => source.subscribe(() => reading.sync())),
      useSettings.subscribe(({ locale }, before) => {
        if (locale !== before.locale) prompter.onLanguageChanged()
      }),
      useStudio.subscribe(({ reading: { state }, recording }, before) => {
        if (state !== before.reading.state) log.note('reading', state)
        else if (recording === before.recording || before.recording !== 'reference') return
        if (state === 'finished') void prompter.offerSuggestions()
        else stores.showStudio({ suggestions: [] })
      }),
    ]
    reading.sync()
  }

  disconnect(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe()
  }

  onAppState(status: string): void {
    const { stores, log } = this.parts
    const { microphone, reading, prompter, filming, reference, camera } = this.crew
    log.note('app', status)
    stores.retryFailedWrites()
    if (status === 'active') {
      this.away?.release()
      this.away = null
      return void stores.refreshPermissions()
    }
    prompter.cancelCountdown()
    // iOS is `inactive` under Control Centre and prompts, where a recording goes on.
    if (status !== 'background') return reading.pause()
    reading.interrupt()
    void filming.stop('interrupted')
    void reference.stop()
    this.away ??= microphone.acquire('background')
    if (filming.state.phase === 'idle' && camera.handle) camera.close('closed')
  }
}
