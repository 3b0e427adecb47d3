import type { Language, Unit } from '@/lib/follow/language'
import type { Stretch } from '@/lib/follow/script-index'
import type { Token } from '@/lib/script/tokens'

/** A token of an utterance. Its times are when it would have been said, had results no delay. */
export type Heard = {
  unit: Unit
  text: string
  /** The utterance's text, and this token's place in it. */
  source: string
  start: number
  end: number
  /** The marks since the token before it. */
  gap: string
  /** Whether it is the first of its utterance, and of the result that brought it. */
  opens: boolean
  leads: boolean
  startMs: number
  endMs: number
  /** How far off `startMs` may be, since the token came with others in one result. */
  slackMs: number
  /** The pause before it. */
  restMs: number
}

/** Running sums of the time and the beats between results that followed each other closely. */
type Pace = { ms: number; beats: number }

export const USUAL_PACE: Pace = { ms: 2400, beats: 10 }

/** A rest this long is the reader's, and no jitter in the results. */
export const PAUSE_MS = 250

const BEATS_PER_WORD = 1.4
const PACE_MEMORY_BEATS = 30
const RESTING_MS = 280
const SLACK = 0.3
const BETWEEN_UTTERANCES_MS = 1000

type Arrived = { text: string; tokens: Token[]; arrivals: number[] }

/** The tokens from `from` to `to` are wanted. `afterMs` is when the one before them arrived. */
type Timing = Stretch & { afterMs: number; pace: Pace; timeOf(clockMs: number): number }

export function measurePace(
  before: Pace,
  { tokens, arrivals }: Arrived,
  { from, to }: Stretch
): Pace {
  const kept = Math.min(1, PACE_MEMORY_BEATS / before.beats)
  const pace = { ms: before.ms * kept, beats: before.beats * kept }
  const msPerBeat = pace.ms / pace.beats
  let beats = 0
  let previous = arrivals[from - 1] ?? -Infinity
  for (let at = from; at < to; at++) {
    beats += beatsOf(tokens[at])
    if (arrivals[at + 1] === arrivals[at]) continue
    const ms = arrivals[at] - previous
    if (ms < beats * msPerBeat + RESTING_MS) {
      pace.ms += ms
      pace.beats += beats
    }
    previous = arrivals[at]
    beats = 0
  }
  return pace
}

/** A result comes as its last word ends, so its words are laid back from there at the reader's pace. */
export function timeTokens(
  language: Language,
  { text, tokens, arrivals }: Arrived,
  { from, to, afterMs, pace, timeOf }: Timing
): Heard[] {
  const heard: Heard[] = []
  let previous = afterMs
  for (let first = from, end = from + 1; first < to; first = end++) {
    let beats = beatsOf(tokens[first])
    while (arrivals[end] === arrivals[first]) beats += beatsOf(tokens[end++])
    const arrival = Math.max(previous, timeOf(arrivals[first]))
    const lasting = Math.min(arrival - previous, (beats * pace.ms) / pace.beats)
    let startMs = arrival - lasting
    for (let at = first; at < end; at++) {
      const token = tokens[at]
      const endMs = startMs + (lasting * beatsOf(token)) / beats
      heard.push({
        unit: language.unitOf(token),
        text: text.slice(token.start, token.end),
        source: text,
        start: token.start,
        end: token.end,
        gap: text.slice(at === 0 ? 0 : tokens[at - 1].end, token.start),
        opens: at === 0,
        leads: at === first,
        startMs,
        endMs,
        slackMs: SLACK * (arrival - startMs),
        restMs: at === 0 ? BETWEEN_UTTERANCES_MS : at === first ? startMs - previous : 0,
      })
      startMs = endMs
    }
    previous = arrival
  }
  return heard
}

function beatsOf({ isWord }: Token): number {
  return isWord ? BEATS_PER_WORD : 1
}
