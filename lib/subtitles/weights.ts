/** Evidence that a stretch was read from the script, as log odds. See docs/subtitles.md. */
export const WEIGHTS = {
  /** Per letter of sound: the same, of one family, another, heard only, and written only. */
  same: 0.8,
  near: -0.8,
  far: -2.05,
  extra: -1.45,
  missing: -1.2,
  /** Added to an unlike letter, times the share of words that this recogniser mishears. */
  leniency: 1.55,

  /** The reader says something else, passes over text, does both, or goes back. */
  adding: 1.35,
  skipping: 1,
  rewording: 1.5,
  repeating: 3.3,
  /** Added to each of those, times the same share. */
  doubt: 8.1,
  /** Leaving or rejoining the script away from a sentence's end, and with no pause. */
  atComma: 1.2,
  inClause: 1.3,
  noPause: 1.2,

  /** Per word that was not heard: there was time to say it, at this length, or there was none. */
  inTime: 0.65,
  noTime: 0.6,
  leastWordMs: 368,
}
