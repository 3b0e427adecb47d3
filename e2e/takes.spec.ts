import { basename } from 'node:path'
import { expect, test } from './support/app'
import { film, record } from './support/filming'

test('takes are told apart, and each leads to its subtitles', async ({ app, page }) => {
  await app.open('/camera', { scripts: [{}] })
  await film(app, '早晨各位同學今日上地理堂')
  await app.tap('Close')
  await film(app, '請打開課本第五頁')
  await app.tap('Close')
  await app.tap('Takes')
  await expect(app.button(/^Take/)).toHaveText([
    /^Take 2 · Lesson 100:0\d · Sentence 3請打開課本/,
    /^Take 1 · Lesson 100:0\d · Sentences 1–2早晨/,
  ])
  const widths = () =>
    page
      .getByTestId('thumbnail')
      .locator('video')
      .evaluateAll((all: any[]) => all.map((video) => video.readyState > 1 && video.videoWidth > 0))
  await expect.poll(widths).toEqual([true, true])

  await app.button(/^Take 2/).click()
  expect(basename(await app.download('Share SRT'))).toMatch(/ Take 2\.srt$/)
  await app.tap('Edit subtitles')
  await expect(app.button('Edit: Cue 1')).toBeVisible()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await app.tap('Go back')
  await expect(app.dialog()).toContainText('Take 2 · Lesson 1')
})

test('Discard takes the draft too, and says so when that was edited', async ({ app }) => {
  await app.open('/camera', { scripts: [{}] })
  await film(app, '早晨各位同學')
  await app.tap('Discard')
  await expect(app.text('The video and its subtitle draft are deleted')).toBeVisible()
  await app.tapInDialog('Discard')
  await expect.poll(() => app.stored('draft')).toEqual([])

  await film(app, '早晨各位同學')
  await app.tap('Edit subtitles')
  await app.tap('Edit: Cue 1')
  await app.field('Text').fill('早安')
  await app.tap('Save')
  await app.open('/takes')
  await app.button(/^Take 2/).click()
  await app.tap('Discard')
  await expect(app.text('You have edited its subtitles')).toBeVisible()
  await app.tap('Discard the video only')
  await expect(app.text('No takes yet')).toBeVisible()
  expect(await app.storedFiles('takes')).toEqual([])
  expect(await app.stored('draft')).toMatchObject([{ cues: [{ text: '早安' }] }])
})

test('a spoken Reread is shown, and the take lists the times of its fluff', async ({
  app,
  page,
}) => {
  await app.open('/camera', { scripts: [{}] })
  await record(app)
  await app.say('早晨各位同學今日上地', { msPerCharacter: 60 })
  await app.say('再嚟過', { msPerCharacter: 60 })
  await expect(page.getByTestId('command-taken')).toHaveText('Reread')
  await app.say('今日上地理堂', { msPerCharacter: 60 })
  await expect(page.getByTestId('command-taken')).toBeHidden()
  await app.tap('Finish recording')
  await expect(page.getByTestId('marked-times')).toContainText(/00:\d\d–00:\d\d/)
})

test('after a reload in mid-take the reading is at the sentence where it stopped', async ({
  app,
  page,
}) => {
  await app.open('/camera', { scripts: [{}] })
  await record(app)
  await app.say('早晨各位同學今日上地理堂請打開課本')
  await app.expectShaded('matched', '請打開課本')
  await page.reload()
  await app.expectShaded('current', '請打開課本第五頁。')
  await expect(app.button('Start over')).toBeVisible()
})
