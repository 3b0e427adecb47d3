import type { Unit } from './language'
import type { ScriptIndex, Stretch, Wordings } from './script-index'
import { TUNING } from './tuning'
import { countBelow } from '@/lib/collections'

/** A stretch of the script that the last `length` heard tokens may stand for. */
export type Match = Stretch & {
  length: number
  kind: 'exact' | 'sound' | 'reworded' | 'corrected'
  evidence: number
}

const WINDOW_BEHIND = 60
export const WINDOW_AHEAD = 200
const WINDOW = WINDOW_BEHIND + WINDOW_AHEAD
export const HEARD_MEMORY = 100
const LEAD_WINDOW = 16
const FAR_MATCHES = 3
const MAX_JOINED_WORDS = 4

/**
 * Finds the matches that end at the last heard token: exact pairs anywhere, and any kind near the
 * cursor or just after `lead`, the likeliest place beyond the cursor's window.
 */
export function findMatches(
  index: ScriptIndex,
  corrections: Wordings,
  heard: Unit[],
  cursor: number,
  lead: number | undefined
): Match[] {
  const first = cursor - WINDOW_BEHIND
  const last = cursor + WINDOW_AHEAD
  const unit = heard[heard.length - 1]
  let heardLately = 0
  for (let at = Math.max(0, heard.length - HEARD_MEMORY); at < heard.length - 1; at++) {
    if (heard[at] === unit) heardLately++
  }
  const worth = (occurrences: number): number =>
    TUNING.rarity *
    Math.log(1 + WINDOW / (occurrences + TUNING.heardWeight * heardLately + TUNING.smoothing))
  const matches: Match[] = []
  const add = (
    starts: number[],
    size: number,
    length: number,
    kind: Match['kind'],
    evidence: number
  ): void => {
    for (const from of starts) matches.push({ from, to: from + size, length, kind, evidence })
  }
  const within = <Item>(items: Item[] | undefined, startOf: (item: Item) => number): Item[] => {
    if (!items) return []
    const below = (limit: number): number =>
      countBelow(items.length, (at) => startOf(items[at]), limit)
    const nearby = items.slice(below(first), below(last))
    return lead === undefined
      ? nearby
      : nearby.concat(items.slice(below(lead), below(lead + LEAD_WINDOW)))
  }
  const near = (starts: number[] | undefined): number[] => within(starts, (start) => start)
  const addWordings = (
    stretches: Stretch[] | undefined,
    length: number,
    kind: Match['kind']
  ): void => {
    const nearby = within(stretches, (stretch) => stretch.from)
    for (const { from, to } of nearby) {
      // A longer wording must outweigh its own tokens, matched one by one.
      const tokens =
        kind === 'corrected' ? Math.max(length, to - from) : Math.min(length, to - from)
      const evidence = worth(nearby.length) * tokens - TUNING.reworded
      matches.push({ from, to, length, kind, evidence })
    }
  }

  const bonus = unit.isWord ? TUNING.wordBonus : 0
  const exact = near(index.byKey.get(unit.key))
  add(exact, 1, 1, 'exact', worth(exact.length) + bonus)
  let alike: number[] = []
  for (const sound of unit.sounds) alike = alike.concat(near(index.bySound.get(sound)))
  alike = alike.filter((at) => index.units[at].key !== unit.key)
  add(alike, 1, 1, 'sound', worth(exact.length + alike.length) - TUNING.bySound)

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
      if (length > 1) add(near(index.byKey.get(key)), 1, length, 'exact', worth(1) + bonus)
      if (length !== 2) add(near(index.byPair.get(key)), 2, length, 'exact', worth(1) + bonus)
    }
    const mayJoin = allWords && length < MAX_JOINED_WORDS
    if (!mayJoin && !index.wordings.endings.has(key) && !corrections.endings.has(key)) break
  }

  const pairs = heard.length > 1 && index.byPair.get(heard[heard.length - 2].key + unit.key)
  if (pairs) {
    const [behind, ahead] = [rank(pairs, first), rank(pairs, last)]
    const far = pairs
      .slice(Math.max(0, behind - 1), behind)
      .concat(pairs.slice(ahead, ahead + FAR_MATCHES))
    const evidence = worth(exact.length + 1) + bonus
    add(far, 2, 2, 'exact', 2 * evidence)
    add(
      far.map((from) => from + 1),
      1,
      1,
      'exact',
      evidence
    )
  }
  return matches
}

function rank(positions: number[], limit: number): number {
  return countBelow(positions.length, (at) => positions[at], limit)
}
