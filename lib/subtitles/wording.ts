import { findAnchors, passageOf, type Anchor } from './anchors'
import { readGap, type Gap, type Hearing, type Passage } from './gaps'
import { marksBefore } from './script-text'
import { takeSpokenClauses } from './spoken-clauses'
import type { AlignedMatch } from '@/lib/follow/alignment'

type Wording = {
  /** Up to the last stretch that surely is the script's. */
  settled: Passage[]
  /** The rest, which the next utterance may show in another light. */
  open: Passage[]
  /** Where in the script the settled passages end, and where all of them do. */
  settledAt: number
  reachedAt: number
}

/** How marks are read out. */
const MARK_NAMES: Record<string, RegExp> = {
  '.': /^(?:dot|point|點|点)$/,
  '/': /^(?:slash|per|or)$/,
  '@': /^at$/,
  '#': /^(?:hashtag|number)$/,
  '&': /^(?:and|同|和)$/,
  '+': /^(?:plus|加)$/,
  '%': /^(?:percent)$/,
  '-': /^(?:dash|minus|to|至|到)$/,
  ':': /^(?:點|点)$/,
  '=': /^(?:equals?|等|於|于)$/,
  $: /^(?:dollars?|蚊|元|塊|块)$/,
}

/** Decides, for all that was heard, what is shown as the script has it. `from` is where the reader was. */
export function chooseWording(hearing: Hearing, matches: AlignedMatch[], from: number): Wording {
  const { index, heard } = hearing
  const { clauses, others } = takeSpokenClauses(hearing, matches, from)
  const anchors: Anchor[] = [...findAnchors(index, heard, others), ...clauses]
  anchors.sort((a, b) => a.heardFrom - b.heardFrom)

  const passages: Passage[] = []
  let settled = { count: 0, at: from }
  let last = { heardTo: 0, to: from }
  for (const anchor of [...anchors, null]) {
    const heardTo = anchor?.heardFrom ?? heard.length
    const gap = { heardFrom: last.heardTo, heardTo, from: last.to, to: anchor?.from ?? null }
    if (heardTo > gap.heardFrom || (anchor && gap.from !== gap.to)) {
      passages.push(...(readsMarksOut(hearing, gap) ?? readGap(hearing, gap)))
    }
    if (!anchor) break
    passages.push(passageOf(anchor))
    if (!anchor.renders && !anchor.mayGoOn) settled = { count: passages.length, at: anchor.to }
    last = anchor
  }
  const open = passages.splice(settled.count)
  const reached = open.findLast(({ positions }) => positions?.length)?.positions?.at(-1)
  const reachedAt = reached === undefined ? last.to : reached + 1
  return { settled: passages, open, settledAt: settled.at, reachedAt }
}

/** The gap's passage, if it is the script's text with its marks read out, as "dot" in an address. */
function readsMarksOut({ index, heard }: Hearing, gap: Gap): Passage[] | null {
  const positions: number[] = []
  let position = gap.from
  for (let at = gap.heardFrom; at < gap.heardTo; at++) {
    const { unit, text } = heard[at]
    if (unit.key === index.units[position]?.key) positions.push(position++)
    else {
      const marks = [...marksBefore(index.script, position).replace(/[.:]\s/, '')]
      if (!marks.some((mark) => MARK_NAMES[mark]?.test(text.toLowerCase()))) return null
    }
  }
  const hasNamed = positions.length < gap.heardTo - gap.heardFrom
  return hasNamed && position === (gap.to ?? position) ? [{ ...gap, positions }] : null
}
