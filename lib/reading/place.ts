import { Follower, type Listening } from '@/lib/follow/follower'
import type { Suggestion } from '@/lib/follow/mishearings'
import { indexScript } from '@/lib/follow/script-index'
import { sentenceToSay } from '@/lib/follow/sentence-to-say'
import type { Locale, TermInput } from '@/lib/model'
import { offsetAt, positionAt, type ParsedScript } from '@/lib/script/parse'

/** A token position, and the UTF-16 offset in the body that shows it. */
export type Spot = { position: number; offset: number }

const UNHEARD_TOKENS = 2
const SENTENCE_FRACTION = 0.7

/** The cursor, the view and the highlighted sentence, and the rules by which speech moves them. */
export class Place {
  /** The furthest that the reader has got, and where they are now. */
  cursor: Spot = { position: 0, offset: 0 }
  view = this.cursor
  /** The spec's sentence, which goes with the cursor. */
  sentenceIndex = 0
  /** In sentence mode, the sentence further on in which the reader is being heard. */
  offer: number | null = null
  private built: Follower | null = null
  private heardAt = 0
  /** Whether speech brought the view here, and not a control. */
  private wasHeard = false

  constructor(
    private readonly script: ParsedScript,
    private locale: Locale,
    private terms: readonly TermInput[]
  ) {}

  /** Built on first use, so that showing a script never waits for its index. */
  get follower(): Follower {
    if (!this.built) {
      this.built = new Follower(indexScript(this.script, this.locale), this.terms)
      this.built.restartAt(this.view.position)
    }
    return this.built
  }

  get brightSentence(): number {
    if (this.view.position === this.cursor.position) return this.sentenceIndex
    return Math.min(this.sentenceIndex, sentenceToSay(this.script, this.view.position))
  }

  /** Unlike sentence mode's highlight, this waits for the sentence's last word. */
  get sentenceBeingSaid(): number {
    return Math.min(this.brightSentence, sentenceToSay(this.script, this.view.position))
  }

  get sentenceLastHeard(): number {
    return this.wasHeard ? this.script.sentenceAt[this.view.position - 1] : this.sentenceBeingSaid
  }

  /** A last word or two may just have gone unheard. */
  get isMidSentence(): boolean {
    return this.wasHeard && this.follower.index.unreadAt[this.view.position] > UNHEARD_TOKENS
  }

  /** How far the highlighted sentence is toward moving on, from 0 to 1. */
  get progress(): number {
    if (!this.built || this.script.sentences.length === 0) return 0
    return Math.min(1, this.follower.coverage.fractionOf(this.sentenceIndex) / SENTENCE_FRACTION)
  }

  setLanguage(locale: Locale, terms: readonly TermInput[]): void {
    if (locale !== this.locale) {
      this.built = null
      this.listenFromHere()
    } else if (terms !== this.terms) this.built?.setTerms(terms)
    this.locale = locale
    this.terms = terms
  }

  hear(text: string, bySentence: boolean, listening: Listening): void {
    const heardAt = this.follower.hear(text, listening)
    if (heardAt === null) return
    this.heardAt = heardAt
    if (!bySentence) return this.moveTo(heardAt, sentenceToSay(this.script, heardAt))

    const { sentences, sentenceAt } = this.script
    const heardIn = sentenceAt[Math.max(0, heardAt - 1)]
    const furthest = Math.min(heardIn + 1, sentences.length - 1)
    while (this.sentenceIndex < furthest && this.progress === 1) this.sentenceIndex++
    this.offer = heardIn > this.sentenceIndex ? heardIn : null
    if (this.offer === null) this.moveTo(heardAt, this.sentenceIndex)
  }

  hasEnded(isSilent: boolean): boolean {
    return this.wasHeard && this.offer === null && this.follower.hasEnded(isSilent)
  }

  suggestions(): Suggestion[] {
    return this.built?.suggestions() ?? []
  }

  takeOffer(): void {
    if (this.offer === null) return
    this.moveTo(this.heardAt, this.offer)
    this.offer = null
  }

  /** Counts the last words as read, though they were not heard. */
  moveToEnd(): void {
    const { requiredEnd, sentences } = this.script
    this.moveTo(Math.max(requiredEnd, this.view.position), sentences.length - 1)
  }

  jumpToSentence(index: number): void {
    this.scrollTo(this.script.sentences[index]?.start ?? 0)
    this.listenFromHere()
  }

  scrollTo(offset: number): void {
    this.cursor = this.view = { position: positionAt(this.script, offset), offset }
    this.sentenceIndex = sentenceToSay(this.script, this.view.position)
    this.wasHeard = false
  }

  /** Discounts all speech so far. */
  listenFromHere(): void {
    this.built?.restartAt(this.view.position)
    this.heardAt = this.view.position
    this.offer = null
  }

  private moveTo(position: number, sentenceIndex: number): void {
    this.sentenceIndex = Math.max(this.sentenceIndex, sentenceIndex)
    if (position === this.view.position) return
    this.view = { position, offset: offsetAt(this.script, position) }
    this.wasHeard = position > 0
    if (position > this.cursor.position) this.cursor = this.view
  }
}
