import { clip, merge, split } from './cues'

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
