import { toOrdinal, toWords } from 'number-to-words'
import { AMOUNT, amountOf, joined, sayAmountInChinese, sayAmountInEnglish } from './amount-numbers'
import { CHINESE_NUMBER, inChinese, parseChinese } from './chinese-numbers'
import { CHINESE_DATES, ENGLISH_DATES, type Rule } from './date-numbers'
import { parseEnglish } from './english-numbers'
import type { Locale } from '@/lib/model'
import { positionAt, type ParsedScript } from '@/lib/script/parse'

/** Other ways to say the tokens between two positions. */
type Rewording = { from: number; to: number; texts: string[] }

/** Bounds the index of a script that is all figures. Later ones are followed as written. */
const MAX_TEXTS_PER_RULE = 20_000

const FRACTION = /([二三四五六七八九十]{1,3})分之([一二三四五六七八九十]{1,3})/g

const ENGLISH: Rule[] = [[AMOUNT, (match) => say(match, sayAmountInEnglish)], ...ENGLISH_DATES]
const CHINESE: Rule[] = [
  [AMOUNT, (match) => say(match, sayAmountInChinese)],
  [CHINESE_NUMBER, chineseAsDigits],
  [new RegExp(`${CHINESE_NUMBER.source}[蚊元塊块]`, 'g'), chineseAsDigits],
  // A model's number is often said in English, as in "iPhone fifteen".
  [/(?<=[A-Za-z] ?)\d{1,2}(?![\d.,])/g, ([digits]) => [toWords(digits)]],
  [FRACTION, ([, parts, count]) => [`${parseChinese(count)}/${parseChinese(parts)}`]],
  [
    /\b(\d{1,3})\/(\d{1,3})\b/g,
    ([, count, parts]) => joined(inChinese(+parts), ['分之'], inChinese(+count)),
  ],
  ...CHINESE_DATES,
]

/** Finds each number, price, date and time, and lists the other ways that it may be heard. */
export function rewordNumbers(script: ParsedScript, locale: Locale): Rewording[] {
  const text = script.shown.replace(/[！-～￠-￥]/g, (char) => char.normalize('NFKC'))
  const isEnglish = locale === 'en-US'
  const rewordings = isEnglish ? englishAsDigits(script) : []
  for (const [pattern, reword] of isEnglish ? ENGLISH : CHINESE) {
    let left = MAX_TEXTS_PER_RULE
    for (const match of text.matchAll(pattern)) {
      const from = positionAt(script, match.index)
      const to = positionAt(script, match.index + match[0].length)
      const texts = [...new Set(reword(match))]
      if (from < to && texts.length > 0) rewordings.push({ from, to, texts })
      if ((left -= texts.length) < 0) break
    }
  }
  return rewordings
}

function say(match: string[], sayAmount: typeof sayAmountInEnglish): string[] {
  const amount = amountOf(match)
  return amount ? sayAmount(amount) : []
}

function chineseAsDigits([all, percent, whole, fraction = '']: string[]): string[] {
  const value = parseChinese(whole)
  if (value === null || (value < 10 && all === whole)) return []
  const amount = { whole: String(value), fraction, scale: 1, unit: percent ? '%' : '' }
  return [value + fraction, ...sayAmountInChinese(amount)]
}

function englishAsDigits({ tokens }: ParsedScript): Rewording[] {
  const words = tokens.map((token) => token.key)
  const rewordings: Rewording[] = []
  for (let from = 0; from < words.length; from++) {
    const number = parseEnglish(words, from)
    if (!number || !Number.isSafeInteger(number.value)) continue
    const { value, isOrdinal, to } = number
    const texts = isOrdinal ? [toOrdinal(value), `${value}`] : [`${value}`]
    rewordings.push({ from, to, texts })
    // "$25" and "25%" stand for the unit too.
    if (/^(dollars?|pounds?|euros?|bucks|percent)$/.test(words[to] ?? '')) {
      rewordings.push({ from, to: to + 1, texts: [...texts, `${value}.00`] })
    }
    if (words.slice(to, to + 3).join(' ') === 'and a half') {
      rewordings.push({ from, to: to + 3, texts: [`${value}.5`, `${value} 1/2`] })
    }
    // Recognisers write "5 million".
    const count = /illion$/.test(words[to - 1]) && parseEnglish(words.slice(from, to - 1), 0)
    if (count) rewordings.push({ from, to: to - 1, texts: [`${count.value}`] })
    from = to - 1
  }
  return rewordings
}
