import type { Match } from './matches'
import { TUNING } from './tuning'

/** One account of where the reader is: a match, joined to the matches that led to it. */
export type Link = {
  match: Match | null
  previous: Link | null
  /** Script tokens behind the reader, and tokens heard, at the end of the match. */
  position: number
  heardCount: number
  score: number
  /** `score`, less the cost of what has been heard since. Valid for the latest token only. */
  odds: number
  /** Whether the reader came here by reading on, not by an aside, a skip or a repeat. */
  inStep: boolean
  /** Characters matched since the last jump, and the position at which the last run in step began. */
  support: number
  runStart: number
  /** Tokens heard lately that were not the script's, less what has matched since. */
  strays: number
  /** How many more tokens must match before this is taken for reading, and not for an aside. */
  doubt: number
  /** The position that the chain's last skip or repeat left, if it has had one. */
  left: number
  /** The running mean of unmatched tokens per match, while in step. */
  looseness: number
  /** How many matches that mean rests on. */
  samples: number
  /** How often the reader has skipped and repeated lately. */
  skips: number
  repeats: number
}

/** The start of a chain. What is known of the `reader`'s looseness and habits is kept. */
export function originAt(position: number, heardCount: number, reader?: Link | null): Link {
  return {
    match: null,
    previous: null,
    position,
    heardCount,
    score: 0,
    odds: 0,
    inStep: true,
    support: 0,
    runStart: position,
    strays: 0,
    doubt: 0,
    left: -Infinity,
    looseness: reader?.looseness ?? TUNING.firstLooseness,
    samples: reader?.samples ?? 0,
    skips: reader?.skips ?? 0,
    repeats: reader?.repeats ?? 0,
  }
}

/** How likely the reader is to be between two positions, both included, where the best link is 1. */
export function weightWithin(links: Link[], first: number, last: number): number {
  let weight = 0
  for (const { odds, position } of links) {
    if (position >= first && position <= last) weight += Math.exp(odds - links[0].odds)
  }
  return weight
}
