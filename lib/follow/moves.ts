import type { Link } from './link'
import type { ScriptIndex } from './script-index'
import { CAUTION, TUNING } from './tuning'
import { isOptional } from '@/lib/script/parse'

/** What the reader did between two matches, and how unlikely that is. */
export type Move = { kind: 'read on' | 'aside' | 'skip' | 'repeat' | 'come back'; cost: number }

/** From a link to the script token `to`, with `unmatched` tokens heard in between. */
export type Gap = {
  link: Link
  to: number
  unmatched: number
  /** How many tokens of this utterance come before the match. */
  sincePause: number
}

const ASIDE_TOKENS = 6
/** Distance is counted in sentences, and this many tokens count as one where there are no stops. */
const LONG_SENTENCE = 50
const STRAY_TOKENS = 4
const SAME_PLACE = 3

/** The likeliest way across a gap. A jump that would cost more than `limit` is not looked into. */
export function cheapestMove(index: ScriptIndex, gap: Gap, limit: number): Move {
  const { link, to, unmatched } = gap
  const isForward = to >= link.position
  let kind: Move['kind'] = 'read on'
  let cost = Infinity
  if (isForward) {
    const passed = passedOver(index, link.position, to)
    cost = Math.min(readOn(link, unmatched, passed), readOnGarbled(unmatched, passed))
    const aside = wait(index, link, unmatched) + TUNING.dropped * passed + TUNING.followOn
    if (aside < cost) [kind, cost] = ['aside', aside]
  }
  const worthTrying = Math.min(cost, limit)
  if (worthTrying > (isForward ? TUNING.skip : TUNING.repeat) - TUNING.afterPause) {
    const jump = isForward ? skip(index, gap) : repeat(index, gap)
    if (jump < cost) [kind, cost] = [isForward ? 'skip' : 'repeat', jump]
  }
  if (to >= link.left && to <= link.left + SAME_PLACE) {
    const back = comeBack(index, gap)
    if (back < cost) [kind, cost] = ['come back', back]
  }
  return { kind, cost }
}

/** The cost of speech that has matched nothing so far. An aside costs the same however long. */
export function wait({ unreadAt }: ScriptIndex, link: Link, unmatched: number): number {
  if (unmatched === 0) return 0
  const strictness = strictnessOf(link)
  const aside = TUNING.aside + (unreadAt[link.position] > 1 ? strictness * TUNING.interruption : 0)
  return Math.min(aside, strictness * (TUNING.slip + TUNING.inserted * unmatched))
}

/** An aside may hold a word that comes next, or quote a line. What follows stray words must prove more. */
export function doubtOf(index: ScriptIndex, gap: Gap, kind: Move['kind']): number {
  const { link, to, unmatched, sincePause } = gap
  const strays = Math.min(unmatched, sincePause, STRAY_TOKENS)
  if (strays <= 0) return 0
  const passed = passedOver(index, link.position, to)
  const isNear = kind === 'come back' || (passed >= 0 && passed <= SAME_PLACE)
  const tokens = isNear
    ? CAUTION.nearDoubt
    : index.opensClause[to]
      ? CAUTION.edgeDoubt
      : CAUTION.farDoubt
  return (tokens * strays) / STRAY_TOKENS / (1 + CAUTION.trust * link.looseness ** 2)
}

/** Slips cost less for a reader who keeps making them, or whose recogniser does. */
export function strictnessOf({ looseness }: Link): number {
  return 1 / (1 + TUNING.leniency * looseness)
}

/** The next words, but for a few that were misheard, added or dropped. */
function readOn(link: Link, unmatched: number, passed: number): number {
  if (unmatched + passed === 0) return TUNING.followOn
  const misheard = Math.min(unmatched, passed)
  const added = TUNING.slip + TUNING.inserted * (unmatched - misheard)
  const lost = TUNING.misheard * misheard + TUNING.dropped * (passed - misheard)
  return strictnessOf(link) * added + lost / (1 + TUNING.leniencyOfLoss * link.looseness)
}

/** A whole stretch misheard: all that tells is that about as much was said as was passed. */
function readOnGarbled(unmatched: number, passed: number): number {
  if (unmatched === 0 || passed === 0) return Infinity
  const drift = Math.abs(unmatched - passed) / Math.sqrt(Math.min(unmatched, passed))
  return TUNING.aside + TUNING.garbled + TUNING.drift * drift
}

/** Readers seldom skip from the middle of a sentence, or straight out of an aside. */
function skip(index: ScriptIndex, gap: Gap): number {
  const { link, unmatched } = gap
  const unread = Math.min(TUNING.maxUnread, TUNING.unread * index.unreadAt[link.position])
  const afterAside = TUNING.afterAside * strictnessOf(link) * Math.min(1, unmatched / ASIDE_TOKENS)
  return TUNING.skip + unread + afterAside + TUNING.distance * travel(index, gap) + land(index, gap)
}

function repeat(index: ScriptIndex, gap: Gap): number {
  return TUNING.repeat + TUNING.repeatDistance * travel(index, gap) + land(index, gap)
}

/** Picking up where the last skip or repeat began, however far that is. */
function comeBack(index: ScriptIndex, { link, to, unmatched }: Gap): number {
  return TUNING.comeBack + wait(index, link, unmatched) + TUNING.dropped * (to - link.left)
}

function travel({ script: { sentenceAt } }: ScriptIndex, { link, to }: Gap): number {
  const sentences = Math.abs(sentenceAt[to] - sentenceAt[link.position])
  const distance = Math.max(sentences, Math.abs(to - link.position) / LONG_SENTENCE)
  return Math.log(1 + distance)
}

/** A jump mostly lands on a sentence's first word, which may be misheard, and else on a clause's. */
function land(index: ScriptIndex, { link, to, unmatched, sincePause }: Gap): number {
  const { sentences, sentenceAt } = index.script
  const missed = passedOver(index, sentences[sentenceAt[to]].from, to)
  const misheard = Math.min(unmatched, missed)
  const atStart =
    wait(index, link, unmatched - misheard) +
    (missed > 0 ? readOn(link, misheard, missed) : 0) -
    (sincePause === misheard ? TUNING.afterPause : 0)
  const partWay =
    wait(index, link, unmatched) +
    TUNING.partWay * (index.opensClause[to] ? 0.5 : 1) -
    (sincePause === 0 ? TUNING.afterPause : 0)
  return Math.min(atStart, partWay)
}

/** Optional text is passed for nothing, unless the reader is heard in it. */
function passedOver({ script }: ScriptIndex, from: number, to: number): number {
  return isOptional(script, to)
    ? to - from
    : script.requiredBefore[to] - script.requiredBefore[from]
}
