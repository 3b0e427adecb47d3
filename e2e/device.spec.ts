import { resolve } from 'node:path'
import { buildSync } from 'esbuild'
import { expect, test } from './support/app'

const ENTRY = `
  export { watchKeys } from './device/keys/keys'
  export { createEngine } from './device/recognizer/engine'
`

/** The browser's adapters alone, on a page with these elements. */
async function openAdapters(page, html = '') {
  const { outputFiles } = buildSync({
    stdin: { contents: ENTRY, resolveDir: resolve(__dirname, '..') },
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    globalName: 'device',
    bundle: true,
    write: false,
  })
  await page.route('/adapters', (route) => route.fulfill({ contentType: 'text/html', body: html }))
  await page.goto('/adapters')
  await page.addScriptTag({ content: `${outputFiles[0].text}; var seen = []` })
  return () => page.evaluate('seen.splice(0)')
}

test('keys are named once, but not while typing or on a button reached by Tab', async ({
  page,
}) => {
  const seen = await openAdapters(page, `<input /><button onclick="seen.push('click')">Go</button>`)
  await page.evaluate('void device.watchKeys((key) => seen.push(key))')
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key)
    return seen()
  }

  expect(await press('PageUp', 'ArrowRight', 'a', 'Alt+ArrowUp', 'NumpadEnter')).toEqual([
    'page-up',
    'right',
    'enter',
  ])
  await page.keyboard.down('Space')
  expect(await press('Space')).toEqual(['space'])

  await page.getByRole('button').click()
  expect(await press('Space', 'Enter')).toEqual(['click', 'space', 'enter'])
  expect(await press('Shift+Tab', 'Space', 'ArrowLeft', 'Enter')).toEqual([])
  await expect(page.getByRole('textbox')).toHaveValue(' ')
  expect(await press('Tab', 'Space', 'Enter', 'PageDown')).toEqual(['click', 'click', 'page-down'])
})

test('the microphone’s level comes while listening, and the microphone is then let go', async ({
  app,
}) => {
  const { page } = app
  const seen = await openAdapters(page)
  await page.evaluate(`
    var streams = []
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices)
    navigator.mediaDevices.getUserMedia = async (wanted) => streams[streams.length] = await open(wanted)
    var engine = device.createEngine({ onStart() {}, onEnd() {}, onLevel: (db) => seen.push(db) }, console)
    engine.start({ tag: 'zh-HK' }, [])
  `)
  // Chromium's test microphone beeps between silences.
  await page.waitForFunction('Math.max(...seen) > -30 && Math.min(...seen) < -60')
  for (const db of await seen()) expect(db >= -100 && db <= 0).toBe(true)
  await page.evaluate('engine.release()')
  await expect.poll(() => page.evaluate('streams.map(({ active }) => active)')).toEqual([false])
})

test('two finals in one browser event both move the reading', async ({ app, page }) => {
  await app.open('/prompter', { scripts: [{ body: '早晨各位同學。今日上地理堂。請打開課本。' }] })
  await app.startReading()
  await page.evaluate(() => {
    const results = ['早晨各位同學', '今日上地理'].map((transcript) =>
      Object.assign([{ transcript, confidence: 0.9 }], { isFinal: true })
    )
    const event = Object.assign(new Event('result'), { resultIndex: 0, results })
    ;(window as any).speech.dispatchEvent(event)
  })
  await expect.poll(() => app.shaded('matched')).toContain('今日上地理')
})
