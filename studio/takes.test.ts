import { Platform } from 'react-native'
import { files } from '@/device/files/files'
import { drafts, editCues, takes } from '@/stores'
import { CLIP_MS, clipWithShortSound } from '@/test/clips'
import { pass } from '@/test/clock'
import { launch, launchCamera, live } from '@/test/launch'
import { storage } from '@/test/mocks/async-storage'
import { camera } from '@/test/mocks/expo-camera'
import { disk } from '@/test/mocks/expo-file-system'
import { speech } from '@/test/mocks/expo-speech-recognition'
import { setAppState } from '@/test/mocks/system'
import { createFixtureCamera } from '@/device/camera/stand-in'

let app

const place = () => [live().reading.state, live().reading.brightSentence, app.elapsedMs()]
const open = async (settings = {}) => (app = await launchCamera({ scripts: [{}], settings }))

async function record(words?) {
  app.record()
  await pass(1500)
  if (words) speech.result(words, true)
  await pass(800)
}

async function finish() {
  void app.finishRecording()
  await pass(1000)
  return takes.all()[0]
}

async function goOn() {
  void app.openCamera()
  await pass(200)
}

async function levels(db, ms) {
  for (let left = ms; left > 0; left -= 500) {
    app.sendLevel(db)
    await pass(500, 250)
  }
}

describe('before a take', () => {
  test('the countdown is not filmed, and the recogniser is listening when it ends', async () => {
    await open({ countdownSeconds: 3 })
    app.record()
    const counts: unknown[] = []
    for (let second = 0; second < 3; second++) {
      await pass(900)
      counts.push([live().countdown, camera.run, live().reading.state])
      await pass(100)
    }
    expect(counts).toEqual([3, 2, 1].map((count) => [count, null, 'idle']))
    await pass(100)
    expect([live().countdown, live().take.phase, speech.phase]).toEqual([
      null,
      'recording',
      'listening',
    ])
  })

  test.each(['cancelCountdown', 'finishRecording', 'leaveCamera'])(
    '%s calls it off',
    async (action) => {
      await open({ countdownSeconds: 10 })
      app.record()
      await pass(1500)
      speech.result('早晨各位同學', true)
      app[action]()
      await pass(12_000, 500)
      expect([live().countdown, live().take.phase, speech.phase]).toEqual([null, 'idle', 'off'])
      expect([camera.playable, takes.all(), drafts.all(), place()]).toEqual([
        0,
        [],
        [],
        ['idle', 0, 0],
      ])
    }
  )

  test('the level moves, and the meter stops before the camera records', async () => {
    await open({ followMode: 'fixed' })
    app.meter.send(-24)
    expect([app.meter.isOn, live().level]).toEqual([true, -24])
    await record()
    expect([app.meter.isOn, live().level]).toEqual([false, null])
  })

  test('a camera that never becomes ready is reported, and can be reopened', async () => {
    camera.isBusy = true
    await open()
    await pass(8000, 500)
    expect([live().camera, live().cameraStop]).toEqual(['closed', 'camera-failed'])
    camera.isBusy = false
    await app.reopenCamera()
    await pass(200)
    expect([live().camera, live().cameraStop]).toEqual(['ready', null])
  })
})

describe('where a take begins', () => {
  async function rehearse() {
    await app.start()
    await pass(1000)
    speech.result('早晨各位同學今日上地理堂請打開', true)
    app.pause()
    await pass(500)
  }

  test('after a part rehearsal, where the rehearsal began', async () => {
    await open({ countdownSeconds: 3 })
    await rehearse()
    app.record()
    expect(place()).toEqual(['idle', 0, 0])
  })

  test('at a sentence that was chosen by hand since', async () => {
    await open({ countdownSeconds: 3 })
    await rehearse()
    app.chooseSentence(1)
    app.record()
    expect(place().slice(0, 2)).toEqual(['paused', 1])
  })

  test('Start over goes to the first sentence, with the clock at zero', async () => {
    await open()
    await record('早晨各位同學今日上地理堂')
    await finish()
    await goOn()
    app.startOver()
    expect(place()).toEqual(['idle', 0, 0])
  })

  test.each(['discardTake', 'recordAgain'])('%s returns to it, clock included', async (action) => {
    await open()
    await record('早晨各位同學')
    await finish()
    await goOn()
    const [, sentence, elapsedMs] = place()
    await record('今日上地理堂請打開課本')
    const { id } = await finish()
    expect([sentence, live().reading.brightSentence]).toEqual([1, 2])
    await app[action](id)
    expect(place()).toEqual(['idle', 1, elapsedMs])
  })

  test('discarding an earlier take moves nothing', async () => {
    await open()
    await record('早晨各位同學')
    const { id } = await finish()
    await goOn()
    await record('今日上地理堂')
    await finish()
    await app.discardTake(id)
    expect(place().slice(0, 2)).toEqual(['paused', 2])
  })
})

describe('telling takes apart', () => {
  test('each has its number and sentences, and a number is not used twice', async () => {
    await open()
    await record('早晨各位同學')
    await app.discardTake((await finish()).id)
    app = await launchCamera()
    app.chooseSentence(1)
    await record('今日上地理堂請打開課本第五頁')
    const take = await finish()
    expect(take).toMatchObject({ scriptId: 'script0', number: 2, sentences: { first: 1, last: 2 } })
    expect(take.fileName).toMatch(/ Take 2\.mp4$/)
    expect(drafts.all()).toMatchObject([{ id: take.id, source: 'take', isEdited: false }])
  })

  test('an edited draft can outlive its take', async () => {
    await open()
    await record('早晨各位同學')
    const { id } = await finish()
    editCues(id, [{ startMs: 0, endMs: 900, text: '早晨' }], 'Edited')
    await app.discardTake(id, { keepsDraft: true })
    expect([takes.all(), disk.namesIn('document/Takes')]).toEqual([[], []])
    expect(storage.all('draft')).toMatchObject([{ id, cues: [{ text: '早晨' }] }])
  })

  test('a take that a crash cut off keeps its number and sentences', async () => {
    await open()
    await record('早晨各位同學今日上地')
    camera.interrupt()
    jest.advanceTimersByTime(200)
    await launch()
    expect(takes.all()).toMatchObject([
      { number: 1, sentences: { first: 0, last: 1 }, state: 'interrupted' },
    ])
  })
})

describe('lost sound', () => {
  test('a level that stays at nothing is reported during the take, and marks it', async () => {
    await open()
    await record()
    await levels(-20, 1000)
    await levels(-100, 3000)
    expect(live().take).toMatchObject({ soundLostAt: null })
    await levels(-100, 500)
    expect(live().take).toMatchObject({ phase: 'recording', soundLostAt: expect.any(Number) })
    expect((await finish()).soundLostAtMs).toBeGreaterThan(2500)
  })

  test('the report goes when the sound is back', async () => {
    await open()
    await record()
    await levels(-60, 9000)
    expect(live().take).toMatchObject({ soundLostAt: expect.any(Number) })
    await levels(-20, 500)
    expect(live().take).toMatchObject({ soundLostAt: null })
    expect((await finish()).soundLostAtMs).toBeNull()
  })

  test('silence while the reading is paused is no loss', async () => {
    await open()
    await record()
    app.pause()
    await levels(-100, 10_000)
    expect((await finish()).soundLostAtMs).toBeNull()
  })

  test('a sound track much shorter than the picture marks the take', async () => {
    app = await launch({ scripts: [{}] })
    await app.openCamera()
    app.onPreviewReady(createFixtureCamera(files, clipWithShortSound()))
    await record()
    expect(await finish()).toMatchObject({
      hasAudio: true,
      soundLostAtMs: expect.closeTo(CLIP_MS, -3),
    })
  })
})

test('an interrupted take’s cues are on the same clock as a finished one’s', async () => {
  const starts: number[] = []
  for (const end of [() => app.finishRecording(), () => setAppState('background')]) {
    await open()
    await record('早晨各位同學')
    void end()
    await pass(1000)
    starts.push(drafts.find(takes.all()[0].id)!.cues[0].startMs)
  }
  expect(starts[1]).toBe(starts[0])
})

test('the audio session is the same whatever ran before', async () => {
  await open()
  await app.prepareToPlay()
  await record()
  const category = {
    category: 'playAndRecord',
    categoryOptions: expect.arrayContaining(['allowBluetooth']),
  }
  expect(speech.audioSession).toMatchObject(
    Platform.OS === 'ios' ? category : { category: 'soloAmbient' }
  )
})
