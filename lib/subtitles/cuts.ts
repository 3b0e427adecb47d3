import { isWordPair, startsName } from './chinese-words'
import { usualForm } from './traditional'
import { splitSentences } from '@/lib/script/sentences'

/** A token as it is shown, with the marks and spaces before it. */
export type Piece = {
  text: string
  gap: string
  /** The pause before it, where that is known. */
  restMs?: number
  /** Whether it goes on with one of the user's terms. */
  isBound?: boolean
}

/** What a cut costs. From `IN_WORD` on, it parts a word, a name, a number or an address. */
const AT_SENTENCE_END = 0
export const AT_PAUSE = 4
export const IN_WORD = 20
const AT_COMMA = 2
const BETWEEN_WORDS = 7
const PAUSE_MS = 450
const CONTEXT = 8

const SENTENCE_MARK = /[。｡！？；!?;…\n]/
const CLAUSE_MARK = /[，：—]|[,:]\s|\s[-–]\s/
const OPENER = /[「『“‘(（《〈【]|\s"/
const CLOSER = /[」』”’)）》〉】、]|"\s/
const NAME_DOT = /[·・‧•]/
const DIGIT = /^[\d０-９]/
const NUMERAL = /^[\d０-９零〇一二兩三四五六七八九十廿百千萬億第幾半]/
const CAPITAL = /^\p{Lu}/u
// Model-written: the words that a line should not end on, and those that it may well begin with.
const LEANS_FORWARD =
  /^(?:a|an|the|my|your|his|her|its|our|their|of|to|in|on|at|by|for|from|with|and|or|but|i|very|no|[唔不冇沒很好最太把被將喺在於從同和與及或嗰這那每各阿老小可所])$/i
const OPENS_PHRASE =
  /^(?:and|or|but|so|because|that|which|who|when|where|while|if|as|than|to|in|on|at|for|from|with|[但而就都並或因如在喺是係和與及同我你佢他她這那])$/i
const PARTICLE = /^[的地得了着著過們嘅咗緊哋啲吓呀啊啦喇呢嗎吧喎囉㗎嘛咩晒埋者性化]$/

export function isHan(text: string): boolean {
  return text >= '\u2e80' && !(text >= '\uac00' && text < '\ud800') && text < '\uff00'
}

export function endsSentence(pieces: Piece[], at: number): boolean {
  const { gap, text } = pieces[at]
  if (gap === '' || gap === ' ') return false
  if (/^[?;]$/.test(gap) && !isHan(text)) return false
  if (SENTENCE_MARK.test(gap)) return true
  if (!/[.．]/.test(gap)) return false
  const before = pieces.slice(Math.max(0, at - CONTEXT), at).map((piece) => piece.gap + piece.text)
  const lead = before.join('') + gap
  const last = splitSentences(lead + text).at(-1)!
  return last.start > lead.length - gap.length
}

/** The cost of a cut before this piece. */
export function cutCost(pieces: Piece[], at: number): number {
  if (endsSentence(pieces, at)) return AT_SENTENCE_END
  const { gap, text, restMs = 0, isBound } = pieces[at]
  const before = pieces[at - 1].text
  const hasHan = isHan(before) || isHan(text)
  if (isBound || NAME_DOT.test(gap) || isInTitle(pieces, at)) return IN_WORD
  if (CLAUSE_MARK.test(gap) || (hasHan && /[,:]/.test(gap))) {
    return gap.length === 1 && DIGIT.test(before) && DIGIT.test(text) && gap !== '，'
      ? 2 * IN_WORD
      : AT_COMMA
  }
  if (CLOSER.test(gap) || OPENER.test(gap)) return gap === '、' ? AT_COMMA + 1 : AT_PAUSE + 1
  const cost = hasHan ? chineseCost(pieces, at) : englishCost(before, gap, text)
  return restMs >= PAUSE_MS && cost < IN_WORD ? Math.min(cost, AT_PAUSE + cost / IN_WORD) : cost
}

/** Parts the marks at a cut: those that close go with the words before, those that open after. */
export function partGap(gap: string): [trail: string, lead: string] {
  if (gap === '' || gap === ' ') return ['', gap]
  const at = gap.search(/\s(?=\S*$)(?![\p{Pe}\p{Pf}]+$)|[\p{Ps}\p{Pi}\p{Sc}#@¿¡]/u)
  return at < 0 ? [gap, ''] : [gap.slice(0, at), gap.slice(at)]
}

function englishCost(before: string, gap: string, text: string): number {
  if (!/\s/.test(gap)) return /^[-–/]$/.test(gap) ? IN_WORD : gap ? IN_WORD + 4 : 2 * IN_WORD
  // A full stop that ends no sentence is an abbreviation's, as in "Dr. Lee".
  if (gap.includes('.')) return IN_WORD
  const isName = CAPITAL.test(before) && CAPITAL.test(text) && !/^I\b/.test(text)
  if (isName && !LEANS_FORWARD.test(before)) return IN_WORD
  const isAmount = DIGIT.test(before) || (DIGIT.test(text) && CAPITAL.test(before))
  return BETWEEN_WORDS + (isAmount ? 6 : 0) + phrasingCost(before, text)
}

function chineseCost(pieces: Piece[], at: number): number {
  const form = (step: number): string => usualForm(pieces[at + step]?.text ?? ' ')
  const before = form(-1)
  const text = form(0)
  const { gap } = pieces[at]
  if (DIGIT.test(before)) return gap.includes('%') ? BETWEEN_WORDS + 4 : IN_WORD
  if (!isHan(before) || !isHan(text)) {
    return BETWEEN_WORDS + (DIGIT.test(text) ? 8 : 1) + phrasingCost(before, text)
  }
  if (gap !== '') return AT_COMMA + 1
  if (isWordPair(before, text) || (NUMERAL.test(before) && NUMERAL.test(text))) return IN_WORD
  // The table lacks names and rare words, so a cut is safest with a known word on each side.
  const outer = form(-2)
  const endsWord = isWordPair(outer, before)
  const startsWord = isWordPair(text, form(1))
  if (startsName(outer, before, text) || (startsName(form(-3), outer, before) && !startsWord))
    return IN_WORD
  return (
    BETWEEN_WORDS +
    (PARTICLE.test(before) ? -1 : endsWord ? 0 : 3) +
    (startsWord || OPENS_PHRASE.test(text) ? 0 : 3) +
    (PARTICLE.test(text) ? 6 : 0) +
    (NUMERAL.test(before) ? 4 : 0) +
    phrasingCost(endsWord ? '' : before, text)
  )
}

function phrasingCost(before: string, text: string): number {
  return (LEANS_FORWARD.test(before) ? 3 : 0) - (OPENS_PHRASE.test(text) ? 1.5 : 0)
}

/** Whether the cut is between 《 and 》, a short way apart. */
function isInTitle(pieces: Piece[], at: number): boolean {
  if (pieces[at].gap !== '') return false
  for (let back = at - 1; back >= Math.max(0, at - CONTEXT); back--) {
    if (pieces[back].gap !== '') return pieces[back].gap.endsWith('《')
  }
  return false
}
