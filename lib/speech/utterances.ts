import { compare, isDigit } from './comparison'
import {
  finalStartsAfresh,
  isFinalSentAgain,
  partialStartsAfresh,
  PAUSE_MS,
  type Change,
} from './fresh-start'
import { changedTail, type Transcript } from './transcript'
import { countBelow } from '@/lib/collections'
import type { Token } from '@/lib/script/tokens'

type Utterance = {
  /** A partial, its final and its revisions share one id. */
  id: number
  text: string
  /** For each token of the text, when it, or the guess that it replaced, first arrived. */
  arrivals: number[]
  startMs: number
  endMs: number
}

/**
 * A partial is the whole open utterance, and a final closes it. A revision is new text for one that
 * is already closed. A partial or a revision is empty when the recogniser took all its words back.
 */
export type SpeechEvent = Utterance & { type: 'partial' | 'final' | 'revision' }

/** An utterance as a stretch of the platform's text, up to the token `to`. */
type Stretch = { id: number; to: number; text: string; startMs: number }

/** A change, with the tokens that replace those after the `untouched`. */
type Version = Change & { untouched: number; tail: Token[] }

const MS_PER_TOKEN = 250
const TRAILING_MARKS = /^[^\s\p{Ps}\p{Pi}\p{Sc}#@]*/u
const INSIDE_NUMBER = /^[.,:]?$/

/**
 * Turns any platform's results into utterances. Together, each in its last version, they hold the
 * platform's text exactly: no word is lost, and none is sent twice.
 */
export class Utterances {
  private transcript: Transcript = { text: '', tokens: [] }
  private arrivals: number[] = []
  /** The closed utterances that the platform's text still holds, and may yet revise. */
  private closed: Stretch[] = []
  private open: Stretch | null = null
  private isSettled = false
  private hadPartials = false
  private sendsPartials = false
  private changedAt = -Infinity
  private lastEndMs = -Infinity
  private nextId = 0

  constructor(
    private readonly emit: (event: SpeechEvent) => void,
    private readonly now: () => number
  ) {}

  /** When the open utterance will have paused for long enough to close. */
  get closesAt(): number | null {
    return this.open && this.changedAt + PAUSE_MS
  }

  result(text: string, isMarkedFinal: boolean, confidence?: number): void {
    this.tick()
    this.sendsPartials ||= !isMarkedFinal
    // Chrome on Android sends no partials, but marks each guess as a final with no confidence.
    const isFinal = isMarkedFinal && (confidence !== 0 || this.sendsPartials)
    let next = this.read(text)
    if (next.later > 0) {
      if (this.startsAfresh(next, isFinal)) {
        this.end()
        next = this.read(text)
      }
      this.hadPartials ||= !isFinal
      this.adopt(text, next)
      this.sendRevisions(next.untouched)
      this.updateOpen(isFinal)
    }
    if (!isFinal) return
    this.close()
    this.isSettled = true
  }

  /** Time has passed: closes the open utterance if the speaker has paused. */
  tick(): void {
    if (this.now() >= (this.closesAt ?? Infinity)) this.close()
  }

  /** Closes the open utterance. The platform may go on repeating its words. */
  close(): void {
    const stretch = this.open
    if (!stretch) return
    const from = this.closedTokens()
    this.open = null
    this.closed.push(stretch)
    this.send('final', stretch, from)
  }

  /** The platform's text is over, and its next result starts from nothing. */
  end(): void {
    this.close()
    this.transcript = { text: '', tokens: [] }
    this.arrivals = []
    this.closed = []
    this.isSettled = false
    this.hadPartials = false
  }

  /** iOS may send an hour's text each time, so only its changed end is looked at. */
  private read(text: string): Version {
    const earlier = this.transcript.tokens
    const { untouched, tail, shared } = changedTail(this.transcript, text)
    return {
      ...compare(earlier, tail.slice(shared - untouched), shared),
      untouched,
      tail,
      earlier: earlier.length,
      later: untouched + tail.length,
      restMs: this.now() - this.changedAt,
    }
  }

  private startsAfresh(change: Change, isFinal: boolean): boolean {
    if (this.isSettled) return !(isFinal && isFinalSentAgain(change, this.hadPartials))
    return isFinal ? finalStartsAfresh(change) : partialStartsAfresh(change)
  }

  /** Carries each word's time, and the end of each closed utterance, over to the new text. */
  private adopt(text: string, { untouched, tail, shared, origins, earlier, later }: Version): void {
    this.transcript.text = text
    this.transcript.tokens.length = untouched
    for (const token of tail) this.transcript.tokens.push(token)
    if (shared === earlier && shared === later) return
    const carried = origins.map((origin) => this.arrivals[origin])
    this.arrivals.length = shared
    for (let at = shared; at < later; at++) this.arrivals.push(carried[at - shared] ?? this.now())
    for (let at = this.closed.length - 1; this.closed[at]?.to >= shared; at--) {
      const stretch = this.closed[at]
      const to = shared + countBelow(origins.length, (index) => origins[index], stretch.to)
      stretch.to = this.endOfNumber(to)
    }
    this.changedAt = this.now()
  }

  /** "twenty", a pause and "five" may come back as 25, which stays in one utterance. */
  private endOfNumber(from: number): number {
    const { text, tokens } = this.transcript
    let to = from
    while (isDigit(tokens[to - 1]) && isDigit(tokens[to])) {
      if (!INSIDE_NUMBER.test(text.slice(tokens[to - 1].end, tokens[to].start))) break
      to++
    }
    return to
  }

  private sendRevisions(untouched: number): void {
    const first = countBelow(this.closed.length, (at) => this.closed[at].to, untouched)
    for (let at = first; at < this.closed.length; at++) {
      const stretch = this.closed[at]
      const from = this.closed[at - 1]?.to ?? 0
      const text = this.textOf(from, stretch.to)
      if (text === stretch.text) continue
      stretch.text = text
      this.send('revision', stretch, from)
    }
  }

  private updateOpen(isFinal: boolean): void {
    const from = this.closedTokens()
    const to = this.transcript.tokens.length
    const text = this.textOf(from, to)
    if (this.open) this.open.to = to
    if (text === (this.open?.text ?? '')) return
    const { id, startMs } = this.open ?? { id: this.nextId++, startMs: this.startOf(from, to) }
    const stretch = { id, startMs, to, text }
    this.open = text === '' ? null : stretch
    if (!isFinal || !this.open) this.send('partial', stretch, from)
  }

  /** The first result comes once its words have been spoken, so the speech began that much earlier. */
  private startOf(from: number, to: number): number {
    return Math.max(this.lastEndMs, this.arrivals[from] - (to - from) * MS_PER_TOKEN)
  }

  private closedTokens(): number {
    return this.closed.at(-1)?.to ?? 0
  }

  private textOf(from: number, to: number): string {
    return from < to ? this.transcript.text.slice(this.cutAt(from), this.cutAt(to)).trim() : ''
  }

  /** Marks between two tokens go with the first, but for an opening quote or a currency sign. */
  private cutAt(index: number): number {
    const { text, tokens } = this.transcript
    if (index === 0 || index === tokens.length) return index === 0 ? 0 : text.length
    const { end } = tokens[index - 1]
    return end + TRAILING_MARKS.exec(text.slice(end, tokens[index].start))![0].length
  }

  private send(type: SpeechEvent['type'], { id, to, text, startMs }: Stretch, from: number): void {
    const arrivals = this.arrivals.slice(from, to)
    const endMs = Math.max(startMs, arrivals.at(-1) ?? startMs)
    if (type === 'final') this.lastEndMs = endMs
    this.emit({ type, id, text, arrivals, startMs, endMs })
  }
}
