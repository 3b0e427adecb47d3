import { EMPTY_TRANSCRIPT, restatedCount, revise } from './transcript'
import { joinKeys, type Token } from '@/lib/script/tokens'

export type SpeechEvent =
  | { type: 'partial'; text: string }
  | { type: 'final'; text: string; startMs: number; endMs: number }

const FRESH_START_GAP_MS = 700
const FRESH_START_TOKENS = 4
const MS_PER_TOKEN = 250
const LEADING_PUNCTUATION = /^[\s,.!?;:，。！？；：、」』”)）]+/

/**
 * Turns any platform's results into one shape: a partial is the current utterance, a final
 * closes it, and no word is sent in two finals.
 */
export class Utterances {
  private transcript = EMPTY_TRANSCRIPT
  /** The start of the platform's text that has already gone out in finals. */
  private closed: Token[] = []
  private open: { text: string; words: string; startMs: number } | null = null
  private changedAt = -Infinity
  private lastFinal = ''

  constructor(
    private readonly emit: (event: SpeechEvent) => void,
    private readonly now: () => number
  ) {}

  result(text: string, isFinal: boolean): void {
    const next = revise(this.transcript, text)
    const isRepeat = isFinal && joinKeys(next.tokens) === this.lastFinal
    if (next.tokens.length === 0 || isRepeat) return isFinal ? this.close() : undefined

    if (!isFinal && this.startsAfresh(next.tokens)) this.end()
    // A final rewrites the text it follows, however little of it survives.
    const restated =
      restatedCount(this.closed, next.tokens) || Math.min(this.closed.length, next.tokens.length)
    this.transcript = next
    if (restated > 0) this.closed = next.tokens.slice(0, restated)
    const rest = restated === 0 ? text : text.slice(next.tokens[restated - 1].end)
    if (restated < next.tokens.length) {
      this.update(
        rest.replace(LEADING_PUNCTUATION, '').trim(),
        next.tokens.slice(restated),
        isFinal
      )
    }
    if (isFinal) this.end()
    this.lastFinal = isFinal ? joinKeys(next.tokens) : ''
  }

  /** Closes the utterance at a pause. The platform may go on repeating its words. */
  close(): void {
    if (!this.open) return
    const { text, startMs } = this.open
    this.open = null
    this.closed = this.transcript.tokens
    this.emit({ type: 'final', text, startMs, endMs: this.changedAt })
  }

  /** The platform's text is over, and its next result starts from nothing. */
  end(): void {
    this.close()
    this.transcript = EMPTY_TRANSCRIPT
    this.closed = []
    this.lastFinal = ''
  }

  private startsAfresh(next: Token[]): boolean {
    const before = this.transcript.tokens
    if (before.length === 0 || restatedCount(before, next) > 0) return false
    const collapsed = before.length >= FRESH_START_TOKENS && next.length * 2 < before.length
    return collapsed || !this.open || this.now() - this.changedAt >= FRESH_START_GAP_MS
  }

  private update(text: string, tokens: Token[], isFinal: boolean): void {
    const now = this.now()
    const words = joinKeys(tokens)
    const before = this.open
    // The first result comes once its words have been spoken, so the speech began that much earlier.
    const startMs = before?.startMs ?? Math.max(this.changedAt, now - tokens.length * MS_PER_TOKEN)
    if (words !== before?.words && !(isFinal && before)) this.changedAt = now
    this.open = { text, words, startMs }
    if (!isFinal && text !== before?.text) this.emit({ type: 'partial', text })
  }
}
