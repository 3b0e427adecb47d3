import type { Unit } from './language'
import { WINDOW } from './scope'
import { TUNING, weightOf } from './tuning'

const COMMON_SHIFT = 25
const RECENT_TOKENS = 100

/** A token says more the rarer it is, in the window and in the language. */
export function worthOf(unit: Unit, occurrences: number): number {
  const byChance = TUNING.commonWeight / (unit.rank + COMMON_SHIFT)
  return TUNING.rarity * weightOf(unit) * Math.log(1 + WINDOW / (occurrences + byChance))
}

/** How often the last token was heard lately, beyond once. A reader's pet words say little. */
export function habitualUses(heard: Unit[]): number {
  const last = heard.length - 1
  let uses = 0
  let at = heard.indexOf(heard[last], Math.max(0, last - RECENT_TOKENS))
  for (; at < last; at = heard.indexOf(heard[last], at + 1)) uses++
  return Math.max(0, uses - 1)
}
