/** Evidence that a stretch was read from the script, as log odds. See docs/subtitles.md. */
export const WEIGHTS = {
  /** Per letter of sound: the same, of one family, another, heard only, and written only. */
  same: 0.8,
  near: -1.05,
  far: -2.05,
  extra: -1.2,
  missing: -1.2,
  /** Added to an unlike letter, times the share of words that this recogniser mishears. */
  foreign: 0.5,
  sameLength: 3,
  clippedEdge: 2.05,
  leniency: 1.35,

  /** The reader says something else, passes over text, does both, or goes back. */
  adding: 0.75,
  skipping: 1.1,
  rewording: 1.7,
  repeating: 3.7,
  /** Added to each of those, times the same share. */
  doubt: 6.1,
  /** Leaving or rejoining the script away from a sentence's end, and with no pause. */
  atComma: 1.75,
  inClause: 1.45,
  noPause: 0.05,

  /** Per word that was not heard: there was time to say it, at this length, or there was none. */
  inTime: 0.25,
  noTime: 1.45,
  leastWordMs: 503.9,
}
