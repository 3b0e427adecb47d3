import { countSimplified, toTraditional } from './traditional'
import type { ScriptIndex } from '@/lib/follow/script-index'
import type { ParsedScript } from '@/lib/script/parse'
import { applyMends, type Corrections } from '@/lib/terms/corrections'

/** Enough of the utterance around a stretch to tell its writing, and to hold any term. */
const CONTEXT = 60
const SAMPLE = 2000
/** A Traditional script may hold a stray Simplified character; a Simplified one has one in four. */
const STRAY_FRACTION = 0.05
const HAN = /\p{Script=Han}/gu

const traditional = new WeakMap<ParsedScript, boolean>()

/** A stretch of the reader's own words: corrected, and in Traditional under a Traditional script. */
export function spellAsHeard(
  { script, language }: ScriptIndex,
  corrections: Corrections,
  source: string,
  start: number,
  end: number
): string {
  const offset = Math.max(0, start - CONTEXT)
  const span = { start: start - offset, end: end - offset }
  const heard = source.slice(offset, end + CONTEXT)
  const converts =
    language.locale !== 'en-US' && countSimplified(heard) > 0 && isTraditional(script)
  const text = converts ? toTraditional(heard, language.locale) : heard
  const mends = corrections
    .find(text)
    .filter((mend) => mend.start >= span.start && mend.end <= span.end)
  return applyMends(text, mends, span)
}

function isTraditional(script: ParsedScript): boolean {
  let known = traditional.get(script)
  if (known === undefined) {
    const sample = script.shown.slice(0, SAMPLE)
    known = countSimplified(sample) <= STRAY_FRACTION * (sample.match(HAN)?.length ?? 0)
    traditional.set(script, known)
  }
  return known
}
