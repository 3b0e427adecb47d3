import type { Unit } from './language'
import type { Link } from './link'
import type { Match } from './matches'
import { strictnessOf } from './moves'
import type { ScriptIndex } from './script-index'
import { TUNING, weightOf } from './tuning'
import { clamp } from '@/lib/collections'

const MIN_RUN = 2
const MAX_HEARD = 3
const TOKENS_BEHIND = 2
const TOKENS_AHEAD = 5
const MAX_UNMATCHED = 16

/**
 * A poor recogniser gets the words wrong and many of their sounds right: "mountains lines" for
 * "abundance lies". This finds runs of like sounds that end in the last heard token, wherever the
 * words part them, just after the likeliest link.
 */
export function findNearSounds(
  { units, phones, phonesBefore }: ScriptIndex,
  heard: Unit[],
  best: Link,
  unmatched: number
): Match[] {
  const last = heard[heard.length - 1]
  const recent = heard.slice(-MAX_HEARD).map((unit) => unit.phones)
  const said = recent.join('')
  const lastStart = said.length - last.phones.length
  const reach = best.position + Math.min(unmatched, MAX_UNMATCHED) + TOKENS_AHEAD
  const first = Math.max(0, best.position - TOKENS_BEHIND)
  const strictness = strictnessOf(best)
  const worth = TUNING.phone * weightOf(last)
  const matches: Match[] = []

  for (let token = first; token < clamp(reach, 0, units.length); token++) {
    for (let at = phonesBefore[token]; at < phonesBefore[token + 1]; at++) {
      for (let end = lastStart; end < said.length; end++) {
        if (said[end] !== phones[at]) continue
        const goesOn = at + 1 < phonesBefore[token + 1] && said[end + 1] === phones[at + 1]
        if (goesOn) continue
        let run = 1
        while (run <= end && said[end - run] === phones[at - run]) run++
        // The run may reach into words that have better matches, so each length of it is offered.
        for (let length = 1, start = said.length, from = token; start > end + 1 - run; length++) {
          start -= recent[recent.length - length].length
          const shared = Math.min(run, end + 1 - start)
          if (shared < MIN_RUN) continue
          while (phonesBefore[from] > at + 1 - shared) from--
          const tokens = Math.max(length, token + 1 - from)
          const evidence = worth * shared - strictness * TUNING.nearSound * tokens
          if (evidence > 0) matches.push({ from, to: token + 1, length, kind: 'near', evidence })
        }
      }
    }
  }
  return matches
}
