import { spellAsHeard } from './as-heard'
import { Delay } from './delay'
import { advance, moved, startProgress, type Progress, type Speech } from './progress'
import { measurePace, timeTokens, USUAL_PACE } from './timing'
import { countBelow } from '@/lib/collections'
import type { Alignment } from '@/lib/follow/alignment'
import type { Cue } from '@/lib/model'
import type { ReadingSession } from '@/lib/reading/session'
import type { SpeechEvent } from '@/lib/speech/utterances'

export type SubtitlerOptions = {
  /** Keeps the first `from` cues, and puts these after them. */
  write(from: number, cues: Cue[]): void
  /** Turns the events' clock into the cues'. Words that arrive before zero are left out. */
  timeOf?(clockMs: number): number
  notBeforeMs?: number
}

/** A closed utterance, with what it takes to add it again after a late revision. */
type Step = { id: number; before: Progress; speech: Speech; afterMs: number; position: number }

/** How much of the open utterance has been written, and when. */
type Checkpoint = { id: number; atMs: number; tokens: number; progress: Progress }

/** An utterance that stays open is written this often, so that a crash costs no more. */
const CHECKPOINT_MS = 5000
const KEPT_STEPS = 64

/** Makes cues of the speech that the reading session has just aligned. */
export class Subtitler {
  private readonly delay = new Delay()
  private readonly write: SubtitlerOptions['write']
  private readonly timeOf: (clockMs: number) => number
  private closed: Progress
  private written: Progress
  private steps: Step[] = []
  private checkpoint: Checkpoint | null = null
  private pace = USUAL_PACE
  private lastArrivalMs = -Infinity

  constructor({ write, timeOf = (time) => time, notBeforeMs = 0 }: SubtitlerOptions) {
    this.write = write
    this.timeOf = timeOf
    this.closed = this.written = startProgress(notBeforeMs)
  }

  /** The microphone's level, in dB on any scale. */
  level(db: number, clockMs: number): void {
    this.delay.level(db, this.timeOf(clockMs))
  }

  /** Takes a speech event, once the session has had it. */
  hear(event: SpeechEvent, session: ReadingSession): void {
    if (event.type === 'partial' && event.text) return this.keepOpen(event, session)
    if (event.type === 'revision') this.revise(event, session)
    else if (event.type === 'final') this.close(event, session)
    this.checkpoint = null
    this.show(this.closed)
  }

  private close(event: SpeechEvent, session: ReadingSession): void {
    const { closed: before, lastArrivalMs: afterMs } = this
    const alignment = session.alignment(-before.open.length)
    this.pace = measurePace(this.pace, { ...alignment, arrivals: event.arrivals })
    const speech = this.speechOf(event, session, alignment, 0, afterMs)
    const first = alignment.matches.find(({ heardFrom }) => heardFrom >= 0)
    const step = { id: event.id, before, speech, afterMs, position: first?.from ?? speech.position }
    this.steps = [...this.steps.slice(-KEPT_STEPS), step]
    this.lastArrivalMs = speech.heard.at(-1)?.endMs ?? afterMs
    this.closed = advance(before, speech, this.delay)
  }

  private revise(event: SpeechEvent, session: ReadingSession): void {
    const at = this.steps.findIndex(({ id }) => id === event.id)
    if (at < 0) return
    const step = this.steps[at]
    const alignment = session.alignFrom(step.position, event.text)
    // The follower's matches for later speech count the old tokens, so they may not reach back here.
    step.speech = {
      ...this.speechOf(event, session, alignment, 0, step.afterMs),
      isCommand: step.speech.isCommand,
      isSettled: true,
    }
    this.closed = this.steps.slice(at).reduce((progress, later) => {
      later.before = progress
      return advance(progress, later.speech, this.delay)
    }, step.before)
  }

  private keepOpen(event: SpeechEvent, session: ReadingSession): void {
    const { id, arrivals } = event
    if (this.checkpoint?.id !== id) {
      this.checkpoint = { id, atMs: arrivals[0], tokens: 0, progress: this.closed }
    }
    const { atMs, tokens, progress } = this.checkpoint
    const nowMs = arrivals[arrivals.length - 1]
    if (nowMs - atMs < CHECKPOINT_MS || arrivals.length <= tokens) return
    const alignment = session.alignment(tokens - progress.open.length)
    const afterMs = tokens === 0 ? this.lastArrivalMs : this.timeOf(arrivals[tokens - 1])
    const speech = this.speechOf(event, session, alignment, tokens, afterMs)
    const next = advance(progress, speech, this.delay)
    this.checkpoint = { id, atMs: nowMs, tokens: arrivals.length, progress: next }
    this.show(next)
  }

  /** The utterance from this token on. */
  private speechOf(
    { arrivals, type }: SpeechEvent,
    { index, termHelp }: ReadingSession,
    { text, tokens, matches, before, command }: Alignment,
    least: number,
    afterMs: number
  ): Speech {
    const { pace, timeOf, delay } = this
    const early = countBelow(arrivals.length, (at) => timeOf(arrivals[at]), 0)
    const from = Math.max(least, early)
    const timing = { from, afterMs, pace, timeOf }
    const heard = timeTokens(index.language, { text, tokens, arrivals }, timing)
    if (type === 'final' || this.steps.length === 0) delay.learn(heard)
    return {
      index,
      heard,
      matches: from === 0 ? matches : matches.map((match) => moved(match, -from)),
      position: before,
      spelling: {
        asHeard: (source, start, end) => spellAsHeard(index, termHelp.wording, source, start, end),
        continuesTerm: (position) => termHelp.continuesTerm(position),
        delayMs: delay.ms,
      },
      isCommand: command !== null,
      isSettled: false,
    }
  }

  /** Writes from the first cue that differs from what was last written. */
  private show(next: Progress): void {
    const { written } = this
    if (next === written) return
    const lineAt = ({ lines, cuesBefore }: Progress, at: number): unknown => lines[at - cuesBefore]
    let from = next.cuesBefore
    while (lineAt(next, from) && lineAt(next, from) === lineAt(written, from)) from++
    this.written = next
    this.write(
      from,
      next.lines.slice(from - next.cuesBefore).map(({ cue }) => cue)
    )
  }
}
