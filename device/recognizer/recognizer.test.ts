import { Platform } from 'react-native'
import { createRecognizer } from './recognizer'
import { pass } from '@/test/clock'
import { speech } from '@/test/mocks/expo-speech-recognition'
import { permissions } from '@/test/mocks/permissions'
import { killApp, setAndroidVersion } from '@/test/mocks/system'

const isIos = Platform.OS === 'ios'

let events
let recognizer
let logged

const ofType = (wanted) => events.filter(({ type }) => type === wanted)
const texts = (type) => ofType(type).map(({ text }) => text)
const errors = () => ofType('error').map(({ code }) => code)
const tags = () => speech.starts.map(({ lang }) => lang)

async function listen(locale = 'zh-HK', hints: string[] = []) {
  void recognizer.start(locale, hints)
  await pass(100)
}

/** A string is a partial, a number a wait, and a function anything else. */
async function play(steps) {
  for (const step of steps) {
    if (typeof step === 'string') speech.result(step)
    if (typeof step === 'function') step()
    await pass(typeof step === 'number' ? step : 200)
  }
}

const final = (text) => () => speech.result(text, true)
const finalAtStop = (text) => () => (speech.finalAtStop = text)
const end = () => speech.end()

beforeEach(() => {
  killApp()
  events = []
  logged = []
  Object.assign(permissions.status, { microphone: 'granted', speech: 'granted' })
  const write = (_, entry) => logged.push(String(entry))
  recognizer = createRecognizer((event) => events.push(event), { note: write, error: write })
})

afterEach(() => expect(speech.overlaps).toBe(0))

describe('every stream becomes one final for each utterance', () => {
  test.each([
    [
      'one growing partial with a final only at stop',
      [
        '早晨',
        '早晨各位',
        2000,
        '早晨各位今日',
        '早晨各位今日上堂',
        finalAtStop('早晨各位，今日上堂。'),
      ],
    ],
    [
      'a growing partial that revises closed words',
      ['早晨', '早晨各位', 2000, '早晨國位今日', '早晨國位今日上堂'],
    ],
    ['text that starts afresh after a long pause', ['早晨', '早晨各位', 2000, '今日', '今日上堂']],
    ['text that starts afresh after a short pause', ['早晨', '早晨各位', 600, '今日', '今日上堂']],
    ['text that starts afresh at once', ['早晨', '早晨各位', '今', '今日上堂']],
    ['finals per segment', ['早晨', final('早晨各位'), ' 今日', final(' 今日上堂')]],
    ['finals with no partials', [final('早晨各位'), final('今日上堂')]],
    ['a final that comes after the pause', ['早晨各位', 2000, final('早晨各位'), '今日上堂']],
    [
      'a repeated final',
      [
        '早晨',
        final('早晨各位'),
        final('早晨各位。'),
        '今日',
        final('今日上堂'),
        finalAtStop('今日上堂'),
      ],
    ],
    ['an empty final', ['早晨各位', final(''), '今日', '今日上堂', final(''), final('')]],
    ['a pending partial at end', ['早晨各位', end, 500, '今日上堂']],
    ['a pending partial at an error', ['早晨各位', () => speech.fail('network'), 800, '今日上堂']],
    ['a repeated end', ['早晨各位', () => [end(), end()], 500, '今日上堂']],
  ])('%s', async (_, steps) => {
    await listen()
    await play([...steps, () => recognizer.stop()])
    expect(texts('final').map((text) => text.replace('。', ''))).toEqual(['早晨各位', '今日上堂'])
    expect(errors()).toEqual([])
  })

  test('a partial holds only the current utterance', async () => {
    await listen('en-US')
    await play(['Good', 'Good morning', 2000, 'Good morning, to', 'Good morning, today we'])
    expect(texts('partial')).toEqual(['Good', 'Good morning', 'to', 'today we'])
  })

  test.each([
    ['with partials', ['多謝', final('多謝大家'), 1000, '多謝', final('多謝大家')]],
    ['in a new run', [final('多謝大家'), end, 1000, final('多謝大家')]],
    ['afresh with no final', ['多謝', '多謝大家', 2000, '多謝', '多謝大家', 2000]],
  ])('words that are said twice are sent twice: %s', async (_, steps) => {
    await listen()
    await play(steps)
    expect(texts('final')).toEqual(['多謝大家', '多謝大家'])
  })

  test('a pause makes a final, timed by when its words came', async () => {
    await listen()
    await pass(5000)
    const firstAt = performance.now()
    await play(['早晨', '早晨各位', 900])
    expect(texts('final')).toEqual([])
    await pass(200)
    expect(ofType('final')).toMatchObject([
      {
        text: '早晨各位',
        arrivals: [firstAt, firstAt, firstAt + 200, firstAt + 200],
        startMs: firstAt - 500,
        endMs: firstAt + 200,
      },
    ])
  })
})

describe('options', () => {
  test.each([
    ['zh-HK', 'yue-Hant-HK'],
    ['zh-TW', 'cmn-Hant-TW'],
    ['en-US', 'en-US'],
  ])('%s starts with the platform’s tag and the hints', async (locale, androidTag) => {
    await listen(locale, ['長洲'])
    expect(speech.starts).toMatchObject([
      {
        lang: isIos ? locale : androidTag,
        contextualStrings: ['長洲'],
        continuous: true,
        interimResults: true,
        maxAlternatives: 1,
      },
    ])
  })

  test('each tag is tried before a language counts as unavailable', async () => {
    speech.refuse = () => 'language-not-supported'
    await listen()
    await pass(5000)
    expect(tags()).toEqual(isIos ? ['zh-HK', 'zh-HK'] : ['yue-Hant-HK', 'zh-HK'])
    expect(errors()).toEqual(['language'])
  })

  test('a new language ends the run before it starts another', async () => {
    await listen('en-US')
    await listen('zh-TW')
    await pass(500)
    expect(tags()).toEqual(['en-US', isIos ? 'zh-TW' : 'cmn-Hant-TW'])
    expect(speech.phase).toBe('listening')
  })

  test('a refusal of the first attempt leads to the second, which later starts use at once', async () => {
    speech.refuse = () => (speech.starts.length === 1 ? 'service-not-allowed' : null)
    await listen()
    await play([500, () => recognizer.stop(), 500])
    await listen()
    expect([errors(), speech.phase, speech.starts.length]).toEqual([[], 'listening', 3])
    expect(speech.starts[2]).toEqual({ ...speech.starts[1], lang: 'zh-HK' })
  })

  test('levels come in dB below full scale, and only while listening is wanted', async () => {
    await listen()
    for (const value of [-2.12, -2, 4, 10]) speech.volume(value)
    void recognizer.stop()
    speech.volume(5)
    expect(ofType('level').map(({ db }) => db)).toEqual([-60, -60, -30, 0])
  })

  if (isIos) {
    test.each(['soloAmbient', 'playAndRecord'])(
      'the category is the same after %s',
      async (category) => {
        speech.audioSession = {
          category,
          categoryOptions: ['mixWithOthers'],
          mode: 'videoRecording',
        }
        await listen()
        expect(speech.audioSession).toEqual({
          category: 'playAndRecord',
          categoryOptions: ['allowBluetooth', 'defaultToSpeaker'],
          mode: 'default',
        })
      }
    )

    test.each([
      ['installed', 1],
      ['unsupported', 3],
      ['missing', 4],
    ] as const)('with the model %s, 150 s set the audio session %i times', async (model, count) => {
      speech.model = model
      await listen()
      await pass(150_000, 250)
      expect([speech.sessionResets, speech.phase, errors()]).toEqual([count, 'listening', []])
    })

    test('a model that fails to load gives way to the server', async () => {
      speech.refuse = (options) => (options.requiresOnDeviceRecognition ? 'audio-capture' : null)
      await listen()
      await pass(1000)
      expect([speech.phase, errors()]).toEqual(['listening', []])
    })
  } else {
    test.each([
      [34, 'latency'],
      [31, null],
    ])('API %i listens, with %s formatting', async (version, formatting) => {
      setAndroidVersion(version)
      await listen()
      expect([speech.phase, speech.formatting]).toEqual(['listening', formatting])
    })
  }
})

describe('errors', () => {
  test.each([
    ['not-allowed', 'service-off', 1],
    ['service-not-allowed', 'service-off', 2],
    ['interrupted', 'interrupted', 1],
    ['busy', 'busy', 3],
    ['audio-capture', 'busy', 3],
    ['network', 'network', 3],
    ['too-many-requests', 'unavailable', 3],
    ['hang', 'unavailable', 2],
  ])('%s is reported once as %s, after %i tries', async (error, code, tries) => {
    speech.refuse = () => error
    const settled = jest.fn()
    void recognizer.start('zh-HK', []).then(settled)
    await pass(60_000)
    expect([errors(), speech.starts.length]).toEqual([[code], tries])
    expect(settled).toHaveBeenCalled()

    speech.refuse = () => null
    await listen()
    expect(speech.phase).toBe('listening')
  })

  test.each(['not-allowed', 'service-not-allowed'])(
    '%s with no permission is denied',
    async (error) => {
      permissions.status.microphone = 'denied'
      speech.refuse = () => error
      await listen()
      await pass(1000)
      expect(errors()).toEqual(['denied'])
    }
  )

  test('a refusal after speech was heard is not about the tag', async () => {
    await listen()
    await play(['早晨', () => speech.fail('service-not-allowed'), 1000])
    expect([errors(), speech.starts.length]).toEqual([['service-off'], 1])
  })

  test('a start that hangs is called slow within 2 s, and given up within 9 s', async () => {
    speech.refuse = () => 'hang'
    await listen()
    await pass(1900)
    expect(events).toEqual([{ type: 'slow' }])
    await pass(7000)
    expect(events).toEqual([{ type: 'slow' }, { type: 'error', code: 'unavailable' }])
  })

  test('a prompt start, a restart and a start that was called off are never slow', async () => {
    await listen()
    await play([end, 3000, () => recognizer.stop(), 500])
    speech.refuse = () => 'hang'
    await listen()
    await play([() => recognizer.stop(), 3000])
    expect(events).toEqual([])
  })

  test('the log has the causes, and no speech or hints', async () => {
    await listen('zh-HK', ['長洲'])
    speech.refuse = () => 'network'
    await play(['早晨', () => speech.fail('network'), 5000])
    expect(logged).toEqual(expect.arrayContaining(['error network', 'gave up: network']))
    expect(logged.join()).not.toMatch(/早晨|長洲/)
  })

  test('the wait between tries doubles', async () => {
    const times: number[] = []
    speech.refuse = () => (times.push(performance.now()), 'busy')
    await listen()
    await pass(5000)
    expect([times[1] - times[0], times[2] - times[1]]).toEqual([550, 1050])
  })

  test.each([
    ['no-speech', 1000],
    ['speech-timeout', 1000],
    ['audio-capture', 60_000],
  ])('%s after %i ms of listening is never a failure', async (error, ms) => {
    await listen()
    for (let run = 0; run < 10; run++) await play([ms, () => speech.fail(error), 200])
    expect([errors(), speech.starts.length, speech.phase]).toEqual([[], 11, 'listening'])
  })

  test('speech between failures clears their count', async () => {
    await listen()
    for (let run = 0; run < 5; run++) await play(['早晨', () => speech.fail('network'), 600])
    expect([errors(), texts('final').length]).toEqual([[], 5])
  })

  test('without an end, a stop aborts and still delivers the last words', async () => {
    speech.sendsEnd = false
    const stopped = jest.fn()
    await listen()
    await play(['早晨各位', () => recognizer.stop().then(stopped), 2000])
    expect(stopped).toHaveBeenCalled()
    expect([texts('final'), errors(), speech.aborts]).toEqual([['早晨各位'], [], 1])
  })

  test('without an end, an error still leads to a new run', async () => {
    speech.sendsEnd = false
    await listen()
    await play([() => speech.fail('no-speech'), 2000])
    expect([speech.starts.length, speech.phase, errors()]).toEqual([2, 'listening', []])
  })

  test('quick stops and starts leave one run, and a stop between runs leaves none', async () => {
    for (let tap = 0; tap < 5; tap++) {
      void recognizer.start('zh-HK', [])
      void recognizer.stop()
    }
    await listen()
    await pass(500)
    expect([speech.starts.length, speech.phase]).toEqual([2, 'listening'])
    await play([end, () => recognizer.stop(), 5000])
    expect([speech.starts.length, speech.phase]).toEqual([2, 'off'])
  })
})
