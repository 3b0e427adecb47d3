import { Platform } from 'react-native'
import { runningTime } from '@/lib/reading/running-time'
import {
  changeSettings,
  drafts,
  saveScript,
  setCurrentScript,
  useNotices,
  useSettings,
} from '@/stores'
import { log } from '@/stores/log'
import { pass } from '@/test/clock'
import { launch, live } from '@/test/launch'
import { speech } from '@/test/mocks/expo-speech-recognition'
import { storage } from '@/test/mocks/async-storage'
import { resetPhone, setAppState } from '@/test/mocks/system'
import { chineseText } from '@/test/random'
import { LESSON } from '@/test/records'

const ENGLISH =
  'Good morning, everyone. Today we will learn about the hills and rivers of the city.'

let app

const reading = () => live().reading

async function read(words, data: any = { scripts: [{}] }) {
  app = await launch(data)
  await app.start()
  await pass(100)
  speech.result(words, true)
  await pass(100)
}

describe('the place', () => {
  test('after a kill it is the start of the sentence where the reading stopped', async () => {
    await read('早晨各位同學今日上地理堂請打開課本')
    await launch()
    expect(reading()).toMatchObject({
      state: 'idle',
      brightSentence: 2,
      view: LESSON.indexOf('請'),
    })
  })

  test('after a finished reading it is the first sentence', async () => {
    await read('早晨各位同學今日上地理堂請打開課本')
    app.finish()
    await launch()
    expect(reading()).toMatchObject({ state: 'idle', view: 0 })
  })

  test.each([
    ['at a sentence’s end, the next one', 'voice', '早晨各位同學今日上地理堂', '請'],
    ['late in a sentence in sentence mode, that one', 'sentence', '早晨各位同學今日上地理', '今'],
  ])('an interruption and a kill resume alike: %s', async (_, followMode, words, next) => {
    await read(words, { scripts: [{}], settings: { followMode } })
    setAppState('background')
    expect(LESSON[reading().view]).toBe(next)
    resetPhone()
    await read(words, { scripts: [{}], settings: { followMode } })
    await launch()
    expect(LESSON[reading().view]).toBe(next)
  })

  test('a direction that ends a sentence does not bring that sentence back', async () => {
    const body = '早晨各位同學（揮手）\n今日上地理堂！'
    await read('早晨各位同學', { scripts: [{ body }] })
    await launch()
    expect(body[reading().view]).toBe('今')
  })

  test('each script keeps its own', async () => {
    await read('早晨各位同學今日上地', { scripts: [{}, { body: ENGLISH }] })
    setCurrentScript('script1')
    expect(reading().brightSentence).toBe(0)
    setCurrentScript('script0')
    expect(reading().brightSentence).toBe(1)
  })

  test('a call pauses at the start of the sentence, and says why', async () => {
    await read('早晨各位同學今日上地')
    speech.fail('interrupted')
    await pass(100)
    expect(reading()).toMatchObject({ state: 'paused', wasInterrupted: true, view: 7 })
    await app.start()
    expect(reading()).toMatchObject({ state: 'running', wasInterrupted: false, mode: 'voice' })
  })

  test('editing the sentence in view keeps the place, the clock and the draft', async () => {
    await read('早晨各位同學今日上地理堂請打開')
    await pass(2000)
    app.leavePrompter()
    await pass(500)
    const elapsedMs = app.elapsedMs()
    saveScript({ id: 'script0', title: 'Lesson 1', body: LESSON.replace('第五頁', '第十二頁') })
    expect([reading().state, reading().brightSentence, app.elapsedMs()]).toEqual([
      'paused',
      2,
      elapsedMs,
    ])
    await app.start()
    await pass(2000)
    speech.result('請打開課本第十二頁', true)
    app.finish()
    await pass(500)
    const [{ cues }, ...others] = drafts.all()
    expect([cues[0].text.slice(0, 2), cues.at(-1)!.text, others]).toEqual([
      '早晨',
      expect.stringContaining('第十二頁'),
      [],
    ])
    expect(cues.at(-1)!.endMs).toBeGreaterThan(elapsedMs)
  })
})

describe('the countdown before fixed scroll', () => {
  const settings = { followMode: 'fixed', countdownSeconds: 3 }

  test('the text waits for it, and a second tap starts nothing more', async () => {
    app = await launch({ scripts: [{}], settings })
    void app.start()
    await pass(1500)
    void app.start()
    await pass(1400)
    expect([live().countdown, reading().state]).toEqual([1, 'idle'])
    await pass(200)
    expect([live().countdown, reading().state]).toEqual([null, 'running'])
  })

  test.each([
    ['Cancel', () => app.cancelCountdown()],
    ['leaving', () => app.leavePrompter()],
    ['the background', () => setAppState('background')],
  ])('%s calls it off', async (_, cancel) => {
    app = await launch({ scripts: [{}], settings })
    void app.start()
    await pass(1500)
    cancel()
    await pass(5000, 500)
    expect([live().countdown, reading().state]).toEqual([null, 'idle'])
  })

  test('voice follow needs none', async () => {
    app = await launch({ scripts: [{}], settings: { countdownSeconds: 3 } })
    await app.start()
    expect([live().countdown, reading().state]).toEqual([null, 'running'])
  })
})

describe('the language', () => {
  test('it follows the script’s writing, says so, and comes back to the user’s Chinese', async () => {
    app = await launch({
      scripts: [{ body: ENGLISH }, { body: '大家好，歡迎收看。今天我們一起學泡茶。' }],
    })
    changeSettings({ locale: 'zh-TW' })
    app.openPrompter()
    await app.start()
    await pass(100)
    expect([speech.starts[0].lang, app.toasts]).toEqual([
      'en-US',
      [expect.stringContaining('English')],
    ])
    setCurrentScript('script1')
    app.openPrompter()
    expect(useSettings.getState().locale).toBe('zh-TW')
  })

  test('a choice by hand stays, and fixed speed still goes by the writing', async () => {
    app = await launch({ scripts: [{ body: ENGLISH }] })
    app.openPrompter()
    changeSettings({ locale: 'zh-HK' })
    app.openPrompter()
    expect(reading()).toMatchObject({ locale: 'zh-HK', scrollCpm: 800 })
    expect(useNotices.getState().toast).toBeNull()
  })
})

test('the running time goes by the reader’s own pace once there is one', async () => {
  const body = chineseText(400)
  app = await launch({ scripts: [{ body }] })
  const estimate = () => runningTime(reading().script!, useSettings.getState())
  const before = estimate()
  await app.start()
  await pass(100)
  const words = body.replace(/[，。\s]/g, '').slice(0, 60)
  for (let count = 1; count <= words.length; count++) {
    speech.result(words.slice(0, count))
    await pass(400, 200)
  }
  app.finish()
  await launch()
  expect([before.basis, estimate().basis]).toEqual(['default-pace', 'own-pace'])
  expect(estimate().ms / before.ms).toBeCloseTo(220 / 150, 1)
})

test('the heard line shows where it is cut', async () => {
  await read('售價3299蚊今日上地理堂請打開')
  expect(live().heard).toBe('…99蚊今日上地理堂請打開')
})

test('a deaf recogniser is restarted once, and then fixed scroll is offered', async () => {
  await read('早晨')
  await pass(40_000, 250)
  expect([speech.starts.length, live().isSilent, reading().mode]).toEqual([2, true, 'voice'])
})

test('a refusal with the permission granted does not blame the connection', async () => {
  speech.refuse = () => 'not-allowed'
  app = await launch({ scripts: [{}] })
  await app.start()
  await pass(10_000, 250)
  expect(reading().obstacle).toBe('service-off')
})

test('the demo follows its stand-in, and uses no microphone and no storage', async () => {
  app = await launch({ scripts: [{}] })
  app.startDemo()
  await pass(30_000, 100)
  expect([reading().state, speech.starts, drafts.all()]).toEqual(['finished', [], []])
  expect([storage.all('progress'), useSettings.getState().pace]).toEqual([[], {}])
})

test('the log is bounded, outlives a restart, and holds no script or speech', async () => {
  await read('早晨各位同學', { scripts: [{ title: 'Secret plan' }] })
  log.error('export', new Error(`Cannot write file:///${Platform.OS}/Secret plan.srt`))
  log.error('parse', new SyntaxError('Unexpected token in "Secret 早晨"'))
  await pass(1500)
  const stored = storage.values.get('teleprompter/log')!
  expect(stored).toMatch(/reading: running[^]*export: ERROR Error Cannot write …/)
  expect(stored).not.toMatch(/Secret|plan|早晨/)
  for (let count = 0; count < 1000; count++) log.note('app', 'active')
  await pass(1500)
  expect(storage.values.get('teleprompter/log')!.split('\n')).toHaveLength(400)
})
