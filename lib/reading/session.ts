import { carryOffset } from './carry-over'
import { ReadingClock } from './clock'
import { scrollOn } from './fixed-scroll'
import { Place, type Spot } from './place'
import type { ReadingSnapshot, ReadingState } from './snapshot'
import type { Alignment, SpokenCommand } from '@/lib/follow/alignment'
import type { Suggestion } from '@/lib/follow/mishearings'
import type { ScriptIndex } from '@/lib/follow/script-index'
import type { TermHelp } from '@/lib/follow/term-help'
import type { FollowMode, Locale, TermInput } from '@/lib/model'
import type { ParsedScript } from '@/lib/script/parse'

export type ReadingOptions = {
  mode: FollowMode
  locale: Locale
  terms: readonly TermInput[]
  scrollCpm: number
  spokenCommands: boolean
}

const SILENCE_MS = 2000
/** How long after a press the recogniser may still send words that were said before it. */
const LATE_WORDS_MS = 2000

/** One reading of one script: idle → running ⇄ paused → finished. It owns no timer. */
export class ReadingSession {
  private state: ReadingState = 'idle'
  private finishedBy: 'end' | 'button' = 'end'
  private readonly place: Place
  private clock: ReadingClock
  /** The elapsed time that fixed scroll has already turned into characters. */
  private scrolledUntil = 0
  private heard = ''
  /** When speech last came. Null once the silence after it has been acted on. */
  private heardAt: number | null = null
  private pressedAt = -Infinity
  private stalledAt: Spot | null = null
  private command: { kind: SpokenCommand } | null = null

  constructor(
    readonly script: ParsedScript,
    private options: ReadingOptions,
    private readonly now: () => number
  ) {
    this.place = new Place(script, options.locale, options.terms)
    this.clock = new ReadingClock(now)
  }

  get hints(): string[] {
    return this.termHelp.hints
  }

  get index(): ScriptIndex {
    return this.place.follower.index
  }

  get termHelp(): TermHelp {
    return this.place.follower.termHelp
  }

  /** The latest utterance, open or just closed, with its matches that end after `heardFrom`. */
  alignment(heardFrom = 0): Alignment {
    return this.place.follower.alignment(heardFrom)
  }

  /** Aligns any text as if it were read from this position. It moves nothing. */
  alignFrom(position: number, text: string): Alignment {
    return this.place.follower.alignFrom(position, text)
  }

  snapshot(): ReadingSnapshot {
    const { state, place, command } = this
    return {
      state,
      cursor: place.cursor.offset,
      sentenceIndex: place.sentenceIndex,
      progress: this.options.mode === 'sentence' ? place.progress : 0,
      offer: place.offer,
      view: place.view.offset,
      brightSentence: place.brightSentence,
      isStalled: this.stalledAt === place.view,
      command,
      finishedBy: state === 'finished' ? this.finishedBy : null,
    }
  }

  elapsedMs(): number {
    return this.clock.elapsedMs()
  }

  /** Turns a clock time in the latest running stretch into elapsed time. */
  elapsedAt(time: number): number {
    return this.clock.elapsedAt(time)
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
    if (options.mode === 'fixed') this.place.scrollTo(this.place.view.offset)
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
    this.enter('finished')
    this.finishedBy = 'button'
  }

  back(): void {
    this.press(Math.max(0, this.place.sentenceBeingSaid - 1))
  }

  reread(): void {
    this.press(this.place.sentenceBeingSaid)
  }

  /** Takes sentence mode's offer, or else skips to the next sentence. */
  next(): void {
    const next = this.place.sentenceBeingSaid + 1
    if (this.place.offer !== null) this.continueHere()
    else if (next < this.script.sentences.length && this.state !== 'finished') this.press(next)
  }

  continueHere(): void {
    this.place.takeOffer()
    if (this.place.view.position >= this.script.requiredEnd) this.reachEnd()
  }

  /** Back or a skip to this sentence. While running, a stray touch must move nothing. */
  tapSentence(index: number): void {
    if (this.state === 'paused') this.goTo(index)
    else if (this.state !== 'running') this.beginAt(index)
  }

  /** Makes ready for a new reading, from this sentence. */
  beginAt(index: number, elapsedMs = 0): void {
    this.enter('idle')
    this.clock.stopAt(elapsedMs)
    this.goTo(index)
  }

  /** The same reading on the edited script, with its state, its clock and its place. */
  carryOnto(script: ParsedScript): ReadingSession {
    const carried = new ReadingSession(script, this.options, this.now)
    carried.state = this.state
    carried.finishedBy = this.finishedBy
    carried.clock = this.clock.copy()
    carried.scrolledUntil = this.scrolledUntil
    carried.command = this.command
    carried.place.scrollTo(carryOffset(this.script, this.place.view.offset, script))
    return carried
  }

  partial(text: string): void {
    const { mode, spokenCommands } = this.options
    // Someone who has read to the end while filming may still fluff the last line and redo it.
    const isRead = this.state === 'finished' && this.finishedBy === 'end'
    if (mode === 'fixed' || (this.state !== 'running' && !isRead)) {
      return this.place.follower.overhear(text, this.now())
    }
    if (text !== this.heard) this.heardAt = this.now()
    this.heard = text
    this.place.hear(text, mode === 'sentence', {
      nowMs: this.now(),
      takesCommands: spokenCommands,
      expectsLateWords: this.now() - this.pressedAt < LATE_WORDS_MS,
    })
    if (!isRead && this.place.hasEnded(false)) this.reachEnd()
  }

  final(text: string): void {
    this.partial(text)
    this.heard = ''
    const { follower, sentenceLastHeard, sentenceBeingSaid } = this.place
    follower.closeUtterance()
    if (follower.command) {
      this.command = { kind: follower.command }
      this.goTo(
        follower.command === 'back' ? Math.max(0, sentenceBeingSaid - 1) : sentenceLastHeard
      )
    }
  }

  /** Brings the reading up to the present: fixed scroll moves on, and a silence takes effect. */
  tick(): void {
    if (this.state !== 'running') return
    if (this.options.mode === 'fixed') return this.scroll()
    if (this.heardAt === null || this.now() - this.heardAt < SILENCE_MS) return
    this.heardAt = null
    if (this.place.hasEnded(true)) {
      this.place.moveToEnd()
      this.reachEnd()
    } else if (this.place.isMidSentence) this.stalledAt = this.place.view
  }

  private scroll(): void {
    const msPerCharacter = 60_000 / this.options.scrollCpm
    const characters = Math.floor((this.elapsedMs() - this.scrolledUntil) / msPerCharacter)
    this.scrolledUntil += characters * msPerCharacter
    this.place.scrollTo(scrollOn(this.script, this.place.view.offset, characters))
    if (this.place.view.offset >= this.script.body.length) this.reachEnd()
  }

  private press(sentenceIndex: number): void {
    this.pressedAt = this.now()
    this.goTo(sentenceIndex)
  }

  private goTo(sentenceIndex: number): void {
    this.scrolledUntil = this.elapsedMs()
    this.place.jumpToSentence(sentenceIndex)
    if (this.state === 'finished') this.enter('running')
  }

  private reachEnd(): void {
    if (this.state !== 'running') return
    this.enter('finished')
    this.finishedBy = 'end'
  }

  private enter(state: ReadingState): void {
    this.state = state
    this.clock.setRunning(state === 'running')
    this.heardAt = null
    this.stalledAt = null
  }
}
