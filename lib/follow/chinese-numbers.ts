export const HAN_DIGITS = '零一二三四五六七八九'

export const DIGIT_VALUES: Record<string, number> = {
  ...Object.fromEntries([...HAN_DIGITS].map((char, value) => [char, value])),
  〇: 0,
  兩: 2,
  两: 2,
}
const SMALL_UNITS: Record<string, number> = { 十: 10, 百: 100, 千: 1000 }
const LARGE_UNITS: Record<string, number> = { 萬: 1e4, 万: 1e4, 億: 1e8, 亿: 1e8 }
const LARGEST = 1e12

export const CHINESE_NUMBER =
  /(百分之)?([一二三四五六七八九兩两十廿卅百千萬万零][零〇一二三四五六七八九兩两十廿卅百千萬万億亿]{0,23})(?:[點点]([零〇一二三四五六七八九]{1,12}))?/g

/** The value of a number such as 兩萬三千, 廿五 or 三千五; null for a string of bare digits. */
export function parseChinese(text: string): number | null {
  let total = 0
  let section = 0
  let digit = 0
  let impliedUnit = 1
  for (const char of text.replace(/廿/g, '二十').replace(/卅/g, '三十')) {
    if (char in DIGIT_VALUES) {
      if (digit > 0) return null
      digit = DIGIT_VALUES[char]
      if (digit === 0) impliedUnit = 1
      continue
    }
    const unit = SMALL_UNITS[char] ?? LARGE_UNITS[char]
    if (char in SMALL_UNITS) section += (digit || 1) * unit
    else {
      total =
        total < unit ? (total + section + digit || 1) * unit : total + (section + digit) * unit
      section = 0
    }
    digit = 0
    impliedUnit = unit / 10
  }
  return total + section + digit * impliedUnit
}

/** The ways in which a whole number is said or written down in Chinese. */
export function spellChinese(value: number): string[] {
  if (value >= LARGEST) return []
  const full = value === 0 ? '零' : cardinal(value).replace(/^一十/, '十')
  const short = full.replace(/([百千萬][一二三四五六七八九])[十百千]$/, '$1')
  return [
    full,
    full.replace(/二十/, '廿').replace(/三十(?=[一二三四五六七八九])/, '卅'),
    short,
    short.replace(/^一(?=[百千萬][一二三四五六七八九]$)/, ''),
    ...Object.entries({ 萬: 1e4, 億: 1e8 })
      .filter(([, unit]) => value >= unit && value % (unit / 100) === 0)
      .map(([name, unit]) => `${value / unit}${name}`),
  ]
}

/** The same, and in digits. */
export function inChinese(value: number): string[] {
  return [`${value}`, ...spellChinese(value)]
}

function cardinal(value: number): string {
  const units = Object.entries({ 億: 1e8, 萬: 1e4, 千: 1000, 百: 100, 十: 10 })
  const [name, unit] = units.find(([, size]) => value >= size) ?? ['', 1]
  if (unit === 1) return HAN_DIGITS[value]
  const rest = value % unit
  const tail = rest === 0 ? '' : (rest < unit / 10 ? '零' : '') + cardinal(rest)
  return cardinal(Math.floor(value / unit)) + name + tail
}
