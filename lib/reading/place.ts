import { Follower } from '@/lib/follow/follower'
import type { Suggestion } from '@/lib/follow/mishearings'
import { indexScript } from '@/lib/follow/script-index'
import type { Locale, TermInput } from '@/lib/model'
import { offsetAt, positionAt, type ParsedScript } from '@/lib/script/parse'

const SENTENCE_SHARE = 0.7

/** The cursor and the highlighted sentence, and the rules by which speech moves them. */
export class Place {
  /** A UTF-16 offset in the body, just after what has been read. */
  cursor = 0
  sentenceIndex = 0
  /** In sentence mode, the sentence further on in which the reader is being heard. */
  offer: number | null = null
  private built: Follower | null = null
  private position = 0
  private heardAt = 0

  constructor(
    private readonly script: ParsedScript,
    private locale: Locale,
    private terms: readonly TermInput[]
  ) {}

  /** Built on first use, so that showing a script never waits for its index. */
  get follower(): Follower {
    if (!this.built) {
      this.built = new Follower(indexScript(this.script, this.locale), this.terms)
      this.built.restartAt(this.position)
    }
    return this.built
  }

  get isAtEnd(): boolean {
    return this.position > 0 && this.position === this.script.tokens.length
  }

  /** How far the highlighted sentence is toward moving on, from 0 to 1. */
  get progress(): number {
    if (!this.built || this.script.sentences.length === 0) return 0
    return Math.min(1, this.follower.coverage.shareOf(this.sentenceIndex) / SENTENCE_SHARE)
  }

  setLanguage(locale: Locale, terms: readonly TermInput[]): void {
    if (locale !== this.locale) {
      this.built = null
      this.listenFromHere()
    } else if (terms !== this.terms) this.built?.setTerms(terms)
    this.locale = locale
    this.terms = terms
  }

  hear(text: string, bySentence: boolean): void {
    const heardAt = this.follower.hear(
      text,
      bySentence ? Math.max(this.position, this.heardAt) : this.position
    )
    if (heardAt === null) return
    this.heardAt = heardAt
    if (!bySentence) return this.advanceTo(heardAt, this.script.sentenceAt[heardAt])

    const { sentences, sentenceAt } = this.script
    const heardIn = sentenceAt[heardAt - 1]
    const furthest = Math.min(heardIn + 1, sentences.length - 1)
    while (this.sentenceIndex < furthest && this.progress === 1) this.sentenceIndex++
    this.offer = heardIn > this.sentenceIndex ? heardIn : null
    if (this.offer === null) this.advanceTo(heardAt, this.sentenceIndex)
  }

  suggestions(): Suggestion[] {
    return this.built?.suggestions() ?? []
  }

  overhear(text: string): void {
    this.follower.overhear(text, this.position)
  }

  takeOffer(): void {
    if (this.offer === null) return
    this.advanceTo(this.heardAt, this.offer)
    this.offer = null
  }

  jumpToSentence(index: number): void {
    this.scrollTo(this.script.sentences[index]?.start ?? 0)
    this.listenFromHere()
  }

  scrollTo(offset: number): void {
    this.cursor = offset
    this.position = positionAt(this.script, offset)
    this.sentenceIndex = this.script.sentenceAt[this.position]
  }

  /** Discounts all speech so far. */
  listenFromHere(): void {
    this.built?.restartAt(this.position)
    this.heardAt = this.position
    this.offer = null
  }

  private advanceTo(position: number, sentenceIndex: number): void {
    this.sentenceIndex = Math.max(this.sentenceIndex, sentenceIndex)
    if (position <= this.position) return
    this.position = position
    this.cursor = offsetAt(this.script, position)
  }
}
