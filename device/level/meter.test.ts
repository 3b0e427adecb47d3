import { createLevelMeter } from './meter'
import { pass } from '@/test/clock'
import { disk } from '@/test/mocks/expo-file-system'

const mockAudio = { mode: null as any, db: -20, failsToPrepare: false, live: new Set<any>() }

// As expo-audio's recorder: a file exists from the prepare on, and a level only with metering.
jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { ios: {}, android: {} } },
  setAudioModeAsync: async (mode) => (mockAudio.mode = mode),
  AudioModule: {
    AudioRecorder: class {
      uri = 'file:///cache/recording.m4a'
      isRecording = false
      isMetering: boolean
      constructor({ isMeteringEnabled }) {
        this.isMetering = isMeteringEnabled
        mockAudio.live.add(this)
      }
      async prepareToRecordAsync() {
        if (mockAudio.failsToPrepare) throw new Error('Failed to prepare recorder')
        jest.requireMock('expo-file-system').disk.files.set(this.uri, new Uint8Array(1))
      }
      record() {
        this.isRecording = mockAudio.mode.allowsRecording
      }
      getStatus = () => ({
        metering: this.isRecording && this.isMetering ? mockAudio.db : undefined,
      })
      stop = async () => void (this.isRecording = false)
      release = () => mockAudio.live.delete(this)
    },
  },
}))

let levels
let log
let meter

beforeEach(() => {
  Object.assign(mockAudio, { db: -20, failsToPrepare: false })
  levels = []
  log = { note: jest.fn(), error: jest.fn() }
  meter = createLevelMeter((db) => levels.push(db), log)
})

test('a level comes every 100 ms until the stop, which leaves no recording', async () => {
  await meter.start()
  await pass(200)
  mockAudio.db = -160
  await pass(100)
  expect(disk.files.size).toBe(1)
  await meter.stop()
  await pass(500)
  expect([levels, disk.files.size, mockAudio.live.size]).toEqual([[-20, -20, -100], 0, 0])
})

test('starts and stops that overlap leave one recorder, or none', async () => {
  await Promise.all([meter.start(), meter.stop(), meter.start(), meter.start()])
  expect(mockAudio.live.size).toBe(1)
  await Promise.all([meter.start(), meter.stop(), meter.stop()])
  expect([mockAudio.live.size, log.error.mock.calls]).toEqual([0, []])
})

test('a microphone that cannot be opened is logged, and gives no levels', async () => {
  mockAudio.failsToPrepare = true
  await meter.start()
  await pass(500)
  expect([levels, mockAudio.live.size, log.error.mock.calls.length]).toEqual([[], 0, 1])
})
