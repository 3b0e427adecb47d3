import { clip } from '../test/clips'
import { DATE } from '../test/records'
import { expect, test, type App } from './support/app'

const cue = (startMs, endMs, text, more = {}) => ({ startMs, endMs, text, ...more })
const rows = (app: App) => app.page.getByTestId('cue').filter({ visible: true })

const TAKE = {
  id: 'draft0',
  scriptId: 'script0',
  scriptTitle: 'Lesson 1',
  number: 3,
  sentences: null,
  createdAt: DATE,
  state: 'ready',
  fileName: 'Lesson 1 Take 3.mp4',
  durationMs: 2000,
  bytes: 1,
  hasAudio: true,
  soundLostAtMs: null,
}
const AUDIO = {
  createdAt: DATE,
  scriptId: 'script0',
  isFinished: true,
  parts: [{ id: 'draft1', fileName: 'Lesson 1 audio.m4a', durationMs: 2000 }],
}

/** Stores a take for the first draft and reference audio for the second, with real files. */
async function addRecordings(app: App) {
  await rows(app).first().waitFor()
  await app.download('Export TXT')
  await app.page.evaluate(
    async ([take, audio, video, sound]: any) => {
      const record = (data) => JSON.stringify({ version: 2, data })
      localStorage['teleprompter/take/draft0'] = record(take)
      localStorage['teleprompter/reference-audio/1'] = record(audio)
      const opening = indexedDB.open('teleprompter-files')
      await new Promise((resolve) => (opening.onsuccess = resolve))
      const writing = opening.result.transaction('chunks', 'readwrite')
      const put = (bytes, key) =>
        writing.objectStore('chunks').put(new Blob([new Uint8Array(bytes)]), key)
      put(video, ['takes', take.fileName, 0])
      put(sound, ['audio', audio.parts[0].fileName, 0])
      await new Promise((resolve) => (writing.oncomplete = resolve))
    },
    [TAKE, AUDIO, [...clip('mp4')], [...clip('m4a')]]
  )
}

/** The player's place in milliseconds, at each report from now until it pauses. */
function playedTimes({ page }: App): Promise<number[]> {
  return page.evaluate(() => {
    const times: number[] = []
    const note = ({ target }) => times.push(Math.round(target.currentTime * 1000))
    for (const type of ['playing', 'timeupdate']) addEventListener(type, note, true)
    return new Promise((resolve) => addEventListener('pause', () => resolve(times), true))
  })
}

test('a draft names its origin and today’s title, plays a cue, and exports under its file’s name', async ({
  app,
  page,
}) => {
  const cues = [cue(100, 500, '早晨'), cue(700, 1100, '各位同學')]
  await app.open('/draft/draft2', {
    scripts: [{ title: 'Geography' }],
    drafts: ['take', 'recording', 'rehearsal'].map((source) => ({ source, cues })),
  })
  await addRecordings(app)
  await expect(app.button(/各位同學/)).toHaveCount(0)
  await app.open('/subtitles')
  await expect(app.button(/^Geography\s*Rehearsal/)).toBeVisible()

  for (const [origin, name] of [
    ['Take 3', 'Lesson 1 Take 3.srt'],
    ['Reference audio', 'Lesson 1 audio.srt'],
  ]) {
    await app.button(new RegExp(`^Geography\\s*${origin}`)).click()
    expect(await app.download('Export SRT')).toContain(name)
    await expect(page.locator('video')).toHaveCount(0)
    for (const { text, startMs, endMs } of [cues[1], cues[0]]) {
      const [times] = await Promise.all([playedTimes(app), app.button(new RegExp(text)).click()])
      expect(times[0]).toBeGreaterThanOrEqual(startMs)
      expect(times[0]).toBeLessThan(endMs)
      expect(times.at(-1)).toBeGreaterThanOrEqual(endMs)
      expect(times.at(-1)).toBeLessThan(TAKE.durationMs)
    }
    await app.tap('Go back')
    await expect(page.locator('video')).toHaveCount(0)
  }
})

test('a take lists the times of its fluffs until they are removed', async ({ app, page }) => {
  const marks = ['repeat', 'repeat', undefined, 'command', 'repeat']
  const cues = marks.map((mark, at) => cue(at * 20_500, at * 20_500 + 1200, '早晨', { mark }))
  await app.open('/draft/draft0', { scripts: [{}], drafts: [{ source: 'take', cues }] })
  await addRecordings(app)
  await app.open('/takes')
  await app
    .button(/Take 3/)
    .first()
    .click()
  await expect(page.getByTestId('marked-times')).toHaveText(
    'Said again: 00:00–00:22, 01:22–01:24 Spoken command: 01:01–01:03'
  )
  await app.tap(/^Edit subtitles/)
  await app.tap('Remove marked cues')
  await app.tap('Go back')
  await expect(app.button('Share SRT')).toBeVisible()
  await expect(page.getByTestId('marked-times')).toHaveCount(0)
})

test('each kind of edit says what it did, and Undo takes them all back', async ({ app }) => {
  const cues = [
    cue(300, 2500, '早晨，各位同學', { heard: '早晨各位朋友' }),
    cue(3000, 4000, '今日上', { mark: 'repeat' }),
    cue(4000, 5000, '重讀', { mark: 'command' }),
    cue(6000, 9000, '今日上地理堂'),
    cue(9000, 9900, '再見'),
  ]
  await app.open('/draft/draft0', { drafts: [{ cues }] })
  await expect(app.button('Undo')).toBeDisabled()
  await expect(rows(app).nth(1)).toContainText('Said again')
  await expect(rows(app).nth(2)).toContainText('Spoken command')
  await app.tap('Remove marked cues')
  await expect(rows(app)).toHaveCount(3)

  await app.tap('Edit: Cue 1')
  await expect(app.text('Heard: 早晨各位朋友')).toBeVisible()
  await app.field('End').fill('00:00:02,000')
  await app.tap('Use what was heard')
  await expect(rows(app).first()).toContainText('00:00:02,000早晨各位朋友')

  await app.button('Merge with next: Cue 1').dblclick()
  await expect(app.text('The cue is now longer than 7 s.')).toBeVisible()
  await expect(rows(app)).toHaveCount(2)
  await app.tap('Split: Cue 1')
  await app.tap('Delete: Cue 3')
  await app.tapInDialog('Delete')
  await app.tap('Shift times')
  await app.field('Seconds to add to every time').fill('-0.5')
  await app.tap('Save')
  await expect(app.text('Cue 1 cannot start before zero, so it is 0.2 s shorter.')).toBeVisible()
  await expect.poll(() => app.stored('draft')).toMatchObject([{ isEdited: true }])

  for (let edits = 6; edits > 0; edits--) await app.tap('Undo')
  await expect(app.button('Undo')).toBeDisabled()
  await expect.poll(() => app.stored('draft')).toMatchObject([{ isEdited: false, cues }])
})

test('3,000 cues scroll to their end at once, and an edit there outlasts a reload', async ({
  app,
  page,
}) => {
  const cues = Array.from({ length: 3000 }, (_, at) =>
    cue(at * 2000, at * 2000 + 1800, `第${at + 1}句${'，請打開課本'.repeat(at % 6)}`)
  )
  await app.open('/draft/draft0', { drafts: [{ cues }] })
  async function scrollToEnd(last) {
    await rows(app).first().hover()
    await expect(async () => {
      await page.mouse.wheel(0, 1_000_000)
      await expect(app.button(`Edit: Cue ${last}`)).toBeInViewport({ ratio: 1, timeout: 1000 })
    }).toPass({ timeout: 10_000 })
  }
  await scrollToEnd(3000)
  await app.tap('Merge with next: Cue 2999')
  await expect(app.text('The cue is now longer than 42 characters.')).toBeVisible()
  await expect.poll(async () => (await app.stored('draft'))[0].isEdited).toBe(true)
  await page.reload()
  await scrollToEnd(2999)
  await expect(app.text(/第2999句.*第3000句/)).toBeInViewport()
})
