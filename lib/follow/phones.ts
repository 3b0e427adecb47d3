// Broad classes of sound: what is left of a word when a recogniser mistakes it for another.

/** A pasted run of letters may be thousands long, and every sound is compared with every other. */
const MAX_WORD_PHONES = 12

const WORD_CLASSES: Record<string, string> = { A: '', H: '', '0': 'T', J: 'X', M: 'N' }

const INITIAL_CLASSES: Record<string, string> = Object.fromEntries(
  ['bpf', 'dt', 'gkh', 'zcsqx', 'lnr', 'm', 'jy', 'w'].flatMap((initials) =>
    [...initials].map((initial) => [initial, initials[0]])
  )
)

/** The consonants of a word's Double Metaphone code. */
export function phonesOfWord(code: string): string {
  return [...code.slice(0, MAX_WORD_PHONES)].map((sound) => WORD_CLASSES[sound] ?? sound).join('')
}

/** The class of a romanised syllable's initial, and its main vowel. */
export function phonesOfSyllable(syllable: string): string {
  const vowel = /[aeo]/.exec(syllable) ?? /[iuü]/.exec(syllable)
  return (INITIAL_CLASSES[syllable[0]] ?? '-') + (vowel?.[0] ?? '')
}
