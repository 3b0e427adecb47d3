import { translated } from './translated'

const english = {
  library: 'Library',
  prompter: 'Prompter',
  subtitles: 'Subtitles',
  terms: 'Terms',
  settings: 'Settings',
}

const hongKong: typeof english = {
  library: '稿件庫',
  prompter: '提詞器',
  subtitles: '字幕',
  terms: '詞彙',
  settings: '設定',
}

export const tabs = translated(english, hongKong)
