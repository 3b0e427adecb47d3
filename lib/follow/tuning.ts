import type { Unit } from './language'

/**
 * Evidence and costs are natural logarithms of odds, and doubts are counts of tokens.
 * bench/fit/ writes these values; docs/following.md says how.
 */
export const TUNING = {
  /** A match is worth `rarity × ln(window ÷ its occurrences nearby)`. */
  rarity: 0.711,
  /** A common token counts as `commonWeight ÷ (its rank + 25)` more occurrences. */
  commonWeight: 693,
  wordWeight: 1.76,
  bySound: 1.78,
  /** A run of like sounds earns `phone` for each, and pays `nearSound` for each token. */
  phone: 0.812,
  nearSound: 1.6,

  /** Reading on: once for a gap, and then for each token in it. */
  slip: 1.93,
  misheard: 0.896,
  inserted: 0.498,
  dropped: 1.6,
  /** A misheard stretch pays as an aside, for the root of its length, and as the lengths differ. */
  garbled: 1.34,
  drift: 0.77,

  /** Slips cost less for a reader who keeps making them, such as one who paraphrases. */
  leniency: 0.911,
  leniencyOfLoss: 1.11,
  /** How fast that is learnt. The first matches count as if this many had gone before. */
  leniencyRate: 0.0458,
  firstSamples: 4.71,
  /** The window grows by this many tokens for such a reader. */
  widening: 1170,

  /** Speech that is not in the script costs this much at most, and more in mid-sentence. */
  aside: 3.97,
  interruption: 1.94,

  skip: 7.06,
  repeat: 6.1,
  distance: 0.756,
  /** Landing inside a sentence; half as much after a comma. */
  partWay: 5.32,

  /** After stray words: near the place, for each token passed, and at most. */
  nearDoubt: 0.794,
  passedDoubt: 0.345,
  farDoubt: 7.1,
  /** A token with this much evidence takes one off the doubt. */
  proof: 2.39,
  /** How soon doubt fades as a reader's looseness grows. */
  trust: 143,
  /** The looseness from which like sounds alone may move the place. */
  nearLooseness: 0.411,

  /** The odds that the place needs before it moves: `caution × ln(distance)`. */
  caution: 1.17,
  backCaution: 0.718,
}

/** A word says more than a syllable. */
export function weightOf({ isWord }: Unit): number {
  return isWord ? TUNING.wordWeight : 1
}
