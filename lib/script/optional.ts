import { findLabels } from './labels'
import { HIDDEN, withoutMarks } from './markdown'
import { findSpans, LINE, type Span } from './spans'

const SQUARE = /[[［][^[\]［］\r\n]*[\]］]|【[^【】\r\n]*】|〔[^〔〕\r\n]*〕/g
const ROUND = /[(（](?:[^()（）\r\n]|[(（][^()（）\r\n]*[)）])*[)）]/g
const DOMAINS =
  'com|org|net|edu|gov|io|co|me|tv|app|dev|ai|ly|be|gl|gg|fm|info|hk|tw|cn|uk|us|ca|au'
const PATH = String.raw`[!#-'*-;=?-Z_a-z~]*[\w/=]`
const ADDRESS = new RegExp(
  String.raw`(?<![\w.@+-])(?:(?:[Hh]ttps?://|[Ww]ww\.|WWW\.)${PATH}|[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+|` +
    String.raw`(?:[\w-]{1,63}\.){1,4}(?:${DOMAINS})\b(?:/${PATH})?)`,
  'g'
)
const HASHTAG = /(?<![A-Za-z\d#＃&])[#＃]+\d*\p{L}[\p{L}\p{N}_]*|(?<![\w.])[@＠]\w+(?:\.\w+)*/gu
/** Chinese has no space to end a hashtag, so a longer one is a sentence that goes on. */
const MAX_HAN_HASHTAG = 12

const LIST_NUMBER =
  /^[\s\u200e]*(?:\d{1,2}[.．](?!\d)|\d{1,2}[)）、]|[①-⑳]|\d\ufe0f?\u20e3|[一二三四五六七八九十]{1,3}、)/
const SECTION =
  /^(?:第[\d一二三四五六七八九十]{1,3}(?:部分|部份|[章節幕場段])|(?:part|scene|chapter|section|act) (?:\d+|[ivx]+|one|two|three|four|five))(?:$|\s*[:.、—–-]|(?<=[^\w])\s)/i
const MAX_HEADING = 40
const SENTENCE_MARK = /[。,!?;…]|\.$/

/** Text that no sentence ends inside: square-bracket directions and addresses. */
export function findUnbroken(shown: string): Span[] {
  return [...findSpans(shown, SQUARE), ...findSpans(shown, ADDRESS)]
}

/** The other text that a reader may leave out: asides, hashtags, plain headings and labels. */
export function findOptional(body: string, shown: string): Span[] {
  const hashtags = findSpans(shown, HASHTAG).filter(
    ({ start, end }) => end - start <= MAX_HAN_HASHTAG || /^.\w+$/.test(shown.slice(start, end))
  )
  const spans = [...findSpans(shown, ROUND), ...hashtags, ...findLabels(body, shown)]
  // In a script that is all in capitals, or Chinese, capitals mark nothing out.
  const hasSmallWords = /\b[a-z]+ [a-z]+\b/.test(shown)
  const lastWordAt = shown.trimEnd().length
  for (const { index: start, 0: line } of shown.matchAll(LINE)) {
    const written = body.slice(start, start + line.length)
    const length =
      start + line.length < lastWordAt && isHeading(written, line, hasSmallWords)
        ? line.length
        : (LIST_NUMBER.exec(line)?.[0].length ?? 0)
    if (length > 0) spans.push({ start, end: start + length })
  }
  return spans
}

/** A short line with no sentence's punctuation that is numbered, bold or in capitals. */
function isHeading(written: string, line: string, hasSmallWords: boolean): boolean {
  if (line.length > 2 * MAX_HEADING) return false
  const text = withoutMarks(line).normalize('NFKC').trim()
  if (text.length > MAX_HEADING || SENTENCE_MARK.test(text)) return false
  const isBold = line.trim().endsWith(HIDDEN) && /^\s*\*\*[^*]+\*\*\s*$/.test(written)
  const isInCapitals = hasSmallWords && /^[A-Z]{2}[^\p{Ll}\p{Lo}:]*:?$/u.test(text)
  return isBold || isInCapitals || SECTION.test(text)
}
