import type { Link } from './link'
import type { Stretch } from './script-index'
import { TUNING } from './tuning'
import { countBelow } from '@/lib/collections'

/** Where in the script a heard token is looked up. */
export type Scope = {
  centre: number
  window: Stretch
  /** Just after the likeliest other place beyond the window, and the place last jumped from. */
  leads: Stretch[]
  /** Whether the reader may have leapt, since the last token was not read in step. */
  isSearching: boolean
}

const WINDOW_BEHIND = 80
export const WINDOW_AHEAD = 200
export const WINDOW = WINDOW_BEHIND + WINDOW_AHEAD
const LEAD_WINDOW = 8
const SETTLED_SUPPORT = 4

/** `links` are the chains after `heardCount` tokens, best first. */
export function scopeAround(links: Link[], heardCount: number): Scope {
  const [best] = links
  const centre = best.position
  const isSearching = !isSettled(best, heardCount)
  // A reader who paraphrases leaves few exact pairs to be found by, so the window grows instead.
  const to = centre + WINDOW_AHEAD + (isSearching ? TUNING.widening * best.looseness : 0)
  const from = centre - WINDOW_BEHIND
  const isBeyond = (position: number): boolean => position < from || position >= to
  const lead = links.find((link) => isBeyond(link.position))?.position ?? centre
  const leads = [lead, best.left]
    .filter((start) => start >= 0 && isBeyond(start))
    .map((start) => ({ from: start, to: start + LEAD_WINDOW }))
  return { centre, window: { from, to }, leads, isSearching }
}

/** Whether the last of `heardCount` tokens was read in step, on a run too long to be chance. */
export function isSettled(link: Link, heardCount: number): boolean {
  return link.heardCount === heardCount && link.support >= SETTLED_SUPPORT
}

/** The items of an ordered list that start in the scope. */
export function within<Item>(
  { window, leads }: Scope,
  items: Item[] | undefined,
  startOf: (item: Item) => number
): Item[] {
  if (!items) return []
  const valueAt = (at: number): number => startOf(items[at])
  const inside = ({ from, to }: Stretch): Item[] =>
    items.slice(countBelow(items.length, valueAt, from), countBelow(items.length, valueAt, to))
  return inside(window).concat(...leads.map(inside))
}
