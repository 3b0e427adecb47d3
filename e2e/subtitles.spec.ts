import { readFileSync } from 'node:fs'
import { cuesIn } from '../test/ffmpeg'
import { expect, test } from './support/app'

const cues = [
  { startMs: 500, endMs: 2500, text: '早晨，各位同學' },
  { startMs: 3000, endMs: 5000, text: 'Open your books' },
]

test('check 10: a cue that runs into the next cannot be saved', async ({ app }) => {
  await app.open('/subtitles', { drafts: [{ cues }] })
  await app.button(/^Lesson 1.*2 cues/).click()
  await app.tap('Edit: Cue 1')
  await app.field('End').fill('00:00:03,500')
  await app.tap('Save')
  await expect(app.text('This overlaps the next cue.')).toBeVisible()
  expect(await app.stored('draft')).toMatchObject([{ cues }])
  await app.field('End').fill('００：００：０２．９')
  await app.tap('Save')
  await expect(app.text('00:00:00,500 → 00:00:02,900')).toBeVisible()
})

test('ffmpeg reads back the cues after a split, a merge, an edit and a shift', async ({ app }) => {
  await app.open('/draft/draft0', { drafts: [{ cues }] })
  await app.tap('Split: Cue 1')
  await app.tap('Merge with next: Cue 2')
  await app.tap('Edit: Cue 1')
  await app.field('Text').fill('早晨\n\n2\n00:00:09,000 --> 00:00:10,000\n<b>好')
  await app.tap('Save')
  await app.tap('Shift times')
  await app.field('Seconds to add to every time').fill('-0.25')
  await app.tap('Save')
  expect(cuesIn(await app.download('Export SRT'))).toEqual([
    { startMs: 250, endMs: 917, text: '早晨\n2\n00:00:09,000 → 00:00:10,000\n＜b＞好' },
    { startMs: 917, endMs: 4750, text: '各位同學 Open your books' },
  ])
  expect(readFileSync(await app.download('Export TXT'), 'utf8').split('\n')).toHaveLength(3)
})
