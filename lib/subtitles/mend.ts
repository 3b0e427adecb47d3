import { fit, worded } from './cues'
import { loadLanguage } from '@/lib/follow/language'
import { findText, indexScript, type ScriptIndex } from '@/lib/follow/script-index'
import type { Cue, Locale } from '@/lib/model'
import { parseScript } from '@/lib/script/parse'
import { tokenize } from '@/lib/script/tokens'
import { applyMends, Corrections, type Mend } from '@/lib/terms/corrections'

const NEIGHBOURS = 2

/**
 * Applies a correction to cues that were made without it. The user's own edits stay, and so do the
 * script's words. Returns the same array when nothing changes.
 */
export function mendCues(
  cues: Cue[],
  correction: { heard: string; text: string },
  script: { body: string } | undefined,
  locale: Locale
): Cue[] {
  const language = loadLanguage(locale)
  const corrections = new Corrections([correction], (token) => language.unitOf(token).key)
  let index: ScriptIndex | undefined
  const isFromScript = (text: string, mend: Mend): boolean =>
    script !== undefined &&
    isIn((index ??= indexScript(parseScript(script.body), locale)), text, mend)

  const mended = cues.flatMap((cue) => {
    if (cue.edited) return cue
    const mends = corrections.find(cue.text).filter((mend) => !isFromScript(cue.text, mend))
    const text = applyMends(cue.text, mends, { start: 0, end: cue.text.length })
    return text === cue.text ? cue : fit(worded(cue, text, cue.heard ?? cue.text))
  })
  return mended.every((cue, at) => cue === cues[at]) ? cues : mended
}

/** Whether the script has these words, with the same neighbours on one side. */
function isIn(index: ScriptIndex, text: string, { start, end }: Mend): boolean {
  const before = tokenize(text, 0, start).slice(-NEIGHBOURS)[0]
  const after = tokenize(text, end).slice(0, NEIGHBOURS).at(-1)
  const contexts = [before && text.slice(before.start, end), after && text.slice(start, after.end)]
  const wanted = before || after ? contexts : [text]
  return wanted.some((context) => context && findText(index, context).length > 0)
}
