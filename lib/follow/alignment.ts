import type { Match } from './matches'
import type { Token } from '@/lib/script/tokens'

export type SpokenCommand = 'reread' | 'back'

/** Heard tokens `heardFrom` to `heardTo` stand for script tokens `from` to `to`; ends are exclusive. */
export type AlignedMatch = {
  heardFrom: number
  heardTo: number
  from: number
  to: number
  kind: Match['kind']
  /** Whether the reader came here by reading on, not by an aside, a skip or a repeat. */
  inStep: boolean
}

/** The likeliest account of one utterance. */
export type Alignment = {
  text: string
  tokens: Token[]
  /** In the order heard. One that began in the previous utterance has a negative `heardFrom`. */
  matches: AlignedMatch[]
  /** The script position that the reader had reached before the first of `matches`. */
  before: number
  command: SpokenCommand | null
}
