import * as fc from 'fast-check'
import { clip, merge, split } from './cues'
import { formatTimecode, parseTimecode, readCueForm } from './editing'
import { toSrt, toTxt } from './export'

const cue = (startMs, endMs, text = 'words') => ({ startMs, endMs, text })

test('Split parts words whole, and Merge joins them again', () => {
  const whole = cue(0, 1500, 'good morning all')
  expect(split(whole).map(({ text }) => text)).toEqual(['good', 'morning all'])
  expect(merge(...split(whole))).toEqual(whole)
  expect(split(cue(0, 100, '好'))).toBeNull()
})

test('words that arrive after the end of the file stay in its draft', () => {
  expect(clip([cue(-500, 800, '一'), cue(900, 2100, '二'), cue(2200, 2500, '三')], 2000)).toEqual([
    cue(0, 800, '一'),
    cue(900, 2000, '二三'),
  ])
})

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
  expect(edit(1, 4)).toEqual(cue(1000, 4000, 'a'))
})

test('SRT is numbered from 1 and TXT has one cue a line, whatever a cue holds', () => {
  const cues = [cue(0, 1500, 'a\r\n\r\n1 --> 2'), cue(3_661_001, 3_662_000, '好')]
  expect(toSrt(cues)).toBe(
    '1\r\n00:00:00,000 --> 00:00:01,500\r\na\r\n1 → 2\r\n\r\n2\r\n01:01:01,001 --> 01:01:02,000\r\n好\r\n\r\n'
  )
  expect(toTxt(cues)).toBe('a 1 --> 2\n好\n')
})
