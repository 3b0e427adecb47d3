/**
 * Evidence that a stretch was read from the script, as log odds. "Noise" is the share of words that
 * the recogniser has been mishearing. docs/subtitles.md says how these were chosen.
 */
export const WEIGHTS = {
  /** Per letter of sound: the same, a twin such as t for d, a like consonant, another vowel, and anything else. */
  sameConsonant: 1.48,
  sameVowel: 0.687,
  twin: -0.102,
  likeConsonant: -0.847,
  otherVowel: -0.388,
  unlike: -1.73,
  /** Per letter that only one side has. */
  extra: -1.61,
  missing: -1.55,
  /** Added where that letter is a vowel, an h or an r. */
  faint: 0.383,
  /** Added to an unlike letter, and half of it to a lone one, times the noise squared. */
  leniency: 3.85,

  /** What it costs to suppose that the reader added words, left some out, did both, or went back. */
  adding: 2.03,
  skipping: 0.263,
  rewording: 0.331,
  repeating: 6.78,
  /** Added where a single word is left out, and to each of those times the noise. */
  skippingOne: 3.11,
  doubt: 6.74,
  /** Added where the reader's own word, beside a skip or a repeat, would be one Chinese character. */
  loneCharacter: 2.14,
  /** Per token taken for the script where no match bears it out, times the noise squared. */
  unproven: 5.14,
  /** Added for leaving or rejoining the script inside a sentence, and with no pause. */
  inSentence: 0.85,
  noPause: 0.31,

  /** For a gap being all the script's: per letter of English in Chinese, and for a clipped sentence. */
  foreign: 0.849,
  clipped: 2.5,
  /** Per unheard word, as far as there was just the time to say it, or none. */
  time: 3.65,
  /** For a faithful reader: times `ln((1 + tokens matched ÷ usualRun) ÷ (1 + departure × their count))`. */
  fidelity: 2.17,
  usualRun: 41,
  departure: 3.51,
}
