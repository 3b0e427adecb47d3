import { translated } from './translated'

const english = {
  'zh-HK': 'Cantonese (Hong Kong)',
  'zh-TW': 'Mandarin (Taiwan)',
  'en-US': 'English',
}

const hongKong: typeof english = {
  'zh-HK': '廣東話（香港）',
  'zh-TW': '國語（台灣）',
  'en-US': '英語',
}

const taiwan: Partial<typeof english> = { 'zh-HK': '粵語（香港）' }

export const locales = translated(english, hongKong, taiwan)
