import { plural, translated } from './translated'
import { MAX_TERM_LENGTH } from '@/lib/terms/validate'

const english = {
  lists: { word: 'Frequent words', correction: 'Corrections', lexicon: 'Lexicon' },
  add: { word: 'Add word', correction: 'Add correction' },
  edit: { word: 'Edit word', correction: 'Edit correction' },
  emptyTitle: { word: 'No frequent words yet', correction: 'No corrections yet' },
  about: {
    word: 'Names and terms that you often say. They help the recogniser and the matching.',
    correction: 'When the recogniser keeps writing the wrong thing, tell it what you meant.',
  },
  list: 'List',
  word: 'Word',
  heard: 'Heard',
  intended: 'Intended',
  deleteTitle: 'Delete this term?',
  searchLexicon: 'Search the lexicon',
  lexiconNote: (count: number) => `${plural(count, 'built-in eight-character term')}, from OpenCC.`,
  noMatchTitle: 'No terms match',
  noMatchMessage: 'Try fewer characters.',
  errors: {
    empty: 'This cannot be empty.',
    noWords: 'Use letters, characters or digits. Punctuation is not matched.',
    tooLong: `A term holds at most ${MAX_TERM_LENGTH} characters.`,
    sameAsText: 'What is heard cannot equal what is intended.',
    duplicateWord: 'This word is already in the list.',
    duplicateHeard: 'There is already a correction for this heard text.',
  },
}

export const terms = translated(english, english)
