import { Platform } from 'react-native'
import { drafts, useStudio } from '@/stores'
import { pass } from '@/test/clock'
import { launch, live } from '@/test/launch'
import { speech } from '@/test/mocks/expo-speech-recognition'
import { permissions } from '@/test/mocks/permissions'
import { setAppState } from '@/test/mocks/system'
import { chineseText } from '@/test/random'

const MINUTE = 60_000
const SHAPES = Platform.OS === 'ios' ? ['growing', 'afresh'] : ['segments']

const wordsOf = (text) => text.replace(/[，。\s]/g, '')

async function startReading(script = {}) {
  const app = await launch({ scripts: [script] })
  await app.start()
  await pass(100)
  return app
}

test.each(SHAPES)('an hour of %s results loses and repeats no word', async (shape) => {
  const body = chineseText(14_000)
  const app = await startReading({ body })
  const modes = new Set()
  const unsubscribe = useStudio.subscribe(({ reading }) => modes.add(reading.mode))

  const sentences = body.split('。').map(wordsOf)
  const startedAt = performance.now()
  const elapsed = () => performance.now() - startedAt
  let [said, transcript, run, limits, silences] = ['', '', 0, 0, 0]

  async function say(words) {
    if (elapsed() >= (limits + 1) * MINUTE) {
      limits++
      if (Platform.OS === 'ios') speech.fail('audio-capture')
      else speech.end()
    }
    while (speech.phase !== 'listening' && !modes.has('fixed')) await pass(50)
    if (run !== speech.starts.length) [run, transcript] = [speech.starts.length, '']
    said += words
    speech.result((transcript += words))
    if (shape === 'growing') speech.finalAtStop = transcript
    await pass(500, 250)
  }

  while (elapsed() < 60 * MINUTE) {
    for (const words of sentences.shift()!.match(/../g)!) await say(words)
    if (shape === 'segments') speech.result(transcript, true)
    if (shape !== 'growing') transcript = ''
    await pass(1000, 250)
    if (silences < 40 && elapsed() > (silences + 1) * 85_000) {
      silences++
      await pass(6000, 250)
      if (silences % 2) speech.fail('no-speech')
      await pass(silences * 500, 250)
    }
  }
  const { cursor } = live().reading
  app.finish()
  await pass(500)

  unsubscribe()
  await drafts.load()
  const [{ cues }] = drafts.all()
  expect(wordsOf(cues.map(({ text }) => text).join(''))).toBe(said)
  expect(wordsOf(body.slice(0, cursor))).toBe(said)
  expect(limits).toBeGreaterThanOrEqual(59)
  expect([silences, [...modes], app.toasts, speech.overlaps]).toEqual([40, ['voice'], [], 0])
})

test('offline, it scrolls on from the same place, and one tap tries voice again', async () => {
  const app = await startReading()
  speech.result('早晨各位')
  speech.refuse = () => 'network'
  speech.fail('network')
  await pass(1650)
  expect(app.toasts).toEqual(['Voice follow unavailable — using fixed scroll'])
  expect(live().reading).toMatchObject({ mode: 'fixed', state: 'running', cursor: 4 })
  await pass(1000)
  expect(live().reading.cursor).toBe(7)

  speech.refuse = () => null
  app.tryVoiceAgain()
  await pass(2500)
  expect([live().reading.mode, speech.phase]).toEqual(['voice', 'listening'])
})

test('a withdrawn permission gives fixed scroll until it is granted again', async () => {
  await startReading()
  permissions.status.microphone = 'denied'
  speech.fail('not-allowed')
  await pass(100)
  expect(live().reading).toMatchObject({ mode: 'fixed', obstacle: 'denied' })
  setAppState('background')
  permissions.status.microphone = 'granted'
  setAppState('active')
  await pass(100)
  expect(live().reading).toMatchObject({ mode: 'voice', state: 'paused' })
})
