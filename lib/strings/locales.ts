import { translated } from './translated'

const english = {
  'zh-HK': 'Cantonese (Hong Kong)',
  'zh-TW': 'Mandarin (Taiwan)',
  'en-US': 'English',
}

export const locales = translated(english, english)
