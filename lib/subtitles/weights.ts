/**
 * Evidence that a stretch was read from the script, as log odds. "Noise" is the share of words that
 * the recogniser has been mishearing. docs/subtitles.md says how these were chosen.
 */
export const WEIGHTS = {
  /** Per letter of sound: the same, a like consonant, another vowel, and anything else. */
  same: 0.8,
  likeConsonant: -0.4,
  otherVowel: -0.35,
  unlike: -1.8,
  /** Per letter that only one side has. */
  extra: -1.4,
  missing: -1.2,
  /** Added to an unlike letter, and half of it to a lone one, times the noise squared. */
  leniency: 3.6,

  /** What it costs to suppose that the reader added words, left some out, did both, or went back. */
  adding: 2.3,
  skipping: 0.3,
  rewording: 0.35,
  repeating: 6.5,
  /** Added where a single word is left out, and to each of those times the noise. */
  skippingOne: 3,
  doubt: 6.2,
  /** Added for leaving or rejoining the script inside a sentence, and with no pause. */
  inSentence: 0.9,
  noPause: 0.35,

  /** For a gap being all the script's: per English word in Chinese, and for a clipped sentence. */
  foreign: 3.5,
  clipped: 2.8,
  /** Per unheard word, as far as there was just the time to say it, or none. */
  time: 4,
}
