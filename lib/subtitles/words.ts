import { isHan, partGap, type Piece } from './cuts'
import type { Hearing, Passage } from './gaps'
import { edgeAt, marksBefore, NO_EDGE, SENTENCE_EDGE, textAt } from './script-text'
import type { Heard } from './timing'
import type { Cue } from '@/lib/model'
import { isOptional, type ParsedScript } from '@/lib/script/parse'
import { tokenize } from '@/lib/script/tokens'

/** A token of a subtitle. */
export type Word = Piece &
  Pick<Heard, 'opens' | 'startMs' | 'endMs' | 'slackMs' | 'restMs'> & {
    /** Its place in the script, or -1 if it is as heard. */
    position: number
    /** The marks that follow it where it came from. */
    after: string
    /** What the recogniser wrote for it. */
    heard: string
    /** Whether the reader left or rejoined the script here, at a sentence's edge. */
    isAfterBreak?: boolean
    mark?: Cue['mark']
  }

export type Spelling = {
  /** A stretch of an utterance, corrected and in the script's writing. */
  asHeard(source: string, start: number, end: number): string
  continuesTerm(position: number): boolean
  delayMs: number
}

const UNSPOKEN = /[^\p{P}\p{Sc}\p{Sm}\s°℃℉]|[•◦▪*|~～]/gu
const BRACKETS = /[()（）[\]［］【】〔〕#＃@]/g
const MAX_MARKS = 6
const MAX_WORD_LENGTH = 30
const PAUSE_MS = 250

/** Spells out the passages, and joins each to the word before it. */
export function spellWords(
  hearing: Hearing,
  passages: Passage[],
  spelling: Spelling,
  previous: Word | undefined
): Word[] {
  const { script } = hearing.index
  const words: Word[] = []
  for (const { heardFrom, heardTo, positions } of passages) {
    const heard = hearing.heard.slice(heardFrom, heardTo)
    const last = words.at(-1) ?? previous
    const own = positions
      ? positions.map((position) => scriptWord(script, position, spelling))
      : heardWords(heard, spelling)
    if (own.length === 0 && words.length > 0) last!.heard += heardText(heard)
    if (own.length === 0) continue
    if (heard.length > 0) spread(own, heard, spelling.delayMs)
    else placeUnheard(own, last, hearing.heard[heardTo], script, spelling.delayMs)
    for (const word of own) {
      const before = words.at(-1) ?? previous
      const readsOn = word.position > 0 && word.position - 1 === before?.position
      if (!readsOn && (word === own[0] || positions)) join(script, before, word)
      if (word.text.length > MAX_WORD_LENGTH) words.push(...chop(word))
      else words.push(word)
    }
  }
  return words
}

function newWord(text: string, gap: string, after: string, position: number): Word {
  const times = { opens: false, startMs: 0, endMs: 0, slackMs: 0, restMs: 0 }
  return { text, gap: tidy(gap), after: tidy(after), position, heard: '', ...times }
}

function scriptWord(script: ParsedScript, position: number, spelling: Spelling): Word {
  const [gap, after] = [marksBefore(script, position), marksBefore(script, position + 1)]
  const word = newWord(textAt(script, position), gap, after, position)
  if (spelling.continuesTerm(position)) word.isBound = true
  return word
}

function heardWords(heard: Heard[], spelling: Spelling): Word[] {
  const words: Word[] = []
  for (let first = 0, end = 1; first < heard.length; first = end++) {
    while (end < heard.length && heard[end].source === heard[first].source && !heard[end].opens)
      end++
    const { source, start, gap } = heard[first]
    const stop = heard[end - 1].end
    const after = /^[^\p{L}\p{N}]*/u.exec(source.slice(stop, stop + MAX_MARKS))![0]
    const text = gap + spelling.asHeard(source, start, stop) + after
    tokenize(text).forEach((token, at, tokens) => {
      const own = text.slice(token.start, token.end)
      const before = words.at(-1)
      let gap = text.slice(tokens[at - 1]?.end ?? 0, token.start)
      if (at === 0 && before) gap = spaced(before, partGap(before.after)[0] + gap, own)
      // Some recognisers put a space after each Chinese word.
      else if (before && isHan(before.text) && isHan(own)) gap = gap.trim()
      words.push(newWord(own, gap, text.slice(token.end, tokens[at + 1]?.start), -1))
    })
  }
  return words
}

/** Shares out the heard tokens' times and text among the words that stand for them. */
function spread(words: Word[], heard: Heard[], delayMs: number): void {
  const step = heard.length / words.length
  const timeAt = (place: number, token: Heard, index: number): number =>
    token.startMs + (place - index) * (token.endMs - token.startMs) - delayMs
  words.forEach((word, at) => {
    const [from, to] = [at * step, Math.min(heard.length, (at + 1) * step)]
    const [first, last] = [Math.floor(from), Math.ceil(to) - 1]
    word.startMs = timeAt(from, heard[first], first)
    word.endMs = timeAt(to, heard[last], last)
    word.slackMs = heard[first].slackMs
    for (let own = Math.ceil(from); own <= last; own++) {
      word.opens ||= heard[own].opens
      word.restMs = Math.max(word.restMs, heard[own].restMs)
      word.heard += heard[own].gap + heard[own].text
    }
  })
}

/** A word that the recogniser dropped goes with the clause that it belongs to. */
function placeUnheard(
  words: Word[],
  before: Word | undefined,
  next: Heard | undefined,
  script: ParsedScript,
  delayMs: number
): void {
  const leads = next && (!before || edgeAt(script, words[0].position) !== NO_EDGE)
  const atMs = leads ? next.startMs - delayMs - Math.min(next.restMs, PAUSE_MS) : before!.endMs
  for (const word of words) word.startMs = word.endMs = atMs
  if (leads) words[0].restMs = next.restMs
}

/** Gives a word the marks that it needs where it does not follow on from the one before. */
function join(script: ParsedScript, before: Word | undefined, word: Word): void {
  const [own, lead] = partGap(word.gap)
  const skipsOptional = (at: number): boolean =>
    at >= 0 && at < script.tokens.length && isOptional(script, at)
  const opening = word.position > 0 && skipsOptional(word.position - 1) ? '' : lead.trim()
  if (!before) return void (word.gap = ` ${opening}`)
  let [trail] = partGap(before.after)
  const leaves = before.position < 0 ? NO_EDGE : edgeAt(script, before.position + 1)
  const enters = word.position < 0 ? NO_EDGE : edgeAt(script, word.position)
  const hasPause = word.restMs >= PAUSE_MS
  if (word.position < 0) trail = hasPause || leaves === SENTENCE_EDGE || !own ? trail || own : own
  else if (word.position > before.position && !trail.trim()) trail = own.replace(BRACKETS, '')
  word.isAfterBreak = leaves === SENTENCE_EDGE || enters === SENTENCE_EDGE
  const isLineEnd = word.isAfterBreak && !trail.trim()
  word.gap = isLineEnd ? ` ${opening}` : spaced(before, trail.trim(), word.text) + opening
  word.isBound = false
}

function spaced(before: Word, marks: string, text: string): string {
  const needsSpace = !isHan(before.text) && !isHan(text) && !/[\s，。！？、]$/.test(marks)
  return needsSpace ? `${marks} ` : marks
}

/** Keeps punctuation and signs, and drops what nobody says, such as emoji and bullets. */
function tidy(marks: string): string {
  if (marks === '' || marks === ' ') return marks
  const kept = marks
    .replace(UNSPOKEN, '')
    .replace(/\s*[\r\n\v\f\u0085\u2028\u2029]\s*/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
  const half = MAX_MARKS / 2
  return kept.length > MAX_MARKS ? kept.slice(0, half) + kept.slice(-half) : kept
}

/** A run of letters too long for any cue must be cut somewhere. */
function chop(word: Word): Word[] {
  const parts = word.text.match(new RegExp(`.{1,${MAX_WORD_LENGTH}}`, 'gu'))!
  const rest = { gap: '', heard: '', opens: false, restMs: 0, isAfterBreak: false }
  return parts.map((text, at) => ({ ...word, text, ...(at > 0 && rest) }))
}

function heardText(heard: Heard[]): string {
  return heard.map(({ gap, text }) => gap + text).join('')
}
