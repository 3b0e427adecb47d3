import { translated } from './translated'

const english = {
  library: 'Library',
  prompter: 'Prompter',
  subtitles: 'Subtitles',
  terms: 'Terms',
  settings: 'Settings',
}

export const tabs = translated(english, english)
