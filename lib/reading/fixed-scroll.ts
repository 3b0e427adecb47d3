import { HIDDEN } from '@/lib/script/markdown'
import type { ParsedScript } from '@/lib/script/parse'

/** The offset after this many more characters. Markdown's hidden marks take no time. */
export function scrollOn({ shown }: ParsedScript, from: number, characters: number): number {
  let offset = from
  for (let count = 0; count < characters && offset < shown.length; count++) {
    while (shown[offset] === HIDDEN) offset++
    offset += shown.codePointAt(offset)! > 0xffff || shown.startsWith('\r\n', offset) ? 2 : 1
  }
  return Math.min(offset, shown.length)
}
