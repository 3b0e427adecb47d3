import { findSentenceAgain } from './carry-over'
import { Place } from './place'
import { clamp } from '@/lib/collections'
import type { Alignment, SpokenCommand } from '@/lib/follow/alignment'
import type { Suggestion } from '@/lib/follow/mishearings'
import type { ScriptIndex } from '@/lib/follow/script-index'
import type { TermHelp } from '@/lib/follow/term-help'
import type { FollowMode, Locale, TermInput } from '@/lib/model'
import type { ParsedScript } from '@/lib/script/parse'

export type ReadingState = 'idle' | 'running' | 'paused' | 'finished'

export type ReadingOptions = {
  mode: FollowMode
  locale: Locale
  terms: readonly TermInput[]
  scrollCpm: number
  spokenCommands?: boolean
}

export type ReadingSnapshot = {
  state: ReadingState
  cursor: number
  sentenceIndex: number
  /** Sentence mode's progress toward moving on, from 0 to 1. */
  progress: number
  offer: number | null
} & Partial<ReadingView>

type ReadingView = {
  /** A UTF-16 offset, just after where the reader is now. Unlike the cursor, it also goes back. */
  view: number
  brightSentence: number
  /** Whether the reader has fallen silent in mid-sentence. */
  isStalled: boolean
  /** The last spoken command that was taken; a new object each time. */
  command: { kind: SpokenCommand } | null
  finishedBy: 'end' | 'button' | null
}

export const IDLE_SNAPSHOT: Required<ReadingSnapshot> = {
  state: 'idle',
  cursor: 0,
  sentenceIndex: 0,
  progress: 0,
  offer: null,
  view: 0,
  brightSentence: 0,
  isStalled: false,
  command: null,
  finishedBy: null,
}

/** One reading of one script: idle → running ⇄ paused → finished. It owns no timer. */
export class ReadingSession {
  private state: ReadingState = 'idle'
  private readonly place: Place
  private finishedBy: 'end' | 'button' = 'end'
  private runningSince = 0
  private elapsedAtLastRun = 0
  private notRunningMs = 0
  private elapsedBefore = 0
  /** The elapsed time that fixed scroll has already turned into characters. */
  private scrolledUntil = 0

  constructor(
    readonly script: ParsedScript,
    private options: ReadingOptions,
    private readonly now: () => number
  ) {
    this.place = new Place(script, options.locale, options.terms)
  }

  get hints(): string[] {
    return this.place.follower.hints
  }

  get index(): ScriptIndex {
    return this.place.follower.index
  }

  get termHelp(): TermHelp {
    return this.place.follower.termHelp
  }

  /** The latest utterance, open or just closed, in whatever state it was heard. */
  alignment(heardFrom = 0): Alignment {
    return this.place.follower.alignment(heardFrom)
  }

  /** Aligns any text as if it were read from this position. It moves nothing. */
  alignFrom(position: number, text: string): Alignment {
    return this.place.follower.alignFrom(position, text)
  }

  snapshot(): Required<ReadingSnapshot> {
    const { cursor, sentenceIndex, offer } = this.place
    const progress = this.options.mode === 'sentence' ? this.place.progress : 0
    const { state } = this
    const finishedBy = state === 'finished' ? this.finishedBy : null
    const view = { view: cursor, brightSentence: sentenceIndex, finishedBy }
    return { ...IDLE_SNAPSHOT, state, cursor, sentenceIndex, progress, offer, ...view }
  }

  elapsedMs(): number {
    return this.elapsedBefore + (this.state === 'running' ? this.now() - this.runningSince : 0)
  }

  /** Turns a clock time in the latest running stretch into elapsed time. */
  elapsedAt(time: number): number {
    return clamp(time - this.notRunningMs, this.elapsedAtLastRun, this.elapsedMs())
  }

  suggestions(): Suggestion[] {
    return this.place.suggestions()
  }

  configure(options: ReadingOptions): void {
    this.tick()
    const before = this.options
    this.options = options
    this.place.setLanguage(options.locale, options.terms)
    if (options.mode === before.mode) return
    this.scrolledUntil = this.elapsedMs()
    if (before.mode === 'fixed') this.place.listenFromHere()
    this.place.offer = null
  }

  start(): void {
    if (this.state === 'idle') this.enter('running')
  }

  pause(): void {
    this.tick()
    if (this.state === 'running') this.enter('paused')
  }

  resume(): void {
    if (this.state === 'paused') this.enter('running')
  }

  finish(): void {
    this.tick()
    if (this.state === 'idle') return
    this.finishedBy = 'button'
    this.enter('finished')
  }

  back(): void {
    this.returnTo(Math.max(0, this.place.sentenceIndex - 1))
  }

  reread(): void {
    this.returnTo(this.place.sentenceIndex)
  }

  continueHere(): void {
    this.place.takeOffer()
    if (this.state === 'running' && this.place.isAtEnd) this.enter('finished')
  }

  /** Takes sentence mode's offer, or else skips to the next sentence. */
  next(): void {
    const { offer, sentenceIndex } = this.place
    if (offer !== null) this.continueHere()
    else if (sentenceIndex + 1 < this.script.sentences.length) this.returnTo(sentenceIndex + 1)
  }

  /** Back or a skip to this sentence. While running, a stray touch must move nothing. */
  tapSentence(index: number): void {
    if (this.state === 'paused') this.returnTo(index)
    else if (this.state !== 'running') this.beginAt(index)
  }

  /** The same reading on the edited script, with its state, its clock and its place. */
  carryOnto(script: ParsedScript): ReadingSession {
    const carried = new ReadingSession(script, this.options, this.now)
    carried.beginAt(
      findSentenceAgain(this.script, this.place.sentenceIndex, script),
      this.elapsedMs()
    )
    carried.enter(this.state)
    return carried
  }

  /** Makes ready for a new reading, from this sentence. */
  beginAt(index: number, elapsedMs = 0): void {
    this.enter('idle')
    this.elapsedBefore = elapsedMs
    this.scrolledUntil = elapsedMs
    this.place.jumpToSentence(index)
  }

  partial(text: string): void {
    const { mode } = this.options
    if (this.state !== 'running' || mode === 'fixed') return this.place.overhear(text)
    this.place.hear(text, mode === 'sentence')
    if (this.place.isAtEnd) this.enter('finished')
  }

  /** Returns the utterance as its subtitle should read. */
  final(text: string): string {
    this.partial(text)
    return this.place.follower.closeUtterance()
  }

  /** Moves fixed scroll on to the present. */
  tick(): void {
    if (this.state !== 'running' || this.options.mode !== 'fixed') return
    const { body } = this.script
    const msPerCharacter = 60_000 / this.options.scrollCpm
    const elapsed = this.elapsedMs()
    let { cursor } = this.place
    while (this.scrolledUntil + msPerCharacter <= elapsed && cursor < body.length) {
      cursor += body.codePointAt(cursor)! > 0xffff || body.startsWith('\r\n', cursor) ? 2 : 1
      this.scrolledUntil += msPerCharacter
    }
    this.place.scrollTo(cursor)
    if (cursor >= body.length) this.enter('finished')
  }

  private returnTo(sentenceIndex: number): void {
    this.scrolledUntil = this.elapsedMs()
    this.place.jumpToSentence(sentenceIndex)
    if (this.state === 'finished') this.enter('running')
  }

  private enter(state: ReadingState): void {
    this.elapsedBefore = this.elapsedMs()
    this.runningSince = this.now()
    this.state = state
    if (state !== 'running') return
    this.finishedBy = 'end'
    this.elapsedAtLastRun = this.elapsedBefore
    this.notRunningMs = this.runningSince - this.elapsedBefore
  }
}
