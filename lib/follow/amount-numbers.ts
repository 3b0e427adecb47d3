import { toWords } from 'number-to-words'
import { spellChinese } from './chinese-numbers'
import { spellEnglish } from './english-numbers'

/** `unit` is a currency's sign, "%", "°", "°C", "°F", "th" for an ordinal, "s" for a decade, or nothing. */
type Amount = { whole: string; fraction: string; scale: number; unit: string }

export const AMOUNT =
  /(?:(\b(?:HK|NT|US)\$|\b(?:HKD|NTD|TWD|USD|RMB)|[$£€¥]) ?)?(\d{1,3}(?:,\d{3})+|\d+)(?:\.(\d+))?(?:([kKMmB]|bn| (?:thousand|[mb]illion))\b| ?([萬万億亿]))?( ?(?:%|[℃℉]|°(?:[CF]\b)?)|(?:st|nd|rd|th|['’]?s)\b)?/g

/** Longer numbers are read digit by digit, which needs no other wording. */
const MAX_DIGITS = 12
const SCALES: Record<string, number> = {
  k: 1e3,
  t: 1e3,
  m: 1e6,
  b: 1e9,
  萬: 1e4,
  万: 1e4,
  億: 1e8,
  亿: 1e8,
}
const SIGNS: Record<string, string> = { HKD: 'HK$', NTD: 'NT$', TWD: 'NT$', USD: 'US$', RMB: '¥' }

type Currency = { english: string[]; chinese: string[]; named?: string[] }

const DOLLARS = ['蚊', '元', '塊', '塊錢']
const CURRENCIES: Record<string, Currency | undefined> = {
  $: { english: ['dollars', 'bucks'], chinese: DOLLARS },
  HK$: {
    english: ['dollars', 'hong kong dollars'],
    chinese: [...DOLLARS, '港元'],
    named: ['港幣', '港紙'],
  },
  NT$: {
    english: ['dollars', 'nt dollars', 'taiwan dollars'],
    chinese: DOLLARS,
    named: ['台幣', '新台幣'],
  },
  US$: { english: ['dollars', 'us dollars'], chinese: ['蚊', '美元'], named: ['美金'] },
  '£': { english: ['pounds', 'quid'], chinese: ['鎊', '英鎊'] },
  '€': { english: ['euros'], chinese: ['歐', '歐元', '歐羅'] },
  '¥': {
    english: ['yen', 'yuan'],
    chinese: [...DOLLARS, '円', '日圓', '日元', 'yen'],
    named: ['人民幣'],
  },
}

const TEMPERATURES: Record<string, { english: string; chinese: string } | undefined> = {
  '°': { english: '', chinese: '' },
  '°C': { english: 'celsius', chinese: '攝氏' },
  '°F': { english: 'fahrenheit', chinese: '華氏' },
}

export function amountOf(match: string[]): Amount | null {
  const [, sign, digits, fraction = '', latinScale, hanScale, suffix = ''] = match
  const whole = digits.replace(/,/g, '')
  if (whole.length > MAX_DIGITS || fraction.length > MAX_DIGITS) return null
  const scale = SCALES[hanScale ?? latinScale?.trim()[0].toLowerCase()] ?? 1
  const ending = suffix
    .normalize('NFKC')
    .replace(/[ '’]/, '')
    .replace(/st|nd|rd/, 'th')
  return { whole, fraction, scale, unit: SIGNS[sign] ?? sign ?? ending }
}

export function sayAmountInEnglish(amount: Amount): string[] {
  const { whole, fraction, scale, unit } = amount
  if (unit === 'th') return [whole, ...spellEnglish(Number(whole), true)]
  const wholes = [whole, ...spellEnglish(Number(whole), false)]
  if (unit === 's') return wholes.map((text) => `${text.replace(/y$/, 'ie')}s`)

  let numbers = fraction ? decimalsInEnglish(wholes, fraction) : [...wholes, oneByOne(whole)]
  if (scale > 1) {
    const value = valueOf(amount)
    const name = toWords(scale).replace('one ', '')
    numbers = [...joined(numbers, [name]), `${value}`, ...spellEnglish(value, false)]
    if (value * 2 === scale) numbers.push(`half a ${name}`)
  }
  if (unit === '%') return joined(numbers, ['', 'percent'])
  const temperature = TEMPERATURES[unit]
  if (temperature) return joined(numbers, ['', 'degrees'], ['', temperature.english])
  const currency = CURRENCIES[unit]
  if (!currency) return numbers

  const names = currency.english.map((name) =>
    whole === '1' && scale === 1 ? name.replace(/s$/, '') : name
  )
  const prices = [...joined(numbers, ['', ...names]), `${whole}.00`]
  const cents = scale === 1 ? centsOf(fraction) : 0
  if (cents === 0) return prices
  const change = joined([`${cents}`, toWords(cents)], ['', unit === '£' ? 'pence' : 'cents'])
  if (whole === '0') return [...prices, ...change]
  return [...prices, ...joined(wholes, [names[0], `${names[0]} and`], change)]
}

export function sayAmountInChinese(amount: Amount): string[] {
  const { whole, fraction, scale, unit } = amount
  const decimals = fraction.replace(/0+$/, '')
  const wholes = [whole, ...spellChinese(Number(whole))]
  const tails = decimals ? [`點${fraction}`, `點${decimals}`, decimals] : ['']
  let numbers = joined(wholes, tails)
  if (scale > 1) {
    const value = valueOf(amount)
    const names = { 1e3: ['k'], 1e4: ['萬'], 1e6: ['m', 'million'], 1e8: ['億'] }[scale] ?? [
      'billion',
    ]
    numbers = [...joined(numbers, names), `${value}`, ...spellChinese(value)]
  }
  if (unit === '%')
    return [
      ...numbers,
      ...joined(['百分之'], numbers),
      ...joined(numbers, ['percent', '個percent', '趴']),
      ...(fraction ? [] : inTenths(whole)),
    ]
  const temperature = TEMPERATURES[unit]
  if (temperature) return joined(['', temperature.chinese], numbers, ['度'])
  const currency = CURRENCIES[unit]
  if (!currency) return numbers

  const { chinese, named = [] } = currency
  const prices = [
    ...joined(numbers, ['', ...chinese, ...named]),
    ...joined(named, numbers, ['', '蚊', '元']),
  ]
  if (scale > 1 || centsOf(fraction) === 0) return prices
  const change = decimals.length === 1 ? joined([decimals], ['', '毫', '毫子', '毛']) : [decimals]
  if (whole === '0') return [...prices, ...change]
  return [
    ...prices,
    ...joined(wholes, ['個', '蚊', '塊'], decimals === '5' ? [...change, '半'] : change),
  ]
}

/** Every way to take one text from each list, in order. */
export function joined(...lists: string[][]): string[] {
  return lists.reduce((heads, tails) =>
    [...new Set(heads)].flatMap((head) => [...new Set(tails)].map((tail) => `${head} ${tail}`))
  )
}

/** 30% is 三成, and 35% is 三成五 or 三成半. */
function inTenths(percent: string): string[] {
  if (!/^[1-9]\d$/.test(percent)) return []
  const [tenths, rest] = percent
  const rests = rest === '0' ? [''] : rest === '5' ? [rest, '半'] : [rest]
  return joined([tenths, ...spellChinese(Number(tenths))], ['成'], rests)
}

function decimalsInEnglish(wholes: string[], fraction: string): string[] {
  const decimals = fraction.replace(/0+$/, '')
  const tails = [`point ${oneByOne(fraction)}`, decimals, decimals && `point ${oneByOne(decimals)}`]
  if (decimals === '5') tails.push('and a half')
  if (fraction.length === 2) {
    tails.push(fraction[0] === '0' ? `oh ${toWords(fraction)}` : toWords(fraction))
  }
  return joined(wholes, tails)
}

function oneByOne(digits: string): string {
  return [...digits].map((digit) => toWords(digit)).join(' ')
}

function valueOf({ whole, fraction, scale }: Amount): number {
  return Math.round(Number(`${whole}.${fraction}`) * scale)
}

function centsOf(fraction: string): number {
  return fraction.length > 2 ? 0 : Number(fraction.padEnd(2, '0'))
}
