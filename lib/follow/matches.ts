import { worthOf } from './evidence'
import type { Unit } from './language'
import type { Link } from './link'
import { findNearSounds } from './near-sounds'
import { findRuns } from './runs'
import { scopeAround, within, type Scope } from './scope'
import type { ScriptIndex, Stretch, Wordings } from './script-index'
import { TUNING } from './tuning'

/** A stretch of the script that the last `length` heard tokens may stand for. */
export type Match = Stretch & {
  length: number
  kind: 'exact' | 'sound' | 'near' | 'reworded' | 'corrected'
  evidence: number
}

const CLEAR_LEAD = 3
const CLEAR_SUPPORT = 5
const MAX_JOINED_WORDS = 4

/** Finds the matches that end at the last heard token. `links` and `heardCount` are from before it. */
export function findMatches(
  index: ScriptIndex,
  corrections: Wordings,
  heard: Unit[],
  links: Link[],
  heardCount: number
): Match[] {
  const [best, rival] = links
  const { position } = best
  const unmatched = heardCount - best.heardCount
  const unit = heard[heard.length - 1]
  const isNext = unmatched === 0 && index.units[position]?.key === unit.key
  // Most tokens are the next of a sentence that is plainly being read, and need no search.
  const isClear = best.support >= CLEAR_SUPPORT && (!rival || best.odds - rival.odds > CLEAR_LEAD)
  if (isNext && isClear && index.unreadAt[position] > 0) {
    const evidence = worthOf(unit, 1)
    return [{ from: position, to: position + 1, length: 1, kind: 'exact', evidence }]
  }
  const matches = search(index, corrections, heard, scopeAround(links, heardCount))
  return isNext ? matches : matches.concat(findNearSounds(index, heard, best, unmatched))
}

function search(index: ScriptIndex, corrections: Wordings, heard: Unit[], scope: Scope): Match[] {
  const unit = heard[heard.length - 1]
  const worth = (occurrences: number): number => worthOf(unit, occurrences)
  const matches: Match[] = []
  const near = (starts: number[] | undefined): number[] => within(scope, starts, (start) => start)

  function add(starts: number[], size: number, match: Omit<Match, keyof Stretch>): void {
    const { length, kind, evidence } = match
    for (const from of starts) matches.push({ from, to: from + size, length, kind, evidence })
  }

  function addWordings(all: Stretch[] | undefined, length: number, kind: Match['kind']): void {
    const nearby = within(scope, all, (stretch) => stretch.from)
    for (const { from, to } of nearby) {
      // A longer wording must outweigh its own tokens, matched one by one.
      const tokens = (kind === 'corrected' ? Math.max : Math.min)(length, to - from)
      const evidence = worth(nearby.length) * tokens
      matches.push({ from, to, length, kind, evidence })
    }
  }

  const exact = near(index.byKey.get(unit.key))
  add(exact, 1, { length: 1, kind: 'exact', evidence: worth(exact.length) })
  let alike: number[] = []
  for (const sound of unit.sounds) alike = alike.concat(near(index.bySound.get(sound)))
  alike = alike.filter((at) => index.units[at].key !== unit.key)
  const bySound = worth(exact.length + alike.length) - TUNING.bySound
  add(alike, 1, { length: 1, kind: 'sound', evidence: bySound })

  let key = ''
  let allWords = true
  for (let length = 1; length <= heard.length; length++) {
    const next = heard[heard.length - length]
    key = next.key + key
    allWords &&= next.isWord
    addWordings(index.wordings.byKey.get(key), length, 'reworded')
    addWordings(corrections.byKey.get(key), length, 'corrected')
    if (allWords) {
      // The same letters, spaced differently.
      const respaced = { length, kind: 'exact', evidence: worth(1) } as const
      if (length > 1) add(near(index.byKey.get(key)), 1, respaced)
      if (length !== 2) add(near(index.byPair.get(key)), 2, respaced)
    }
    const mayJoin = allWords && length < MAX_JOINED_WORDS
    if (!mayJoin && !index.wordings.endings.has(key) && !corrections.endings.has(key)) break
  }

  return scope.isSearching ? matches.concat(findRuns(index, heard, scope, exact.length)) : matches
}
