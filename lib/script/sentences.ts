import type { Span } from './spans'

const BOUNDARY = /[。｡！？；!?;.．…]+[」』”’"')）》〉\u200e]*|[\r\n\v\f\u0085\u2028\u2029]+/g
const ALWAYS_ENDS = /[^.．…」』”’"')）》〉\u200e]/
const QUERY = /^\?[\w-]+=/
const CONTEXT = 24

const wordEnding = (words: string): RegExp =>
  new RegExp(String.raw`(?:^|[^\p{L}\p{N}'’.])(?:${words})$`, 'iu')
/** These lead into more, and never end a sentence. */
const LEADS_ON = wordEnding(
  String.raw`mr|mrs|ms|mx|dr|prof|mt|vs|approx|capt|lt|sgt|col|sen|e\.g|i\.e|cf|a\.k\.a`
)
/** These are ordinary words too, unless a number follows. */
const BEFORE_NUMBER = wordEnding(
  'no|nos|mar|sat|sun|wed|fig|vol|ch|p|pp|sec|art|ext|tel|est|max|min'
)
/** These end a sentence unless it plainly goes on. */
const MAY_END = wordEnding(
  String.raw`etc|[ap]\.m|jan|feb|apr|jun|jul|aug|sept?|oct|nov|dec|mon|tues?|thu(?:rs?)?|fri|ft|lbs?|oz|tsp|tbsp|hrs?|mins?|secs?|yrs?|sq`
)
/** A name may follow these, so only a word that opens sentences shows an end. */
const BEFORE_NAME = wordEnding(
  String.raw`st|sr|jr|dept|inc|ltd|co|corp|bros|ave|rd|blvd|gov|rev|ph\.d|(?:[a-z]\.)+[a-z]`
)
const INITIAL = /(?:^|\s)[A-HJ-Z]$/
const OPENER =
  /^[\s"“‘(]*(?:\p{Script=Han}|(?:I|It|He|She|We|You|They|There|Here|Th(?:e|is|at|ese|ose|en|anks?)|An?|My|Our|Your|His|Her|Its|Their|And|But|So|Or|Yet|Now|If|In|On|At|As|For|To|After|Before|Because|Wh(?:at|en|ere|y|o|ich|ile)|How|However|Let|Please|Do|Don|Did|Is|Are|Was|Can|No|Not|Yes|Every\w*|Some\w*|Nobody|Most|Many|All|Each|One|People|Today|Next|First|Also|Still|Just|Well)(?![\w.]))/u
const DATE = /^\s*(?:\d|(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)\w*\.? \d)/
const LIST_NUMBER = /^\s*\d+$/

/** Cuts the text after each sentence. The spans cover it whole, so some may hold no words. */
export function splitSentences(text: string): Span[] {
  const spans: Span[] = []
  let start = 0
  for (const { index, 0: marks } of text.matchAll(BOUNDARY)) {
    let end = index + marks.length
    if (marks === '?' && QUERY.test(text.slice(index, index + CONTEXT))) continue
    if (!ALWAYS_ENDS.test(marks) && !isFullStop(text, start, index, end)) continue
    if (opensQuote(text, start, end)) end--
    spans.push({ start, end })
    start = end
  }
  if (start < text.length) spans.push({ start, end: text.length })
  return spans
}

function isFullStop(text: string, sentenceStart: number, at: number, end: number): boolean {
  if (!/^[.．](?![.．])/.test(text.slice(at, end))) return false
  const after = plain(text.slice(end, end + CONTEXT))
  if (/^[A-Za-z0-9,]/.test(after)) return false
  const before = plain(text.slice(Math.max(sentenceStart, at - CONTEXT), at))
  if (LIST_NUMBER.test(before) || LEADS_ON.test(before)) return false
  if (BEFORE_NAME.test(before) || INITIAL.test(before)) return OPENER.test(after)
  if (MAY_END.test(before)) return !/^\s*[a-z]/.test(after) && !DATE.test(after)
  return !(BEFORE_NUMBER.test(before) && DATE.test(after))
}

function plain(text: string): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '')
}

/** A straight quote looks the same at both ends; an unpaired one opens the next sentence. */
function opensQuote(text: string, start: number, end: number): boolean {
  if (text[end - 1] !== '"' || !/\S/.test(text[end] ?? '')) return false
  return !text.slice(start, end - 1).includes('"')
}
