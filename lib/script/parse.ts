import { blankDirections, findDirections, splitSentences, type Span } from './sentences'
import { tokenize, type Token } from './tokens'
import { countBelow } from '@/lib/collections'

/** `from` and `to` are token positions; `start` and `end` are offsets in the body. */
export type Sentence = Span & { from: number; to: number }

export type ParsedScript = {
  body: string
  /** What is meant to be spoken. A position `p` means that `p` tokens are behind the reader. */
  tokens: Token[]
  sentences: Sentence[]
  directions: Span[]
  /** For each position, the sentence of the token that comes next; the last one at the end. */
  sentenceAt: Int32Array
}

export function parseScript(body: string): ParsedScript {
  const spoken = blankDirections(body)
  const tokens = tokenize(spoken)
  const sentences: Sentence[] = []
  const sentenceAt = new Int32Array(tokens.length + 1)
  let to = 0
  for (const span of splitSentences(spoken)) {
    const from = to
    while (to < tokens.length && tokens[to].start < span.end) to++
    if (to === from) continue
    sentenceAt.fill(sentences.length, from, to + 1)
    let { start } = span
    while (/\s/.test(body[start])) start++
    sentences.push({ start, end: span.end, from, to })
  }
  return { body, tokens, sentences, directions: findDirections(body), sentenceAt }
}

/** How many tokens end at or before this offset. */
export function positionAt({ tokens }: ParsedScript, offset: number): number {
  return countBelow(tokens.length, (index) => tokens[index].end, offset + 1)
}

export function offsetAt({ tokens }: ParsedScript, position: number): number {
  return position === 0 ? 0 : tokens[position - 1].end
}

/** The sentence that this offset lies in, or the last one before it. */
export function sentenceAround({ sentences }: ParsedScript, offset: number): number {
  return Math.max(
    0,
    countBelow(sentences.length, (index) => sentences[index].start, offset + 1) - 1
  )
}
