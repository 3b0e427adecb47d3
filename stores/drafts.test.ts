import { pass } from '@/test/clock'
import { launch } from '@/test/launch'
import { storage } from '@/test/mocks/async-storage'

const cue = (text) => ({ startMs: 0, endMs: 1000, text })

test('edits within one frame show at once, and the last is stored', async () => {
  const app = await launch({ drafts: [{ cues: [cue('早晨')] }] })
  app.replaceCues('draft0', 0, 1, [cue('午安')])
  app.replaceCues('draft0', 0, 1, [cue('晚安')])
  expect(app.drafts.find('draft0').cues).toEqual([cue('晚安')])
  await pass(100)
  expect(storage.all('draft')).toMatchObject([{ cues: [cue('晚安')] }])
})

test('a draft deleted just after an edit stays deleted', async () => {
  const app = await launch({ drafts: [{ cues: [cue('早晨')] }] })
  app.replaceCues('draft0', 0, 1, [cue('午安')])
  await app.drafts.remove('draft0')
  await pass(100)
  expect(storage.all('draft')).toEqual([])
})
