import { isHan, partGap } from './cuts'
import { BRACKETS, CLAUSE_EDGE, edgeAt, marksAfter, NO_EDGE, SENTENCE_EDGE } from './script-text'
import type { Heard } from './timing'
import type { Word } from './words'
import { isOptional, type ParsedScript } from '@/lib/script/parse'
import { REST_MS } from '@/lib/speech/pace'

const UNSPOKEN = /[^\p{P}\p{Sc}\p{Sm}\s°℃℉]|[•◦▪*|~～]/gu
const PLAIN = new Set(['', ' ', '，', '。', '、', ', ', '. '])
const STOP = /[。！？.!?]/
const MAX_MARKS = 6
const MAX_RUN_ON = 4
const MAX_LEAD_IN = 3

/** Gives a word the marks that it needs where it does not follow on from the one before. */
export function join(script: ParsedScript, before: Word | undefined, word: Word): void {
  const [own, lead] = partGap(word.gap)
  const opening = word.position > 0 && isOptional(script, word.position - 1) ? '' : lead.trim()
  word.isBound = false
  word.gap = ` ${opening}`
  if (!before) return

  const leaves = before.position < 0 ? NO_EDGE : edgeAt(script, before.position + 1)
  const enters = word.position < 0 ? NO_EDGE : edgeAt(script, word.position)
  const hasPause = word.restMs >= REST_MS
  let trail = partGap(marksAfterWord(script, before))[0].trim()
  if (word.position < 0) trail ||= own
  else if (
    word.position > before.position &&
    before.mark !== 'command' &&
    (hasPause || !before.isLeadIn)
  ) {
    // A clause between commas takes both with it when it is left out.
    const skipsClause = leaves === CLAUSE_EDGE && enters === CLAUSE_EDGE && !hasPause
    trail = skipsClause && trail + own === ',,' ? '' : trail || own.replace(BRACKETS, '').trim()
  }
  word.isAfterBreak =
    leaves === SENTENCE_EDGE || (enters === SENTENCE_EDGE && (hasPause || before.position >= 0))
  if (trail || !word.isAfterBreak) word.gap = spaced(before, trail, word.text) + opening
}

/** Joins the reader's own words to what came before them. */
export function joinAdded(
  script: ParsedScript,
  before: Word | undefined,
  added: Word[],
  next: Heard | undefined
): void {
  if (runOn(before, added, next)) return
  const [first] = added
  join(script, before, first)
  added[added.length - 1].isLeadIn =
    added.length <= MAX_LEAD_IN && (first.opens || first.isAfterBreak)
}

/**
 * Joins a few added words to the script's, if they go on with no pause and end what was being said.
 * The script's comma or full stop then waits until they are over.
 */
function runOn(before: Word | undefined, added: Word[], next: Heard | undefined): boolean {
  const [first, last] = [added[0], added[added.length - 1]]
  if (!before || before.position < 0 || first.restMs >= REST_MS || STOP.test(first.gap))
    return false
  const count = added.findIndex((word) => STOP.test(word.after)) + 1
  const isOver = count > 0 || !next || next.restMs >= REST_MS
  if (!isOver || (count || added.length) > MAX_RUN_ON) return false
  const [own, lead] = partGap(first.gap)
  first.gap = spaced(before, own, first.text) + lead.trim()
  if (!last.after.trim()) last.after = partGap(before.after)[0]
  return true
}

export function marksAfterWord(script: ParsedScript, { position, after }: Word): string {
  return position < 0 ? after : tidy(marksAfter(script, position))
}

export function spaced(before: Word, marks: string, text: string): string {
  const needsSpace = !isHan(before.text) && !isHan(text) && !/[\s，。！？、]$/.test(marks)
  return needsSpace ? `${marks} ` : marks
}

/** Keeps punctuation and signs, and drops what nobody says, such as emoji and bullets. */
export function tidy(marks: string): string {
  if (PLAIN.has(marks)) return marks
  const kept = marks
    .replace(UNSPOKEN, '')
    .replace(/\s+/g, (spaces) => (/[\r\n\v\f\u2028\u2029]/.test(spaces) ? '\n' : ' '))
  const half = MAX_MARKS / 2
  return kept.length > MAX_MARKS ? kept.slice(0, half) + kept.slice(-half) : kept
}
