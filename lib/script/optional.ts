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
  /^[\s\u200e]*(?:\d{1,2}[.．](?!\d)|\d{1,2}[)）、]|[一二三四五六七八九十]{1,3}、)/
const SECTION =
  /^(?:第[\d一二三四五六七八九十]{1,3}(?:部分|部份|[章節幕場段])|(?:part|scene|chapter|section|act) (?:\d+|[ivx]+|one|two|three|four|five))(?:$|\s*[:.、—–-]|(?<=[^\w])\s)/i
const MAX_HEADING = 40
const SENTENCE_MARK = /[。,!?;…]|\.$/

const LABEL =
  /^([\s\u200e]*)([\p{L}\d .'’&\u200e]{1,30}?)(?: ?[(（][^()（）]{0,30}[)）])?\u200e*[:：](?![/\d])/u
const MAX_LABEL = 70
const ROLE =
  /^(?:(?:narrator|host|guest|speaker|presenter|interviewer|teacher|student|vo|v\.o\.|voice ?over)|[男女]?(?:主持人?|旁白|嘉賓|來賓|主播|記者|司儀|講者|老師|學生)|[男女甲乙丙問答])(?: ?[\dA-Z甲乙])?$/i
const NAME = /^\p{Lu}[\p{L}.'’]*(?: (?:&|\d+|\p{Lu}[\p{L}.'’]*)){0,2}$|^\p{Script=Han}{2,4}$/u
/** Words that lead into what follows a colon, and are said. */
const LEAD_IN =
  /^(?:remember|note|tip|warning|important|first|second|third|next|finally|step|question|answer|example|result|rule|reason|bonus|update|the|my|our)\b|^(?:第|記|注意|留意|首先|其次|最後|另外|例如|譬如|比如|包括|總|重|提|答案|問題|原因|結|步驟|材料|做法|[優缺地]點|地址|時間|日期|價|[我你佢他她])|[話說道問答講曰是係有下示呢啦喇呀啊嘅]$/i

/** Text that no sentence ends inside: square-bracket directions and addresses. */
export function findUnbroken(shown: string): Span[] {
  return [...findSpans(shown, SQUARE), ...findSpans(shown, ADDRESS)]
}

/** The other text that a reader may leave out: asides, hashtags, plain headings and labels. */
export function findOptional(body: string, shown: string): Span[] {
  const hashtags = findSpans(shown, HASHTAG).filter(
    ({ start, end }) => end - start <= MAX_HAN_HASHTAG || /^.\w+$/.test(shown.slice(start, end))
  )
  const spans = [...findSpans(shown, ROUND), ...hashtags]
  // In a script that is all in capitals, or Chinese, capitals mark nothing out.
  const hasSmallWords = /\b[a-z]+ [a-z]+\b/.test(shown)
  const lastWordAt = shown.trimEnd().length
  for (const { index: start, 0: line } of shown.matchAll(LINE)) {
    const written = body.slice(start, start + line.length)
    const length =
      start + line.length < lastWordAt && isHeading(written, line, hasSmallWords)
        ? line.length
        : (LIST_NUMBER.exec(line)?.[0].length ?? labelLength(written, line))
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

/** How much of the line is a speaker's name and its colon. A list item has no speaker. */
function labelLength(written: string, line: string): number {
  const match = LABEL.exec(line.slice(0, MAX_LABEL))
  if (!match) return 0
  const name = withoutMarks(match[2]).normalize('NFKC').trim()
  const { length } = match[0]
  if (ROLE.test(name)) return length
  const isName = NAME.test(name) && !LEAD_IN.test(name) && !/^\s*[-+*] /.test(written)
  const goesOn = /^[\s\u200e]*\p{Ll}/u.test(line.slice(length)) && /\p{Ll}/u.test(name)
  return isName && !goesOn ? length : 0
}
