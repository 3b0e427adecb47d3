import { toWords, toWordsOrdinal } from 'number-to-words'

type NumberWord = { value: number; isOrdinal: boolean }

const SMALL = [...Array(20).keys(), 20, 30, 40, 50, 60, 70, 80, 90]
const SCALES = [100, 1e3, 1e6, 1e9]
const WORDS = new Map<string, NumberWord>(
  [...SMALL, ...SCALES].flatMap((value): [string, NumberWord][] => [
    [toWords(value).replace('one ', ''), { value, isOrdinal: false }],
    [toWordsOrdinal(value).replace('one ', ''), { value, isOrdinal: true }],
  ])
)
const LARGEST = 1e12
const MAX_WORDS = 24

/** Reads the number that starts at `from`: its value, and the index just after its last word. */
export function parseEnglish(words: string[], from: number): (NumberWord & { to: number }) | null {
  let total = 0
  let group = 0
  let room = Infinity
  let found = null
  const end = Math.min(words.length, from + MAX_WORDS)
  for (let at = from; at < end && !found?.isOrdinal; at++) {
    if (words[at] === 'and' && found && room >= 100) continue
    const word = WORDS.get(words[at])
    if (!word || (word.value < 100 && word.value >= room)) break
    if (word.value < 100) group += word.value
    else if (word.value === 100) group = (group || 1) * 100
    else [total, group] = [total + (group || 1) * word.value, 0]
    room = word.value >= 100 ? 100 : word.value >= 20 ? 10 : 0
    found = { value: total + group, isOrdinal: word.isOrdinal, to: at + 1 }
  }
  return found
}

/** The ways in which a whole number is said in English, as an amount, and in pairs as a year is. */
export function spellEnglish(value: number, isOrdinal: boolean): string[] {
  if (value >= LARGEST) return []
  if (isOrdinal) return [toWordsOrdinal(value)]
  const amount = toWords(value)
  const spellings = [amount, amount.replace(/(hundred|thousand),? ([a-z-]+)$/, '$1 and $2')]
  if (/^one (hundred|thousand|million)/.test(amount))
    spellings.push(spellings[1].replace('one', 'a'))
  if (value > 100 && value < 1000 && value % 100 >= 10) {
    spellings.push(`${toWords(Math.floor(value / 100))} ${toWords(value % 100)}`)
  }
  if (value < 1000 || value >= 10000) return spellings
  const [century, year] = [Math.floor(value / 100), value % 100]
  const rest = year === 0 ? 'hundred' : `${year < 10 ? 'oh ' : ''}${toWords(year)}`
  return [...spellings, `${toWords(century)} ${rest}`]
}
