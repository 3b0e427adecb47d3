import { translated } from './translated'

const english = { voice: 'Voice', sentence: 'Sentence', fixed: 'Fixed' }

export const modes = translated(english, english)
