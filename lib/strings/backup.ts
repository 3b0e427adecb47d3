import { plural, translated } from './translated'
import { formatCount } from '@/lib/format'
import { MAX_BODY_LENGTH, MAX_IMPORT_BYTES } from '@/lib/script/limits'

type Added = Record<'scripts' | 'terms' | 'settings', number>

const MEGABYTES = MAX_IMPORT_BYTES / 1e6

const english = {
  fileName: 'All scripts',
  imported: ({ scripts, terms, settings }: Added) =>
    `Imported ${listOf(', ', [
      scripts && plural(scripts, 'script'),
      terms && plural(terms, 'term'),
      settings && plural(settings, 'setting'),
    ])}.`,
  nothingNew: 'Nothing new: it is all here already.',
  notImported: 'Nothing was imported',
  partlyImported: 'Not everything was imported',
  pickFailed: 'The files could not be opened. Try again.',
  about: (name: string, problem: string) => `“${name}” ${problem}`,
  problems: {
    wrongKind: 'is not a .txt or .md file. Save it as plain text, or paste it into a new script.',
    tooLarge: `is larger than ${MEGABYTES} MB, the most that can be imported.`,
    notUtf8: 'is not UTF-8 text. Save it again with UTF-8 as its encoding.',
    empty: 'is empty.',
    tooLong: `has a script of over ${formatCount(MAX_BODY_LENGTH)} characters, which was left out. Split it and import the parts.`,
    damaged: 'has terms and settings that are damaged, so they were left out.',
    unreadable: 'could not be read. Try again.',
  },
}

const hongKong: typeof english = {
  fileName: '所有講稿',
  imported: ({ scripts, terms, settings }) =>
    `已匯入 ${listOf('、', [
      scripts && `${formatCount(scripts)} 份講稿`,
      terms && `${formatCount(terms)} 個詞彙`,
      settings && `${settings} 項設定`,
    ])}。`,
  nothingNew: '這些內容全部已存在，無需匯入。',
  notImported: '沒有匯入任何內容',
  partlyImported: '部分內容未能匯入',
  pickFailed: '無法開啟檔案，請再試一次。',
  about: (name, problem) => `「${name}」${problem}`,
  problems: {
    wrongKind: '不是 .txt 或 .md 檔案。請另存為純文字，或把內容貼到新講稿。',
    tooLarge: `超過 ${MEGABYTES} MB 的匯入上限。`,
    notUtf8: '不是 UTF-8 文字。請選用 UTF-8 編碼重新儲存。',
    empty: '沒有內容。',
    tooLong: `內有超過 ${formatCount(MAX_BODY_LENGTH)} 字的講稿，該講稿沒有匯入。請分成數份後再匯入。`,
    damaged: '內的詞彙和設定已損壞，因此沒有匯入。',
    unreadable: '無法讀取，請再試一次。',
  },
}

export const backup = translated(english, hongKong, { partlyImported: '部分內容沒有匯入' })

function listOf(separator: string, items: (string | 0)[]): string {
  return items.filter(Boolean).join(separator)
}
