import * as fc from 'fast-check'
import { formatTimecode, markedStretches, parseTimecode, readCueForm, shiftAll } from './editing'

const cue = (startMs, endMs, more = {}) => ({ startMs, endMs, text: '早晨', ...more })
const FORM = { start: '00:00:01,000', end: '00:00:02,000', text: '早晨' }

test('timecodes read back, with a full stop or full-width digits too', () => {
  fc.assert(fc.property(fc.nat(99 * 3_600_000), (ms) => parseTimecode(formatTimecode(ms)) === ms))
  expect(['００：０１：０２．５', '00:61:00,000', '12'].map(parseTimecode)).toEqual([
    62_500,
    null,
    null,
  ])
})

test('an edit must start before it ends and overlap neither neighbour', () => {
  const cues = [cue(0, 1000), cue(2000, 3000), cue(4000, 5000)]
  const edit = (start, end) =>
    readCueForm(cues, 1, { start: `00:00:0${start}`, end: `00:00:0${end}`, text: 'a' })
  expect([edit(3, 3), edit(0, 3), edit(2, 5)].map(({ reason }) => reason)).toEqual([
    'notBeforeEnd',
    'overlapsPrevious',
    'overlapsNext',
  ])
  expect(edit(1, 4)).toMatchObject({ startMs: 1000, endMs: 4000, text: 'a' })
})

test('an edit keeps what was heard and the mark, and only new text counts as the user’s', () => {
  const cues = [cue(1000, 2000, { heard: '早神', mark: 'repeat' })]
  const edit = (changes) => readCueForm(cues, 0, { ...FORM, ...changes })
  expect(edit({ text: ' 早晨\n' })).toBe(cues[0])
  expect(edit({ end: '00:00:03' })).toEqual({ ...cues[0], endMs: 3000 })
  expect(edit({ text: '早安' })).toEqual({ ...cues[0], text: '早安', edited: true })
  expect(edit({ text: '𨋢'.repeat(1000) })).toMatchObject({ edited: true })
  expect(edit({ text: '早'.repeat(1001) })).toEqual({ field: 'text', reason: 'tooLong' })
})

test('a shift reports exactly what it takes from the first cue, and takes from no other', () => {
  const lengths = fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 1 })
  const shifts = fc.integer({ min: -5000, max: 5000 })
  fc.assert(
    fc.property(fc.nat(2000), lengths, shifts, (from, durations, byMs) => {
      const cues = durations.map((ms, at) => cue(from + at * 3000, from + at * 3000 + ms))
      const shifted = shiftAll(cues, byMs)
      if (!shifted) return expect(cues[0].endMs + byMs).toBeLessThanOrEqual(0)
      expect(shifted.cues[0].startMs).toBe(Math.max(0, from + byMs))
      expect(shifted.cues.map(({ endMs }) => endMs - byMs)).toEqual(cues.map(({ endMs }) => endMs))
      expect(shifted.cues.map(({ startMs, endMs }) => endMs - startMs)).toEqual([
        durations[0] - shifted.lostMs,
        ...durations.slice(1),
      ])
    })
  )
})

test('neighbouring cues with the same mark are listed as one stretch', () => {
  const marks = ['repeat', 'repeat', 'command', undefined, 'repeat']
  expect(markedStretches(marks.map((mark, at) => cue(at * 10, at * 10 + 5, { mark })))).toEqual([
    { startMs: 0, endMs: 15, mark: 'repeat' },
    { startMs: 20, endMs: 25, mark: 'command' },
    { startMs: 40, endMs: 45, mark: 'repeat' },
  ])
})
