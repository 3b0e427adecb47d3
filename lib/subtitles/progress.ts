import type { Delay } from './delay'
import type { Hearing, Passage } from './gaps'
import { makeLines, type Line } from './lines'
import { markRepeats } from './repeats'
import { fidelityOf, FIRST_TALLY, noiseOf, tallyMatches, type Tally } from './tally'
import type { Heard } from './timing'
import { chooseWording } from './wording'
import { spellWords, type Spelling, type Word } from './words'
import type { AlignedMatch } from '@/lib/follow/alignment'
import type { ScriptIndex } from '@/lib/follow/script-index'

/** The subtitles so far. It is never changed, so that an earlier one can be taken up again. */
export type Progress = {
  /** The latest cues, and how many came before them. */
  lines: Line[]
  cuesBefore: number
  notBeforeMs: number
  /** The last tokens heard, whose wording may yet change, and how many words they made. */
  open: Heard[]
  openWords: number
  /** Where in the script the reader was before those tokens, and the furthest word shown. */
  position: number | null
  furthest: number
  tally: Tally
}

/** `matches` count from the first of `heard`, and may reach back before it. */
export type Speech = {
  index: ScriptIndex
  heard: Heard[]
  matches: AlignedMatch[]
  /** Where the follower had the reader before those matches. */
  position: number
  spelling: Spelling
  isCommand: boolean
  /** Whether the next speech must leave this one's wording as it is. */
  isSettled: boolean
}

const KEPT_LINES = 32
const MAX_OPEN_TOKENS = 60

export function startProgress(notBeforeMs: number): Progress {
  const unheard = { lines: [], cuesBefore: 0, open: [], openWords: 0 }
  return {
    ...unheard,
    notBeforeMs,
    position: null,
    furthest: -1,
    tally: FIRST_TALLY,
  }
}

/** Adds speech, and words, marks and cuts again as much of the latest cues as it bears on. */
export function advance(before: Progress, speech: Speech, delay: Delay): Progress {
  const { index, spelling, isCommand } = speech
  const position = before.position ?? speech.position
  const carried = isCommand ? [] : before.open
  const heard = carried.concat(speech.heard)
  const matches = speech.matches
    .filter(({ heardFrom }) => heardFrom >= -carried.length)
    .map((match) => (carried.length === 0 ? match : moved(match, carried.length)))
  const tally = tallyMatches(index, before.tally, matches)
  const hearing: Hearing = {
    index,
    heard,
    noise: noiseOf(tally),
    fidelity: fidelityOf(before.tally),
  }
  const command: Passage[] = [{ heardFrom: 0, heardTo: heard.length, positions: null }]
  const wording = isCommand
    ? { settled: command, open: [], settledAt: position, reachedAt: position }
    : chooseWording(hearing, matches, position)

  const { kept, loose } = reopen(before.lines, isCommand ? 0 : before.openWords)
  const settled = spellWords(hearing, wording.settled, spelling, loose.at(-1))
  const open = spellWords(hearing, wording.open, spelling, settled.at(-1) ?? loose.at(-1))
  const added = settled.concat(open)
  if (isCommand) for (const word of added) word.mark = 'command'

  let words = loose.concat(added)
  if (goesBack(added, before.furthest)) words = withRepeats(index, kept, words)
  const lines = kept.concat(
    makeLines(words, kept.at(-1)?.cue.endMs ?? before.notBeforeMs, (word) => delay.startOf(word))
  )

  const unsettled = heard.slice(wording.settled.at(-1)?.heardTo ?? 0)
  const staysOpen = !speech.isSettled && unsettled.length <= MAX_OPEN_TOKENS
  return {
    ...before,
    lines,
    open: staysOpen ? unsettled : [],
    openWords: staysOpen ? open.length : 0,
    position: staysOpen ? wording.settledAt : wording.reachedAt,
    furthest: (staysOpen ? [] : open).reduce(
      (most, { place }) => Math.max(most, place),
      Math.max(before.furthest, wording.settledAt - 1)
    ),
    tally,
  }
}

/** Lets go of the cues that are too far back to change again. They must have been written. */
export function withoutOldLines(progress: Progress): Progress {
  const { lines, cuesBefore } = progress
  let settled = lines.length
  for (let open = progress.openWords; open > 0;) open -= lines[--settled].words.length
  const count = settled - KEPT_LINES
  if (count <= 0) return progress
  const notBeforeMs = lines[count - 1].cue.endMs
  return { ...progress, lines: lines.slice(count), cuesBefore: cuesBefore + count, notBeforeMs }
}

export function moved(match: AlignedMatch, by: number): AlignedMatch {
  return { ...match, heardFrom: match.heardFrom + by, heardTo: match.heardTo + by }
}

/** Takes the last `count` words off, and undoes the cues of the clause that then ends the lines. */
function reopen(lines: Line[], count: number): { kept: Line[]; loose: Word[] } {
  const kept = [...lines]
  let words: Word[] = []
  const isEnough = (): boolean =>
    words.length > count + MAX_OPEN_TOKENS ||
    (words.length > count && (words[0].opens || words[0].gap.trim() !== ''))
  while (kept.length > 0 && !isEnough()) words = kept.pop()!.words.concat(words)
  return { kept, loose: words.slice(0, words.length - count) }
}

function goesBack(words: Word[], furthest: number): boolean {
  let reached = furthest
  return words.some(({ place }) => {
    if (place < 0) return false
    const isBehind = place <= reached
    reached = place
    return isBehind
  })
}

/** Marks repeats, and takes out of `kept` the lines that this changes. Returns the words to cut. */
function withRepeats(index: ScriptIndex, kept: Line[], loose: Word[]): Word[] {
  const all = kept.flatMap(({ words }) => words).concat(loose)
  const marked = markRepeats(index.script, all)
  const changedAt = marked.findIndex((word, at) => word !== all[at])
  let from = all.length - loose.length
  while (changedAt >= 0 && from > changedAt) from -= kept.pop()!.words.length
  return marked.slice(from)
}
