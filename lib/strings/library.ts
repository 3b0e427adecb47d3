import { plural, translated } from './translated'
import { formatCount } from '@/lib/format'

const english = {
  emptyTitle: 'No scripts yet',
  emptyMessage: 'Write or paste a script, read it aloud, and the text follows your voice.',
  create: 'Create',
  tryDemo: 'Try a demo',
  new: 'New',
  search: 'Search scripts',
  noMatchTitle: 'No scripts match',
  noMatchMessage: 'Try another word from a title or a script.',
  current: 'Current',
  characters: (count: number) => plural(count, 'character'),
  actions: 'More actions',
  rename: 'Rename',
  exportTxt: 'Export .txt',
  deleteTitle: 'Delete this script?',
  deleteMessage: (title: string) =>
    `“${title}” will be deleted from this device. Its subtitle drafts stay.`,
  backupNote: 'Scripts stay on this device and do not sync. Export important ones as backups.',
  unsaved: 'Unsaved',
  unsavedNew: 'A new script has not been saved yet.',
}

const hongKong: typeof english = {
  emptyTitle: '還未有講稿',
  emptyMessage: '輸入或貼上講稿，然後讀出來，文字便會跟隨你的聲音。',
  create: '建立',
  tryDemo: '觀看示範',
  new: '新增',
  search: '搜尋講稿',
  noMatchTitle: '找不到相符的講稿',
  noMatchMessage: '請試試標題或內文中的其他字詞。',
  current: '目前',
  characters: (count) => `${formatCount(count)} 字`,
  actions: '更多操作',
  rename: '重新命名',
  exportTxt: '匯出 .txt',
  deleteTitle: '要刪除這份講稿嗎？',
  deleteMessage: (title) => `「${title}」將從這部裝置刪除，其字幕草稿則會保留。`,
  backupNote: '講稿只存放在這部裝置，不會同步。重要的講稿請匯出備份。',
  unsaved: '未儲存',
  unsavedNew: '有一份新講稿尚未儲存。',
}

const taiwan: Partial<typeof english> = {
  emptyTitle: '還沒有講稿',
  emptyMessage: '輸入或貼上講稿，然後唸出來，文字就會跟著你的聲音走。',
  deleteMessage: (title) => `「${title}」將從此裝置刪除，其字幕草稿則會保留。`,
  backupNote: '講稿只存放在此裝置，不會同步。重要的講稿請匯出備份。',
}

export const library = translated(english, hongKong, taiwan)
