import { Aligner } from './aligner'
import type { Alignment, SpokenCommand } from './alignment'
import { Commands } from './commands'
import { Coverage } from './coverage'
import { ENDING_TOKENS, hasReadThrough, hasTrailedOff } from './ending'
import { originAt, type Link } from './link'
import { Mishearings, type Suggestion } from './mishearings'
import type { ScriptIndex } from './script-index'
import { TermHelp } from './term-help'
import { LEEWAY, Tracker } from './tracker'
import type { TermInput } from '@/lib/model'

/** When speech came, and what the state of the reading allows it to do. */
export type Listening = {
  nowMs: number
  takesCommands: boolean
  /** Whether words said before the last restart may still be on their way. */
  expectsLateWords: boolean
}

/** Tells where in the script the reader is now. Positions count tokens. */
export class Follower {
  readonly coverage: Coverage
  termHelp: TermHelp
  /** The command that the latest utterance is, so far. */
  command: SpokenCommand | null = null
  private readonly tracker: Tracker
  private readonly commands: Commands
  private readonly mishearings: Mishearings
  private readonly credited = new WeakSet<Link>()
  private aligner: Aligner
  private closed: Aligner
  private isOpen = false
  private isOverhearing = false
  private best: Link | null = null
  /** The reader's position when the utterance began. */
  private openedAt = 0
  /** Where the last restart took the reader from, until they are heard at the new place. */
  private interrupted: { position: number; heardCount: number } | null = null

  constructor(
    readonly index: ScriptIndex,
    terms: readonly TermInput[]
  ) {
    this.aligner = new Aligner(index)
    this.closed = new Aligner(index)
    this.tracker = new Tracker(index)
    this.commands = new Commands(index)
    this.coverage = new Coverage(index)
    this.mishearings = new Mishearings(index)
    this.termHelp = new TermHelp(index, terms)
  }

  setTerms(terms: readonly TermInput[]): void {
    this.termHelp = new TermHelp(this.index, terms)
  }

  /** Takes the utterance so far. Returns the reader's position, or null when it is in doubt. */
  hear(text: string, { nowMs, takesCommands, expectsLateWords }: Listening): number | null {
    const { aligner, tracker, termHelp } = this
    if (this.isOverhearing) aligner.restartAt(tracker.position)
    this.isOverhearing = false
    const links = this.align(text, nowMs)
    this.best = links[0]
    if (takesCommands) this.command = this.commands.find(aligner.transcript.tokens, this.openedAt)
    if (this.command) return null
    if (expectsLateWords && this.isLate(links)) {
      aligner.postponeRestart(tracker.position, termHelp.corrections)
      this.best = null
      return null
    }
    const link = tracker.follow(links, aligner, termHelp)
    if (!link) return null
    this.interrupted = null
    this.credit(link)
    return tracker.position
  }

  /** Takes speech that must not move the reader, now or when the recogniser sends it again. */
  overhear(text: string, nowMs: number): void {
    this.isOverhearing = true
    this.align(text, nowMs)
    this.best = null
  }

  closeUtterance(): void {
    this.mishearings.collect(this.best, this.aligner)
    this.closed = this.aligner
    this.aligner = this.aligner.next()
    this.isOpen = false
  }

  /** The reader has been put at this position; nothing heard so far may move them from it. */
  restartAt(position: number): void {
    const { aligner, tracker } = this
    this.mishearings.collect(this.best, aligner)
    // Several presses in a row all interrupt the same words.
    this.interrupted ??= { position: tracker.position, heardCount: aligner.heardCount }
    aligner.restartAt(position)
    tracker.restartAt(position, aligner.heardCount)
    this.coverage.restartAt(position)
    this.best = null
  }

  /** The latest utterance, open or just closed. */
  alignment(heardFrom: number): Alignment {
    return { ...this.latest.trace(heardFrom), command: this.command }
  }

  /** Aligns any text as if it were read from this position. It moves nothing. */
  alignFrom(position: number, text: string): Alignment {
    const aligner = new Aligner(this.index, [originAt(position, 0, this.best)])
    aligner.align(text, this.termHelp.corrections, 0)
    return { ...aligner.trace(0), command: null }
  }

  /** Whether the reader is done with the script. Silence settles an end that is in doubt. */
  hasEnded(isSilent: boolean): boolean {
    const { index, tracker, latest } = this
    if (!isSilent && tracker.position < index.script.requiredEnd) return false
    const alignment = this.alignment(latest.transcript.tokens.length - ENDING_TOKENS)
    const unmatched = Math.max(0, this.aligner.heardCount - tracker.heardCount)
    return isSilent
      ? hasTrailedOff(index, alignment, tracker.position, unmatched)
      : (alignment.matches.at(-1)?.to ?? 0) >= tracker.position && hasReadThrough(index, alignment)
  }

  suggestions(): Suggestion[] {
    return this.mishearings.suggest()
  }

  private get latest(): Aligner {
    return this.isOpen ? this.aligner : this.closed
  }

  private align(text: string, nowMs: number): Link[] {
    if (!this.isOpen) this.openedAt = this.tracker.position
    this.isOpen = true
    this.command = null
    return this.aligner.align(text, this.termHelp.corrections, nowMs)
  }

  /** Late words go on from where the reader was, and could not have come from the new place yet. */
  private isLate(links: Link[]): boolean {
    const position = links.find((link) => link.match)?.position
    if (!this.interrupted || position === undefined) return false
    const heard = this.aligner.heardCount - this.interrupted.heardCount
    const reaches = (from: number, leeway: number): boolean =>
      position >= from - leeway && position <= from + heard + leeway
    return reaches(this.interrupted.position, LEEWAY) && !reaches(this.tracker.position, 0)
  }

  private credit(last: Link): void {
    const unseen: Link[] = []
    for (let link: Link | null = last; link && !this.credited.has(link); link = link.previous) {
      unseen.push(link)
    }
    for (const link of unseen.reverse()) {
      this.credited.add(link)
      this.coverage.add(link)
    }
  }
}
