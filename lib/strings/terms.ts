import { plural, translated } from './translated'
import { formatCount } from '@/lib/format'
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
  lexiconNote: (count: number) => `${plural(count, 'built-in eight-character term')}.`,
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

const hongKong: typeof english = {
  lists: { word: '常用詞', correction: '修正', lexicon: '詞庫' },
  add: { word: '新增常用詞', correction: '新增修正' },
  edit: { word: '編輯常用詞', correction: '編輯修正' },
  emptyTitle: { word: '還未有常用詞', correction: '還未有修正' },
  about: {
    word: '加入你常說的名稱和用語，有助語音辨識和對照講稿。',
    correction: '如果語音辨識經常寫錯，可在這裏註明你的原意。',
  },
  list: '清單',
  word: '字詞',
  heard: '辨識成',
  intended: '應該是',
  deleteTitle: '要刪除這個詞彙嗎？',
  searchLexicon: '搜尋詞庫',
  lexiconNote: (count) => `內置 ${formatCount(count)} 個八字詞語。`,
  noMatchTitle: '找不到相符的詞語',
  noMatchMessage: '請試試輸入較少字。',
  errors: {
    empty: '這一欄不能留空。',
    noWords: '請輸入文字或數字，標點符號不作對照。',
    tooLong: `每個詞彙最多 ${MAX_TERM_LENGTH} 字。`,
    sameAsText: '「辨識成」和「應該是」不能相同。',
    duplicateWord: '清單中已有這個字詞。',
    duplicateHeard: '這段辨識文字已有修正。',
  },
}

const taiwan: Partial<typeof english> = {
  emptyTitle: { word: '還沒有常用詞', correction: '還沒有修正' },
  about: {
    word: '加入你常說的名稱和用語，有助於語音辨識和比對講稿。',
    correction: '如果語音辨識經常寫錯，可以在這裡註明你的原意。',
  },
  lexiconNote: (count) => `內建 ${formatCount(count)} 個八字詞語。`,
}

export const terms = translated(english, hongKong, taiwan)
