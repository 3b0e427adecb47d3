import { edgeAt, SENTENCE_EDGE } from './script-text'
import type { Word } from './words'
import type { ParsedScript } from '@/lib/script/parse'

/** So much of an attempt must be said again before it can go. */
const SAID_AGAIN = 0.7
const LEAST_WORDS = 2
/** Fewer words than this may be chance, unless the reader starts again soon and close by. */
const FIRM_WORDS = 6
const CLOSE_BY = 60
/** More of the reader's own words than this are no apology, but something that they meant to say. */
const MAX_APOLOGY = 14

/**
 * Marks each attempt that the reader went back over, with the few words that they said before
 * starting again. A word that changes is copied; the others stay the same objects.
 */
export function markRepeats(script: ParsedScript, words: Word[]): Word[] {
  const marked = [...words]
  const saidLater = new Set<number>()
  let restart = Infinity
  for (let to = words.length; to > 0;) {
    const from = attemptStart(script, words, to, restart)
    const attempt = words.slice(from, to)
    const read = attempt.filter(({ place }) => place >= 0)
    const again = read.filter(({ place }) => saidLater.has(place)).length
    const readTo = from + attempt.findLastIndex(({ place }) => place >= 0) + 1
    const isApology = to - readTo <= MAX_APOLOGY
    const isFirm =
      again >= FIRM_WORDS ||
      (again >= LEAST_WORDS && isApology && read[0].place - restart <= CLOSE_BY)
    if (isFirm && again >= SAID_AGAIN * read.length) {
      for (let at = from; at < (isApology ? to : readTo); at++) {
        if (!words[at].mark) marked[at] = { ...words[at], mark: 'repeat' }
      }
    }
    for (const { place } of read) saidLater.add(place)
    restart = Math.min(restart, read[0]?.place ?? Infinity)
    to = from
  }
  return marked
}

/** Reads back from `to`, to the start of the sentence, of the attempt, or of what is said again. */
function attemptStart(script: ParsedScript, words: Word[], to: number, restart: number): number {
  let first = -1
  for (let at = to - 1; at >= 0; at--) {
    const { place } = words[at]
    if (place < 0) continue
    if (first >= 0) {
      const later = words[first].place
      if (place >= later || (later >= restart && place < restart)) return first
    }
    first = at
    if (edgeAt(script, place) === SENTENCE_EDGE) return at
  }
  return Math.max(0, first)
}
