import type { Gap, Hearing } from './gaps'
import { CLAUSE_EDGE, edgeAt, SENTENCE_EDGE } from './script-text'
import { WEIGHTS } from './weights'
import { clamp } from '@/lib/collections'

const WORD_MS = 260
const MOST_LETTERS = 10
const TOKENS_PER_FOREIGN_WORD = 2
/** How much of a reader's fidelity counts for a gap of no, one and two tokens. */
const PHRASE_SHARES = [0, 0, 1 / 3]
/** A reader's usual rest, and how much it varies: within a clause, at a comma and at a full stop. */
const [JITTER_MS, COMMA_MS, STOP_MS] = [130, 300, 600]

/**
 * What speaks for a gap being all the script's, apart from its sounds. `positions` are the script's
 * tokens between its ends.
 */
export function weighCircumstances(hearing: Hearing, gap: Gap, positions: number[]): number {
  const { script } = hearing.index
  const unheard = positions.length - (gap.heardTo - gap.heardFrom)
  const misheard =
    weighForeignWords(hearing, gap, positions) + weighFidelity(hearing, gap, positions)
  if (unheard <= 0) return misheard

  const edges = [...positions, gap.to!].map((at) => edgeAt(script, at))
  const stops = edges.filter((edge) => edge === SENTENCE_EDGE).length
  const commas = edges.filter((edge) => edge === CLAUSE_EDGE).length
  if (stops + commas > 1 && unheard === positions.length) return -Infinity
  // Recognisers clip the first and last words of a sentence more than others.
  const clipped = stops === 1 ? WEIGHTS.clipped : 0
  return misheard + clipped + weighTime(hearing, gap, unheard, stops * STOP_MS + commas * COMMA_MS)
}

/**
 * A Chinese recogniser writes an English word in characters that are little like it, or translates
 * it. That explains as many of the script's English words as there are heard tokens to spare for.
 */
function weighForeignWords({ index }: Hearing, gap: Gap, positions: number[]): number {
  if (index.language.locale === 'en-US') return 0
  const words = positions.map((at) => index.units[at]).filter(({ isWord }) => isWord)
  const spare = gap.heardTo - gap.heardFrom - (positions.length - words.length)
  const letters = words
    .slice(0, Math.max(0, Math.ceil(spare / TOKENS_PER_FOREIGN_WORD)))
    .reduce((sum, { key }) => sum + Math.min(MOST_LETTERS, key.length), 0)
  return WEIGHTS.foreign * letters
}

/**
 * A garbled phrase is likelier the script's from a reader who has kept to it. One word has too few
 * sounds to tell from a word that the reader chose, and Chinese is not misheard as more syllables.
 */
function weighFidelity({ index, fidelity }: Hearing, gap: Gap, positions: number[]): number {
  const said = gap.heardTo - gap.heardFrom
  if (said > positions.length && index.language.locale !== 'en-US') return 0
  const share = PHRASE_SHARES[Math.min(said, positions.length)] ?? 1
  return WEIGHTS.fidelity * fidelity * share
}

/** Words that the recogniser dropped still took their time, and words that the reader left out did not. */
function weighTime({ heard }: Hearing, gap: Gap, unheard: number, usualRestMs: number): number {
  // A pause shows before the first word of the result that holds it.
  let first = gap.heardFrom
  while (first > 0 && !heard[first].leads) first--
  const around = heard.slice(first, gap.heardTo + 1)
  if (around.some(({ opens }) => opens)) return 0
  const spareMs = around.reduce((sum, { restMs }) => sum + restMs, -usualRestMs)
  const neededMs = unheard * WORD_MS
  const spread = JITTER_MS + usualRestMs / 3 + neededMs / 8
  // Any longer is the reader hesitating, which speaks for neither.
  const ifSkipped = Math.min(Math.abs(spareMs) / spread, 3) ** 2
  const ifSaid = ((spareMs - neededMs) / spread) ** 2
  const odds = clamp((ifSkipped - ifSaid) / 9, -1, 1)
  return unheard * odds * WEIGHTS.time
}
