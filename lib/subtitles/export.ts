import { build } from 'subsrt-ts/dist/format/srt'
import type { Cue } from '@/lib/model'

export function toSrt(cues: Cue[]): string {
  const captions = cues.map(({ startMs, endMs, text }, index) => {
    const safe = linesOf(text).map(asPlainText).join('\r\n')
    return {
      type: 'caption' as const,
      index,
      start: startMs,
      end: endMs,
      duration: endMs - startMs,
      content: safe,
      text: safe,
    }
  })
  return build(captions, { format: 'srt' })
}

export function toTxt(cues: Cue[]): string {
  return cues.map(({ text }) => `${linesOf(text).join(' ')}\n`).join('')
}

/** A blank line would end the cue. */
function linesOf(text: string): string[] {
  return text
    .split(/[\r\n\v\f\u0085\u2028\u2029]/)
    .map((line) => line.replace(/\p{Cc}/gu, ' ').trim())
    .filter(Boolean)
}

/** SRT has no escapes, so what players would read as a timing, tag or style gets a look-alike. */
function asPlainText(line: string): string {
  return line
    .replace(/-->/g, '→')
    .replace(/<([^<>]*)>/g, '＜$1＞')
    .replace(/\{([^{}]*)\}/g, '｛$1｝')
    .replace(/\\(?=[Nnh])/g, '＼')
}
