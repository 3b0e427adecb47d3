import * as fc from 'fast-check'
import { PaceMeter } from './pace'
import { runningTime } from './running-time'
import { DEFAULT_SETTINGS } from '@/lib/model'
import { parseScript } from '@/lib/script/parse'

const script = parseScript('今日上地理堂，請打開課本。'.repeat(40))

test('a steady reader’s pace is found, whatever stops, skips and repeats lie between', () => {
  const slips = fc.array(fc.constantFrom('stop', 'skip', 'repeat'), { maxLength: 4 })
  fc.assert(
    fc.property(fc.integer({ min: 120, max: 400 }), slips, (pace, between) => {
      const meter = new PaceMeter()
      let [position, at] = [0, 0]
      for (const slip of ['none', ...between]) {
        if (slip === 'stop') at += 30_000
        position += { skip: 25, repeat: -10 }[slip] ?? 0
        for (let beat = 0; beat < (slip === 'none' ? 80 : 30); beat++)
          meter.heardAt(script, ++position, (at += 60_000 / pace))
      }
      expect(meter.take(undefined)).toBeCloseTo(pace, 5)
    })
  )
})

test('a few words say nothing about the pace', () => {
  const meter = new PaceMeter()
  for (let position = 1; position < 10; position++) meter.heardAt(script, position, position * 300)
  expect(meter.take(200)).toBeNull()
})

test.each([
  [{}, {}, { ms: 120_000, basis: 'default-pace' }],
  [{ pace: { 'zh-HK': 110 } }, {}, { ms: 240_000, basis: 'own-pace' }],
  [{}, { from: 260 }, { ms: 60_000, basis: 'default-pace' }],
  [{ followMode: 'fixed', scrollCpm: 130 }, {}, { ms: 240_000, basis: 'scroll' }],
])('the running time with %j and %j', (settings: any, options, expected) => {
  expect(runningTime(script, { ...DEFAULT_SETTINGS, ...settings }, options)).toEqual(expected)
})
