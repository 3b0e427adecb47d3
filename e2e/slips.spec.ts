import { expect, test } from './support/app'

const CUES = [0, 1, 2, 3, 4, 5].map((at) => ({
  startMs: at * 2000,
  endMs: at * 2000 + 1500,
  text: `第${at}句`,
}))

/** Two taps on one spot, whatever is there by the second. */
async function doubleTap(target) {
  await target.hover()
  await target.page().mouse.dblclick(...(await middleOf(target)), { delay: 40 })
}

async function middleOf(target) {
  const { x, y, width, height } = await target.boundingBox()
  return [x + width / 2, y + height / 2]
}

test('a double tap merges once, and does not reach the cues under a sheet', async ({
  app,
  page,
}) => {
  await app.open('/draft/draft0', { drafts: [{ cues: CUES }] })
  await doubleTap(app.button(/^Merge.*: Cue 1$/))
  await expect(page.getByTestId('cue').first()).toContainText('第1句')
  await expect(page.getByTestId('cue').first()).not.toContainText('第2句')

  await doubleTap(app.button('Edit: Cue 1'))
  await app.field('Text').fill('改過')
  await app.button('Save').hover()
  const [x, y] = await middleOf(app.button('Save'))
  await page.evaluate(() =>
    addEventListener(
      'mousedown',
      ({ target }: any) => {
        if (!target.closest('[role=dialog]') && target.textContent)
          throw new Error('The second tap fell through')
      },
      true
    )
  )
  await page.mouse.dblclick(x, y, { delay: 40 })
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await expect(page.getByTestId('cue').first()).toContainText('改過')
})

test('a double tap on the Save of Save as new leaves the current script as it is', async ({
  app,
}) => {
  await app.open('/editor?id=script0', { scripts: [{}] })
  await doubleTap(app.button('Save as new'))
  await expect(app.field('Title of the copy')).toBeFocused()
  await app.button('Save').last().hover()
  const [x, y] = await middleOf(app.button('Save').last())
  await app.page.mouse.dblclick(x - 60, y, { delay: 40 })
  await expect.poll(() => app.stored('script')).toHaveLength(2)
  await expect(app.button('Set as current')).toBeEnabled()
  expect(await app.stored('settings')).toMatchObject([{ currentScriptId: 'script0' }])
})

test('a stepper takes quick taps, and a switch takes a double tap as one', async ({
  app,
  page,
}) => {
  await app.open('/settings')
  await doubleTap(app.button('Increase font size'))
  await expect(app.text('40 pt')).toBeVisible()
  await doubleTap(page.getByRole('switch', { name: 'Mirror' }))
  await expect(page.getByRole('switch', { name: 'Mirror' })).toBeChecked()
})

test('a sheet drops its error when the field is fixed, and asks before dropping text', async ({
  app,
  page,
}) => {
  await app.open('/terms')
  await app.tap('Add word')
  await app.tap('Save')
  await expect(app.text('This cannot be empty.')).toBeVisible()
  await app.field('Word').fill('奶茶')
  await expect(app.text('This cannot be empty.')).toHaveCount(0)
  await page.mouse.click(20, 20)
  await app.tap('Keep editing')
  await expect(app.field('Word')).toHaveValue('奶茶')
  await page.keyboard.press('Escape')
  await app.tap('Discard')
  await expect(page.getByRole('dialog')).toHaveCount(0)
  expect(await app.stored('term')).toEqual([])
})

test('Start, Pause and Resume stay on one spot, clear of the tab bar', async ({ app, page }) => {
  await app.open('/prompter', { scripts: [{}] })
  const place = await app.button('Start').boundingBox()
  await app.startReading()
  await expect(page.getByRole('tab')).toHaveCount(0)
  expect(await app.button('Pause').boundingBox()).toEqual(place)
  await doubleTap(app.button('Pause'))
  await expect(page.getByRole('tab')).toHaveCount(5)
  expect(await app.button('Resume').boundingBox()).toEqual(place)
})

test('a long correction shows its intended text', async ({ app }) => {
  await app.open('/terms', { terms: [{ heard: '聽'.repeat(60), text: `${'想'.repeat(59)}尾` }] })
  await app.page.getByRole('radio', { name: 'Corrections' }).click()
  const hidden = await app.text('尾').evaluate((text) => text.scrollHeight - text.clientHeight)
  expect(hidden).toBe(0)
})

test('on the Prompter a toast keeps off the clock and the line to read', async ({ app, page }) => {
  await app.open('/prompter', { scripts: [{ body: 'Good morning, and thank you for coming.' }] })
  const toast = page.getByRole('alert')
  await expect(toast).toContainText('English')
  const { y } = (await toast.boundingBox())!
  for (const above of [page.getByTestId('elapsed'), page.getByTestId('shade-current').first()]) {
    const box = (await above.boundingBox())!
    expect(box.y + box.height).toBeLessThan(y)
  }
})
