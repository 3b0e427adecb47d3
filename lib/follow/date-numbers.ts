import { toOrdinal, toWords, toWordsOrdinal } from 'number-to-words'
import { joined } from './amount-numbers'
import { inChinese, parseChinese } from './chinese-numbers'
import { spellEnglish } from './english-numbers'

/** Text to find, and the other ways in which a match may be heard. */
export type Rule = [pattern: RegExp, reword: (match: string[]) => string[]]

type Day = { year?: string; month: number; day: number }

const MONTHS =
  'January February March April May June July August September October November December'.split(' ')
const WEEKDAYS = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ')

const MONTH = `(${MONTHS.map((name) => `${name}|${name.slice(0, 3)}`).join('|')}|Sept)\\b`
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th)?\b`
const MONTH_FIRST = new RegExp(String.raw`\b${MONTH}\.? ${DAY}`, 'g')
const DAY_FIRST = new RegExp(String.raw`\b${DAY} (?:of )?${MONTH}`, 'g')
const SHORT_NAME =
  /\b(?:Jan|Feb|Mar|Apr|Ju[nl]|Aug|Sept?|Oct|Nov|Dec|Mon|Tues?|Wed|Thu(?:rs)?|Fri|Sat|Sun)\b/g
const YEAR_FIRST = /\b(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})\b/g
const YEAR_LAST = /\b(\d{1,2})(?:\/|[-.](?=\d{1,2}[-.]\d{4}))(\d{1,2})(?:[-/.](\d{4}))?\b/g
const TIME = /\b([01]?\d|2[0-4]):([0-5]\d)\b/g

export const ENGLISH_DATES: Rule[] = [
  ...dateRules(sayDayInEnglish),
  [SHORT_NAME, sayNameInFull],
  [TIME, sayTimeInEnglish],
]

export const CHINESE_DATES: Rule[] = [
  ...dateRules(sayDayInChinese),
  [/(?<=月 ?[\d一二三四五六七八九十廿卅]{1,3} ?)[日號号]/g, (): string[] => ['日', '號']],
  [TIME, sayTimeInChinese],
  [/(\d{1,2}|[一二兩三四五六七八九十]{1,2})[點点](半|鐘?)/g, chineseTimeAsDigits],
]

function dateRules(say: (day: Day) => string[]): Rule[] {
  const on = (month: string | number, day: string, year?: string): string[] =>
    +month >= 1 && +month <= 12 && +day >= 1 && +day <= 31
      ? say({ year, month: +month, day: +day })
      : []
  const monthOf = (name: string): number => MONTHS.findIndex((full) => full.startsWith(name)) + 1
  return [
    [MONTH_FIRST, ([, month, day]) => on(monthOf(month), day)],
    [DAY_FIRST, ([, day, month]) => on(monthOf(month), day)],
    [YEAR_FIRST, ([, year, month, day]) => on(month, day, year)],
    // Hong Kong puts the day first; Taiwan and America the month.
    [
      YEAR_LAST,
      ([, first, second, year]) => [...on(first, second, year), ...on(second, first, year)],
    ],
  ]
}

function sayDayInEnglish({ year, month, day }: Day): string[] {
  const name = [MONTHS[month - 1]]
  const ordinals = [toOrdinal(day), toWordsOrdinal(day)]
  const days = [
    ...joined(name, [...ordinals, `${day}`, toWords(day), ...joined(['the'], ordinals)]),
    ...joined([...joined(ordinals, ['of']), ordinals[0], `${day}`], name),
  ]
  return year ? joined(days, [year, ...spellEnglish(Number(year), false)]) : days
}

function sayDayInChinese({ year, month, day }: Day): string[] {
  const days = joined(inChinese(month), ['月'], inChinese(day), ['日', '號'])
  return year ? joined([`${year}年`], days) : days
}

function sayNameInFull([short]: string[]): string[] {
  return [...MONTHS, ...WEEKDAYS].filter((full) => full.startsWith(short))
}

function sayTimeInEnglish([, hour, minute]: string[]): string[] {
  const hours = hoursOf(hour).flatMap((value) => [`${value}`, toWords(value)])
  if (minute === '00') return joined(hours, ['', "o'clock"])
  const past = { 15: 'quarter past', 30: 'half past' }[minute]
  const minutes = [minute, minute[0] === '0' ? `oh ${toWords(minute)}` : toWords(minute)]
  return [...joined(hours, minutes), ...(past ? joined([past], hours) : [])]
}

function sayTimeInChinese([, hour, minute]: string[]): string[] {
  const hours = joined(hoursOf(hour).flatMap(inChinese), ['點'])
  if (minute === '00') return joined(hours, ['', '鐘', '正'])
  const value = Number(minute)
  const minutes = joined([minute, ...inChinese(value)], ['', '分'])
  // Cantonese counts the marks on the dial: 三點九 is 3:45.
  if (value % 5 === 0) minutes.push(...(value === 30 ? ['半'] : inChinese(value / 5)))
  return joined(hours, minutes)
}

function chineseTimeAsDigits([, hour, rest]: string[]): string[] {
  const value = Number(hour) || parseChinese(hour.replace(/\d/g, ''))
  return value ? [`${value}:${rest === '半' ? 30 : '00'}`] : []
}

function hoursOf(hour: string): number[] {
  return [Number(hour), Number(hour) % 12 || 12]
}
