import { readFileSync } from 'node:fs'
import { basename } from 'node:path'
import { LESSON } from '../test/records'
import { expect, test } from './support/app'

const THREE = [
  {},
  { title: 'Baking', body: 'Fold in the ＢＵＴＴＥＲ (a.*) gently.' },
  { title: '../a/b: "c"?', body: '行山要帶水 🏔️' },
]

test('check 2: a paste of 31,000 characters is cut to 30,000, with a notice', async ({ app }) => {
  await app.open('/editor')
  await app.field('Script').fill('𨋢字'.repeat(15_500))
  await expect(app.text('30,000 / 30,000')).toBeVisible()
  await expect(app.text('was cut to fit')).toBeVisible()
  expect(await app.field('Script').inputValue()).toBe('𨋢字'.repeat(15_000))
})

test('a 5 MB paste is cut out of the pasted text, not out of the script', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await app.open('/editor?id=script0', { scripts: [{ body: '開頭舊結尾' }] })
  const field = app.field('Script')
  await field.focus()
  await field.evaluate((input: HTMLTextAreaElement) => input.setSelectionRange(2, 3))
  await page.evaluate(() => navigator.clipboard.writeText('word '.repeat(1_000_000)))
  await page.keyboard.press('Control+V')
  await expect(app.text('30,000 / 30,000')).toBeVisible()
  await expect(app.text('was cut to fit')).toBeVisible()
  const kept = 'word '.repeat(5_999)
  expect(await field.inputValue()).toBe(`開頭${kept}w結尾`)
  await page.keyboard.press('Backspace')
  await expect(app.text('29,999 / 30,000')).toBeVisible()
  expect(await field.inputValue()).toBe(`開頭${kept}結尾`)
})

test('check 3: Save as new leaves the original unchanged', async ({ app, page }) => {
  await app.open('/', { scripts: [{}] })
  await app.button(/^Lesson 1/).click()
  await app.field('Script').fill('新版本。')
  await app.tap('Save as new')
  await expect(app.field('Title of the copy')).toHaveValue('Lesson 1 copy')
  await app.field('Title of the copy').fill('Lesson 1 v2')
  await app.tapInDialog('Save')
  await app.tap('Go back')
  await expect(app.button(/^Lesson 1/)).toHaveCount(2)
  await page.reload()
  const bodies = Object.fromEntries(
    (await app.stored('script')).map(({ title, body }) => [title, body])
  )
  expect(bodies).toEqual({ 'Lesson 1': LESSON, 'Lesson 1 v2': '新版本。' })
})

test('check 4: search finds a word in one body, as plain text', async ({ app }) => {
  await app.open('/', { scripts: THREE })
  await expect(app.button(/More actions/)).toHaveCount(3)
  for (const query of ['butter', '(a.*)']) {
    await app.field('Search scripts').fill(query)
    await expect(app.button(/More actions/)).toHaveCount(1)
    await expect(app.button(/^Baking/)).toBeVisible()
  }
})

test('results that shrink and grow show the scripts found and no others', async ({ app }) => {
  await app.open('/', { scripts: THREE })
  const titles = () =>
    app
      .button(/^More actions/)
      .evaluateAll((buttons) =>
        buttons.map((button) => button.ariaLabel!.replace('More actions: ', '')).sort()
      )
  const steps: [string, string[]][] = [
    ['haang', []],
    ['行山', [THREE[2].title!]],
    ['ing', ['Baking']],
    ['', [THREE[2].title!, 'Baking', 'Lesson 1']],
    ['lesson', ['Lesson 1']],
  ]
  for (const [query, found] of steps) {
    await app.field('Search scripts').fill(query)
    await expect.poll(titles).toEqual(found)
    await expect(app.text('No scripts match')).toHaveCount(found.length ? 0 : 1)
  }
  await app.button(/^Lesson 1/).click()
  await expect(app.field('Script')).toHaveValue(LESSON)
})

test('results longer than the screen are all there after a search with none', async ({
  app,
  page,
}) => {
  const scripts = Array.from({ length: 60 }, (_, at) => ({
    title: `${at % 2 ? 'Odd' : 'Even'} ${at}`,
  }))
  // Chromium can withhold idle callbacks after a scroll.
  await page.addInitScript(() => (window.requestIdleCallback = () => 1))
  await app.open('/', { scripts })
  const rows = app.button(/^More actions/)
  await app.field('Search scripts').fill('neither')
  await expect(rows).toHaveCount(0)
  await expect(app.text('No scripts match')).toBeInViewport()
  await app.field('Search scripts').fill('odd')
  await app.field('Search scripts').hover()
  const seen = new Set()
  await expect(async () => {
    for (const label of await rows.evaluateAll((all) => all.map((row) => row.ariaLabel)))
      seen.add(label)
    await page.mouse.wheel(0, 300)
    expect(seen.size).toBeGreaterThanOrEqual(30)
  }).toPass({ intervals: [100] })
  expect(seen).toEqual(
    new Set(scripts.filter((_, at) => at % 2).map(({ title }) => `More actions: ${title}`))
  )
})

test('the editor refuses a blank title and asks before dropping changes', async ({ app }) => {
  await app.open('/', { scripts: [{}] })
  await app.tap('New')
  await app.field('Script').fill('草稿')
  await app.field('Title').fill(' ')
  await app.tap('Save')
  await expect(app.text('Give the script a title.')).toBeVisible()
  await app.tap('Go back')
  await app.tap('Keep editing')
  await expect(app.field('Script')).toHaveValue('草稿')
  await app.tap('Go back')
  await app.tap('Discard')
  await expect(app.button(/More actions/)).toHaveCount(1)
})

test('a long press renames, exports and deletes', async ({ app }) => {
  await app.open('/', { scripts: THREE })
  await app.button(/^Baking/).click({ delay: 900 })
  await app.tap('Rename')
  await app.field('Title').fill('Bread')
  await app.tap('Save')
  await app.tap('More actions: ../a/b: "c"?')
  const path = await app.download('Export .txt')
  expect(basename(path)).toMatch(/^a b c 2027-01-0\d [\d.]+\.txt$/)
  expect(readFileSync(path, 'utf8')).toBe(THREE[2].body)
  await app.tap('Delete')
  await expect(app.text('Delete this script?')).toBeVisible()
  await app.tapInDialog('Delete')
  await expect(app.button(/More actions/)).toHaveCount(2)
  await app.tab('Settings')
  const backup = readFileSync(await app.download('Export all scripts'), 'utf8')
  for (const part of ['Lesson 1', LESSON, 'Bread', THREE[1].body]) expect(backup).toContain(part)
})

test('a failed write is shown, loses nothing, and is tried again', async ({ app, page }) => {
  await app.open('/editor?id=script0', { scripts: [{}] })
  await page.evaluate(() => {
    for (let size = 2 ** 20, key = 0; size >= 1;) {
      try {
        localStorage.setItem(`filler${key++}`, 'x'.repeat(size))
      } catch {
        size /= 2
      }
    }
  })
  await app.field('Script').fill(LESSON.repeat(20))
  await app.tap('Save')
  await expect(app.text('Could not save to this device')).toBeVisible()
  expect(await app.stored('script')).toMatchObject([{ body: LESSON }])
  await page.evaluate(() => localStorage.removeItem('filler0'))
  await app.setVisible(true)
  await expect.poll(() => app.stored('script')).toMatchObject([{ body: LESSON.repeat(20) }])
})

test('a damaged record is reported and left as it is, and the others load', async ({
  app,
  page,
}) => {
  await app.open('/', { scripts: THREE })
  await page.evaluate(() => localStorage.setItem('teleprompter/script/script1', '{"version":1,"da'))
  await page.reload()
  await expect(app.text('1 saved item could not be read')).toBeVisible()
  await expect(app.button(/More actions/)).toHaveCount(2)
  expect(await page.evaluate(() => localStorage.getItem('teleprompter/script/script1'))).toBe(
    '{"version":1,"da'
  )
})

test('settings apply live, keep the place and survive a reload', async ({ app, page }) => {
  await app.open('/prompter', { scripts: [{}] })
  await app.startReading()
  await app.say('早晨各位同學今日上地')
  await app.tap('Reading settings')
  await app.tap('Increase font size')
  await page.getByRole('switch', { name: 'Mirror' }).click()
  await app.expectShaded('matched', '今日上地')
  await app.open('/settings')
  await expect(app.text('38 pt')).toBeVisible()
  await expect(page.getByRole('switch', { name: 'Mirror' })).toBeChecked()
})

test('the list keeps its place while another tab is open', async ({ app, page }) => {
  const scripts = Array.from({ length: 60 }, (_, at) => ({ title: `Talk ${at}` }))
  await app.open('/', { scripts })
  const row = app.button('More actions: Talk 30')
  await app.field('Search scripts').hover()
  await expect(async () => {
    await page.mouse.wheel(0, 400)
    await expect(row).toBeInViewport({ timeout: 300 })
  }).toPass({ intervals: [0] })
  // The list measures its rows on timers, and a hidden row measures nothing.
  const settle = () => page.waitForTimeout(500)
  await settle()
  const place = await row.boundingBox()
  await app.tab('Settings')
  await settle()
  await app.tab('Library')
  await settle()
  expect(await row.boundingBox()).toEqual(place)
})
