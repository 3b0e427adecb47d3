import { expect, test } from './support/app'

// A browser has no on-screen keyboard, so the window shrinks to the room that one would leave.
const ROOM = { 'a small phone': [320, 308], 'a phone on its side': [844, 190] }
const DATA = { scripts: [{}], drafts: [{ cues: [{ startMs: 0, endMs: 900, text: '早晨' }] }] }

function isUncovered(target) {
  const { x, y, width, height } = target.getBoundingClientRect()
  const line = Math.max(y, 0) + Math.min(height, 44) / 2
  return target.contains(document.elementFromPoint(x + width / 2, line))
}

for (const [phone, [width, height]] of Object.entries(ROOM)) {
  test(`every field and its Save can be reached above the keyboard of ${phone}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height })
    async function reach(fields, save?) {
      await expect(fields.first()).toBeVisible()
      for (const target of [...(await fields.all()), ...(save ? [save] : [])]) {
        await target.evaluate((node) => node.scrollIntoView())
        await expect.poll(() => target.evaluate(isUncovered)).toBe(true)
      }
    }
    const reachInSheet = () =>
      reach(app.dialog().getByRole('textbox'), app.dialog().getByRole('button', { name: 'Save' }))

    await app.open('/', DATA)
    await reach(app.field('Search scripts'))
    await app.open('/editor?id=script0')
    await reach(app.field('Title').or(app.field('Script')), app.button('Save'))
    await app.tap('Save as new')
    await reachInSheet()
    await app.open('/draft/draft0')
    await app.tap('Edit: Cue 1')
    await reachInSheet()
    await app.open('/terms')
    await page.getByRole('radio', { name: 'Corrections' }).click()
    await app.tap('Add correction')
    await reachInSheet()
  })
}

test('the Tab key reaches nothing on a tab that was left', async ({ app, page }) => {
  await app.open('/', DATA)
  for (const name of ['Terms', 'Settings', 'Subtitles']) await app.tab(name)
  const reached = new Set()
  for (let presses = 0; presses < 12; presses++) {
    await page.keyboard.press('Tab')
    reached.add(
      await page.evaluate(() =>
        document.activeElement!.closest('[aria-hidden=true]') ? 'hidden' : 'shown'
      )
    )
  }
  expect([...reached]).toEqual(['shown'])
})
