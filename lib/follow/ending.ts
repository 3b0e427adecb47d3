import type { Alignment } from './alignment'
import type { ScriptIndex } from './script-index'
import { spokenLength } from '@/lib/script/parse'

/** In beats: a reader who has read this much since a skip is not merely quoting the script. */
const SURE_RUN = 24
const SKIP = 6
const MAX_DROPPED = 2
const MAX_MISHEARD = 8
const BEATS_PER_TOKEN = 1.5
const STRAY_TOKENS = 2

/** How many heard tokens the rules below look back over. */
export const ENDING_TOKENS = 48

/** Whether the reader came to where they are by reading, so that the end can be trusted at once. */
export function hasReadThrough(index: ScriptIndex, alignment: Alignment): boolean {
  return recentSkip(index, alignment) === null
}

/**
 * Whether a reader who has fallen silent at `position` is done: all is said, or the last word was
 * dropped, or about as much as is left was misheard. `unmatched` tokens were heard since.
 */
export function hasTrailedOff(
  index: ScriptIndex,
  alignment: Alignment,
  position: number,
  unmatched: number
): boolean {
  const { script, unreadAt } = index
  const skip = recentSkip(index, alignment)
  const left = spokenLength(script, position)
  // Closing words with other speech around them are an aside.
  const isQuoted = skip && (skip.strays >= STRAY_TOKENS || unmatched >= left + STRAY_TOKENS)
  if (position === 0 || isQuoted || left > MAX_MISHEARD) return false
  if (left === 0) return true
  if (unmatched === 0) return left <= MAX_DROPPED && unreadAt[position] > 0
  const leftTokens = script.requiredBefore[script.requiredEnd] - script.requiredBefore[position]
  const said = (unmatched * left) / leftTokens
  return said >= left - MAX_DROPPED && unmatched <= left * BEATS_PER_TOKEN + STRAY_TOKENS
}

/** The skip that brought the reader here, with how many stray tokens led into it in one breath. */
function recentSkip(
  { script }: ScriptIndex,
  { matches, before }: Alignment
): { strays: number } | null {
  const end = matches.at(-1)?.to ?? before
  for (let at = matches.length - 1; at >= 0; at--) {
    const { from, heardFrom, inStep } = matches[at]
    if (spokenLength(script, from, end) > SURE_RUN) break
    const previous = matches[at - 1] ?? { to: before, heardTo: 0 }
    if (inStep || spokenLength(script, previous.to, from) < SKIP) continue
    const heardSince = heardFrom < 0 ? previous.heardTo : Math.max(0, previous.heardTo)
    const missed = spokenLength(script, script.sentences[script.sentenceAt[from]].from, from)
    return { strays: Math.max(heardFrom - heardSince - missed, missed - MAX_DROPPED) }
  }
  return null
}
