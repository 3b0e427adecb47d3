import entries from './lexicon.json'

export const LEXICON: readonly string[] = entries.map(({ term }) => term)
