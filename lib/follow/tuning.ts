/**
 * Evidence and costs, as natural logarithms of odds. docs/following.md says how they were chosen.
 */
export const TUNING = {
  /** A match is worth `rarity × ln(window ÷ (its occurrences nearby + smoothing))`. */
  rarity: 0.73,
  smoothing: 0.4,
  /** How much a token's occurrences in recent speech count, beside those in the script. */
  heardWeight: 2.1,
  /** A common token counts as `commonWeight ÷ (its rank + commonShift)` more occurrences. */
  commonWeight: 300,
  commonShift: 25,
  /** The second token of a pair says less than the first, since words come whole. */
  followOn: 0.147,
  wordBonus: 0.653,
  bySound: 1.56,
  reworded: 0.344,

  /** Between two matches that are in step. */
  slip: 0.905,
  misheard: 1.07,
  inserted: 0.578,
  dropped: 1.16,

  /** Slips cost less for a reader who keeps making them, such as one who paraphrases. */
  leniency: 1.57,
  leniencyOfLoss: 0.871,
  leniencyRate: 0.0614,
  /** Each match of such a reader is worth less, and the window grows by this many tokens. */
  looseMatch: 0.261,
  widening: 450,

  /** Speech that is not in the script costs this much at most, however long it runs. */
  aside: 3.43,

  skip: 3.49,
  skipDistance: 0.968,
  /** Readers mostly skip when they draw breath, and seldom out of an aside. */
  skipAfterPause: 1.35,
  skipAfterAside: 0.661,
  slipBeforeMove: 1.21,
  repeat: 5.43,
  repeatDistance: 0.94,
  /** Per token from the sentence's edge, when a skip leaves or enters one part-way. */
  offEdge: 0.249,
  maxEntering: 1.41,
  maxLeaving: 3.9,
  /** Picking up at the cursor, wherever the reader was last heard. */
  resume: 11.7,

  /** The odds that the cursor needs before it moves: `caution × ln(distance ÷ easyStep)`. */
  caution: 1.25,
  easyStep: 1.1,
  maxCaution: 4.29,
  /** More for a move past the window, since a wrong one would lose the whole reading. */
  farCaution: 1.6,
  supportDecay: 0.227,

  beamWidth: 24,
  beamWaiting: 6,
  beamMargin: 11.5,
}
