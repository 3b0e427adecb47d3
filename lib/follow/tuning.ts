/**
 * Evidence and costs, as natural logarithms of odds. docs/following.md says how they were chosen.
 */
export const TUNING = {
  /** A match is worth `rarity × ln(window ÷ (its occurrences nearby + smoothing))`. */
  rarity: 0.69,
  smoothing: 0.67,
  /** How much a token's occurrences in recent speech count, beside those in the script. */
  heardWeight: 10,
  /** The second token of a pair says less than the first, since words come whole. */
  followOn: 0.2,
  wordBonus: 0.39,
  bySound: 1,
  reworded: 0.69,

  /** Between two matches that are in step. */
  slip: 1.2,
  misheard: 0.93,
  inserted: 0.6,
  dropped: 1.1,

  /** Slips cost less for a reader who keeps making them, such as one who paraphrases. */
  leniency: 0.86,
  leniencyOfLoss: 0.5,
  leniencyRate: 0.11,

  /** Speech that is not in the script costs this much at most, however long it runs. */
  aside: 3.8,

  skip: 3.4,
  skipDistance: 1,
  /** Readers mostly skip when they draw breath. */
  skipAfterPause: 2.2,
  slipBeforeMove: 1.2,
  repeat: 4.6,
  repeatDistance: 0.94,
  /** Per token from the sentence's edge, when a skip leaves or enters one part-way. */
  offEdge: 0.26,
  maxEntering: 1.5,
  maxLeaving: 3.5,
  /** Picking up at the cursor, wherever the reader was last heard. */
  resume: 9,

  /** The odds that the cursor needs before it moves: `caution × ln(distance ÷ easyStep)`. */
  caution: 1.1,
  easyStep: 1.5,
  maxCaution: 3.4,
  supportDecay: 0.23,

  beamWidth: 32,
  beamMargin: 11.5,
}
