import { MAX_CUE_MS } from './cues'
import { findCuts, textOf } from './line-breaks'
import type { Word } from './words'
import type { Cue } from '@/lib/model'
import { normalize } from '@/lib/script/tokens'

/** A cue with the words that it was made of, so that it can be cut again. */
export type Line = { words: Word[]; cue: Cue }

const LEAST_SHOWN_MS = 600
const LINGER_MS = 500
const LEADING_MARKS = /^[\s，。、！？；：,.!?;:]+/

type Start = (word: Word) => number

/** Cuts words into cues that start at `notBeforeMs` or later. `startOf` times a word after a pause. */
export function makeLines(words: Word[], notBeforeMs: number, startOf: Start): Line[] {
  const cuts = findCuts(words)
  const starts: number[] = []
  for (const at of cuts) {
    const word = words[at]
    const ms = word.restMs > 0 || word.gap.trim() ? startOf(word) : word.startMs
    const earliest = starts.length === 0 ? notBeforeMs : starts[starts.length - 1] + LEAST_SHOWN_MS
    starts.push(Math.round(Math.max(ms, earliest)))
  }
  return cuts.map((from, index) => {
    const to = cuts[index + 1] ?? words.length
    const own = words.slice(from, to)
    const startMs = starts[index]
    const wanted = Math.max(words[to - 1].endMs + LINGER_MS, startMs + 2 * LEAST_SHOWN_MS)
    const endMs = Math.round(Math.min(wanted, starts[index + 1] ?? Infinity, startMs + MAX_CUE_MS))
    const cue: Cue = { startMs, endMs, text: textOf(words, from, to) }
    const heard = heardOf(own, cue.text)
    if (heard) cue.heard = heard
    if (own[0].mark) cue.mark = own[0].mark
    return { words: own, cue }
  })
}

/** What the recogniser wrote, if that differs in more than marks and capitals. */
function heardOf(words: Word[], text: string): string | undefined {
  const isAsWritten = words.every(
    (word) => word.heard === word.text || word.heard === ` ${word.text}`
  )
  if (isAsWritten) return undefined
  const heard = words
    .map((word) => word.heard)
    .join('')
    .replace(LEADING_MARKS, '')
    .trim()
  return normalize(heard) === normalize(text) ? undefined : heard
}
