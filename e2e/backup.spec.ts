import { readFileSync } from 'node:fs'
import { expect, test } from './support/app'

const file = (name, content) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(content) })

async function importFiles(app, ...files) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('Import')])
  await chooser.setFiles(files)
}

test('a backup restores scripts, terms and settings on a fresh install, and only once', async ({
  app,
  page,
}) => {
  await app.open('/settings', {
    scripts: [{}, { title: 'Lesson 1 copy' }, { title: '行山', body: '\n要帶水 🏔️\n' }],
    terms: [{ heard: '薑汁蛋奶', text: '蔣震大樓' }],
    settings: { fontSize: 48 },
  })
  const contents = async () =>
    (await app.stored('script'))
      .map(({ title, body, updatedAt }) => [title, body, updatedAt])
      .sort()
  const before = await contents()
  const backup = file('All.txt', readFileSync(await app.download('Export all scripts')))
  await page.evaluate(() => localStorage.clear())
  await app.open('/')

  await importFiles(app, backup)
  await expect(app.text(/Imported 3 scripts, 1 term, \d settings?/)).toBeVisible()
  await expect(app.text('Current')).toBeVisible()
  await app.tab('Settings')
  await expect(app.text('48 pt')).toBeVisible()
  await importFiles(app, backup)
  await expect(app.text('Nothing new')).toBeVisible()
  expect(await contents()).toEqual(before)
  expect(await app.stored('term')).toMatchObject([{ heard: '薑汁蛋奶', text: '蔣震大樓' }])
})

test('of several files, the good one is imported and each bad one is named', async ({ app }) => {
  await app.open('/settings')
  await importFiles(
    app,
    file('Old.txt', [0xa6, 0xad, 0xb1, 0xe1]),
    file('Talk.MD', '\ufeff# Hello\r\n\r\nWorld.\r\n'),
    file('Novel.txt', '字'.repeat(30_001))
  )
  await expect(app.dialog()).toContainText('“Old.txt” is not UTF-8 text')
  await expect(app.dialog()).toContainText('“Novel.txt” has a script of over 30,000 characters')
  await expect(app.dialog()).toContainText('Imported 1 script.')
  expect(await app.stored('script')).toMatchObject([{ title: 'Talk', body: '# Hello\n\nWorld.' }])
})
