import { translated } from './translated'

const english = { voice: 'Voice', sentence: 'Sentence', fixed: 'Fixed' }

const hongKong: typeof english = { voice: '語音', sentence: '逐句', fixed: '定速' }

export const modes = translated(english, hongKong)
