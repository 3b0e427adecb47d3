import { sample } from 'fast-check'
import { createStandIn } from './stand-in'
import { normalize } from '@/lib/script/tokens'
import { pass } from '@/test/clock'
import { speeches, STREAMS, textOf } from '@/test/mocks/speech-streams'

test('it replays its steps, and goes on after a stop from where it was', async () => {
  const events: string[] = []
  const recognizer = createStandIn(
    [
      { afterMs: 100, text: '早晨' },
      { afterMs: 100, text: '早晨各位', isFinal: true },
    ],
    (event: any) => events.push(`${event.type} ${event.text}`)
  )
  await recognizer.start('zh-HK', [])
  await pass(150)
  await recognizer.stop()
  await pass(1000)
  expect(events).toEqual(['partial 早晨', 'final 早晨'])
  await recognizer.start('zh-HK', [])
  await pass(100)
  expect(events.slice(2)).toEqual(['final 各位'])
})

test.each(['unavailable', 'busy', 'denied'] as const)('%s ends the listening', async (code) => {
  const listener = jest.fn()
  const steps = [
    { afterMs: 100, error: code },
    { afterMs: 100, text: '早晨' },
  ]
  await createStandIn(steps, listener).start('zh-HK', [])
  await pass(1000)
  expect(listener.mock.calls).toEqual([[{ type: 'error', code }]])
})

test.each(Object.entries(STREAMS))('it replays the stream of %s', async (_, streamOf) => {
  for (const speech of sample(speeches, { seed: 1, numRuns: 5 })) {
    const texts = new Map()
    const steps = [{ afterMs: 0, level: -20 }, ...streamOf(speech)]
    await createStandIn(steps, (event: any) => texts.set(event.id, event.text ?? event.db)).start(
      'zh-HK',
      []
    )
    jest.runAllTimers()
    const [level, ...said] = texts.values()
    expect([level, normalize(said.join(''))]).toEqual([
      -20,
      normalize(textOf(speech, speech.phrases)),
    ])
  }
})
