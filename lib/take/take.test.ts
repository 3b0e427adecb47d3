import * as fc from 'fast-check'
import { advance, IDLE, type TakeEvent } from './machine'
import { SoundWatch } from './sound-watch'
import { videoZero } from './video-zero'

const ORDER = ['idle', 'countdown', 'preparing', 'recording', 'stopping', 'saving']
const event = fc.oneof(
  fc.record({ type: fc.constantFrom('record', 'counted', 'prepared', 'camera-answered') }),
  fc.record({ type: fc.constant('stop'), reason: fc.constantFrom('finished', 'interrupted') })
) as fc.Arbitrary<TakeEvent>

test('a take only moves forward, and once filming has begun it ends only by being saved', () => {
  fc.assert(
    fc.property(fc.array(event, { maxLength: 30 }), (events) => {
      let state = IDLE
      for (const next of events) {
        const before = ORDER.indexOf(state.phase)
        state = advance(state, next, 0)
        const isCalledOff = state === IDLE && before < ORDER.indexOf('recording')
        expect(isCalledOff || ORDER.indexOf(state.phase) >= before).toBe(true)
      }
    })
  )
})

describe('videoZero', () => {
  const times = { calledAt: 1000, firstFrameAt: null, firstBytesAt: 2100, endedAt: 9200 }

  test.each([
    ['a finished take', times, 8000, true, 1200],
    ['an interrupted take', times, 8000, false, 1200],
    ['a file that runs just past the stop', times, 8300, true, 1000],
    ['an interruption heard of late', { ...times, endedAt: 60_000 }, 8000, false, 2100],
    ['an unchecked file', times, null, true, 2100],
    ['a first frame that was reported', { ...times, firstFrameAt: 1040 }, 3000, false, 1040],
  ])('%s', (_, given, durationMs, isClean, zero) => {
    expect(videoZero(given, durationMs, isClean)).toBe(zero)
  })
})

describe('SoundWatch', () => {
  function watch(...stretches: [db: number, seconds: number][]) {
    const sound = new SoundWatch()
    let at = 0
    for (const [db, seconds] of stretches)
      for (const end = at + seconds * 1000; at < end; at += 100) sound.level(db, at, true)
    return sound
  }

  test('rests shorter than three seconds are never a loss', () => {
    const rest = fc.tuple(fc.integer({ min: -100, max: -40 }), fc.integer({ min: 0, max: 2 }))
    fc.assert(
      fc.property(fc.array(rest), (rests) => {
        const sound = watch(...rests.flatMap((quiet): any => [[-20, 1], quiet]))
        expect(sound.lostAtMs(0)).toBeNull()
      })
    )
  })

  test('a long gap marks the take although the sound came back', () => {
    const sound = watch([-20, 2], [-100, 20], [-20, 2])
    expect([sound.lostAt, sound.lostAtMs(500)]).toEqual([null, 1500])
  })

  test('a microphone that went stays gone, whatever another one measures', () => {
    const sound = watch([-20, 2])
    sound.disconnected(2000)
    sound.level(-20, 2100, true)
    expect(sound.lostAt).toBe(2000)
  })
})
