import { Platform } from 'react-native'
import { clip, CLIP_MS } from '@/test/clips'
import { pass } from '@/test/clock'
import { launch, launchCamera, live } from '@/test/launch'
import { storage } from '@/test/mocks/async-storage'
import { camera } from '@/test/mocks/expo-camera'
import { disk } from '@/test/mocks/expo-file-system'
import { shareSheet } from '@/test/mocks/expo-sharing'
import { speech } from '@/test/mocks/expo-speech-recognition'
import { setAndroidVersion, setAppState } from '@/test/mocks/system'
import { DATE } from '@/test/records'
import { createFixtureCamera } from '@/device/camera/stand-in'
import { files } from '@/device/files/files'
import { takes } from '@/stores/takes'

const isIos = Platform.OS === 'ios'

let app

const takeFiles = () => disk.namesIn('document/Takes')
const stop = () => live().cameraStop
const reading = () => live().reading

async function film(ms = 1500, settings = {}) {
  app = await launchCamera({ scripts: [{}], settings })
  app.record()
  await pass(ms)
}

async function finish() {
  void app.finishRecording()
  await pass(2000)
}

test('a take is an MP4 under a readable name, with cues timed from its first frame', async () => {
  await film(1400)
  app.pause()
  speech.result('早晨', true)
  await pass(900)
  expect([live().take.phase, reading().cursor]).toEqual(['recording', 0])
  await finish()
  const [take] = storage.all('take')
  expect(take).toMatchObject({ state: 'ready', durationMs: CLIP_MS, hasAudio: true })
  expect(takeFiles()).toEqual([expect.stringMatching(/^Lesson 1 [\d-]{10} [\d.]{8} Take 1\.mp4$/)])
  expect(storage.all('draft')).toMatchObject([
    { id: take.id, cues: [{ text: '早晨', startMs: 120, endMs: 1320 }] },
  ])
})

test('the background saves a segment, and reopening goes on from its sentence', async () => {
  await film()
  speech.result('早晨各位同學今日上地')
  setAppState('background')
  await pass(1000)
  expect([stop(), reading().state]).toEqual(['segment-saved', 'paused'])
  expect(storage.all('take')).toMatchObject([{ state: 'interrupted' }])
  setAppState('active')
  await app.reopenCamera()
  expect(reading()).toMatchObject({ sentenceIndex: 1, cursor: 7 })
})

test('leaving in mid-take says that the segment is saved', async () => {
  await film()
  app.leaveCamera()
  await pass(1000)
  expect([app.toasts, takeFiles().length]).toEqual([['Recording stopped — segment saved'], 1])
})

test('Control Centre pauses the reading but not the video', async () => {
  await film()
  setAppState('inactive')
  await pass(3000)
  expect([live().take.phase, reading().state]).toEqual(['recording', 'paused'])
})

test('a broken file is discarded with a message', async () => {
  await film()
  camera.fail({ isPlayable: false })
  await pass(1000)
  expect([stop(), storage.all('take'), disk.files.size]).toEqual(['nothing-saved', [], 0])
})

test('a camera that never answers is closed, and its file is kept', async () => {
  await film()
  camera.answers = false
  await finish()
  await pass(11_000)
  expect([live().take.phase, stop(), takeFiles().length]).toEqual(['idle', 'segment-saved', 1])
})

test('low space stops a take with “Storage full”, keeps it, and refuses the next', async () => {
  await film()
  disk.freeBytes = 100 * 2 ** 20
  await pass(2500)
  expect([stop(), app.toasts, takeFiles().length]).toEqual(['storage-full', ['Storage full'], 1])
  await app.reopenCamera()
  await pass(200)
  app.record()
  await pass(100)
  expect([app.toasts.length, camera.run]).toEqual([2, null])
})

test('only Android 12 and older switch to fixed scroll, before the camera records', async () => {
  if (!isIos) setAndroidVersion(31)
  app = await launchCamera({ scripts: [{}] })
  await app.start()
  await pass(500)
  let atStart
  const recordAsync = camera.view!.recordAsync.bind(camera.view)
  camera.view!.recordAsync = () => {
    atStart = [reading().mode, reading().obstacle, speech.phase]
    return recordAsync()
  }
  app.record()
  await pass(1500)
  expect(atStart).toEqual(
    isIos ? ['voice', null, 'listening'] : ['fixed', 'android-12-recording', 'off']
  )
  await finish()
  expect(reading().mode).toBe('voice')
})

test('voice follow can be turned off while filming', async () => {
  await film(1500, { followWhileFilming: false })
  expect([live().take.phase, reading().mode, speech.starts]).toEqual(['recording', 'fixed', []])
})

test('a busy recogniser gives fixed scroll while the video goes on', async () => {
  speech.refuse = () => 'busy'
  await film(4000)
  expect([live().take.phase, reading().mode]).toEqual(['recording', 'fixed'])
  expect(app.toasts).toEqual(['Voice follow unavailable — using fixed scroll'])
})

test('silence never restarts the recogniser in a take, and fixed scroll is offered', async () => {
  await film(40_000)
  expect([speech.starts.length, live().isSilent]).toEqual([1, true])
  expect([live().take.phase, reading().mode]).toEqual(['recording', 'voice'])
})

test('after a failed remux the original is shared under its true name', async () => {
  await film()
  disk.failsWrites = true
  await finish()
  void app.shareTake(takes.all()[0].id)
  await pass(200)
  const [name, ...others] = takeFiles()
  expect([name.slice(-4), others]).toEqual([isIos ? '.mov' : '.mp4', []])
  expect(shareSheet.offered).toEqual([
    { uri: `file:///document/Takes/${name}`, mimeType: isIos ? undefined : 'video/mp4' },
  ])
})

test('unavailable sharing shows an error and keeps the take', async () => {
  await film()
  await finish()
  shareSheet.isAvailable = false
  await app.shareTake(takes.all()[0].id)
  expect(app.toasts).toEqual(['Sharing is unavailable. The file is still on this device.'])
  expect(takeFiles()).toHaveLength(1)
})

test.each([
  ['mov', ['mov', 'part'], 'mov'],
  ['mov', ['mov', 'mp4'], 'mp4'],
  ['mov', ['mp4'], 'mp4'],
  ['mp4', ['mov', 'mp4'], 'mp4'],
])(
  'a remux cut short, listed as %s with %j on disk, leaves one %s',
  async (listed, found, kept) => {
    const data = {
      id: 'a',
      scriptTitle: 'Tea',
      createdAt: DATE,
      state: 'ready',
      fileName: `Tea.${listed}`,
      durationMs: CLIP_MS,
      bytes: 1,
      hasAudio: true,
    }
    storage.fill({ 'teleprompter/take/a': JSON.stringify({ version: 1, data }) })
    for (const extension of found)
      disk.files.set(
        `file:///document/Takes/Tea.${extension}`,
        clip(extension === 'mov' ? 'mov' : 'mp4')
      )
    await launch()
    expect(storage.all('take')).toMatchObject([
      { id: 'a', state: 'ready', fileName: `Tea.${kept}` },
    ])
    expect(takeFiles()).toEqual([`Tea.${kept}`])
  }
)

test('a file that a crash left in the camera’s folder is rescued at launch', async () => {
  await film()
  disk.files.set(camera.run!.uri, clip(isIos ? 'mov' : 'mp4'))
  app = await launch()
  expect(storage.all('take')).toMatchObject([{ scriptTitle: 'Lesson 1', state: 'interrupted' }])
  expect(app.toasts).toEqual([expect.stringContaining('Recovered 1 interrupted take')])
})

test.each([
  [false, 'ready', []],
  [true, 'interrupted', ['Storage full']],
])('the stand-in camera, with storageError %s', async (storageError, state, toasts) => {
  app = await launch({ scripts: [{}] })
  await app.openCamera()
  app.onPreviewReady(createFixtureCamera(files, clip('mp4'), { storageError }))
  app.record()
  await pass(1500)
  await finish()
  expect(storage.all('take')).toMatchObject([{ state, durationMs: CLIP_MS }])
  expect(app.toasts).toEqual(toasts)
})
