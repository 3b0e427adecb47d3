import { isHan, partGap, type Piece } from './cuts'
import type { Hearing, Passage } from './gaps'
import { join, joinAdded, marksAfterWord, spaced, tidy } from './joins'
import { marksBefore, textAt } from './script-text'
import type { Heard } from './timing'
import { allowForCommas, placeUnheard, spread } from './word-times'
import type { Stretch } from '@/lib/follow/script-index'
import type { Cue } from '@/lib/model'
import type { ParsedScript } from '@/lib/script/parse'
import { tokenize } from '@/lib/script/tokens'

/** A token of a subtitle. */
export type Word = Piece &
  Pick<Heard, 'opens' | 'leads' | 'startMs' | 'endMs' | 'slackMs' | 'restMs'> & {
    /** Its place in the script, or -1 if it is as heard. */
    position: number
    /** The same, but a word of a spoken rendering has about the place that it stands for. */
    place: number
    /** The marks that follow it where it came from. */
    after: string
    /** What the recogniser wrote for it. */
    heard: string
    /** Whether the reader left or rejoined the script here, at a sentence's edge. */
    isAfterBreak: boolean
    /** Whether it ends a few words such as "so" that open a sentence, and so takes no full stop. */
    isLeadIn: boolean
    mark: Cue['mark']
  }

export type Spelling = {
  /** A stretch of an utterance, corrected and in the script's writing. */
  asHeard(source: string, start: number, end: number): string
  continuesTerm(position: number): boolean
  delayMs: number
}

const MARKS = /^[^\p{L}\p{N}]*/u
const MOST_MARKS = 6
/** A longer run of letters might fit no cue, so it has to be cut somewhere. */
const MAX_WORD_LENGTH = 30
const WORD_PARTS = new RegExp(`.{1,${MAX_WORD_LENGTH}}`, 'gu')

/** Spells out the passages, times their words, and joins each to the word before it. */
export function spellWords(
  hearing: Hearing,
  passages: Passage[],
  spelling: Spelling,
  previous: Word | undefined
): Word[] {
  const { script } = hearing.index
  const words: Word[] = []
  for (const { heardFrom, heardTo, positions, renders } of passages) {
    const heard = hearing.heard.slice(heardFrom, heardTo)
    const next = hearing.heard[heardTo]
    let last = words[words.length - 1] ?? previous
    const own = positions ? scriptWords(script, positions, spelling) : heardWords(heard, spelling)
    if (own.length === 0) {
      if (words.length > 0) last.heard += heard.map(({ gap, text }) => gap + text).join('')
      continue
    }
    if (renders) placeOver(own, renders)
    if (heard.length > 0) spread(script, own, heard, spelling.delayMs)
    else placeUnheard(script, own, last, next, spelling.delayMs)
    if (!positions) joinAdded(script, last, own, next)
    for (const word of own) {
      if (positions && (word.position === 0 || word.position - 1 !== last?.position)) {
        join(script, last, word)
      }
      if (word.text.length > MAX_WORD_LENGTH) words.push(...chop(word))
      else words.push(word)
      last = word
    }
  }
  allowForCommas(words)
  return words
}

function scriptWords(script: ParsedScript, positions: number[], spelling: Spelling): Word[] {
  const words = positions.map((position) => {
    const word = newWord(textAt(script, position), marksBefore(script, position), '', position)
    word.isBound = spelling.continuesTerm(position)
    return word
  })
  const last = words[words.length - 1]
  if (last) last.after = marksAfterWord(script, last)
  return words
}

function heardWords(heard: Heard[], spelling: Spelling): Word[] {
  const words: Word[] = []
  for (let first = 0, end = 1; first < heard.length; first = end++) {
    while (end < heard.length && !heard[end].opens) end++
    const { start, gap: lead } = heard[first]
    // The last token has the longest version of an utterance that was taken in pieces.
    const { source, end: stop } = heard[end - 1]
    const [trail] = MARKS.exec(source.slice(stop, stop + MOST_MARKS))!
    const text = lead + spelling.asHeard(source, start, stop) + trail
    tokenize(text).forEach((token, at, tokens) => {
      const own = text.slice(token.start, token.end)
      const before = words.at(-1)
      let gap = text.slice(tokens[at - 1]?.end ?? 0, token.start)
      if (at === 0 && before)
        gap = spaced(before, partGap(before.after)[0], own) + partGap(gap)[1].trim()
      // Some recognisers put a space after each Chinese word.
      else if (before && isHan(before.text) && isHan(own)) gap = gap.trim()
      words.push(newWord(own, gap, text.slice(token.end, tokens[at + 1]?.start), -1))
    })
  }
  return words
}

/** No two words get the same place, which would look like going back. */
function placeOver(words: Word[], { from, to }: Stretch): void {
  const placeOf = (at: number): number => from + Math.floor((at * (to - from)) / words.length)
  words.forEach((word, at) => (word.place = placeOf(at) > placeOf(at - 1) ? placeOf(at) : -1))
}

function newWord(text: string, gap: string, after: string, position: number): Word {
  return {
    text,
    gap: tidy(gap),
    after: tidy(after),
    position,
    place: position,
    heard: '',
    isBound: false,
    isAfterBreak: false,
    isLeadIn: false,
    mark: undefined,
    opens: false,
    leads: false,
    startMs: 0,
    endMs: 0,
    slackMs: 0,
    restMs: 0,
  }
}

function chop(word: Word): Word[] {
  const rest = { gap: '', heard: '', opens: false, restMs: 0, isAfterBreak: false }
  return word.text.match(WORD_PARTS)!.map((text, at) => ({ ...word, text, ...(at > 0 && rest) }))
}
