import type { Unit } from './language'

/**
 * Evidence and costs are natural logarithms of odds, and doubts are counts of tokens.
 * bench/fit/ writes these values; docs/following.md says how.
 */
export const TUNING = {
  /** A match is worth `rarity × ln(window ÷ its occurrences nearby)`. */
  rarity: 0.66,
  /** A common token counts as `commonWeight ÷ (its rank + 25)` more occurrences. */
  commonWeight: 862,
  wordWeight: 1.65,
  bySound: 1.65,
  /** A run of like sounds earns `phone` for each, and pays `nearSound` for each token. */
  phone: 0.521,
  nearSound: 1.43,

  /** Reading on: once for a gap, and then for each token in it. */
  slip: 2.18,
  misheard: 1.12,
  inserted: 0.605,
  dropped: 1.85,
  /** A misheard stretch pays as an aside, for the root of its length, and as the lengths differ. */
  garbled: 2.57,
  drift: 1.31,

  /** Slips cost less for a reader who keeps making them, such as one who paraphrases. */
  leniency: 2.53,
  leniencyOfLoss: 1.72,
  /** How fast that is learnt. It starts as if `firstSamples` matches had shown `firstLooseness`. */
  leniencyRate: 0.0321,
  firstSamples: 5.4,
  firstLooseness: 0.175,
  /** The window grows by this many tokens for such a reader. */
  widening: 1380,

  /** Speech that is not in the script costs this much at most, and more in mid-sentence. */
  aside: 3.13,
  interruption: 1.55,

  skip: 6.29,
  repeat: 5.28,
  /** Both cost `habit × ln(1 + how often they were made lately)` less. */
  habit: 2.14,
  distance: 0.992,
  /** Landing inside a sentence; half as much after a comma. */
  partWay: 10.2,
  /** Taking up the script without a pause, where pauses show clearly. */
  noPause: 5.97,

  /** After stray words: near the place, for each token passed, and at most. */
  nearDoubt: 1.28,
  passedDoubt: 0.802,
  farDoubt: 15.8,
  /** A token with this much evidence takes one off the doubt. */
  proof: 1.41,
  /** How soon doubt fades as a reader's looseness grows, and the matches after which half of that counts. */
  trust: 485,
  trustSamples: 10.1,
  /** The looseness from which like sounds alone may move the place. */
  nearLooseness: 0.342,

  /** The odds that the place needs before it moves: `caution × ln(distance)`. */
  caution: 0.659,
  backCaution: 1.05,
}

/** A word says more than a syllable. */
export function weightOf({ isWord }: Unit): number {
  return isWord ? TUNING.wordWeight : 1
}
