import { doubleMetaphone } from 'double-metaphone'
import { DIGIT_VALUES, HAN_DIGITS } from './chinese-numbers'
import { commonWordsOf } from './common-words'
import { phonesOfSyllable, phonesOfWord } from './phones'
import { addTo } from '@/lib/collections'
import type { Locale } from '@/lib/model'
import type { Token } from '@/lib/script/tokens'

/** What a token is compared by: one key for all its written forms, and every way it can sound. */
export type Unit = {
  key: string
  sounds: readonly string[]
  /** Its sound in broad classes, one letter each. */
  phones: string
  isWord: boolean
  /** Its place among the language's commonest tokens, from 1, or infinity. */
  rank: number
}

export type Language = { locale: Locale; unitOf(token: Token): Unit }

type Table = Record<string, string>

const NUMERAL_FORMS: Table = Object.fromEntries(
  Object.entries(DIGIT_VALUES).flatMap(([form, value]) => [
    [form, HAN_DIGITS[value]],
    [value, HAN_DIGITS[value]],
  ])
)
const WORD_SOUND_LENGTH = 4

const loaded: Partial<Record<Locale, Language>> = {}

export function loadLanguage(locale: Locale): Language {
  return (loaded[locale] ??= createLanguage(locale))
}

function createLanguage(locale: Locale): Language {
  const isChinese = locale !== 'en-US'
  const forms: Table = isChinese ? require('./tables/forms.json') : {}
  const readings = invert(soundTableOf(locale))
  const units = new Map<string, Unit>()

  const formOf = (key: string): string => forms[key] ?? key
  const fold = (key: string): string => (isChinese && NUMERAL_FORMS[formOf(key)]) || formOf(key)
  const commonest = commonWordsOf(locale).map(fold)

  function createUnit({ key: written, isWord }: Token): Unit {
    const key = fold(written)
    const rank = commonest.indexOf(key) + 1 || Infinity
    if (isWord) {
      const [code] = doubleMetaphone(key)
      const sounds = code.length > 1 ? [code.slice(0, WORD_SOUND_LENGTH)] : []
      return { key, isWord, rank, sounds, phones: phonesOfWord(code) }
    }
    const sounds = readings.get(formOf(written)) ?? readings.get(key) ?? []
    return { key, isWord, rank, sounds, phones: sounds[0] ? phonesOfSyllable(sounds[0]) : '' }
  }

  return {
    locale,
    unitOf(token) {
      let unit = units.get(token.key)
      if (!unit) units.set(token.key, (unit = createUnit(token)))
      return unit
    },
  }
}

/** `require` keeps a table unparsed until its language is used. */
function soundTableOf(locale: Locale): Table {
  if (locale === 'zh-HK') return require('./tables/jyutping.json')
  return locale === 'zh-TW' ? require('./tables/pinyin.json') : {}
}

function invert(bySound: Table): Map<string, string[]> {
  const readings = new Map<string, string[]>()
  for (const [sound, chars] of Object.entries(bySound)) {
    for (const char of chars) addTo(readings, char, sound)
  }
  return readings
}
