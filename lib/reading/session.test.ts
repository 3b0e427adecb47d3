import { parseScript } from '@/lib/script/parse'
import { chineseText } from '@/test/random'
import { read } from '@/test/read'
import { LESSON } from '@/test/records'

const TEA = '今日教大家沖奶茶。首先煲滾啲水。跟住放三羹茶葉落去。多謝收睇。'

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

test('after very many retakes, a line that the script has twice is read on through', () => {
  const body = '今日教大家沖奶茶。一齊加油啦。一齊加油啦。多謝收睇。'
  const { session, clock } = read(body)
  const say = (text) => {
    for (let count = 1; count <= text.length; count++) {
      clock.now += 240
      session.partial(text.slice(0, count))
    }
    session.final(text)
    clock.now += 1000
  }
  for (let take = 0; take < 60; take++) say('今日教大家沖奶茶')
  say('一齊加油啦')
  say('一齊加油啦')
  expect(session.snapshot().view).toBeGreaterThanOrEqual(body.lastIndexOf('啦') + 1)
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

test('a silence in mid-sentence is a stall until the view moves; one between sentences is not', () => {
  const { session, clock } = read('今日教大家沖一杯港式奶茶。首先煲滾啲水啦。跟住放茶葉。')
  const isStalledAfter = (ms) => {
    clock.now += ms
    session.tick()
    return session.snapshot().isStalled
  }
  session.partial('今日教大家沖一杯')
  expect(isStalledAfter(1200)).toBe(false)
  session.final('今日教大家沖一杯')
  expect(isStalledAfter(900)).toBe(true)
  session.partial('唔係')
  expect(isStalledAfter(100)).toBe(true)
  session.partial('唔係今日教大')
  expect(isStalledAfter(100)).toBe(false)
  session.final('唔係今日教大家沖一杯港式奶茶首先煲滾啲水')
  expect(isStalledAfter(5000)).toBe(false)
})

test('the bright sentence goes back with the reader, and the cursor keeps its own', () => {
  const { session } = read(TEA)
  session.final('今日教大家沖奶茶首先煲滾啲水跟住放三羹')
  session.partial('首先煲滾')
  expect(session.snapshot()).toMatchObject({ brightSentence: 1, sentenceIndex: 2 })
})

test('a spoken command is shown and marked, and does nothing when off or paused', () => {
  const afterCommand = (overrides, before = () => {}) => {
    const { session, readSoFar } = read(TEA, overrides)
    session.final('今日教大家沖奶茶首先煲滾')
    before(session)
    session.final('再嚟過')
    return [readSoFar(), session.snapshot().command, session.alignment().command]
  }
  const unmoved = ['今日教大家沖奶茶。首先煲滾', null, null]
  expect(afterCommand({})).toEqual(['今日教大家沖奶茶。', { kind: 'reread' }, 'reread'])
  expect(afterCommand({ spokenCommands: false })).toEqual(unmoved)
  expect(afterCommand({}, (session) => session.pause())).toEqual(unmoved)
  expect(afterCommand({}, (session) => session.finish())).toEqual(unmoved)
})

test('a reading tells its end from the Finish button', () => {
  const { session } = read(TEA)
  session.final(TEA)
  expect(session.snapshot().finishedBy).toBe('end')
  session.back()
  expect(session.snapshot().finishedBy).toBe(null)
  session.finish()
  expect(session.snapshot().finishedBy).toBe('button')
})

test('next skips a sentence, which late words do not undo, or takes the offer', () => {
  const { session, readSoFar } = read(TEA)
  session.partial('今日教大')
  session.next()
  session.final('今日教大家沖')
  expect([readSoFar(), session.snapshot().brightSentence]).toEqual(['今日教大家沖奶茶。', 1])

  const strict = read(TEA, { mode: 'sentence' })
  strict.session.final('跟住放三羹茶葉')
  strict.session.next()
  expect(strict.readSoFar()).toBe('今日教大家沖奶茶。首先煲滾啲水。跟住放三羹茶葉')
})

test('a reading can begin at a sentence with time already on its clock', () => {
  const { session, clock } = read(TEA, { mode: 'fixed' })
  clock.now = 9000
  session.beginAt(1, 4000)
  session.start()
  clock.now += 1000
  session.tick()
  expect([session.elapsedMs(), session.snapshot().cursor]).toEqual([5000, 11])
})

test('fixed scroll spends no time on Markdown marks', () => {
  const { session, clock, readSoFar } = read('**大家**好呀。', { mode: 'fixed' })
  clock.now = 1500
  session.tick()
  expect(readSoFar()).toBe('**大家**好')
})

test('an edit keeps the state, the clock and the word, and the sentence can be read on', () => {
  const { session, clock } = read(TEA, { mode: 'sentence' })
  session.final('今日教大家沖奶茶首先煲滾')
  clock.now = 4000
  session.pause()
  clock.now = 9000
  const carried = session.carryOnto(parseScript(`大家好。${TEA}`))
  expect(carried.snapshot()).toMatchObject({ state: 'paused', sentenceIndex: 2, view: 17 })
  carried.resume()
  clock.now = 10_000
  carried.final('啲水跟住放三')
  expect([carried.elapsedAt(9500), carried.snapshot().sentenceIndex]).toEqual([4500, 3])
})
