import { LESSON } from '../test/records'
import { expect, test } from './support/app'

function refuseWrites(page, isRefused) {
  return page.evaluate((refuse) => {
    const kept = ((window as any).setItem ??= Storage.prototype.setItem)
    Storage.prototype.setItem = function (...args) {
      if (refuse) throw new DOMException('Full', 'QuotaExceededError')
      kept.apply(this, args)
    }
  }, isRefused)
}

test('unsaved text survives a reload and the browser’s Back, until it is discarded', async ({
  app,
  page,
}) => {
  await app.open('/', { scripts: [{}] })
  await app.button(/^Lesson 1/).click()
  await app.field('Script').fill('改到一半')
  await page.goBack()
  await app.button(/^Lesson 1 .*Unsaved/).click()
  await expect(app.field('Script')).toHaveValue('改到一半')
  await app.field('Script').fill('改到七成')
  await page.reload()
  await expect(app.field('Script')).toHaveValue('改到七成')
  expect(await app.stored('script')).toMatchObject([{ body: LESSON }])

  await app.tap('Discard')
  await app.tapInDialog('Discard')
  await expect(app.field('Script')).toHaveValue(LESSON)
  expect(await app.stored('unsaved-script')).toEqual([])
})

test('a new script survives a killed app, and is titled by its first line', async ({ app }) => {
  await app.open('/editor')
  await app.field('Script').fill('# 港式奶茶\n大家好。')
  await expect(app.field('Title')).toHaveValue('港式奶茶')
  // A kill gives no warning, so the text must be stored while the Editor is still open.
  await expect.poll(() => app.stored('unsaved-script')).toHaveLength(1)
  await app.open('/')
  await app.tap('Keep editing')
  await app.tap('Save')
  await expect(app.text('Edit script')).toBeVisible()
  expect(await app.stored('script')).toMatchObject([
    { title: '港式奶茶', body: '# 港式奶茶\n大家好。' },
  ])
  await expect.poll(() => app.stored('unsaved-script')).toEqual([])
})

test('Back right after Open prompter stays in the app', async ({ app, page }) => {
  await app.open('/', { scripts: [{}] })
  await app.button(/^Lesson 1/).click()
  await app.field('Script').fill('新內容。')
  await app.tap('Open prompter')
  await expect(app.button('Start')).toBeVisible()
  await expect(app.text(/^Saved$/)).toHaveCount(0)
  await page.goBack()
  await expect(app.field('Search scripts')).toBeVisible()
})

test('text that is discarded after a failed save never reaches the script', async ({
  app,
  page,
}) => {
  await app.open('/', { scripts: [{}] })
  await app.button(/^Lesson 1/).click()
  await refuseWrites(page, true)
  await app.field('Script').fill('唔要嘅字')
  await app.tap('Save')
  await expect(app.text('Could not save to this device')).toBeVisible()
  await app.tap('Go back')
  await app.tapInDialog('Discard')
  await expect(app.button(/^Lesson 1/)).toContainText('早晨各位同學')
  await expect(app.text('Could not save to this device')).toHaveCount(0)
  await refuseWrites(page, false)
  await app.setVisible(true)
  await page.reload()
  await expect(app.button(/^Lesson 1/)).not.toContainText('Unsaved')
  expect(await app.stored('script')).toMatchObject([{ body: LESSON }])
})

test('Open prompter does not make a failed save look saved', async ({ app, page }) => {
  await app.open('/editor?id=script0', { scripts: [{}] })
  await refuseWrites(page, true)
  await app.field('Script').fill('新內容。')
  await app.tap('Open prompter')
  await expect(app.dialog()).toContainText('The script is not saved')
  await app.download('Export .txt')
  await app.tap('Open anyway')
  await app.tab('Library')
  await expect(app.button(/^Lesson 1/)).toContainText('Unsaved')
  await refuseWrites(page, false)
  await app.setVisible(true)
  await expect.poll(() => app.stored('script')).toMatchObject([{ body: '新內容。' }])
  await expect(app.button(/^Lesson 1/)).not.toContainText('Unsaved')
})

test('at the limit the caret stays, so Backspace deletes the character before it', async ({
  app,
  page,
}) => {
  const rest = '字\n'.repeat(14_998)
  await app.open('/editor?id=script0', { scripts: [{ body: `ABxx${rest}` }] })
  await app.field('Script').focus()
  await app.field('Script').evaluate((input: any) => input.setSelectionRange(2, 2))
  await page.keyboard.type('xy')
  await expect(app.text('was cut to fit')).toBeVisible()
  await page.keyboard.press('Backspace')
  await page.keyboard.type('C')
  expect(await app.field('Script').inputValue()).toBe(`ACxx${rest}`)
})

test('a search does not hide a new script', async ({ app }) => {
  await app.open('/', { scripts: [{}] })
  await app.field('Search scripts').fill('lesson')
  await app.tap('New')
  await app.field('Script').fill('Tea')
  await app.tap('Save')
  await app.tap('Go back')
  await expect(app.button(/^Tea/)).toBeVisible()
  await expect(app.field('Search scripts')).toHaveValue('')
})

test('the Editor says how long the script runs, and by what pace', async ({ app }) => {
  const scripts = [{ body: `[微笑]${'字'.repeat(330)}` }, { body: 'One two three. '.repeat(49) }]
  await app.open('/editor?id=script0', { scripts })
  await expect(app.text('About 01:30 at 220 characters a minute')).toBeVisible()
  await app.field('Script').fill(scripts[1].body)
  await expect(app.text('About 01:00 at 147 words a minute')).toBeVisible()
  await app.open('/editor', { settings: { pace: { 'zh-HK': 330 } } })
  await app.field('Script').fill(scripts[0].body)
  await expect(app.text('About 01:00 at your pace')).toBeVisible()
})

test('opened at a sentence, the Editor has the caret there and in view', async ({ app, page }) => {
  const before = '前面一句。\n'.repeat(300)
  const body = `${before}就係呢句。\n${'後面一句。\n'.repeat(300)}`
  await app.open(`/editor?id=script0&at=${before.length}`, { scripts: [{ body }] })
  const field = app.field('Script')
  await expect(field).toBeFocused()
  const { top, height } = await field.evaluate((input) => ({
    top: input.scrollHeight / 2 - input.scrollTop,
    height: input.clientHeight,
  }))
  expect(top).toBeGreaterThan(0)
  expect(top).toBeLessThan(height)
  await page.keyboard.type('OK')
  await expect(field).toHaveValue(body.replace('就係', 'OK就係'))
})
