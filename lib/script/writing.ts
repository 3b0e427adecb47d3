import { isOptional, type ParsedScript } from './parse'
import type { Locale } from '@/lib/model'

export type Writing = 'chinese' | 'english'

/** Chinese scripts borrow English words freely; English ones borrow little Chinese. */
const CHINESE_FRACTION = 0.5
const ENGLISH_FRACTION = 0.9
/** A shorter script, such as a brand's name, says too little. */
const LEAST_TOKENS = 4
const CANTONESE_ONLY = '嘅咗喺哋唔冇佢啲嚟嗰咁嘢睇乜諗攞'
const CANTONESE_FRACTION = 0.03

type Fractions = { han: number; english: number; cantonese: number }

const measured = new WeakMap<ParsedScript, Fractions>()

/** What the spoken text is plainly written in, or null when it is mixed, short or neither. */
export function writingOf(script: ParsedScript): Writing | null {
  const { han, english } = fractionsOf(script)
  if (han >= CHINESE_FRACTION) return 'chinese'
  return english >= ENGLISH_FRACTION ? 'english' : null
}

/**
 * The recognition language for this script: the current one, unless the writing plainly does not
 * fit it. Standard Chinese can be read in either tongue, so leaving English it gets `chinese`.
 */
export function fittingLocale(
  script: ParsedScript,
  current: Locale,
  chinese: Exclude<Locale, 'en-US'> = 'zh-HK'
): Locale {
  const writing = writingOf(script)
  if (writing !== 'chinese') return writing === 'english' ? 'en-US' : current
  if (fractionsOf(script).cantonese >= CANTONESE_FRACTION) return 'zh-HK'
  return current === 'en-US' ? chinese : current
}

function fractionsOf(script: ParsedScript): Fractions {
  let fractions = measured.get(script)
  if (!fractions) measured.set(script, (fractions = measure(script)))
  return fractions
}

function measure(script: ParsedScript): Fractions {
  let [all, han, english, cantonese] = [0, 0, 0, 0]
  script.tokens.forEach(({ key, isWord }, at) => {
    if (key <= '9' || isOptional(script, at)) return
    all++
    if (isWord) english += Number(key < '\x7f')
    else if (key >= '\u3400') {
      han++
      cantonese += Number(CANTONESE_ONLY.includes(key))
    }
  })
  const whole = all < LEAST_TOKENS ? Infinity : all
  return { han: han / whole, english: english / whole, cantonese: cantonese / whole }
}
