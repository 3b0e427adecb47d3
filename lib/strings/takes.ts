import { plural, translated } from './translated'

const english = {
  title: 'Takes',
  numbered: (number: number) => `Take ${number}`,
  sentences: (first: number, last: number) =>
    first === last ? `Sentence ${first}` : `Sentences ${first}–${last}`,
  emptyTitle: 'No takes yet',
  emptyMessage: 'Takes that you record stay here until you discard them.',
  recoveredTitle: 'Recovered take',
  recovered: (count: number) =>
    `Recovered ${plural(count, 'interrupted take')}. Find them under Settings, Takes.`,
  interrupted: 'Interrupted',
  silent: 'No sound',
  soundLost: 'Sound lost',
  unchecked: 'This file could not be checked. Share it to see whether it plays.',
  noAudio: 'This take has no sound.',
  soundLostAt: (clock: string) => `Sound was lost at ${clock}. Listen before you use this take.`,
  notMp4: 'This take is not an MP4, and is shared in the format it was recorded in.',
  share: (extension: string) => `Share ${extension.toUpperCase()}`,
  editSubtitles: 'Edit subtitles',
  recordAgain: 'Record again',
  discardTitle: 'Discard this take?',
  discardMessage: 'The video is deleted from this device. This cannot be undone.',
  discardWithDraft:
    'The video and its subtitle draft are deleted from this device. This cannot be undone.',
  discardEdited:
    'You have edited its subtitles. Discard deletes them with the video, and cannot be undone.',
  discardVideoOnly: 'Discard the video only',
}

const hongKong: typeof english = {
  title: '片段',
  numbered: (number) => `片段 ${number}`,
  sentences: (first, last) => (first === last ? `第 ${first} 句` : `第 ${first}–${last} 句`),
  emptyTitle: '尚未有片段',
  emptyMessage: '錄好的片段會保留在這裏，直至你捨棄為止。',
  recoveredTitle: '救回的片段',
  recovered: (count) => `已救回 ${count} 個中斷的片段，可在「設定」的「片段」找到。`,
  interrupted: '曾中斷',
  silent: '沒有聲音',
  soundLost: '聲音中斷',
  unchecked: '無法檢查這個檔案，可分享出去看看能否播放。',
  noAudio: '這個片段沒有聲音。',
  soundLostAt: (clock) => `聲音在 ${clock} 中斷，使用前請先試聽。`,
  notMp4: '這個片段不是 MP4，會以錄影時的格式分享。',
  share: (extension) => `分享 ${extension.toUpperCase()}`,
  editSubtitles: '編輯字幕',
  recordAgain: '再錄一次',
  discardTitle: '要捨棄這個片段嗎？',
  discardMessage: '影片會從這部裝置刪除，無法還原。',
  discardWithDraft: '影片和它的字幕草稿會從這部裝置刪除，無法還原。',
  discardEdited: '你編輯過它的字幕。捨棄會把字幕連同影片一併刪除，無法還原。',
  discardVideoOnly: '只捨棄影片',
}

export const takes = translated(english, hongKong, {
  emptyTitle: '還沒有片段',
  emptyMessage: '錄好的片段會保留在這裡，直到你捨棄為止。',
  discardMessage: '影片會從這部裝置刪除，無法復原。',
  discardWithDraft: '影片和它的字幕草稿會從這部裝置刪除，無法復原。',
  discardEdited: '你編輯過它的字幕。捨棄會把字幕連同影片一併刪除，無法復原。',
})
