import type { CueLog } from './cue-log'
import type { Listener, Microphone } from './microphone'
import type { StudioParts } from './parts'
import { ReadingMemory, sentenceToResume } from './reading-memory'
import { DEMO_SCRIPT } from '@/lib/reading/demo'
import { speedSettingFor } from '@/lib/reading/running-time'
import { ReadingSession, type ReadingOptions } from '@/lib/reading/session'
import { IDLE_SNAPSHOT } from '@/lib/reading/snapshot'
import { parseScript, type ParsedScript } from '@/lib/script/parse'
import type { Span } from '@/lib/script/spans'
import type { SpeechEvent } from '@/lib/speech/utterances'
import type { Reading as ReadingView } from '@/stores/studio'

/** A place to come back to. */
export type Bookmark = { sentence: number; elapsedMs: number }

const TICK_MS = 100
const HEARD_LENGTH = { 'zh-HK': 12, 'zh-TW': 12, 'en-US': 26 }

/** Keeps one reading session in line with the current script, the settings and the microphone. */
export class Reading {
  view: ReadingView
  private session: ReadingSession | null = null
  private speech: Pick<Listener, 'hear' | 'hints'> | null = null
  private options: ReadingOptions | null = null
  private ticker?: ReturnType<typeof setInterval>
  /** Where the reading that no take has filmed began. */
  private rehearsedFrom: Bookmark | null = null
  private readonly memory: ReadingMemory

  constructor(
    private readonly parts: StudioParts,
    private readonly microphone: Microphone,
    private readonly cues: CueLog,
    private readonly onRead: (script: ParsedScript, stretch: Span) => void
  ) {
    this.view = parts.stores.AT_REST.reading
    this.memory = new ReadingMemory(parts)
  }

  get elapsedMs(): number {
    return this.session?.elapsedMs() ?? 0
  }

  get bookmark(): Bookmark {
    return { sentence: sentenceToResume(this.view), elapsedMs: this.elapsedMs }
  }

  suggestions(): ReturnType<ReadingSession['suggestions']> {
    return this.session?.suggestions() ?? []
  }

  /** Starts or resumes at once. A finished reading starts over. */
  run(): void {
    if (this.view.state === 'finished') this.beginAt({ sentence: 0, elapsedMs: 0 })
    if (this.view.state === 'idle') this.openRehearsal()
    if (this.microphone.recording !== 'video') this.rehearsedFrom ??= this.bookmark
    this.act((session) => {
      session.start()
      session.resume()
    })
  }

  pause(): void {
    this.act((session) => session.pause())
  }

  /** Pauses at the start of the sentence, which the reader will say again. */
  interrupt({ wasInterrupted = false } = {}): void {
    this.pause()
    if (this.view.state !== 'paused') return
    this.act((session) => session.tapSentence(sentenceToResume(this.view)), { wasInterrupted })
  }

  finish(): void {
    this.act((session) => session.finish())
  }

  /** A move by hand. Outside a running reading it chooses where the next take begins. */
  move(action: (session: ReadingSession) => void): void {
    if (this.view.state !== 'running') this.rehearsedFrom = null
    this.act(action)
  }

  beginAt({ sentence, elapsedMs }: Bookmark): void {
    this.rehearsedFrom = null
    this.act((session) => session.beginAt(sentence, elapsedMs))
  }

  /** A take films what was rehearsed, so it begins where the rehearsal did. */
  rewindForTake(): void {
    this.pause()
    if (this.rehearsedFrom) this.beginAt(this.rehearsedFrom)
    else if (this.view.state === 'finished') this.beginAt({ sentence: 0, elapsedMs: 0 })
  }

  setDemo(isDemo: boolean): void {
    this.view = { ...this.view, isDemo, scriptId: null }
    this.sync()
  }

  sync(): void {
    const { stores } = this.parts
    const { isDemo } = this.view
    const settings = stores.useSettings.getState()
    const source = isDemo ? { id: 'demo', body: DEMO_SCRIPT } : stores.currentScript()
    const earlier = source && source.id === this.view.scriptId ? this.session : null
    const isUnchanged = earlier?.script.body === source?.body
    const script = (isUnchanged ? earlier?.script : source && parseScript(source.body)) ?? null
    const obstacle = isDemo || settings.followMode === 'fixed' ? null : this.microphone.obstacle
    const options: ReadingOptions = {
      mode: isDemo ? 'voice' : obstacle ? 'fixed' : settings.followMode,
      locale: isDemo ? 'zh-HK' : settings.locale,
      terms: stores.terms.all(),
      scrollCpm: settings[speedSettingFor(script, settings)],
      spokenCommands: settings.spokenCommands,
    }

    if (!source || !script) this.session = null
    else if (earlier) this.session = isUnchanged ? earlier : earlier.carryOnto(script)
    else {
      this.session = new ReadingSession(script, options, this.parts.now)
      this.session.beginAt(isDemo ? 0 : this.memory.sentenceOf(source.id, script))
    }
    if (!earlier || !isUnchanged) this.rehearsedFrom = null
    this.configure(options, this.session !== earlier)
    const { mode, locale, scrollCpm } = options
    this.publish({ script, scriptId: source?.id ?? null, mode, locale, scrollCpm, obstacle })
  }

  /** The microphone tells a new session by its `hear`, and new hints by their function. */
  private configure(options: ReadingOptions, isNewSession: boolean): void {
    const { session, options: before, speech } = this
    this.options = options
    if (!session) return void (this.speech = null)
    session.configure(options)
    const hasSameHints = options.locale === before?.locale && options.terms === before.terms
    if (speech && !isNewSession && hasSameHints) return
    this.speech = {
      hear: speech && !isNewSession ? speech.hear : (event) => this.hear(event, session),
      hints: () => session.hints,
    }
  }

  private openRehearsal(): void {
    const { stores, newId } = this.parts
    const script = this.view.isDemo ? undefined : stores.currentScript()
    const about = { id: newId(), createdAt: new Date().toISOString(), source: 'rehearsal' as const }
    this.cues.openRehearsal(
      script ? { ...about, scriptId: script.id, scriptTitle: script.title } : null,
      (time) => this.session?.elapsedAt(time) ?? 0
    )
  }

  private hear(event: SpeechEvent, session: ReadingSession): void {
    if (session !== this.session) return
    this.cues.hear(event, session, this.microphone.recording === 'video')
    const heard = endOf(event.text, HEARD_LENGTH[this.view.locale])
    this.publishRead(session, event.type === 'revision' ? {} : { heard })
  }

  private tick(): void {
    this.session?.tick()
    if (this.session) this.publishRead(this.session)
  }

  /** For moves that the voice or the scroll makes, unlike those by hand. */
  private publishRead({ script }: ReadingSession, also?: { heard?: string }): void {
    const start = this.view.view
    this.publish({}, also)
    if (this.view.view > start) this.onRead(script, { start, end: this.view.view })
  }

  private act(action: (session: ReadingSession) => void, change?: Partial<ReadingView>): void {
    if (!this.session) return
    action(this.session)
    this.publish(change)
  }

  private publish(change: Partial<ReadingView> = {}, also: { heard?: string } = {}): void {
    const before = this.view
    const view = { ...before, ...change, ...(this.session?.snapshot() ?? IDLE_SNAPSHOT) }
    view.wasInterrupted &&= view.state === 'paused'
    const isSame = (Object.keys(view) as (keyof ReadingView)[]).every(
      (key) => view[key] === before[key]
    )
    if (!isSame) this.view = view
    if (!isSame || 'heard' in also) this.parts.stores.showStudio({ reading: this.view, ...also })

    const { state, mode, locale, isDemo } = this.view
    const isRunning = state === 'running'
    if (isRunning) this.ticker ??= setInterval(() => this.tick(), TICK_MS)
    else this.ticker = void clearInterval(this.ticker)
    const wantsSpeech = mode !== 'fixed' && (!isDemo || state !== 'idle')
    this.microphone.serve(
      this.speech && wantsSpeech ? { ...this.speech, isRunning, isDemo, locale } : null
    )
    if (!isSame) this.memory.note(this.view)
  }
}

/** A word or a number that is cut into would look misheard, so a cut is shown. */
function endOf(text: string, length: number): string {
  const end = [...text.slice(-2 * length)].slice(-length).join('')
  return end === text ? text : `…${end}`
}
