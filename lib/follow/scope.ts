import type { Link } from './chains'
import type { Stretch } from './script-index'
import { TUNING } from './tuning'
import { countBelow } from '@/lib/collections'

/** Where in the script a heard token is looked up. */
export type Scope = {
  centre: number
  window: Stretch
  /** Just after the likeliest place beyond the window. */
  lead: Stretch | null
  /** Whether the reader may have leapt, since the last token was not read in step. */
  isSearching: boolean
}

const WINDOW_BEHIND = 60
export const WINDOW_AHEAD = 200
export const WINDOW = WINDOW_BEHIND + WINDOW_AHEAD
const LEAD_WINDOW = 8
const SETTLED_SUPPORT = 4

/** `links` are the chains after `heardCount` tokens, best first. */
export function scopeAround(centre: number, links: Link[], heardCount: number): Scope {
  const [best] = links
  const isSearching = best.heardCount < heardCount || best.support < SETTLED_SUPPORT
  // A reader who paraphrases leaves few exact pairs to be found by, so the window grows instead.
  const end = centre + WINDOW_AHEAD + (isSearching ? TUNING.widening * best.looseness : 0)
  const lead = links.find((link) => link.position >= end)
  return {
    centre,
    window: { from: centre - WINDOW_BEHIND, to: end },
    lead: lead ? { from: lead.position, to: lead.position + LEAD_WINDOW } : null,
    isSearching,
  }
}

/** The items of an ordered list that start in the scope. */
export function within<Item>(
  { window, lead }: Scope,
  items: Item[] | undefined,
  startOf: (item: Item) => number
): Item[] {
  if (!items) return []
  const below = (limit: number): number =>
    countBelow(items.length, (at) => startOf(items[at]), limit)
  const nearby = items.slice(below(window.from), below(window.to))
  return lead ? nearby.concat(items.slice(below(lead.from), below(lead.to))) : nearby
}
