import { addTo } from '@/lib/collections'
import type { TermInput } from '@/lib/model'
import type { Span } from '@/lib/script/spans'
import { tokenize, type Token } from '@/lib/script/tokens'

/** A stretch of text, and what a correction puts there. */
export type Mend = Span & { text: string }

/** `hasStop` is for punctuation before the word that ends a clause. */
type Word = Span & { key: string; hasStop: boolean; continuesNumber: boolean }

type Rule = { heard: Word[]; intended: Word[]; text: string }

const STOP = /[。，、！？；：!?;…\r\n]|[.,:]\s/
const NUMERAL = /^[\d零〇一二三四五六七八九十廿百千萬万億亿]$/
const POSSESSIVE = /'s$/

/** The user's corrections, applied only to whole words and numbers, and inside one clause. */
export class Corrections {
  private readonly byFirstWord = new Map<string, Rule[]>()

  /** `keyOf` gives all written forms of a character one key. */
  constructor(
    terms: readonly Pick<TermInput, 'heard' | 'text'>[],
    private readonly keyOf: (token: Token) => string
  ) {
    const rules = terms
      .map(({ heard, text }) => ({
        heard: this.read(heard ?? ''),
        intended: this.read(text),
        text,
      }))
      .filter(({ heard }) => heard.length > 0)
      .sort((a, b) => b.heard.length - a.heard.length)
    for (const rule of rules) addTo(this.byFirstWord, rule.heard[0].key, rule)
  }

  /** One pass, longest first, so that no correction feeds another. */
  find(text: string): Mend[] {
    if (this.byFirstWord.size === 0) return []
    const words = this.read(text)
    const mends: Mend[] = []
    for (let at = 0, free = 0; at < words.length; at++) {
      const { key } = words[at]
      const rules = this.byFirstWord.get(key) ?? this.byFirstWord.get(key.replace(POSSESSIVE, ''))
      const rule = rules?.find(({ heard }) => isWholeAt(words, at, heard))
      if (!rule) continue
      const [from, to] = widen(words, at, free, rule)
      const { key: lastKey, end } = words[to - 1]
      const keepsEnding = POSSESSIVE.test(lastKey) && !POSSESSIVE.test(rule.heard.at(-1)!.key)
      const needsEnding = keepsEnding && !POSSESSIVE.test(rule.intended.at(-1)?.key ?? '')
      const span = { start: words[from].start, end: needsEnding ? end - 2 : end }
      mends.push({ ...withOwnMarks(text, span, rule), text: rule.text })
      free = to
      at = to - 1
    }
    return mends
  }

  private read(text: string): Word[] {
    return tokenize(text).map((token, at, tokens) => {
      const { start, end } = token
      const gap = at === 0 ? '' : text.slice(tokens[at - 1].end, start)
      const apostrophe = text.slice(start, end).search(/['’＇]/)
      const key = this.keyOf(token)
      return {
        start,
        end,
        key: apostrophe < 0 ? key : `${key.slice(0, apostrophe)}'${key.slice(apostrophe)}`,
        hasStop: STOP.test(gap),
        continuesNumber: at > 0 && continuesNumber(tokens[at - 1], gap, token),
      }
    })
  }
}

export function applyMends(text: string, mends: Mend[], { start, end }: Span): string {
  let mended = ''
  let copied = start
  for (const mend of mends) {
    mended += text.slice(copied, mend.start) + mend.text
    copied = mend.end
  }
  return mended + text.slice(copied, end)
}

/** As in 2015, 3.15, 二十五, 15th and B15. */
function continuesNumber(before: Token, gap: string, token: Token): boolean {
  const [left, right] = [NUMERAL.test(before.key), NUMERAL.test(token.key)]
  if (left && right) return /^[.,:]?$/.test(gap)
  return gap === '' && (before.isWord || token.isWord) && /\d/.test(before.key + token.key)
}

function isWholeAt(words: Word[], from: number, wanted: Word[]): boolean {
  if (words[from].continuesNumber || words[from + wanted.length]?.continuesNumber) return false
  return wanted.every(({ key, hasStop, continuesNumber }, at) => {
    const word = words[from + at]
    if (!word || (word.hasStop && at > 0 && !hasStop)) return false
    if (continuesNumber && !word.continuesNumber) return false
    return word.key === key || (at === wanted.length - 1 && word.key === `${key}'s`)
  })
}

/** Takes in the neighbours that the intended text begins or ends with, so that none is doubled. */
function widen(words: Word[], at: number, free: number, rule: Rule): [number, number] {
  const { heard, intended } = rule
  const standsAt = (from: number, part: Word[]): boolean =>
    from >= free &&
    part.every(({ key }, index) => [key, `${key}'s`].includes(words[from + index]?.key))
  const to = at + heard.length
  let before = words[at].hasStop ? 0 : intended.length - 1
  while (before > 0 && !standsAt(at - before, intended.slice(0, before))) before--
  let after = words[to]?.hasStop ? 0 : intended.length - 1 - Math.max(0, before)
  while (after > 0 && !standsAt(to, intended.slice(-after))) after--
  const isLonger = intended.length > heard.length
  return isLonger ? [at - before, to + after] : [at, to]
}

/** The marks around the intended words, as in "C++" or "#tag", may be in the text already. */
function withOwnMarks(text: string, { start, end }: Span, rule: Rule): Span {
  const lead = rule.text.slice(0, rule.intended[0]?.start)
  const trail = rule.text.slice(rule.intended.at(-1)?.end)
  return {
    start: text.endsWith(lead, start) ? start - lead.length : start,
    end: text.startsWith(trail, end) ? end + trail.length : end,
  }
}
