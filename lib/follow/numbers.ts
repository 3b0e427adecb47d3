import { toOrdinal, toWords } from 'number-to-words'
import { CHINESE_NUMBER, parseChinese, spellChinese } from './chinese-numbers'
import { parseEnglish, spellEnglish } from './english-numbers'
import type { Locale } from '@/lib/model'
import { positionAt, type ParsedScript } from '@/lib/script/parse'

/** Other ways to say the tokens between two positions. */
type Rewording = { from: number; to: number; texts: string[] }

const DIGITS = /(\$ ?)?(\d{1,3}(?:,\d{3})+|\d+)(?:\.(\d+))?( ?%|(?:st|nd|rd|th)\b)?/gi
const MAX_DIGITS = 12

/** Finds each number in the script, and lists the other ways a recogniser may write it. */
export function rewordNumbers(script: ParsedScript, locale: Locale): Rewording[] {
  const body = script.body.replace(/[！-～]/g, (char) => char.normalize('NFKC'))
  const english = locale === 'en-US'
  const find = (pattern: RegExp, reword: (match: string[]) => string[]): Rewording[] =>
    Array.from(body.matchAll(pattern), (match) => ({
      from: positionAt(script, match.index),
      to: positionAt(script, match.index + match[0].length),
      texts: reword(match),
    }))
  const digits = find(DIGITS, ([, dollar, digits, fraction, suffix]) => {
    const whole = digits.replace(/,/g, '')
    if (whole.length > MAX_DIGITS) return []
    return english
      ? sayInEnglish(whole, fraction, suffix, Boolean(dollar))
      : sayInChinese(Number(whole), fraction, Boolean(suffix?.includes('%')))
  })
  const words = english ? englishWordsAsDigits(script) : find(CHINESE_NUMBER, chineseAsDigits)
  return [...digits, ...words].filter(({ from, to }) => from < to)
}

function sayInChinese(value: number, fraction: string | undefined, isPercent: boolean): string[] {
  const spellings = spellChinese(value).map((whole) => (fraction ? `${whole}點${fraction}` : whole))
  return isPercent ? [...spellings, ...spellings.map((text) => `百分之${text}`)] : spellings
}

function chineseAsDigits([, percent, whole, fraction]: string[]): string[] {
  const value = parseChinese(whole)
  if (value === null || (value < 10 && !percent && !fraction)) return []
  return [`${value}${fraction ?? ''}`, ...sayInChinese(value, fraction, Boolean(percent))]
}

function sayInEnglish(whole: string, fraction = '', suffix = '', isDollars: boolean): string[] {
  const oneByOne = (digits: string): string => [...digits].map((digit) => toWords(digit)).join(' ')
  const spellings = [...spellEnglish(Number(whole), /[a-z]/i.test(suffix)), oneByOne(whole)]
  const tails = fraction ? [`point ${oneByOne(fraction)}`, toWords(fraction.slice(0, 2))] : ['']
  const unit = isDollars ? 'dollars' : suffix.includes('%') ? 'percent' : ''
  return spellings.flatMap((text) =>
    tails.flatMap((tail) => [`${text} ${tail}`, `${text} ${tail} ${unit}`])
  )
}

function englishWordsAsDigits({ tokens }: ParsedScript): Rewording[] {
  const words = tokens.map((token) => token.key)
  const rewordings: Rewording[] = []
  for (let from = 0; from < words.length; from++) {
    const number = parseEnglish(words, from)
    if (!number || !Number.isSafeInteger(number.value)) continue
    const texts = [number.isOrdinal ? toOrdinal(number.value) : String(number.value)]
    const hasUnit = /^(dollars?|percent)$/.test(words[number.to] ?? '')
    rewordings.push({ from, to: number.to, texts })
    // "$25" and "25%" stand for the unit too.
    if (hasUnit) rewordings.push({ from, to: number.to + 1, texts })
    from = number.to - 1
  }
  return rewordings
}
