import { WEIGHTS } from './weights'
import { clamp } from '@/lib/collections'
import type { AlignedMatch } from '@/lib/follow/alignment'
import type { ScriptIndex } from '@/lib/follow/script-index'

/** What the reading has shown of the recogniser and of the reader. Older counts fade. */
export type Tally = {
  /** Tokens read from the script, and those of them that were misheard. */
  read: number
  misheard: number
  /** Tokens matched, and the times that words were added or left out inside a sentence. */
  matched: number
  departures: number
}

/** A good recogniser, and a reader who may well reword, until these have shown otherwise. */
export const FIRST_TALLY: Tally = { read: 20, misheard: 2, matched: 0, departures: 0 }

const NOISE_MEMORY = 200
const READER_MEMORY = 600
const DEPARTURE_TOKENS = 2
const MOST_FIDELITY = 2

/** Between matches, about as much heard as written is taken for mishearing. */
export function tallyMatches(
  { script }: ScriptIndex,
  before: Tally,
  matches: AlignedMatch[]
): Tally {
  const ofNoise = Math.min(1, NOISE_MEMORY / before.read)
  const ofReader = Math.min(1, READER_MEMORY / before.matched)
  const tally = {
    read: before.read * ofNoise,
    misheard: before.misheard * ofNoise,
    matched: before.matched * ofReader,
    departures: before.departures * ofReader,
  }
  matches.forEach(({ heardFrom, heardTo, from, kind }, at) => {
    const last = matches[at - 1] ?? { heardTo: heardFrom, to: from }
    const [said, written] = [heardFrom - last.heardTo, from - last.to]
    const drift = Math.abs(said - written)
    const gap = drift <= 1 + written / 3 ? Math.max(said, written) : 0
    tally.read += gap + heardTo - heardFrom
    tally.misheard += gap + (kind === 'sound' || kind === 'near' ? heardTo - heardFrom : 0)
    tally.matched += heardTo - heardFrom
    const isInSentence = written >= 0 && script.sentenceAt[from] === script.sentenceAt[last.to - 1]
    if (isInSentence && drift >= DEPARTURE_TOKENS) tally.departures++
  })
  return tally
}

/** The share of words that the recogniser has been mishearing. */
export function noiseOf({ read, misheard }: Tally): number {
  return misheard / read
}

/** How much more seldom this reader leaves the script's words than one who is new, as log odds. */
export function fidelityOf({ matched, departures }: Tally): number {
  const odds = (1 + matched / WEIGHTS.usualRun) / (1 + WEIGHTS.departure * departures)
  return clamp(Math.log(odds), 0, MOST_FIDELITY)
}
