import { drafts } from '@/stores'
import { editCues } from '@/stores/drafts'
import { pass } from '@/test/clock'
import { launch } from '@/test/launch'
import { storage } from '@/test/mocks/async-storage'
import { speech } from '@/test/mocks/expo-speech-recognition'
import { chineseText } from '@/test/random'

const texts = () => drafts.all()[0].cues.map(({ text }) => text)

async function startReading(script = {}) {
  const app = await launch({ scripts: [script] })
  await app.start()
  await pass(2000)
  return app
}

async function say(text) {
  for (let count = 1; count <= text.length; count++) {
    speech.result(text.slice(0, count))
    await pass(250, 250)
  }
}

async function saySentence(text) {
  await say(text)
  speech.result(text, true)
  await pass(1500)
}

test('a crash in a long unbroken utterance costs its last five seconds at most', async () => {
  const body = chineseText(180, { lineBreaks: false })
  const said = body.replace(/[，。]/g, '').slice(0, 150)
  await startReading({ body })
  await say(said)
  await launch()
  const kept = texts().join('')
  expect(body.startsWith(kept)).toBe(true)
  expect(kept.replace(/[，。]/g, '').length).toBeGreaterThanOrEqual(said.length - 20)
})

test("a rehearsal's cues leave out its pauses, and an edit made in one stays", async () => {
  const app = await startReading()
  await saySentence('早晨各位同學')
  app.pause()
  await pass(60_000)
  const [{ id, cues }] = drafts.all()
  editCues(id, [{ ...cues[0], text: '各位早晨', edited: true }], '')
  await app.start()
  await pass(2000)
  await saySentence('今日上地理堂')
  expect(texts()).toEqual(['各位早晨', '今日上地理堂！'])
  expect(drafts.all()[0].cues[1].startMs - cues[0].startMs).toBeCloseTo(5000, -2)
})

test('a sentence read again after Reread marks the first attempt', async () => {
  const app = await startReading()
  await saySentence('早晨各位同學')
  await saySentence('今日上地')
  app.reread()
  await pass(2000)
  await saySentence('今日上地理堂')
  expect(drafts.all()[0].cues.map(({ mark }) => mark)).toEqual([undefined, 'repeat', undefined])
})

test('the bytes written grow in step with the length of a reading', async () => {
  const body = chineseText(18 * 240, { lineBreaks: false })
  await startReading({ body })
  const writes = jest.spyOn(storage.values, 'set')
  const sentences = body.replace(/，/g, '').split('。')
  const bytesFor = async (count) => {
    writes.mockClear()
    for (const sentence of sentences.splice(0, count)) {
      await pass(4500, 1500)
      speech.result(sentence, true)
    }
    return writes.mock.calls.reduce((sum, [, value]) => sum + value.length, 0)
  }
  const [first, , last] = [await bytesFor(80), await bytesFor(80), await bytesFor(79)]
  writes.mockRestore()
  expect(texts().join('')).toBe(body.slice(0, -18))
  expect(last).toBeLessThan(1.2 * first)
})
