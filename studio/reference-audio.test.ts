import { createFixtureRecorder } from '@/device/audio/stand-in'
import { files } from '@/device/files/files'
import { audioFile, shareStoredFile, useNotices, useReferenceAudio } from '@/stores'
import { clip, CLIP_MS, unfinishedClip } from '@/test/clips'
import { pass } from '@/test/clock'
import { launch, live } from '@/test/launch'
import { storage } from '@/test/mocks/async-storage'
import { microphone, RECORDER_FOLDER } from '@/test/mocks/expo-audio'
import { disk } from '@/test/mocks/expo-file-system'
import { shareSheet } from '@/test/mocks/expo-sharing'
import { speech } from '@/test/mocks/expo-speech-recognition'
import { setAppState } from '@/test/mocks/system'
import { LESSON } from '@/test/records'

let app
let old

const audioFiles = () => disk.namesIn('document/Reference')
const storedNames = () =>
  storage.all('reference-audio').flatMap(({ parts }) => parts.map(({ fileName }) => fileName))
const question = () => useNotices.getState().question
const recording = () => live().recording

async function start({ confirm = true, bytes = clip('m4a') } = {}) {
  microphone.result = bytes
  void app.start()
  await pass()
  question()?.answer(confirm)
  await pass(1000)
}

async function stop() {
  app.finish()
  await pass(500)
}

function expectOldIsKept() {
  expect([audioFiles(), storedNames(), recording()]).toEqual([[old], [old], null])
}

beforeEach(async () => {
  app = await launch({ scripts: [{}], settings: { recordReferenceAudio: true } })
  await start()
  await stop()
  old = audioFiles()[0]
})

test('the old recording goes only after a confirmation and a check of the new one', async () => {
  await start()
  expect([recording(), audioFiles()]).toEqual(['reference', [old]])
  await stop()
  expect(audioFiles()).toEqual(storedNames())
  expect(audioFiles()).not.toContain(old)
  expect(storage.all('reference-audio')).toMatchObject([{ parts: [{ durationMs: CLIP_MS }] }])
})

test('declining records nothing', async () => {
  await start({ confirm: false })
  expectOldIsKept()
})

test('a broken new recording leaves the old one', async () => {
  await start({ bytes: unfinishedClip('m4a') })
  await stop()
  expectOldIsKept()
  expect(app.toasts.at(-1)).toContain('Any earlier recording is kept')
})

test('a full disk says “Storage full” and does not start', async () => {
  disk.freeBytes = 2 ** 20
  await start()
  expectOldIsKept()
  expect(app.toasts.at(-1)).toBe('Storage full')
})

test('a disk that fills up ends the recording, and the stored one stays on it', async () => {
  await start()
  disk.freeBytes = 0
  await pass(2000)
  expect([app.toasts.at(-1), recording(), storedNames()]).toEqual(['Storage full', null, [old]])
  expect(audioFiles()).toContain(old)
})

test('the background ends the recording and saves it', async () => {
  await start()
  setAppState('background')
  await pass(100)
  expect([recording(), audioFiles()]).toEqual([null, storedNames()])
  expect(storedNames()).not.toContain(old)
})

test('unavailable sharing shows an error and keeps the file', async () => {
  shareSheet.isAvailable = false
  await shareStoredFile(audioFile(useReferenceAudio.getState().saved!.parts[0]))
  expectOldIsKept()
  expect(app.toasts.at(-1)).toContain('Sharing is unavailable')
})

describe('no speech is lost', () => {
  const parts = () => storage.all('reference-audio')[0].parts

  test('it runs on after the last word, so that a Reread is recorded too', async () => {
    await start()
    speech.result(LESSON, true)
    await pass(4000)
    expect([live().reading.state, recording()]).toEqual(['finished', 'reference'])
    app.reread()
    await pass(500)
    expect([live().reading.state, recording(), question()]).toEqual(['running', 'reference', null])
    await stop()
    expect([recording(), parts().length]).toEqual([null, 1])
  })

  test('a Reread after Finish records again', async () => {
    app.reread()
    await pass(500)
    expect([live().reading.state, recording(), question()]).toEqual(['running', 'reference', null])
    await stop()
    expect(storedNames()).toEqual([old, expect.any(String)])
  })

  test.each([
    ['a call', () => (microphone.interrupt(), speech.fail('interrupted'))],
    ['a call that only the recorder notices', () => microphone.interrupt()],
    ['the background', () => (setAppState('background'), setAppState('active'))],
    ['leaving the screen', () => app.leavePrompter()],
  ])('after %s it says that it has stopped, and Resume adds a part', async (_, interrupt) => {
    await start()
    interrupt()
    await pass(500)
    expect([live().reading.state, recording(), parts().length]).toEqual(['paused', null, 1])
    void app.start()
    await pass(500)
    expect([recording(), question(), live().reading.mode]).toEqual(['reference', null, 'voice'])
    await stop()
    expect([parts().length, audioFiles().sort()]).toEqual([2, storedNames().sort()])
  })

  test('the question can share the old recording, and stays open', async () => {
    void app.start()
    await pass()
    void question()!.extra!.onPress()
    await pass()
    expect(shareSheet.offered).toMatchObject([{ uri: expect.stringContaining(old) }])
    expect(question()).not.toBeNull()
  })

  test('what a crash cuts off is recovered if it plays, and the reading adds to it', async () => {
    await start()
    speech.result('早晨各位同學今日上地', true)
    disk.files.set(microphone.recorder!.uri, clip('m4a'))
    app = await launch()
    expect(app.toasts).toEqual([expect.stringContaining('recovered')])
    expect([audioFiles(), disk.namesIn(`document/${RECORDER_FOLDER}`)]).toEqual([storedNames(), []])
    expect(storage.all('draft')).toMatchObject([{ id: parts()[0].id, source: 'recording' }])
    await start({ confirm: false })
    await stop()
    expect(parts()).toHaveLength(2)
  })

  test('if it does not play, that is reported once and the file is cleared away', async () => {
    await start()
    app = await launch()
    expect(app.toasts).toEqual([expect.stringContaining('cannot be played')])
    expect(disk.namesIn(`document/${RECORDER_FOLDER}`)).toEqual([])
    expectOldIsKept()
    expect((await launch()).toasts).toEqual([])
  })
})

test('the stand-in recorder gives a recording', async () => {
  app.onAudioRecorderReady(createFixtureRecorder(files, clip('m4a')))
  await start()
  await stop()
  expect([audioFiles(), storedNames().includes(old)]).toEqual([storedNames(), false])
})
