/**
 * Evidence that a stretch was read from the script, as log odds. "Noise" is the share of words that
 * the recogniser has been mishearing. docs/subtitles.md says how these were chosen.
 */
export const WEIGHTS = {
  /** Per letter of sound: the same, a like consonant, another vowel, and anything else. */
  same: 0.75,
  likeConsonant: -0.4,
  otherVowel: -0.35,
  unlike: -1.85,
  /** Per letter that only one side has. */
  extra: -1.3,
  missing: -1,
  /** Added to an unlike letter, and half of it to a lone one, times the noise squared. */
  leniency: 3.8,

  /** What it costs to suppose that the reader added words, left some out, did both, or went back. */
  adding: 2,
  skipping: 0.05,
  rewording: 0.05,
  repeating: 6,
  /** Added where a single word is left out, and to each of those times the noise. */
  skippingOne: 2.2,
  doubt: 6,
  /** Added for leaving or rejoining the script inside a sentence, and with no pause. */
  inSentence: 0.9,
  noPause: 0.35,

  /** For a gap being all the script's: as many words on both sides, and per English word in Chinese. */
  sameLength: 0.2,
  foreign: 4.5,
  /** For unheard words at a sentence's edge: beside misheard ones, and by themselves. */
  clippedWithMisheard: 4,
  clipped: 2.3,
  /** Per unheard word, as far as there was just the time to say it, or none. */
  time: 3.3,
}
