import type { Locale } from '@/lib/model'

type Table = Record<'simplified' | 'shared' | 'exceptions', Map<string, string>>

/** Where Cantonese, as Hong Kong writes it, parts from the table's Taiwan forms. */
const HONG_KONG: Record<string, string> = { 系: '係', 着: '着', 揾: '搵', 里: '裏' }
const KEEPS_SYSTEM = /^系[统列数]|[体派直科星]系$/

let loaded: Table | undefined

/** How many characters of the text only Simplified Chinese has. */
export function countSimplified(text: string): number {
  const { simplified } = loadTable()
  let count = 0
  for (let at = 0; at < text.length; at++) if (simplified.has(text[at])) count++
  return count
}

/** Rewrites Simplified text, character for character, so that offsets stay as they are. */
export function toTraditional(text: string, locale?: Locale): string {
  const { simplified, shared, exceptions } = loadTable()
  let written = ''
  for (let at = 0; at < text.length; at++) {
    const char = text[at]
    const usual = simplified.get(char) ?? shared.get(char) ?? char
    const left = (text[at - 1] ?? ' ') + char
    const right = char + (text[at + 1] ?? ' ')
    const local = locale === 'zh-HK' && HONG_KONG[char]
    const asLast = exceptions.get(left)?.[1] ?? usual
    const form = asLast === usual ? (exceptions.get(right)?.[0] ?? usual) : asLast
    const isLocal = local && form === usual && !KEEPS_SYSTEM.test(left) && !KEEPS_SYSTEM.test(right)
    written += isLocal ? local : form
  }
  return written
}

export function usualForm(char: string): string {
  return loadTable().simplified.get(char) ?? char
}

function loadTable(): Table {
  if (loaded) return loaded
  const table: Record<keyof Table, string> = require('./tables/traditional.json')
  return (loaded = {
    simplified: readPairs(table.simplified, 1),
    shared: readPairs(table.shared, 1),
    exceptions: readPairs(table.exceptions, 2),
  })
}

function readPairs(list: string, length: number): Map<string, string> {
  const pairs = new Map<string, string>()
  for (let at = 0; at < list.length; at += 2 * length) {
    pairs.set(list.slice(at, at + length), list.slice(at + length, at + 2 * length))
  }
  return pairs
}
