import { worthOf } from './evidence'
import type { Unit } from './language'
import type { Match } from './matches'
import { WINDOW_AHEAD, within, type Scope } from './scope'
import type { ScriptIndex } from './script-index'
import { countBelow } from '@/lib/collections'

const FAR_PLACES = 3
const LONGEST_RUN = 8

/**
 * Finds a reader who is out of step by the last tokens heard, word for word. One token cannot pay
 * for a jump into the middle of a sentence, or be looked up beyond the window; a run of them can.
 * The last token has `occurrences` in the window.
 */
export function findRuns(
  { units, byPair }: ScriptIndex,
  heard: Unit[],
  scope: Scope,
  occurrences: number
): Match[] {
  const last = heard.length - 1
  const pairs = last > 0 && byPair.get(heard[last - 1].key + heard[last].key)
  if (!pairs) return []
  const matches: Match[] = []

  function addRun(to: number, least: number, most: number): void {
    let length = 0
    let evidence = 0
    while (
      length < most &&
      length <= last &&
      heard[last - length].key === units[to - 1 - length]?.key
    ) {
      evidence += worthOf(heard[last - length++], occurrences + 1)
    }
    if (length >= least) matches.push({ from: to - length, to, length, kind: 'exact', evidence })
  }

  for (const start of within(scope, pairs, (start) => start)) addRun(start + 2, 3, LONGEST_RUN)
  for (const start of farPairs(scope, pairs)) {
    addRun(start + 2, 2, LONGEST_RUN)
    // A chain that is already there goes on by the last token alone.
    addRun(start + 2, 1, 1)
  }
  return matches
}

/** The nearest of a pair's places on each side, beyond the reach of single tokens. */
function farPairs({ centre, window }: Scope, starts: number[]): number[] {
  const [behind, ahead] = [window.from, centre + WINDOW_AHEAD].map((limit) =>
    countBelow(starts.length, (at) => starts[at], limit)
  )
  return starts
    .slice(Math.max(0, behind - 1), behind)
    .concat(starts.slice(ahead, ahead + FAR_PLACES))
}
