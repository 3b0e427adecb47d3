import { cutToLength } from './limits'

const OFFERED_TITLE_LENGTH = 40
/** More of a line than any row or title shows. */
const LINE_REACH = 160
/** Lines that hold only a direction, a picture or a code fence. */
const OPENING_DIRECTIONS =
  /^(?:[\s*_]*(?:[[(（【［〔][^[\]()（）【】［］〔〕\n]*[\])）】］〕]|!\[.*\)|```\w*)[ *_]*\n)*/
const CLOSING_DIRECTION = /(?<=[。！？.!?])\s*[[(（【［].*/

/**
 * The start of the first line that has words, without Markdown's marks. Directions such as 【開場】
 * are passed, since they open many scripts and tell none apart.
 */
export function firstLineOf(body: string): string {
  const [directions] = OPENING_DIRECTIONS.exec(body.slice(0, 2 * LINE_REACH))!
  return lineWithWords(body.slice(directions.length)) || lineWithWords(body)
}

/** A title made of the first line, cut between words and without a closing stop. */
export function titleFrom(body: string): string {
  const line = firstLineOf(body).replace(CLOSING_DIRECTION, '')
  const cut = cutToLength(line, OFFERED_TITLE_LENGTH)
  const whole = /^[a-z]/i.test(line.slice(cut.length)) ? cut.replace(/ [a-z'’]*$/i, '') : cut
  return whole.replace(/[\s.,;:。，、；：]+$/, '')
}

/** The Library shows this at start-up, before the Markdown library is loaded. */
function lineWithWords(text: string): string {
  const firstWord = text.search(/[\p{L}\p{N}]/u)
  if (firstWord < 0) return ''
  const start = Math.max(text.lastIndexOf('\n', firstWord) + 1, firstWord - OFFERED_TITLE_LENGTH)
  const [line] = cutToLength(text.slice(start), LINE_REACH).split('\n')
  return line
    .replace(/\[([^\]]*)\]\([^)]*[./][^)]*\)/g, '$1')
    .replace(/^[\s#>+-]+|(?<!\d)\*|\*(?!\d)|`|__/g, '')
    .trim()
}
