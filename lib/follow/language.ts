import { doubleMetaphone } from 'double-metaphone'
import { HAN_DIGITS } from './chinese-numbers'
import { addTo } from '@/lib/collections'
import type { Locale } from '@/lib/model'
import type { Token } from '@/lib/script/tokens'

/** What a token is compared by: one key for all its written forms, and every way it can sound. */
export type Unit = { key: string; sounds: readonly string[]; isWord: boolean }

export type Language = { locale: Locale; unitOf(token: Token): Unit }

type Table = Record<string, string>

const NUMERAL_FORMS: Table = {
  ...Object.fromEntries([...HAN_DIGITS].entries()),
  〇: '零',
  两: '二',
}
const WORD_SOUND_LENGTH = 4

let loaded: Language | null = null

export function loadLanguage(locale: Locale): Language {
  if (loaded?.locale !== locale) loaded = createLanguage(locale)
  return loaded
}

function createLanguage(locale: Locale): Language {
  const isChinese = locale !== 'en-US'
  const forms: Table = isChinese ? require('./tables/forms.json') : {}
  const readings = invert(soundTableOf(locale))
  const units = new Map<string, Unit>()

  function createUnit({ key, isWord }: Token): Unit {
    if (isWord) {
      const sound = doubleMetaphone(key)[0].slice(0, WORD_SOUND_LENGTH)
      return { key, isWord, sounds: sound.length > 1 ? [sound] : [] }
    }
    const form = forms[key] ?? key
    const folded = (isChinese && NUMERAL_FORMS[form]) || form
    return { key: folded, isWord, sounds: readings.get(form) ?? readings.get(folded) ?? [] }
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
