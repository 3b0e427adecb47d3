import { spellAsHeard } from './as-heard'
import { Delay } from './delay'
import {
  advance,
  moved,
  startProgress,
  withoutOldLines,
  type Progress,
  type Speech,
} from './progress'
import { measurePace, timeTokens } from './timing'
import { countBelow } from '@/lib/collections'
import type { Alignment } from '@/lib/follow/alignment'
import type { Stretch } from '@/lib/follow/script-index'
import type { Cue } from '@/lib/model'
import type { ReadingSession } from '@/lib/reading/session'
import { USUAL_PACE } from '@/lib/speech/pace'
import type { SpeechEvent } from '@/lib/speech/utterances'

type SubtitlerOptions = {
  /** Keeps the first `from` cues, and puts these after them. */
  write(from: number, cues: Cue[]): void
  /** Turns the events' clock into the cues'. Words that arrive before zero are left out. */
  timeOf?(clockMs: number): number
  notBeforeMs?: number
}

/** An utterance, or as much of it as has been written, with what it takes to add it again. */
type Step = {
  id: number
  before: Progress
  after: Progress
  /** When the token before it arrived, and where in the script it began. */
  afterMs: number
  position: number | null
  /** Its pieces so far, with their text and their count of tokens. */
  pieces: Speech[]
  text: string
  tokens: number
}

/** An utterance that stays open is written this often, so that a crash costs no more. */
const CHECKPOINT_MS = 4000
/** The newest words wait, since the recogniser often takes them back. */
const UNSURE_MS = 700
const KEPT_STEPS = 64
const EARLY_STEPS = 8
const RETIME_MS = 100

/** Makes cues of the speech that the reading session has just aligned. */
export class Subtitler {
  private readonly delay = new Delay()
  private readonly write: SubtitlerOptions['write']
  private readonly timeOf: (clockMs: number) => number
  private closed: Progress
  private written: Progress
  private steps: Step[] = []
  private open: Step | null = null
  private checkedAt = -Infinity
  private pace = USUAL_PACE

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
    this.open = null
    this.show(this.closed)
    this.closed = withoutOldLines(this.closed)
  }

  private keepOpen(event: SpeechEvent, session: ReadingSession): void {
    const { id, arrivals } = event
    if (this.open?.id !== id) {
      this.open = this.begin(id)
      this.checkedAt = arrivals[0]
    }
    const nowMs = arrivals[arrivals.length - 1]
    if (nowMs - this.checkedAt < CHECKPOINT_MS) return
    this.checkedAt = nowMs
    const sure = countBelow(arrivals.length, (at) => arrivals[at], nowMs - UNSURE_MS)
    this.open = this.extend(this.open, event, session, sure)
    this.show(this.open.after)
  }

  private close(event: SpeechEvent, session: ReadingSession): void {
    const open = this.open?.id === event.id ? this.open : this.begin(event.id)
    const step = this.extend(open, event, session, event.arrivals.length)
    this.steps = [...this.steps.slice(-KEPT_STEPS), step]
    this.closed = step.after
    // The first cues may have been timed before the delay could be learnt.
    const [{ spelling }] = this.steps[0].pieces
    if (
      this.steps.length <= EARLY_STEPS &&
      Math.abs(spelling.delayMs - this.delay.ms) > RETIME_MS
    ) {
      for (const piece of this.steps.flatMap(({ pieces }) => pieces))
        piece.spelling.delayMs = this.delay.ms
      this.replayFrom(0)
    }
  }

  private begin(id: number): Step {
    const { closed } = this
    const afterMs = this.steps.at(-1)?.pieces.at(-1)?.heard.at(-1)?.endMs ?? -Infinity
    const unheard = { position: null, pieces: [], text: '', tokens: 0 }
    return { id, before: closed, after: closed, afterMs, ...unheard }
  }

  /** Adds the utterance's tokens up to `to`. If its earlier words have changed, it starts again. */
  private extend(open: Step, event: SpeechEvent, session: ReadingSession, to: number): Step {
    const step = event.text.startsWith(open.text) && to > open.tokens ? open : this.begin(open.id)
    const alignment = session.alignment(step.tokens - step.after.open.length)
    const stretch = { from: step.tokens, to }
    this.pace = measurePace(this.pace, { ...alignment, arrivals: event.arrivals }, stretch)
    const speech = this.speechOf(event, session, alignment, stretch, step.afterMs)
    this.delay.learn(speech.heard)
    speech.spelling.delayMs = this.delay.ms
    return {
      ...step,
      after: advance(step.after, speech, this.delay),
      position:
        step.position ??
        alignment.matches.find(({ heardFrom }) => heardFrom >= 0)?.from ??
        alignment.before,
      pieces: [...step.pieces, speech],
      text: event.text.slice(0, alignment.tokens[to]?.start),
      tokens: to,
    }
  }

  private revise(event: SpeechEvent, session: ReadingSession): void {
    const at = this.steps.findIndex(({ id }) => id === event.id)
    if (at < 0) return
    const step = this.steps[at]
    const alignment = session.alignFrom(step.position ?? 0, event.text)
    const whole = { from: 0, to: event.arrivals.length }
    const speech = this.speechOf(event, session, alignment, whole, step.afterMs)
    // The follower's matches for later speech count the old tokens, so they may not reach back here.
    step.pieces = [{ ...speech, isCommand: step.pieces[0].isCommand, isSettled: true }]
    this.replayFrom(at)
  }

  private replayFrom(at: number): void {
    this.closed = this.steps[at].before
    for (const later of this.steps.slice(at)) {
      later.before = this.closed
      for (const piece of later.pieces) this.closed = advance(this.closed, piece, this.delay)
    }
  }

  private speechOf(
    { arrivals }: SpeechEvent,
    { index, termHelp }: ReadingSession,
    { text, tokens, matches, before, command }: Alignment,
    stretch: Stretch,
    afterMs: number
  ): Speech {
    const { pace, timeOf } = this
    const early = countBelow(arrivals.length, (at) => timeOf(arrivals[at]), 0)
    const [from, to] = [Math.max(stretch.from, early), stretch.to]
    const timing = {
      from,
      to,
      pace,
      timeOf,
      afterMs: from > 0 ? timeOf(arrivals[from - 1]) : afterMs,
    }
    const within = matches.filter(({ heardTo }) => heardTo <= to)
    return {
      index,
      heard: timeTokens(index.language, { text, tokens, arrivals }, timing),
      matches: from === 0 ? within : within.map((match) => moved(match, -from)),
      position: before,
      spelling: {
        asHeard: (source, start, end) => spellAsHeard(index, termHelp.wording, source, start, end),
        continuesTerm: (position) => termHelp.continuesTerm(position),
        delayMs: this.delay.ms,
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
