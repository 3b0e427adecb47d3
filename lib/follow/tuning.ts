import type { Unit } from './language'

/**
 * Evidence and costs are natural logarithms of odds, and doubts are counts of tokens.
 * bench/fit/ writes these values; docs/following.md says how.
 */
export const TUNING = {
  /** A match is worth `rarity × ln(window ÷ its occurrences nearby)`. */
  rarity: 0.783,
  /** A common token counts as `commonWeight ÷ (its rank + 25)` more occurrences. */
  commonWeight: 649,
  wordWeight: 1.52,
  bySound: 1.71,
  /** A run of like sounds earns `phone` for each, and pays `nearSound` for each token. */
  phone: 0.787,
  nearSound: 1.56,

  /** Reading on: once for a gap, and then for each token in it. */
  slip: 1.84,
  misheard: 1.1,
  inserted: 0.482,
  dropped: 1.46,
  /** Beyond an aside, a misheard stretch pays for the root of its length, and as the two lengths differ. */
  garbled: 1.4,
  drift: 0.825,

  /** Slips cost less for a reader who keeps making them, such as one who paraphrases. */
  leniency: 0.99,
  leniencyOfLoss: 1.24,
  /** How fast that is learnt. The first matches count as if this many had gone before. */
  leniencyRate: 0.0599,
  firstSamples: 4.72,
  /** The window grows by this many tokens for such a reader. */
  widening: 1000,

  /** Speech that is not in the script costs this much at most, and more in mid-sentence. */
  aside: 3.76,
  interruption: 1.7,

  skip: 7.2,
  repeat: 5.32,
  distance: 0.735,
  /** Landing inside a sentence; half as much after a comma. */
  partWay: 5.06,

  /** After stray words: near the place, for each token passed, and at most. */
  nearDoubt: 0.9,
  passedDoubt: 0.342,
  farDoubt: 7.75,
  /** A token with this much evidence takes one off the doubt. */
  proof: 2.7,
  /** How soon doubt fades as a reader's looseness grows. */
  trust: 120,
  /** The looseness from which like sounds alone may move the place. */
  nearLooseness: 0.296,

  /** The odds that the place needs before it moves: `caution × ln(distance)`. */
  caution: 1.2,
  backCaution: 0.75,
}

/** A word says more than a syllable. */
export function weightOf({ isWord }: Unit): number {
  return isWord ? TUNING.wordWeight : 1
}
