import type { Token } from '@/lib/script/tokens'

export type Comparison = {
  /** The leading tokens that both versions have. */
  shared: number
  /** For each later token after those, the earlier token whose place it takes. New words have none. */
  origins: number[]
  /** How many earlier tokens are still there. */
  kept: number
  /** A number that was spelled out is now in digits. */
  hasNewDigits: boolean
}

type Step = { earlier: number; later: number }

const MAX_SKIP = 12
const DIGIT = /^\d$/
const NUMBER_WORD =
  /^(?:[零〇一二兩两三四五六七八九十廿卅百千萬万億亿]|zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:twen|thir|four|for|fif|six|seven|eigh|nine)(?:teen|ty)|hundred|thousand|[mb]illion)$/
const NUMBER_LINK = /^(?:and|oh|point|[點点分之])$/

/** Lines up two versions of a recogniser's text. `later` is what follows the tokens that they share. */
export function compare(earlier: Token[], later: Token[], shared: number): Comparison {
  const comparison: Comparison = { shared, origins: [], kept: shared, hasNewDigits: false }
  let from = shared
  let to = 0
  while (from < earlier.length && to < later.length) {
    const match = matchAt(earlier, later, from, to)
    const step = match ?? skipToMatch(earlier, later, from, to) ?? { earlier: 1, later: 1 }
    if (match) {
      comparison.kept += step.earlier
      comparison.hasNewDigits ||= earlier[from].key !== later[to].key
    }
    // The first and last of a rewritten stretch keep their places, and the rest spread between.
    const stride = Math.max(0, step.earlier - 1) / Math.max(1, step.later - 1)
    for (let at = 0; at < step.later; at++) comparison.origins.push(from + Math.round(at * stride))
    from += step.earlier
    to += step.later
  }
  return comparison
}

export function isDigit(token: Token | undefined): boolean {
  return token !== undefined && DIGIT.test(token.key)
}

/** The same word, or a whole spelled-out number and its digits. */
function matchAt(earlier: Token[], later: Token[], from: number, to: number): Step | null {
  if (from >= earlier.length || to >= later.length) return null
  if (earlier[from].key === later[to].key) return { earlier: 1, later: 1 }
  if (!isDigit(later[to]) || !NUMBER_WORD.test(earlier[from].key)) return null
  const step = { earlier: 1, later: 1 }
  while (continuesNumber(earlier, from + step.earlier)) step.earlier++
  while (isDigit(later[to + step.later])) step.later++
  return step
}

function continuesNumber(tokens: Token[], from: number): boolean {
  let at = from
  while (NUMBER_LINK.test(tokens[at]?.key ?? '')) at++
  return NUMBER_WORD.test(tokens[at]?.key ?? '')
}

/** The nearest place where the two agree again. The further they drift, the longer they must agree. */
function skipToMatch(earlier: Token[], later: Token[], from: number, to: number): Step | null {
  const most = {
    earlier: Math.min(MAX_SKIP, earlier.length - from - 1),
    later: Math.min(MAX_SKIP, later.length - to - 1),
  }
  for (let total = 1; total <= most.earlier + most.later; total++) {
    const last = Math.min(total, most.earlier)
    for (let skipped = Math.max(0, total - most.later); skipped <= last; skipped++) {
      const step = { earlier: skipped, later: total - skipped }
      const drift = Math.abs(step.earlier - step.later)
      const needed = drift <= 1 ? 1 : drift <= 3 ? 2 : 3
      if (agreeFor(needed, earlier, later, from + step.earlier, to + step.later)) return step
    }
  }
  return null
}

function agreeFor(count: number, earlier: Token[], later: Token[], from: number, to: number) {
  for (let left = count; left > 0; left--) {
    const match = matchAt(earlier, later, from, to)
    if (!match) return false
    from += match.earlier
    to += match.later
  }
  return true
}
