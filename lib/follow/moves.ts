import type { Link } from './link'
import type { ScriptIndex } from './script-index'
import { TUNING } from './tuning'
import { clamp } from '@/lib/collections'
import { isOptional } from '@/lib/script/parse'

/** What the reader did between two matches, and how unlikely that is. */
export type Move = { kind: 'read on' | 'aside' | 'skip' | 'repeat' | 'come back'; cost: number }

/** From a link to the script token `to`, with `unmatched` tokens heard in between. */
export type Gap = {
  link: Link
  to: number
  unmatched: number
  /** How many tokens come between the last pause and the match, and how clearly pauses show. */
  sincePause: number
  clarity: number
}

/** Distance is counted in sentences, and this many tokens count as one where there are no stops. */
const LONG_SENTENCE = 50
/** A skip that opens an utterance stays among the chains, for the spec's plain rule to see. */
const DEAREST_OPENING = 8.5
const CHEAPEST_JUMP = 1
export const SAME_PLACE = 3
export const STRAY_TOKENS = 4
const RETAKE_DOUBT = 3
const MISHEARD_EDGE = 2

/** The likeliest way across a gap. A jump that must cost more than `limit` is not looked into. */
export function cheapestMove(index: ScriptIndex, gap: Gap, limit: number): Move {
  const { link, to, unmatched } = gap
  const isForward = to >= link.position
  const move: Move = { kind: 'read on', cost: Infinity }
  if (isForward) {
    const passed = passedOver(index, link.position, to)
    move.cost = Math.min(readOn(link, unmatched, passed), readOnGarbled(link, unmatched, passed))
    if (unmatched > 0) consider(move, 'aside', resume(index, gap, passed))
  }
  const bound = Math.min(move.cost, limit)
  if (isForward && bound > setOff(TUNING.skip, link.skips)) consider(move, 'skip', skip(index, gap))
  if (!isForward && bound > setOff(TUNING.repeat, link.repeats)) {
    consider(move, 'repeat', repeat(index, gap))
  }
  if (to >= link.left && to <= link.left + SAME_PLACE) {
    consider(move, 'come back', comeBack(index, gap))
  }
  return move
}

/** The cost of speech that has matched nothing so far. An aside costs the same however long. */
export function wait({ unreadAt }: ScriptIndex, link: Link, unmatched: number): number {
  if (unmatched === 0) return 0
  const strictness = strictnessOf(link)
  const most = TUNING.aside + (unreadAt[link.position] > 1 ? strictness * TUNING.interruption : 0)
  return Math.min(most, strictness * (TUNING.slip + TUNING.inserted * unmatched))
}

/**
 * How many tokens must match after a move before it is believed. An aside may hold a word that
 * comes next, or quote a whole line, so a move out of stray words must prove the more the further
 * it goes. A poor recogniser's words are all stray, and prove nothing against its reader.
 */
export function doubtOf(index: ScriptIndex, gap: Gap, kind: Move['kind']): number {
  const { link, to, unmatched, sincePause } = gap
  const heard = Math.min(link.strays + unmatched, sincePause)
  const goesOn = unmatched === 0 && to === link.position && link.match?.kind !== 'near'
  // An aside seldom begins and ends inside one sentence with the reader none the further.
  const staysInSentence =
    kind === 'read on' &&
    link.inStep &&
    link.doubt <= 0 &&
    sincePause >= unmatched &&
    index.unreadAt[link.position] > passedOver(index, link.position, to)
  if (heard <= 0 || goesOn || staysInSentence) return 0
  // A sentence's last words and the next one's first may simply have been misheard.
  const edges = kind === 'skip' ? [index.unreadAt[link.position], intoSentence(index, to)] : []
  const misheard = edges.reduce((sum, edge) => sum + (edge <= MISHEARD_EDGE ? edge : 0), 0)
  const strays = clamp(heard - misheard, 0, STRAY_TOKENS) / STRAY_TOKENS

  let tokens = TUNING.farDoubt
  if (kind === 'come back' || (kind === 'read on' && link.samples === 0)) tokens = TUNING.nearDoubt
  else if (kind === 'repeat' && index.opensClause[to]) tokens = RETAKE_DOUBT
  else if (to >= link.position && link.inStep) {
    const passed = passedOver(index, link.position, to)
    tokens = Math.min(tokens, TUNING.nearDoubt + TUNING.passedDoubt * passed)
  }
  // A few chance matches in talk before the reading look loose too, so looseness has to have lasted.
  const shown = (link.looseness * link.samples) / (link.samples + TUNING.trustSamples)
  return (tokens * strays) / (1 + TUNING.trust * shown ** 4)
}

/** Slips cost less for a reader who keeps making them, or whose recogniser does. */
export function strictnessOf({ looseness }: Link): number {
  return 1 / (1 + TUNING.leniency * looseness)
}

function consider(move: Move, kind: Move['kind'], cost: number): void {
  if (cost >= move.cost) return
  move.kind = kind
  move.cost = cost
}

/** The next words, but for a few that were misheard, added or dropped. */
function readOn(link: Link, unmatched: number, passed: number): number {
  if (unmatched + passed === 0) return 0
  const misheard = Math.min(unmatched, passed)
  const added = TUNING.slip + TUNING.inserted * (unmatched - misheard)
  const lost = TUNING.misheard * misheard + TUNING.dropped * (passed - misheard)
  return strictnessOf(link) * added + lost / (1 + TUNING.leniencyOfLoss * link.looseness)
}

/** A whole stretch misheard: all that tells is that about as much was said as was passed. */
function readOnGarbled({ looseness }: Link, unmatched: number, passed: number): number {
  if (unmatched === 0 || passed === 0) return Infinity
  const spread = Math.sqrt(Math.min(unmatched, passed))
  const drift = Math.abs(unmatched - passed) / spread
  const cost = TUNING.garbled * spread + TUNING.drift * drift
  return TUNING.aside + cost / (1 + TUNING.leniencyOfLoss * looseness)
}

/**
 * Words that are not in the script, and then reading, of which `missed` tokens went unheard before
 * the match. The reading mostly begins after a pause.
 */
function resume(index: ScriptIndex, gap: Gap, missed: number): number {
  const { link, unmatched, sincePause, clarity } = gap
  const from = (misheard: number): number =>
    wait(index, link, unmatched - misheard) + readOn(link, misheard, missed)
  const unbroken = from(Math.min(unmatched, missed)) + clarity * TUNING.noPause
  return sincePause > unmatched ? unbroken : Math.min(unbroken, from(Math.max(0, sincePause)))
}

/** Jumps cost less for a reader who keeps making them, but always more than reading on. */
function setOff(cost: number, lately: number): number {
  return Math.max(CHEAPEST_JUMP, cost - TUNING.habit * Math.log(1 + lately))
}

function skip(index: ScriptIndex, gap: Gap): number {
  const cost = setOff(TUNING.skip, gap.link.skips) + travel(index, gap) + land(index, gap)
  return gap.sincePause === 0 && gap.unmatched === 0 ? Math.min(cost, DEAREST_OPENING) : cost
}

function repeat(index: ScriptIndex, gap: Gap): number {
  return setOff(TUNING.repeat, gap.link.repeats) + travel(index, gap) + land(index, gap)
}

/** Picking up where the last skip or repeat began, however far that is. */
function comeBack(index: ScriptIndex, gap: Gap): number {
  return TUNING.repeat + resume(index, gap, gap.to - gap.link.left)
}

function travel({ script: { sentenceAt } }: ScriptIndex, { link, to }: Gap): number {
  const sentences = Math.abs(sentenceAt[to] - sentenceAt[link.position])
  const distance = Math.max(sentences, Math.abs(to - link.position) / LONG_SENTENCE)
  return TUNING.distance * Math.log(1 + distance)
}

/** A jump mostly lands on a sentence's first word, which may be misheard, and else on a clause's. */
function land(index: ScriptIndex, gap: Gap): number {
  const partWay = TUNING.partWay * (index.opensClause[gap.to] ? 0.5 : 1) + resume(index, gap, 0)
  return Math.min(resume(index, gap, intoSentence(index, gap.to)), partWay)
}

function intoSentence(index: ScriptIndex, to: number): number {
  const { sentences, sentenceAt } = index.script
  return passedOver(index, sentences[sentenceAt[to]].from, to)
}

/** Optional text is passed for nothing, unless the reader is heard in it. */
function passedOver({ script }: ScriptIndex, from: number, to: number): number {
  if (isOptional(script, to)) return to - from
  return script.requiredBefore[to] - script.requiredBefore[from]
}
