import { Platform } from 'react-native'
import { changeSettings } from '@/stores/settings'
import { isKept, takes } from '@/stores/takes'
import { pass } from '@/test/clock'
import { launch, launchCamera, live } from '@/test/launch'
import { storage } from '@/test/mocks/async-storage'
import { camera } from '@/test/mocks/expo-camera'
import { disk } from '@/test/mocks/expo-file-system'
import { shareSheet } from '@/test/mocks/expo-sharing'
import { speech } from '@/test/mocks/expo-speech-recognition'
import { resetPhone, setAppState } from '@/test/mocks/system'
import { pick, seededRandom } from '@/test/random'
import { rememberedMedia } from '@/test/remembered-media'

const SCRIPT = { scripts: [{}] }
const LONGEST_WAIT_MS = 30_000

let app

const record = () => app.record()
const finish = () => void app.finishRecording()

const FAULTS = {
  background: () => setAppState('background'),
  call() {
    setAppState('inactive')
    if (speech.phase !== 'off') speech.fail(Platform.OS === 'ios' ? 'interrupted' : 'audio-capture')
    camera.interrupt()
  },
  'low disk': () => (disk.freeBytes = 2 ** 20),
  'full disk'() {
    disk.freeBytes = 0
    camera.fail({ isPlayable: true })
  },
  'early stop': finish,
  'double tap': record,
  'rejection with a playable file': () => camera.fail({ isPlayable: true }),
  'rejection with a broken file': () => camera.fail({ isPlayable: false }),
  'no answer': () => (camera.answers = false),
  'camera error': () => camera.view?.props.onMountError(),
  unmount: () => app.leaveCamera(),
  remount: () => app.turnScreen(),
  'busy recogniser'() {
    speech.refuse = () => 'busy'
    if (speech.phase === 'listening') speech.fail('busy')
  },
  'deaf recogniser'() {
    speech.refuse = () => 'hang'
    speech.sendsEnd = false
  },
  'failed remux': () => (disk.failsWrites = true),
  async 'cancelled share'() {
    const take = takes.all().find(isKept)
    if (take) void app.shareTake(take.id)
    await pass(50)
    shareSheet.close()
  },
  restart: async () => (app = await launchCamera()),
}

/** Each state's phase in the machine, and the way to it from the state before. */
const STATES: [string, string, () => any][] = [
  ['idle', 'idle', () => {}],
  ['counting down', 'countdown', () => (changeSettings({ countdownSeconds: 3 }), record())],
  ['preparing', 'preparing', skipCountdown],
  ['recording, before the first frame', 'recording', () => pass(100)],
  ['recording', 'recording', () => pass(2000)],
  ['stopping', 'stopping', finish],
  ['saving', 'saving', () => until(() => live().take.phase === 'saving', 10)],
  ['review', 'idle', () => until(() => live().take.phase === 'idle')],
]

describe.each(STATES.map(([name, phase], at) => [name, phase, at] as const))(
  'while %s',
  (_, phase, at) => {
    test.each(Object.keys(FAULTS))('%s loses no file and leaves no state stuck', async (fault) => {
      app = await launchCamera(SCRIPT)
      await filmCleanTake()
      await reopen()
      for (const [, , step] of STATES.slice(0, at + 1)) await step()
      expect(live().take.phase).toBe(phase)
      await FAULTS[fault]()
      await pass(2500, 100)
      await expectSoundEnd()
    })
  }
)

test.each([0, 250, 500, 750])('250 random orders of events, from seed %i', async (first) => {
  const events = {
    ...FAULTS,
    record,
    finish,
    'come back': () => setAppState('active'),
    reopen: () => void app.reopenCamera(),
    mend,
    'countdown on': () => changeSettings({ countdownSeconds: 3 }),
    'cancel countdown': () => app.cancelCountdown(),
    'wait out a countdown': () => pass(3000, 500),
  }
  const names = [...Object.keys(events), ...Array(4).fill(['record', 'reopen']).flat()]
  let playable = 0
  for (let seed = first + 1; seed <= first + 250; seed++) {
    const random = seededRandom(seed)
    const order = ['record', ...Array.from({ length: 7 }, () => pick(names, random))]
    resetPhone()
    app = await launchCamera({ ...SCRIPT, settings: { countdownSeconds: seed % 5 ? 0 : 3 } })
    for (const name of order) {
      await events[name]()
      await pass(pick([0, 50, 200, 500, 1200], random), 100)
    }
    playable += camera.playable
    await expectSoundEnd().catch((error) => {
      error.message = `Seed ${seed}: ${order.join(', ')}\n${error.message}`
      throw error
    })
  }
  expect(playable).toBeGreaterThan(100)
})

/** The take ends, the same run of the app films another, and the next launch lists every file. */
async function expectSoundEnd() {
  finish()
  await until(() => live().take.phase === 'idle' && !camera.run)
  mend()
  setAppState('active')
  await reopen()
  await filmCleanTake()
  app.leaveCamera()
  await until(() => speech.phase === 'off' && !live().conversion)
  expect([live().recording, live().countdown, app.meter.isOn]).toEqual([null, null, false])
  expect(live().reading.state).not.toBe('running')
  expect(camera.overlaps).toBe(0)

  await launch()
  const stored = storage.all('take')
  expect(stored).toHaveLength(camera.playable)
  expect(disk.namesIn('cache/Camera')).toEqual([])
  expect(disk.namesIn('document/Takes').sort()).toEqual(stored.map((take) => take.fileName).sort())
  for (const { fileName } of stored) {
    const bytes = disk.files.get(`file:///document/Takes/${fileName}`)!
    const source = { size: bytes.length, read: (from, to) => bytes.slice(from, to), close() {} }
    expect((await rememberedMedia.probe(source)).verdict).toBe('playable')
  }
}

async function filmCleanTake() {
  record()
  await until(() => camera.run?.hasFrames)
  finish()
  await until(() => live().take.phase === 'idle')
  expect(takes.find(live().reviewedTakeId)).toMatchObject({
    state: 'ready',
    fileName: expect.stringMatching(/\.mp4$/),
  })
}

async function reopen() {
  void app.openCamera()
  await until(() => live().camera === 'ready')
}

async function skipCountdown() {
  app.cancelCountdown()
  await pass(500)
  changeSettings({ countdownSeconds: 0 })
  record()
  await pass()
}

function mend() {
  changeSettings({ countdownSeconds: 0 })
  disk.mend()
  camera.answers = true
  speech.refuse = () => null
  speech.sendsEnd = true
}

async function until(isDone, stepMs = 250) {
  for (let waited = 0; !isDone(); waited += stepMs) {
    if (waited > LONGEST_WAIT_MS)
      throw new Error(`Stuck in ${live().take.phase}, waiting for ${isDone}`)
    await pass(stepMs, stepMs)
  }
}
