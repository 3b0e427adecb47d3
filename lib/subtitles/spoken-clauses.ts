import type { Anchor } from './anchors'
import { isChanged, type Hearing } from './gaps'
import { edgeAt, NO_EDGE } from './script-text'
import type { AlignedMatch } from '@/lib/follow/alignment'
import type { Stretch } from '@/lib/follow/script-index'
import { isOptional } from '@/lib/script/parse'

/** Characters that spoken Cantonese has and written Chinese lacks. */
const COLLOQUIAL =
  /[嘅咗喺哋唔冇佢啲嚟嗰咁噉嘢睇乜咩諗谂攞啱畀俾喇㗎嘞囉啰喎啫慳搵揾瞓嬲攰靚]|[而依宜]家|[聽琴尋]日|呢[個个度]|係/
const FILLERS = /^[呢啦喇嘅㗎嘞囉啰喎啫呀啊吖嘛噉咁就係系誒诶嗯嚟咗個个]$/
const LEAST_MATCHED = 0.6
const LEAST_BROKEN_OFF = 4
const LEAST_CLOSE = 0.8
const MAX_UNSAID = 2
const MAX_ADDED = 4
const MAX_CLAUSE = 60

/**
 * Where a written clause was read as spoken Cantonese, it is shown whole, or else wholly as heard:
 * a mixture is neither language. Returns those clauses, and the matches outside them.
 * The script up to `shownUntil` is in earlier cues.
 */
export function takeSpokenClauses(
  hearing: Hearing,
  matches: AlignedMatch[],
  shownUntil: number
): { clauses: Anchor[]; others: AlignedMatch[] } {
  const { index, heard } = hearing
  const clauses: Anchor[] = []
  const isReworded = matches.some(({ kind }) => kind === 'reworded')
  const isSpoken =
    index.language.locale === 'zh-HK' &&
    isReworded &&
    COLLOQUIAL.test(heard.map(({ text }) => text).join(''))
  if (!isSpoken) return { clauses, others: matches }
  const others: AlignedMatch[] = []
  for (let first = 0, end = 1; first < matches.length; first = end++) {
    const around = clauseAround(hearing, matches[first].from)
    const clause = around ?? { from: matches[first].from, to: matches[first].from + MAX_CLAUSE }
    if (first === 0 && shownUntil <= matches[0].from)
      clause.from = Math.max(clause.from, shownUntil)
    while (end < matches.length && continues(matches[end - 1], matches[end], clause)) end++
    if (!around) clause.to = matches[end - 1].to
    const inside = matches.slice(first, end)
    const { sentences, sentenceAt, shown } = index.script
    const { start, end: stop } = sentences[sentenceAt[clause.from]]
    if (COLLOQUIAL.test(shown.slice(start, stop))) {
      others.push(...inside)
      continue
    }
    const room = {
      from: clauses.at(-1)?.heardTo ?? 0,
      to: matches[end]?.heardFrom ?? heard.length,
    }
    room.from = Math.max(room.from, matches[first - 1]?.heardTo ?? 0)
    const anchor = judge(hearing, clause, inside, room)
    if (anchor) clauses.push(anchor)
    else others.push(...inside)
  }
  return { clauses, others }
}

/** Null when the clause was read as it is written. `room` holds the heard tokens that are free. */
function judge(
  hearing: Hearing,
  clause: Stretch,
  matches: AlignedMatch[],
  room: Stretch
): Anchor | null {
  const { heard, index } = hearing
  const [first, last] = [matches[0], matches[matches.length - 1]]
  const [unsaidBefore, unsaidAfter] = [first.from - clause.from, Math.max(0, clause.to - last.to)]
  let [heardFrom, heardTo] = [first.heardFrom, last.heardTo]
  // Cantonese says some words last that the script has first, such as 先.
  const unsaid = index.units.slice(clause.from, first.from).map(({ key }) => key)
  const isFiller = (at: number): boolean => FILLERS.test(heard[at].text)
  for (let spare = unsaidBefore; heardFrom > room.from && !heard[heardFrom].opens; heardFrom--) {
    if (!isFiller(heardFrom - 1) && spare-- <= 0) break
  }
  for (let spare = unsaidAfter; heardTo < room.to && !heard[heardTo].opens; heardTo++) {
    if (!isFiller(heardTo) && !unsaid.includes(heard[heardTo].unit.key) && spare-- <= 0) break
  }
  const said = heard.slice(heardFrom, heardTo).map(({ text }) => text)
  const isTranslated =
    matches.some(({ kind }) => kind === 'reworded') || COLLOQUIAL.test(said.join(''))
  if (!isTranslated) return null

  const whole = { heardFrom, heardTo, from: clause.from, to: Math.max(clause.to, last.to) }
  let matched = 0
  let isFaithful = true
  let [heardAt, position] = [heardFrom, whole.from]
  for (const next of [...matches, { heardFrom: heardTo, heardTo, from: whole.to, to: whole.to }]) {
    const positions = Array.from({ length: next.from - position }, (_, at) => position + at)
    const added = heard.slice(heardAt, next.heardFrom).filter(({ text }) => !FILLERS.test(text))
    isFaithful &&=
      positions.length <= MAX_UNSAID + Math.min(MAX_UNSAID, added.length) &&
      added.length <= MAX_ADDED &&
      !positions.some((at) => isOptional(index.script, at)) &&
      !isChanged(hearing, { heardFrom: heardAt, heardTo: next.heardFrom, positions })
    matched += next.to - next.from
    ;[heardAt, position] = [next.heardTo, next.to]
  }
  const isWhole = isFaithful && matched >= LEAST_MATCHED * (whole.to - whole.from)
  if (isWhole) return { ...whole, mayGoOn: unsaidAfter > 0 }
  // A clause that was broken off may be a fluff. A loose paraphrase stands for no certain stretch.
  const isBrokenOff = matched >= Math.max(LEAST_BROKEN_OFF, LEAST_CLOSE * (last.to - whole.from))
  return { ...whole, renders: { from: whole.from, to: isBrokenOff ? last.to : whole.from } }
}

/** Null in text with too little punctuation to have clauses. */
function clauseAround({ index: { script } }: Hearing, position: number): Stretch | null {
  let [from, to] = [position, position + 1]
  while (to - from <= MAX_CLAUSE && edgeAt(script, from) === NO_EDGE) from--
  while (to - from <= MAX_CLAUSE && edgeAt(script, to) === NO_EDGE) to++
  return to - from <= MAX_CLAUSE ? { from, to } : null
}

function continues(match: AlignedMatch, next: AlignedMatch, clause: Stretch): boolean {
  return next.from >= match.to && next.from < clause.to
}
