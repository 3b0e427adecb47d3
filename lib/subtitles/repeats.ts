import { edgeAt, SENTENCE_EDGE } from './script-text'
import type { Word } from './words'
import type { ParsedScript } from '@/lib/script/parse'

/** So much of an attempt must be said again before it can go. */
const SAID_AGAIN = 0.7
const LEAST_WORDS = 2

/**
 * Marks each attempt that the reader went back over, with whatever they said before starting
 * again. A word that changes is copied; the others stay the same objects.
 */
export function markRepeats(script: ParsedScript, words: Word[]): Word[] {
  const marked = [...words]
  const saidLater = new Set<number>()
  let restart = Infinity
  for (let to = words.length; to > 0;) {
    const from = attemptStart(script, words, to, restart)
    const read = words.slice(from, to).filter(({ position }) => position >= 0)
    const again = read.filter(({ position }) => saidLater.has(position)).length
    const isRepeat = again >= LEAST_WORDS && again >= SAID_AGAIN * read.length
    for (let at = from; at < to && isRepeat; at++) {
      if (!words[at].mark) marked[at] = { ...words[at], mark: 'repeat' }
    }
    for (const { position } of read) saidLater.add(position)
    restart = Math.min(restart, read[0]?.position ?? Infinity)
    to = from
  }
  return marked
}

/** Reads back from `to`, to the start of the sentence, of the attempt, or of what is said again. */
function attemptStart(script: ParsedScript, words: Word[], to: number, restart: number): number {
  let first = -1
  for (let at = to - 1; at >= 0; at--) {
    const { position } = words[at]
    if (position < 0) continue
    if (first >= 0) {
      const later = words[first].position
      if (position >= later || (later >= restart && position < restart)) return first
    }
    first = at
    if (edgeAt(script, position) === SENTENCE_EDGE) return at
  }
  return Math.max(0, first)
}
