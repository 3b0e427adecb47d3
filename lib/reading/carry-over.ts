import type { ParsedScript } from '@/lib/script/parse'

/** Where a sentence stands after its script was edited: the nearest same words, or the start. */
export function findSentenceAgain(
  before: ParsedScript,
  index: number,
  after: ParsedScript
): number {
  if (index >= before.sentences.length) return 0
  const textOf = ({ body, sentences }: ParsedScript, at: number): string =>
    body.slice(sentences[at].start, sentences[at].end).trim()
  const wanted = textOf(before, index)
  const same = [...after.sentences.keys()].filter((at) => textOf(after, at) === wanted)
  return same.sort((a, b) => Math.abs(a - index) - Math.abs(b - index))[0] ?? 0
}
