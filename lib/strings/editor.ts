import { translated } from './translated'
import { formatCount } from '@/lib/format'
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/lib/script/limits'

const english = {
  newTitle: 'New script',
  editTitle: 'Edit script',
  title: 'Title',
  body: 'Script',
  bodyHint: 'Write or paste what you will say. Notes in [brackets] need not be spoken.',
  counter: (count: number) => `${formatCount(count)} / ${formatCount(MAX_BODY_LENGTH)}`,
  truncated: `A script holds at most ${formatCount(MAX_BODY_LENGTH)} characters, so the new text was cut to fit.`,
  titleBlank: 'Give the script a title.',
  titleTooLong: `A title holds at most ${MAX_TITLE_LENGTH} characters.`,
  saved: 'Saved',
  saveAsNew: 'Save as new',
  newCopyTitle: 'Title of the copy',
  copySuffix: ' copy',
  setCurrent: 'Set as current',
  isCurrent: 'Current script',
  openPrompter: 'Open prompter',
  restored: 'This is the text that you left unsaved.',
  notSaved: 'The script is not saved',
  openAnyway: 'Open anyway',
  runningTime: (clock: string, pace: string) => `About ${clock} at ${pace}`,
  ownPace: 'your pace',
  scrollPace: 'the scroll speed',
  charactersPace: (count: number) => `${count} characters a minute`,
  wordsPace: (count: number) => `${count} words a minute`,
}

const hongKong: typeof english = {
  newTitle: '新講稿',
  editTitle: '編輯講稿',
  title: '標題',
  body: '講稿',
  bodyHint: '輸入或貼上你要說的話。[括號]內的備註不用讀出。',
  counter: english.counter,
  truncated: `每份講稿最多 ${formatCount(MAX_BODY_LENGTH)} 字，新輸入的文字超出的部分已刪去。`,
  titleBlank: '請輸入講稿標題。',
  titleTooLong: `標題最多 ${MAX_TITLE_LENGTH} 字。`,
  saved: '已儲存',
  saveAsNew: '另存新講稿',
  newCopyTitle: '副本標題',
  copySuffix: ' 副本',
  setCurrent: '設為目前講稿',
  isCurrent: '目前講稿',
  openPrompter: '開啟提詞器',
  restored: '這是上次尚未儲存的內容。',
  notSaved: '講稿尚未儲存',
  openAnyway: '仍然開啟',
  runningTime: (clock, pace) => `按${pace}計，約 ${clock}`,
  ownPace: '你的語速',
  scrollPace: '捲動速度',
  charactersPace: (count) => `每分鐘 ${count} 字`,
  wordsPace: (count) => `每分鐘 ${count} 個英文字`,
}

const taiwan: Partial<typeof english> = {
  runningTime: (clock, pace) => `以${pace}計算，約 ${clock}`,
  wordsPace: (count) => `每分鐘 ${count} 個單字`,
}

export const editor = translated(english, hongKong, taiwan)
