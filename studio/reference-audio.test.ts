import { audioFile, shareStoredFile, useNotices, useReferenceAudio } from '@/stores'
import { clip, CLIP_MS, unfinishedClip } from '@/test/clips'
import { pass } from '@/test/clock'
import { launch, live } from '@/test/launch'
import { storage } from '@/test/mocks/async-storage'
import { microphone } from '@/test/mocks/expo-audio'
import { disk } from '@/test/mocks/expo-file-system'
import { shareSheet } from '@/test/mocks/expo-sharing'
import { setAppState } from '@/test/mocks/system'

let app
let old

const audioFiles = () => disk.namesIn('document/Reference')
const storedNames = () =>
  storage.all('reference-audio').flatMap(({ parts }) => parts.map(({ fileName }) => fileName))
const recording = () => live().recording

async function start({ confirm = true, bytes = clip('m4a') } = {}) {
  microphone.result = bytes
  void app.start()
  await pass()
  useNotices.getState().question?.answer(confirm)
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
