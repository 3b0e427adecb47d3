import type { Cue } from '@/lib/model'
import { countCharacters } from '@/lib/script/limits'

const MAX_CUE_LENGTH = 42
const MAX_CUE_MS = 7000
const MIN_CUE_MS = 200
const CJK = '[\\p{Script=Han}，。！？；：、「」]'
const SPACE_IN_CHINESE = new RegExp(`(?<=${CJK}) (?=${CJK})`, 'gu')
const CLAUSE_END = /[，。！？；：、,.!?;:」』”]/
const WORD_PART = /(?!\p{Script=Han})[\p{L}\p{N}'’]/u
const CLINGS = /[\p{M}\p{Pe}\p{Pf}\p{Emoji_Modifier}\u200d，。！？；：、,.!?;:%]/u

/** Adds one final result after the cues so far, split to fit and never overlapping them. */
export function appendSpeech(cues: Cue[], speech: Cue): Cue[] {
  const text = speech.text.replace(/\s+/g, ' ').trim().replace(SPACE_IN_CHINESE, '')
  if (!text) return cues
  const startMs = Math.max(Math.round(speech.startMs), cues.at(-1)?.endMs ?? 0)
  const least = Math.max(MIN_CUE_MS, text.length * 10)
  return cues.concat(
    fit({ text, startMs, endMs: Math.max(Math.round(speech.endMs), startMs + least) })
  )
}

/** Splits near the middle: at punctuation, else between words. Null when it is too short. */
export function halve({ text, startMs, endMs }: Cue): [Cue, Cue] | null {
  const chars = [...text.trim()]
  if (chars.length < 2 || endMs - startMs < 2) return null
  let cut = 1
  for (let at = 2; at < chars.length; at++) if (cutCost(chars, at) < cutCost(chars, cut)) cut = at
  const share = Math.round(((endMs - startMs) * cut) / chars.length)
  const middle = Math.min(endMs - 1, startMs + Math.max(1, share))
  return [
    { text: chars.slice(0, cut).join('').trim(), startMs, endMs: middle },
    { text: chars.slice(cut).join('').trim(), startMs: middle, endMs },
  ]
}

export function merge(first: Cue, second: Cue): Cue {
  const gap =
    new RegExp(`${CJK}$`, 'u').test(first.text) && new RegExp(`^${CJK}`, 'u').test(second.text)
      ? ''
      : ' '
  return { startMs: first.startMs, endMs: second.endMs, text: first.text + gap + second.text }
}

export function shift(cues: Cue[], byMs: number): Cue[] {
  return cues.map((cue) => ({ ...cue, startMs: cue.startMs + byMs, endMs: cue.endMs + byMs }))
}

/** Fits cues into a file of this length. Speech from before it began is left out. */
export function clip(cues: Cue[], durationMs: number): Cue[] {
  const inside = (ms: number): number => Math.min(durationMs, Math.max(0, ms))
  const clipped: Cue[] = []
  for (const cue of cues) {
    const next = { text: cue.text, startMs: inside(cue.startMs), endMs: inside(cue.endMs) }
    const last = clipped.at(-1)
    if (next.startMs < next.endMs) clipped.push(next)
    // A recogniser answers late, so what came after the end was still said before it.
    else if (next.endMs > 0) {
      const startMs = Math.max(last?.endMs ?? 0, durationMs - (cue.endMs - cue.startMs))
      if (last && startMs >= durationMs) clipped.splice(-1, 1, ...fit(merge(last, next)))
      else clipped.push({ ...next, startMs })
    }
  }
  return clipped
}

function fit(cue: Cue): Cue[] {
  const isLong = countCharacters(cue.text) > MAX_CUE_LENGTH
  if (!isLong && cue.endMs - cue.startMs <= MAX_CUE_MS) return [cue]
  const isOneWord = [...cue.text].every((char) => WORD_PART.test(char) || CLINGS.test(char))
  const halves = isLong || !isOneWord ? halve(cue) : null
  return halves?.flatMap(fit) ?? [{ ...cue, endMs: Math.min(cue.endMs, cue.startMs + MAX_CUE_MS) }]
}

function cutCost(chars: string[], at: number): number {
  const [before, after] = [chars[at - 1], chars[at]]
  const offCentre = Math.abs(at / chars.length - 0.5)
  const inNumber = /[.,]/.test(before) && /\d/.test(after)
  if (CLINGS.test(after) || before === '\u200d' || inNumber) return 3 + offCentre
  if (WORD_PART.test(before) && WORD_PART.test(after)) return 2 + offCentre
  return offCentre + (CLAUSE_END.test(before) ? 0 : 0.3)
}
