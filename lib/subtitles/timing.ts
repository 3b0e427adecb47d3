import type { Language, Unit } from '@/lib/follow/language'
import type { Stretch } from '@/lib/follow/script-index'
import type { Token } from '@/lib/script/tokens'
import { beatsOf, msToSay, paceAfter, type Pace } from '@/lib/speech/pace'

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
  let pace = before
  let beats = 0
  let previous = arrivals[from - 1] ?? -Infinity
  for (let at = from; at < to; at++) {
    beats += beatsOf(tokens[at])
    if (arrivals[at + 1] === arrivals[at]) continue
    pace = paceAfter(pace, arrivals[at] - previous, beats)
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
    const lasting = Math.min(arrival - previous, msToSay(pace, beats))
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
