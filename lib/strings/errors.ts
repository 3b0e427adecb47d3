import { plural, translated } from './translated'
import { formatCount } from '@/lib/format'

const english = {
  writeFailed:
    'Could not save to this device. Your changes are kept while the app stays open. Free some space, or export them.',
  unreadable: (count: number) =>
    `${plural(count, 'saved item')} could not be read. Nothing was changed or deleted.`,
  sharing: 'Sharing is unavailable. The file is still on this device.',
  exportFailed: 'The file could not be written. Free some space and try again.',
  deleteFailed: 'The file could not be deleted. Try again.',
  storageFull: 'Storage full',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your saved scripts and takes are still on this device.',
  retry: 'Try again',
  notFoundTitle: 'Nothing here',
  notFoundMessage: 'It may have been deleted.',
}

const hongKong: typeof english = {
  writeFailed: '無法儲存到這部裝置。只要不關閉 App，更改便會保留。請騰出儲存空間，或先匯出。',
  unreadable: (count) =>
    `有 ${formatCount(count)} 個已儲存的項目無法讀取。沒有任何資料被更改或刪除。`,
  sharing: '現時無法分享。檔案仍在這部裝置上。',
  exportFailed: '無法寫入檔案。請騰出儲存空間後再試。',
  deleteFailed: '無法刪除檔案，請再試一次。',
  storageFull: '儲存空間已滿',
  crashTitle: '發生錯誤',
  crashMessage: '已儲存的講稿和片段仍在這部裝置上。',
  retry: '再試一次',
  notFoundTitle: '找不到內容',
  notFoundMessage: '這個項目可能已被刪除。',
}

const taiwan: Partial<typeof english> = {
  writeFailed: '無法儲存到此裝置。只要不關閉 App，變更就會保留。請釋出儲存空間，或先匯出。',
  sharing: '目前無法分享。檔案仍在此裝置上。',
  exportFailed: '無法寫入檔案。請釋出儲存空間後再試。',
  crashMessage: '已儲存的講稿和片段仍在此裝置上。',
}

export const errors = translated(english, hongKong, taiwan)
