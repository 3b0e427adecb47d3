import type { Unit } from './language'

/**
 * Evidence and costs are natural logarithms of odds, and doubts are counts of tokens.
 * bench/fit/ writes these values; docs/following.md says how.
 */
export const TUNING = {
  /** A match is worth `rarity × ln(window ÷ its occurrences nearby)`. */
  rarity: 0.621,
  /** A common token counts as `commonWeight ÷ (its rank + 25)` more occurrences. */
  commonWeight: 793,
  wordWeight: 1.77,
  bySound: 1.32,
  /** A run of like sounds earns `phone` for each, and pays `nearSound` for each token. */
  phone: 0.553,
  nearSound: 1.78,

  /** Reading on: once for a gap, and then for each token in it. */
  slip: 1.75,
  misheard: 1.19,
  inserted: 0.614,
  dropped: 2.22,
  /** A misheard stretch pays as an aside, for the root of its length, and as the lengths differ. */
  garbled: 2.09,
  drift: 1.35,

  /** Slips cost less for a reader who keeps making them, such as one who paraphrases. */
  leniency: 2.8,
  leniencyOfLoss: 2.15,
  /** How fast that is learnt. It starts as if `firstSamples` matches had shown `firstLooseness`. */
  leniencyRate: 0.0219,
  firstSamples: 5.25,
  firstLooseness: 0.209,
  /** The window grows by this many tokens for such a reader. */
  widening: 1740,

  /** Speech that is not in the script costs this much at most, and more in mid-sentence. */
  aside: 3.09,
  interruption: 1.57,

  skip: 7.98,
  repeat: 5.7,
  /** Both cost `habit × ln(1 + how often they were made lately)` less. */
  habit: 2.42,
  distance: 0.791,
  /** Landing inside a sentence; half as much after a comma. */
  partWay: 7.49,
  /** Taking up the script without a pause, where pauses show clearly. */
  noPause: 3.68,

  /** After stray words: near the place, for each token passed, and at most. */
  nearDoubt: 1.09,
  passedDoubt: 0.793,
  farDoubt: 11.7,
  /** A token with this much evidence takes one off the doubt. */
  proof: 1.95,
  /** How soon doubt fades as a reader's looseness grows. */
  trust: 65.7,
  /** The looseness from which like sounds alone may move the place. */
  nearLooseness: 0.338,

  /** The odds that the place needs before it moves: `caution × ln(distance)`. */
  caution: 0.616,
  backCaution: 0.893,
}

/** A word says more than a syllable. */
export function weightOf({ isWord }: Unit): number {
  return isWord ? TUNING.wordWeight : 1
}
