import { helper } from 'subsrt-ts/dist/format/srt'
import { shift } from './cues'
import { MAX_TYPED_CUE_LENGTH, type Cue } from '@/lib/model'
import { countCharacters } from '@/lib/script/limits'

type CueForm = { start: string; end: string; text: string }

type CueError =
  | {
      field: 'start' | 'end'
      reason: 'badTime' | 'notBeforeEnd' | 'overlapsPrevious' | 'overlapsNext'
    }
  | { field: 'text'; reason: 'emptyText' | 'tooLong' }

const TIMECODE = /^(\d{1,2}):([0-5]\d):([0-5]\d)(?:[,.。、](\d{1,3}))?$/
const SECONDS = /^[+-]?(\d{1,5}(\.\d{0,3})?|\.\d{1,3})$/

export const formatTimecode: (ms: number) => string = helper.toTimeString

/** Takes a full stop for the comma, and full-width forms. A short fraction is a decimal one. */
export function parseTimecode(text: string): number | null {
  const match = TIMECODE.exec(text.normalize('NFKC').trim())
  if (!match) return null
  const [, hours, minutes, seconds, fraction = ''] = match
  return (
    ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000 +
    Number(fraction.padEnd(3, '0'))
  )
}

/** A signed number of seconds, in milliseconds. */
export function parseShift(text: string): number | null {
  const plain = text.normalize('NFKC').trim().replace('−', '-').replace(/[,。]/, '.')
  return SECONDS.test(plain) ? Math.round(Number(plain) * 1000) : null
}

/** Gives the same cue back when the form changes nothing. */
export function readCueForm(cues: Cue[], index: number, form: CueForm): Cue | CueError {
  const [startMs, endMs] = [parseTimecode(form.start), parseTimecode(form.end)]
  if (startMs === null) return { field: 'start', reason: 'badTime' }
  if (endMs === null) return { field: 'end', reason: 'badTime' }
  if (startMs >= endMs) return { field: 'start', reason: 'notBeforeEnd' }
  if (startMs < (cues[index - 1]?.endMs ?? 0)) return { field: 'start', reason: 'overlapsPrevious' }
  if (endMs > (cues[index + 1]?.startMs ?? Infinity))
    return { field: 'end', reason: 'overlapsNext' }
  const text = form.text.trim()
  if (!text) return { field: 'text', reason: 'emptyText' }
  const cue = cues[index]
  if (text === cue.text)
    return startMs === cue.startMs && endMs === cue.endMs ? cue : { ...cue, startMs, endMs }
  if (countCharacters(text) > MAX_TYPED_CUE_LENGTH) return { field: 'text', reason: 'tooLong' }
  return { ...cue, startMs, endMs, text, edited: true }
}

/** Moves every cue. The first loses what would lie before zero; null when that is all of it. */
export function shiftAll(cues: Cue[], byMs: number): { cues: Cue[]; lostMs: number } | null {
  const [first, ...rest] = shift(cues, byMs)
  if (first.endMs <= 0) return null
  const lostMs = Math.max(0, -first.startMs)
  return { cues: [{ ...first, startMs: first.startMs + lostMs }, ...rest], lostMs }
}

export function replaceCues(cues: Cue[], index: number, count: number, by: Cue[]): Cue[] {
  return [...cues.slice(0, index), ...by, ...cues.slice(index + count)]
}

/** When each run of marked cues starts and ends, for finding the fluffs in a video editor. */
export function markedStretches(cues: Cue[]): Required<Pick<Cue, 'startMs' | 'endMs' | 'mark'>>[] {
  const stretches: ReturnType<typeof markedStretches> = []
  cues.forEach(({ startMs, endMs, mark }, at) => {
    if (mark && mark === cues[at - 1]?.mark) stretches.at(-1)!.endMs = endMs
    else if (mark) stretches.push({ startMs, endMs, mark })
  })
  return stretches
}
