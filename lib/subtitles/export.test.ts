import { toSrt, toTxt } from './export'

const cue = (startMs, endMs, text) => ({ startMs, endMs, text })

test('SRT is numbered from 1 and TXT has one cue a line, whatever a cue holds', () => {
  const cues = [cue(0, 1500, 'a\r\n\r\n1 --> 2'), cue(3_661_001, 3_662_000, '好')]
  expect(toSrt(cues)).toBe(
    '1\r\n00:00:00,000 --> 00:00:01,500\r\na\r\n1 → 2\r\n\r\n2\r\n01:01:01,001 --> 01:01:02,000\r\n好\r\n\r\n'
  )
  expect(toTxt(cues)).toBe('a 1 --> 2\n好\n')
})
