/**
 * Evidence that a stretch was read from the script, as log odds. "Noise" is the share of words that
 * the recogniser has been mishearing. docs/subtitles.md says how these were chosen.
 */
export const WEIGHTS = {
  /** Per letter of sound: the same, a like consonant, another vowel, and anything else. */
  same: 0.75,
  likeConsonant: -0.45,
  otherVowel: -0.95,
  unlike: -1.85,
  /** Per letter that only one side has. */
  extra: -1.2,
  missing: -1,
  /** Added to an unlike letter, and half of it to a lone one, times the noise squared. */
  leniency: 4,

  /** What it costs to suppose that the reader added words, left some out, did both, or went back. */
  adding: 0.85,
  skipping: 0.5,
  rewording: 0.85,
  repeating: 4.4,
  /** Added where a single word is left out, and to each of those times the noise. */
  skippingOne: 1,
  doubt: 6,
  /** Added for leaving or rejoining the script inside a sentence, and with no pause. */
  inSentence: 1.15,
  noPause: 0.3,

  /** For a gap being all the script's: as many words on both sides, and per English word in Chinese. */
  sameLength: 0.5,
  foreign: 4,
  /** For unheard words at a sentence's edge: beside misheard ones, and by themselves. */
  clippedWithMisheard: 4,
  clipped: 1.7,
  /** Per unheard word, as far as there was just the time to say it, or none. */
  time: 2.75,
}
