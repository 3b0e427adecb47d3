import type { Comparison } from './comparison'

export const PAUSE_MS = 1200

/** A new result against the text before it, with both lengths in tokens. */
export type Change = Comparison & {
  earlier: number
  later: number
  /** Since the words last changed. */
  restMs: number
}

const SHORTEST_REST_MS = 700
const FASTEST_MS_PER_TOKEN = 100
/** A recogniser has had its second thoughts by then, so a later partial comes from new speech. */
const SECOND_THOUGHTS_MS = 2000
const LONGEST_OPENING = 8
/** Words such as "dollars" or "per cent", which become a sign beside the digits. */
const UNIT_TOKENS = 3

/**
 * Whether a partial begins new text. iOS drops its text at a pause with no final, so the only
 * signs are how much survives, and whether there was time to say it all anew.
 */
export function partialStartsAfresh(change: Change): boolean {
  const { earlier, later, kept, shared, restMs } = change
  if (kept === earlier || isRewrittenInDigits(change)) return false
  if (kept * 2 > earlier || (kept * 2 === earlier && later > earlier)) {
    return later <= Math.min(earlier, LONGEST_OPENING) && restMs >= SECOND_THOUGHTS_MS
  }
  const hasCollapsed = earlier >= 4 && (shared === 0 ? later * 2 < earlier : later * 6 <= earlier)
  return (hasCollapsed && later <= LONGEST_OPENING) || hadTimeToSay(change)
}

/** A final rewrites the partials just before it, however little of them survives. */
export function finalStartsAfresh(change: Change): boolean {
  if (change.restMs < PAUSE_MS || isRewrittenInDigits(change)) return false
  return change.kept * 2 < change.earlier && hadTimeToSay(change)
}

/**
 * Whether a final that follows a final only sends it again, as iOS does at a stop. Words said a
 * second time would have had partials of their own, wherever the first time had them.
 */
export function isFinalSentAgain(change: Change, hadPartials: boolean): boolean {
  const isSame = change.shared === change.earlier && change.shared === change.later
  return isSame && (hadPartials || change.restMs < SHORTEST_REST_MS)
}

function isRewrittenInDigits({ hasNewDigits, earlier, kept }: Change): boolean {
  return hasNewDigits && earlier - kept <= UNIT_TOKENS
}

function hadTimeToSay({ later, restMs }: Change): boolean {
  return restMs >= Math.max(SHORTEST_REST_MS, later * FASTEST_MS_PER_TOKEN)
}
