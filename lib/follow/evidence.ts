import type { Unit } from './language'
import { WINDOW } from './scope'
import { TUNING, weightOf } from './tuning'

const COMMON_SHIFT = 25

/** A token says more the rarer it is, in the window and in the language. */
export function worthOf(unit: Unit, occurrences: number): number {
  const byChance = TUNING.commonWeight / (unit.rank + COMMON_SHIFT)
  return TUNING.rarity * weightOf(unit) * Math.log(1 + WINDOW / (occurrences + byChance))
}
