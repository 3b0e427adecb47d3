import { readFileSync } from 'node:fs'
import { expect, test } from './support/app'

test('the countdown, text width and spoken commands are kept, and the log is shared', async ({
  app,
  page,
}) => {
  await app.open('/settings', { scripts: [{}] })
  await page.getByRole('radio', { name: '10 s' }).click()
  await page.getByRole('switch', { name: 'Spoken commands' }).click()
  await app.tap('Decrease text width')
  await expect(page.getByRole('slider', { name: 'Text width' })).toBeVisible()
  expect(await app.stored('settings')).toMatchObject([
    { countdownSeconds: 10, spokenCommands: false, textWidth: 0.95 },
  ])

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('No room', 'QuotaExceededError')
    }
  })
  await app.tap('Decrease text width')
  const log = readFileSync(await app.download('Share device log'), 'utf8')
  expect(log).toContain('write settings: ERROR QuotaExceededError')
})

test('the speed slider goes by the script’s writing, not by the language', async ({ app }) => {
  await app.open('/settings', { scripts: [{ body: 'Good morning, and thank you for coming.' }] })
  await expect(app.text('800 characters a minute')).toBeVisible()
  await app.open('/settings', { scripts: [{}], settings: { locale: 'en-US' } })
  await expect(app.text('220 characters a minute')).toBeVisible()
})

test.describe('on a device set to Taiwan', () => {
  test.use({ locale: 'zh-TW' })

  test('the interface follows the device until another language is chosen', async ({
    app,
    page,
  }) => {
    await app.open('/', { scripts: [{}] })
    await expect(app.button('更多操作：Lesson 1')).toBeVisible()
    await expect(app.text(/43 字 · 2027年1月/)).toBeVisible()
    await expect(page.locator('html')).toHaveAttribute('lang', 'zh-TW')
    await app.tab('設定')
    await expect(app.button(/^麥克風/)).toBeVisible()
    await page.getByRole('radio', { name: '繁體中文（香港）' }).click()
    await expect(app.button(/^咪高風/)).toBeVisible()
    await page.getByRole('radio', { name: 'English' }).click()
    await page.reload()
    await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible()
    await expect(page.locator('html')).toHaveAttribute('lang', 'en')
  })
})
