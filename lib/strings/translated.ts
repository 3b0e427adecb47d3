import { formatCount } from '@/lib/format'
import type { Language } from '@/lib/model'

/** Hong Kong's text must be whole. Taiwan's holds only the entries that differ from it. */
export function translated<Text extends object>(
  english: Text,
  hongKong: NoInfer<Text>,
  taiwan: Partial<NoInfer<Text>> = {}
): Record<Language, Text> {
  return { en: english, 'zh-HK': hongKong, 'zh-TW': { ...hongKong, ...taiwan } }
}

export function plural(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`
}
