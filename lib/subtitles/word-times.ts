import { edgeAt, NO_EDGE } from './script-text'
import type { Heard } from './timing'
import type { Word } from './words'
import type { ParsedScript } from '@/lib/script/parse'
import { REST_MS } from '@/lib/speech/pace'

const UNHEARD_WORD_MS = 240
const COMMA_MS = 300
const PUNCTUATION = /[，。、：；！？—]|[,.:;!?] /

/** Shares out the heard tokens' times and text among the words that stand for them. */
export function spread(script: ParsedScript, words: Word[], heard: Heard[], delayMs: number): void {
  const step = heard.length / words.length
  for (let at = 0; at < words.length; at++) {
    const word = words[at]
    const from = at * step
    const to = at === words.length - 1 ? heard.length : (at + 1) * step
    const first = heard[Math.floor(from)]
    const last = heard[Math.ceil(to) - 1]
    word.startMs = first.startMs + (from % 1) * (first.endMs - first.startMs) - delayMs
    word.endMs = last.endMs - (Math.ceil(to) - to) * (last.endMs - last.startMs) - delayMs
    word.slackMs = first.slackMs
    for (let own = Math.ceil(from); own < to; own++) {
      const { opens, leads, restMs, gap, text } = heard[own]
      word.opens ||= opens
      word.leads ||= leads
      if (restMs > word.restMs) word.restMs = restMs
      word.heard += gap + text
    }
  }
  const [first] = words
  if (step < 1 && first.position >= 0 && edgeAt(script, first.position) !== NO_EDGE) {
    first.startMs -= Math.min(first.restMs, (words.length - heard.length) * UNHEARD_WORD_MS) / 2
  }
}

/** Words that the recogniser dropped go with the clause that they belong to. */
export function placeUnheard(
  script: ParsedScript,
  words: Word[],
  before: Word | undefined,
  next: Heard | undefined,
  delayMs: number
): void {
  const [first] = words
  if (next && (!before || edgeAt(script, first.position) !== NO_EDGE)) {
    const endMs = next.startMs - delayMs
    const startMs = endMs - Math.min(next.restMs, words.length * UNHEARD_WORD_MS)
    for (const word of words) Object.assign(word, { startMs, endMs })
    first.restMs = next.restMs
  } else for (const word of words) word.startMs = word.endMs = before?.endMs ?? 0
}

/** A result that spans a comma also spans the reader's pause there, which made its first words earlier. */
export function allowForCommas(words: Word[]): void {
  for (let at = 1, first = 0; at < words.length; at++) {
    const word = words[at]
    if (word.leads) first = at
    else if (word.gap.length > 0 && word.gap !== ' ' && PUNCTUATION.test(word.gap)) {
      const ms = Math.min(COMMA_MS, words[first].restMs)
      for (let earlier = first; earlier < at; earlier++) {
        words[earlier].startMs -= ms
        words[earlier].endMs -= ms
      }
      words[first].restMs -= Math.min(ms, Math.max(0, words[first].restMs - REST_MS))
    }
  }
}
