import { readMarkdown, withoutMarks } from './markdown'
import { findOptional, findUnbroken } from './optional'
import { replaceRadicals } from './radicals'
import { splitSentences } from './sentences'
import { fillSpans, mergeSpans, type Span } from './spans'
import { tokenize, type Token } from './tokens'
import { countBelow } from '@/lib/collections'

/**
 * `from` and `to` are token positions; `start` and `end` are offsets in the body. A heading or a
 * direction that stands alone is no sentence: its tokens go with the next one, or with the last.
 */
export type Sentence = Span & { from: number; to: number }

export type ParsedScript = {
  /** As it is stored. Every offset is a UTF-16 offset in it. */
  body: string
  /** As long as the body, with `HIDDEN` for Markdown's marks and characters for radicals. */
  shown: string
  /** What may be spoken. A position `p` means that `p` tokens are behind the reader. */
  tokens: Token[]
  sentences: Sentence[]
  /** Text that is followed if it is spoken and passed if it is not, in order. */
  optional: Span[]
  /** For each position, how many tokens before it are not optional. */
  requiredBefore: Int32Array
  /** The position after the last token that is not optional. */
  requiredEnd: number
  /** For each position, the spoken length before it. See `spokenLength`. */
  beatsBefore: Float32Array
  /** For each position, the sentence of the token that comes next; the last one at the end. */
  sentenceAt: Int32Array
}

export const BEATS_PER_WORD = 1.5

export function parseScript(body: string): ParsedScript {
  const markdown = readMarkdown(replaceRadicals(body))
  const { shown } = markdown
  const tokens = tokenize(shown)
  const unbroken = findUnbroken(shown)
  let optional = mergeSpans([...markdown.optional, ...unbroken, ...findOptional(body, shown)])
  let counts = countRequired(tokens, optional)
  // With nothing else to read, such text is the script.
  if (counts.requiredEnd === 0) counts = countRequired(tokens, (optional = []))

  const spans = splitSentences(fillSpans(shown, unbroken, '_'))
  const sentences = gatherSentences(shown, spans, tokens, counts.requiredBefore)
  const sentenceAt = new Int32Array(tokens.length + 1)
  sentences.forEach(({ from, to }, index) => sentenceAt.fill(index, from, to + 1))
  return { body, shown, tokens, sentences, optional, sentenceAt, ...counts }
}

export function isOptional({ requiredBefore }: ParsedScript, token: number): boolean {
  return requiredBefore[token + 1] === requiredBefore[token]
}

/** The position of the first token from here that is not optional, or the end. */
export function skipOptional({ requiredBefore, tokens }: ParsedScript, position: number): number {
  return countBelow(tokens.length, (at) => requiredBefore[at + 1], requiredBefore[position] + 1)
}

/**
 * How much there is to say between two positions, in beats: a Han character or a digit is one, a
 * word one and a half, and optional text none.
 */
export function spokenLength(script: ParsedScript, from = 0, to = script.tokens.length): number {
  return script.beatsBefore[to] - script.beatsBefore[from]
}

/** The text between two offsets as the reader sees it. */
export function shownText({ shown }: ParsedScript, { start, end }: Span): string {
  return withoutMarks(shown.slice(start, end))
}

/** How many tokens end at or before this offset. */
export function positionAt({ tokens }: ParsedScript, offset: number): number {
  return countBelow(tokens.length, (index) => tokens[index].end, offset + 1)
}

export function offsetAt({ tokens }: ParsedScript, position: number): number {
  return position === 0 ? 0 : tokens[position - 1].end
}

/** The sentence that this offset lies in. Between two, it is the one that comes next. */
export function sentenceAround({ sentences }: ParsedScript, offset: number): number {
  return countBelow(sentences.length - 1, (index) => sentences[index].end, offset + 1)
}

function countRequired(
  tokens: Token[],
  optional: Span[]
): Pick<ParsedScript, 'requiredBefore' | 'requiredEnd' | 'beatsBefore'> {
  const requiredBefore = new Int32Array(tokens.length + 1)
  const beatsBefore = new Float32Array(tokens.length + 1)
  let requiredEnd = 0
  let next = 0
  tokens.forEach(({ start, end, isWord }, at) => {
    while (next < optional.length && optional[next].end < end) next++
    const count = next < optional.length && optional[next].start <= start ? 0 : 1
    requiredBefore[at + 1] = requiredBefore[at] + count
    beatsBefore[at + 1] = beatsBefore[at] + (isWord ? count * BEATS_PER_WORD : count)
    if (count > 0) requiredEnd = at + 1
  })
  return { requiredBefore, requiredEnd, beatsBefore }
}

function gatherSentences(
  shown: string,
  spans: Span[],
  tokens: Token[],
  requiredBefore: Int32Array
): Sentence[] {
  const sentences: Sentence[] = []
  let from = 0
  let to = 0
  for (let { start, end } of spans) {
    while (to < tokens.length && tokens[to].start < end) to++
    if (requiredBefore[to] === requiredBefore[from]) continue
    while (/[\s\u200e]/.test(shown[start])) start++
    sentences.push({ start, end, from, to })
    from = to
  }
  if (sentences.length > 0) sentences[sentences.length - 1].to = tokens.length
  return sentences
}
