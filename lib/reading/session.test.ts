import * as fc from 'fast-check'
import { ReadingSession } from './session'
import { parseScript } from '@/lib/script/parse'
import { chineseText } from '@/test/random'
import { LESSON } from '@/test/records'

function read(body = LESSON, overrides = {}) {
  const clock = { now: 0 }
  const options = {
    mode: 'voice',
    locale: 'zh-HK',
    terms: [],
    scrollCpm: 120,
    spokenCommands: true,
    ...overrides,
  }
  const session = new ReadingSession(parseScript(body), options, () => clock.now)
  session.start()
  return { session, clock, options, readSoFar: () => body.slice(0, session.snapshot().cursor) }
}

const correction = (heard, text) => ({ kind: 'correction', heard, text })

test('elapsed time leaves out pauses and stops at Finish', () => {
  const { session, clock } = read()
  clock.now = 2000
  session.pause()
  clock.now = 7000
  session.resume()
  clock.now = 8000
  expect(session.elapsedAt(7500)).toBe(2500)
  session.finish()
  clock.now = 20_000
  expect([session.elapsedMs(), session.snapshot().state]).toEqual([3000, 'finished'])
})

test('fixed scroll moves at its speed, stops on Pause and finishes at the end', () => {
  const { session, clock, readSoFar } = read('搭𨋢上去。再轉左。', { mode: 'fixed' })
  clock.now = 1200
  session.pause()
  clock.now = 60_000
  session.tick()
  expect(readSoFar()).toBe('搭𨋢')
  session.resume()
  clock.now += 3300
  session.tick()
  expect(session.snapshot().state).toBe('finished')
})

test('words heard while paused never move the cursor, even when they are sent again', () => {
  const { session, readSoFar } = read()
  session.partial('早晨各位')
  session.pause()
  session.partial('早晨各位請打開課本')
  session.resume()
  session.final('早晨各位，請打開課本。')
  expect(readSoFar()).toBe('早晨各位')
})

test('an utterance is aligned across a Back, after the end, and again when it is revised', () => {
  const { session, readSoFar } = read('今日講到呢度。多謝大家收睇。')
  const starts = ({ matches }) => matches.map(({ heardFrom, from }) => [heardFrom, from])
  session.partial('今日講到')
  session.back()
  session.final('今日講到今日講到')
  expect(starts(session.alignment())).toEqual([0, 1, 2, 3, 4, 5, 6, 7].map((at) => [at, at % 4]))
  session.finish()
  session.final('呢度')
  expect(starts(session.alignment(-1)).flat()).toEqual([-1, 3, 0, 4, 1, 5])
  expect(session.alignFrom(4, '呢度多謝').matches.at(-1)).toMatchObject({ heardTo: 4, to: 8 })
  expect(readSoFar()).toBe('今日講到')
})

test('a long utterance is aligned whole after it has closed', () => {
  const { session } = read(chineseText(300, { punctuation: false, lineBreaks: false }))
  session.final(session.script.body.slice(0, 200))
  expect(session.alignment().matches).toHaveLength(200)
})

test('Reread reopens a finished reading', () => {
  const { session, readSoFar } = read('今日講到呢度。多謝收睇。')
  session.final('今日講到呢度多謝收睇')
  expect(session.snapshot().state).toBe('finished')
  session.reread()
  expect([session.snapshot().state, readSoFar()]).toEqual(['running', '今日講到呢度。'])
})

test('a tap moves nothing while running, and goes anywhere otherwise', () => {
  const { session } = read()
  session.tapSentence(3)
  expect(session.snapshot().sentenceIndex).toBe(0)
  session.pause()
  session.tapSentence(3)
  session.tapSentence(2)
  expect(session.snapshot()).toMatchObject({ state: 'paused', sentenceIndex: 2 })
  session.finish()
  session.tapSentence(1)
  expect(session.snapshot()).toMatchObject({ state: 'idle', sentenceIndex: 1 })
})

test('hints are the terms, then the lexicon terms of this script, and at most 100', () => {
  const terms = [{ kind: 'word', text: '菠蘿包', heard: null }, correction('薑汁蛋奶', '蔣震大樓')]
  expect(read('一言既出，駟馬難追。', { terms }).session.hints).toEqual([
    '菠蘿包',
    '蔣震大樓',
    '一言既出駟馬難追',
  ])
  const many = Array.from({ length: 1000 }, (_, at) => correction(`h${at}`, `t${at}`))
  expect(read(LESSON, { terms: many }).session.hints).toHaveLength(100)
})

test('a misheard name is suggested; a skip and an aside are not', () => {
  const { session } = read(
    'Today we visit Siobhan at the old mill. It was built long ago. The river still turns its wheel all day.',
    { locale: 'en-US' }
  )
  session.final('today we visit shove on at the old mill')
  session.final('sorry my phone is ringing the river still turns its wheel')
  expect(session.suggestions()).toEqual([{ heard: 'shove on', text: 'Siobhan' }])
})

const PIECES = [
  ...'我們哋是係今天日好一二十百𨋢𠝹山水。，！\n',
  ' go ',
  ' the ',
  'iPhone ',
  '25',
  '3.5',
  '😀',
  '[望鏡頭]',
]
const text = (maxLength) =>
  fc.array(fc.constantFrom(...PIECES), { maxLength, size: 'max' }).map((pieces) => pieces.join(''))
const setting = fc.record({
  mode: fc.constantFrom('voice', 'sentence', 'fixed'),
  locale: fc.constantFrom('zh-HK', 'en-US'),
})

test('the cursor stays in range, parts no pair, and moves back only on Back or Reread', () => {
  const action = fc.tuple(
    fc.constantFrom(
      'partial',
      'partial',
      'final',
      'tick',
      'pause',
      'resume',
      'back',
      'reread',
      'continueHere'
    ),
    fc.oneof(text(12), fc.nat())
  )
  fc.assert(
    fc.property(
      text(80),
      setting,
      fc.array(action, { maxLength: 40, size: 'max' }),
      (body, options, actions) => {
        const { session, clock } = read(body, options)
        for (const [name, input] of actions) {
          const before = session.snapshot().cursor
          clock.now += 400
          session[name](
            typeof input === 'string' ? input : body.substr(input % (body.length + 1), 14)
          )
          const { cursor } = session.snapshot()
          expect(cursor >= 0 && cursor <= body.length).toBe(true)
          expect(body.slice(cursor)).not.toMatch(/^[\udc00-\udfff]/)
          if (name !== 'back' && name !== 'reread') expect(cursor).toBeGreaterThanOrEqual(before)
        }
      }
    )
  )
})

test('a perfect reading always ends finished', () => {
  fc.assert(
    fc.property(
      text(120),
      fc.constantFrom('voice', 'sentence'),
      fc.boolean(),
      (body, mode, hasFinals) => {
        const { session } = read(body, { mode })
        const { tokens, sentences } = session.script
        fc.pre(tokens.length > 0)
        let said = ''
        for (const { from, to } of sentences) {
          for (const { start, end } of tokens.slice(from, to))
            session.partial((said += `${body.slice(start, end)} `))
          if (hasFinals) session.final(said)
          if (hasFinals) said = ''
        }
        expect(session.snapshot().state).toBe('finished')
      }
    ),
    { numRuns: 500 }
  )
})
