import * as fc from 'fast-check'
import { createSubtitler } from '@/bench/subtitler'
import { normalize } from '@/lib/script/tokens'
import { chineseText } from '@/test/random'

const SHOW = '大家好，歡迎收睇今集開箱。今日我哋會試一部新相機，睇下佢值唔值得買。首先講下外觀。'
const REVIEW = 'Welcome back. Today we are testing a new camera, and I think you will like it. Bye.'
const WORDS = /\||\s*(?:\p{Script=Han}|[^\p{Script=Han}\s|]+)/gu

/** Says each utterance a word at a time; "|" is a breath. Returns the cues, and when each word began. */
function read(
  script,
  utterances,
  { delayMs = 500, levels = false, levelsFrom = 0, partials = true, pace = 240 } = {}
) {
  const locale = /\p{Script=Han}/u.test(script) ? 'zh-HK' : 'en-US'
  const events = []
  const words = []
  let clock = 2000
  for (const utterance of utterances) {
    let text = ''
    for (const [word] of utterance.matchAll(WORDS)) {
      if (word === '|') clock += 700
      else {
        words.push({ startMs: clock, endMs: (clock += /[a-z]/i.test(word) ? 1.4 * pace : pace) })
        text += word
        if (partials) events.push({ atMs: clock + delayMs, text, isFinal: false })
      }
    }
    events.push({ atMs: clock + delayMs + 300, text, isFinal: true })
    clock += 1500
  }
  for (let atMs = levelsFrom; levels && atMs < clock; atMs += 100) {
    const isLoud = words.some(({ startMs, endMs }) => startMs < atMs && endMs > atMs - 100)
    events.push({ atMs, level: (isLoud ? -22 : -55) + ((atMs / 100) % 5) })
  }
  const subtitler = createSubtitler({ script, locale })
  for (const event of events.sort((a, b) => a.atMs - b.atMs)) subtitler.feed(event)
  return { cues: subtitler.finish(clock + delayMs), words }
}

const shown = (...args) =>
  read(...args).cues.map(({ text, mark }) => (mark ? `${mark}: ${text}` : text))

test("cues have the script's punctuation, and keep what was heard where it differs", () => {
  expect(read(SHOW, ['大家好歡迎收體今集開商', '首先講下外觀']).cues).toEqual([
    {
      startMs: 2000,
      endMs: 5140,
      text: '大家好，歡迎收睇今集開箱。',
      heard: '大家好歡迎收體今集開商',
    },
    { startMs: 6140, endMs: 8080, text: '首先講下外觀。' },
  ])
})

test.each([
  [
    'a long sentence is cut at its comma',
    REVIEW,
    'welcome back today we are testing a new camera and I think you will like it',
    ['Welcome back.', 'Today we are testing a new camera,', 'and I think you will like it.'],
  ],
  [
    'a clause with no comma is cut at a pause',
    '今日我想同大家分享一下我上個禮拜去東京旅行嘅時候買到嘅相機',
    '今日我想同大家分享一下|我上個禮拜去東京旅行嘅時候買到嘅相機',
    ['今日我想同大家分享一下', '我上個禮拜去東京旅行嘅時候買到嘅相機'],
  ],
  [
    'a full stop waits for added words',
    REVIEW,
    'and I think you will like it a lot | bye',
    ['and I think you will like it a lot.', 'Bye.'],
  ],
  [
    'a word added before a sentence goes with it',
    SHOW,
    '大家好歡迎收睇今集開箱|其實今日我哋會試一部新相機',
    ['大家好，歡迎收睇今集開箱。', '其實今日我哋會試一部新相機，'],
  ],
  [
    'a clause that is left out takes its commas with it, and a direction its brackets',
    'The grip, which feels a little cheap, fits well [hold it up]. See you.',
    'the grip fits well see you',
    ['The grip fits well.', 'See you.'],
  ],
  [
    'quotes stay with their words',
    'He said, "We will win." Then "nobody" moved.',
    'he said we will win then nobody moved',
    ['He said, "We will win."', 'Then "nobody" moved.'],
  ],
  [
    'labels, bullets, emoji and Windows line ends leave no trace',
    '# 開場\r\n主持人：今日講**兩樣嘢** 😀\r\n- 第一係故事\r\n- 第二係「角色」',
    '今日講兩樣嘢第一係故事第二係角色😡',
    ['今日講兩樣嘢', '第一係故事', '第二係「角色」'],
  ],
  [
    'a sentence too brief to read joins the next',
    '好。我哋開始。',
    '好我哋開始',
    ['好。我哋開始。'],
  ],
])('%s', (_, script, said, cues) => {
  expect(shown(script, [said])).toEqual(cues)
})

test('a written clause that a pause parts is shown once', () => {
  const { cues } = read('我們今天來看看這部新相機。謝謝。', ['我哋今日嚟睇下呢部新', '相機'])
  expect(normalize(cues.map(({ text }) => text).join(''))).toBe('我們今天來看看這部新相機')
})

describe('without the marked cues, what is left is a clean read', () => {
  test.each([
    [
      'a fluff and an apology',
      [
        '大家好歡迎收睇今集開箱',
        '今日我哋會試一部新手',
        '哎呀唔好意思',
        '今日我哋會試一部新相機睇下佢值唔值得買',
      ],
    ],
    [
      'false starts in one breath',
      ['大家好歡迎收睇今集開箱|今日我哋|今日我哋會試一部新相機|睇下佢值唔|睇下佢值唔值得買'],
    ],
    [
      'going back two sentences',
      [
        '大家好歡迎收睇今集開箱',
        '今日我哋會試',
        '大家好歡迎收睇今集開箱',
        '今日我哋會試一部新相機睇下佢值唔值得買',
      ],
    ],
    [
      'going back to a comma of an earlier cue',
      ['大家好歡迎收睇今集開箱', '今日我哋會試一部新相機睇下佢值唔值得買', '睇下佢值唔值得買'],
    ],
    [
      'three attempts and a command',
      [
        '大家好歡迎收睇今集開箱',
        '今日我哋會試',
        '再嚟過',
        '今日我哋會試一部',
        '今日我哋會試一部新相機睇下佢值唔值得買',
      ],
    ],
  ])('%s', (_, utterances) => {
    const { cues } = read(SHOW, [...utterances, '首先講下外觀'])
    const kept = cues.filter(({ mark }) => !mark).map(({ text }) => text)
    expect(kept.join('')).toBe(SHOW)
    expect(kept.length).toBeLessThan(cues.length)
  })
})

test('a spoken command is marked as one', () => {
  expect(shown(REVIEW, ['welcome back', 'take two', 'welcome back'])).toEqual([
    'repeat: Welcome back.',
    'command: take two',
    'Welcome back.',
  ])
})

test('a fluff of written Chinese, said in Cantonese, is marked although it stays as heard', () => {
  const script = '大家好。我們今天學沖一杯港式奶茶。首先準備茶葉。'
  expect(shown(script, ['大家好', '我哋今日學沖一杯', '我哋今日學沖一杯港式奶茶'])).toEqual([
    '大家好。',
    expect.stringMatching(/^repeat: 我哋今日學沖一杯/),
    '我們今天學沖一杯港式奶茶。',
  ])
})

test('an introduction that shares a few words with the script is no repeat', () => {
  const intro = [
    'today we are',
    'on holiday and my cat has just knocked the lamp over so please bear with me for a moment',
  ]
  const { cues } = read(REVIEW, [...intro, 'welcome back today we are testing a new camera'])
  expect(cues.filter(({ mark }) => mark)).toEqual([])
})

test('a ticking clock is not taken for speech', () => {
  const subtitler = createSubtitler({ script: SHOW, locale: 'zh-HK' })
  for (let atMs = 0; atMs <= 3000; atMs += 100) {
    subtitler.feed({ atMs, level: atMs % 500 === 0 ? -10 : -60 })
  }
  subtitler.feed({ atMs: 3000, text: '大家好', isFinal: true })
  expect(subtitler.finish(4000)[0].startMs).toBe(3000 - 500 - 3 * 240)
})

test('a sentence that the script has twice is no repeat', () => {
  expect(shown('大家一齊加油。大家一齊加油。多謝。', ['大家一齊加油', '大家一齊加油'])).toEqual([
    '大家一齊加油。',
    '大家一齊加油。',
  ])
})

test('with levels, cues start with the sound at any delay and pace, from finals alone too', () => {
  const sentences = ['大家好歡迎收睇今集開箱', '今日我哋會試一部新相機', '首先講下外觀']
  fc.assert(
    fc.property(
      fc.nat(1400),
      fc.integer({ min: 170, max: 300 }),
      fc.boolean(),
      (delayMs, pace, partials) => {
        const { cues, words } = read(SHOW, sentences, { delayMs, pace, partials, levels: true })
        const errors = [0, 11, 22].map((first, at) =>
          Math.abs(cues[at].startMs - words[first].startMs)
        )
        expect(Math.max(...errors)).toBeLessThanOrEqual(150)
      }
    )
  )
})

test('a cue from before the first level is timed again once the delay is known', () => {
  const options = { delayMs: 1100, levels: true, levelsFrom: 2500 }
  const { cues, words } = read(SHOW, ['大家好歡迎收睇今集開箱', '今日我哋會試一部新相機'], options)
  expect(Math.abs(cues[0].startMs - words[0].startMs)).toBeLessThan(100)
})

test('a late revision replaces the words of an utterance that a pause has closed', () => {
  const subtitler = createSubtitler({ script: REVIEW, locale: 'en-US' })
  subtitler.feed({ atMs: 2000, text: 'my cat is hear', isFinal: false })
  subtitler.feed({ atMs: 5000, text: 'my cat is hear welcome back', isFinal: false })
  subtitler.feed({ atMs: 8000, text: 'my cat is here welcome back', isFinal: true })
  expect(subtitler.finish(9000).map(({ text }) => normalize(text))).toEqual([
    'mycatishere',
    'welcomeback',
  ])
})

test('a revision far back in a long run leaves the later cues as they were', () => {
  const sentences = chineseText(18 * 50, { lineBreaks: false }).match(/[^。]+。/g)
  const said = sentences.map((sentence) => sentence.replace(/[，。]/g, ''))
  const subtitler = createSubtitler({ script: sentences.join(''), locale: 'zh-HK' })
  const send = (step, aside) =>
    subtitler.feed({
      atMs: 6000 * (step + 1),
      text: aside + said.slice(0, step).join(''),
      isFinal: false,
    })
  for (let step = 0; step <= 50; step++) send(step, '我隻貓喺度食嘢')
  send(51, '我隻狗喺度食嘢')
  expect(
    subtitler
      .finish(400_000)
      .map(({ text }) => text)
      .join('')
      .replace(/^我隻狗喺度食嘢 ?/, '')
  ).toBe(sentences.join(''))
})

function expectValid(cues) {
  const faulty = cues.filter(
    ({ startMs, endMs, text }, at) =>
      !(Number.isInteger(startMs + endMs) && startMs >= (cues[at - 1]?.endMs ?? 0)) ||
      !(endMs - startMs >= 500 && endMs - startMs <= 7000) ||
      !(normalize(text) !== '' && [...text].length <= 42)
  )
  expect(faulty).toEqual([])
}

test('whatever is heard, cues keep to the limits, never overlap or flash, and lose no word', () => {
  const text = fc
    .array(fc.constantFrom(...'天氣𨋢，。「😀', ' word ', ' 3.5 ', '!!!!!!!!', 'x'.repeat(50)), {
      maxLength: 60,
      size: 'max',
    })
    .map((parts) => parts.join(''))
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.integer({ min: 1300, max: 20_000 }), text), { maxLength: 5 }),
      (results) => {
        const subtitler = createSubtitler({ script: SHOW, locale: 'zh-HK' })
        let atMs = 0
        for (const [afterMs, said] of results) {
          subtitler.feed({ atMs: (atMs += afterMs), text: said, isFinal: false })
          subtitler.feed({ atMs, text: said, isFinal: true })
        }
        const cues = subtitler.finish(atMs)
        expectValid(cues)
        expect(normalize(cues.map(({ text }) => text).join(''))).toBe(
          normalize(results.map(([, said]) => said).join(''))
        )
      }
    )
  )
})

test('an aside of many short utterances is shown once', () => {
  const aside = Array.from({ length: 50 }, (_, at) => ['hmm', 'oops'][at % 2])
  const cues = shown(REVIEW, ['welcome back', ...aside])
  expect(normalize(cues.join(''))).toBe(normalize(`welcome back${aside.join('')}`))
})

test('a straight reading gives the script itself, wherever its utterances end', () => {
  fc.assert(
    fc.property(
      fc.nat(1000),
      fc.boolean(),
      fc.array(fc.integer({ min: 1, max: 70 }), { minLength: 1 }),
      (seed, punctuation, lengths) => {
        const script = chineseText(144, { seed, punctuation, lineBreaks: false })
        const utterances = []
        for (let rest = script.replace(/[，。]/g, ''); rest;) {
          utterances.push(rest.slice(0, lengths[utterances.length % lengths.length]))
          rest = rest.slice(utterances.at(-1).length)
        }
        const { cues } = read(script, utterances)
        expectValid(cues)
        expect(cues.map(({ text }) => text).join('')).toBe(script)
        expect(cues.filter(({ text, mark }) => mark || text.length > 24)).toEqual([])
      }
    ),
    { numRuns: 60 }
  )
})
