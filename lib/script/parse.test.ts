import * as fc from 'fast-check'
import { isOptional, parseScript, shownText, skipOptional, spokenLength } from './parse'
import { normalize } from './tokens'
import { fittingLocale, writingOf } from './writing'

const sentencesOf = (body) => {
  const script = parseScript(body)
  return script.sentences.map((sentence) => shownText(script, sentence).trim())
}

/** The script as shown, with optional text between ‹ and ›. */
function outline(body) {
  const script = parseScript(body)
  const edges = [0, ...script.optional.flatMap(({ start, end }) => [start, end]), body.length]
  return edges
    .slice(1)
    .map((end, at) => shownText(script, { start: edges[at], end }))
    .map((text, at) => (at % 2 ? `‹${text}›` : text))
    .join('')
}

test.each([
  '多謝收睇。‹（揮手）【完】›',
  'The lens ‹(a cheap (used) one)› is sharp. ‹[beat]›',
  'An (unclosed bracket\nhides) nothing',
  '‹NARRATOR:› Good morning.\n‹Dr. Amy Lee (smiling):› Hello.\n‹Speaker 2:› yes',
  '‹主持：›大家好。\n‹阿明:› 早晨。\n佢話：「好。」\n記住：要飲水。\n第一步：煲水。',
  '先講外觀：好輕。\n各位觀眾：你哋好。\n好消息：減價。\n小貼士：早啲去。',
  '‹陳太：›你好。\n‹黃志強：›早晨。\n‹嘉欣：›食咗飯未？\n‹嘉欣：›未呀？\n‹鏡頭一：›近鏡',
  'Fun Fact: Cats sleep.\nPrice: HK$20.\nDay 1: We landed.\n‹Amy:› Hello.',
  '‹①› 洗米\n‹2️⃣› 落水',
  'Remember: Water it.\nBattery: lasts a day.\nAt 10:30 we start.\nHere is the thing: It works.',
  'Go to ‹https://youtu.be/watch?v=a_b_c&t=1›, ‹www.a.hk› or ‹shop.example.com/x›. Mail ‹a.b@c.org›.',
  '去‹example.com.hk›睇下。‹#香港美食› ‹#milk_tea› ‹@chan.tai›',
  'We are #1 in C# today.',
  '‹INTRO›\nWelcome to the show.\n‹Part 2: The soil›\nPart 2 is about soil\nTHE END',
  'GOOD EVENING\nHERE IS THE NEWS\nTONIGHT',
  '‹第一部分：開場›\n大家好\n‹一、›煲水\n‹2.› 落茶葉\n3.5克就夠',
  '2*3*4 is a sum, snake_case_name is a name, and 5 > 3.',
  '大家好~~今日去旅行~~',
  '‹[笑](停頓)›好',
])('optional text in %j', (marked) => {
  expect(outline(marked.replace(/[‹›]/g, ''))).toBe(marked)
})

test.each([
  ['## Soil ##\r\nUse **good** _dark_ `peat`.', '‹Soil ›\r\nUse good dark peat.'],
  ['- one\n  * two\n> three\n- [x] four\n---\n```\nfive', 'one\n  two\nthree\nfour\n\n\nfive'],
  ['See [my site](https://a.com/x_(y) "t") or <https://b.com>', 'See my site or ‹https://b.com›'],
  ['![A pot](pot.png) Plant ~~ten~~ two\\.', '‹A pot› Plant ‹ten› two.'],
  ['**注意：**今日**「好」**凍', '注意：今日「好」凍'],
  ['**Host:** Hello\n- **Battery:** Lasts a day', '‹Host:› Hello\nBattery: Lasts a day'],
  ['**Opening**\nHello\n**Never skip this.**\nBye', '‹Opening›\nHello\nNever skip this.\nBye'],
  ['Title\n===\nSaid aloud\n---\nand&nbsp;more', '‹Title›\n\nSaid aloud\n\nand more'],
  ['|a|b|\n|-|-|\n|c|d|', ' a b \n\n c d '],
  ['\ufeff#\u00a0Head\n    indented *words*', '\ufeff‹Head›\n    indented words'],
])('Markdown in %j is shown without its marks', (body, expected) => {
  expect(outline(body)).toBe(expected)
})

test.each([
  'We moved to the U.K.|It rains.|The U.S. Army left the U.S. in May.',
  'Open on Jan. 5 at 9 a.m. Sat. Feb. 6 too.|We close in Dec.|Come soon.',
  'Try youtube.com/watch?v=abc now.|Or watch?v=1 here.|Why?|Because.',
  'It is on Main St.|The shop faces St. Paul.|Apple Inc. makes it.|So does Acme Ltd.|We do not.',
  'We need plan B.|Then we sat.|See fig. 2 and p. 4.|I ate a fig.|Good.',
  'He asked Mr. He to stay, e.g. The Ritz.|Fine.',
  '我哋搬咗去U.K.|嗰邊成日落雨。',
])('sentences end at the bars in %j', (marked) => {
  expect(sentencesOf(marked.replaceAll('|', ' '))).toEqual(marked.split('|'))
})

test('a heading or a direction alone is no sentence, and takes no time', () => {
  const body = '# Tea\n(smile)\n**Boil it.** Pour 2 cups.\n(wave)'
  const script = parseScript(body)
  expect(sentencesOf(body)).toEqual(['Boil it.', 'Pour 2 cups.'])
  expect([skipOptional(script, 0), script.requiredEnd, spokenLength(script)]).toEqual([2, 7, 7])
})

test('a script of nothing but optional text is read', () => {
  expect(spokenLength(parseScript('（大家好）'))).toBe(3)
})

test('radicals from a PDF are their characters', () => {
  expect(normalize('市⺠⻑⻄⼤')).toBe('市民長西大')
  expect(sentencesOf('市⺠向⻄⾏')).toEqual(['市民向西行'])
})

test('offsets hold, and sentences share out the tokens, whatever is pasted', () => {
  const piece = fc.constantFrom(
    ...'字𨋢⻑。. aB1\n\r[]()（）*_#>-|`~\\:!',
    '**',
    '](a.b)',
    'a.com',
    '==='
  )
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
      const script = parseScript(pieces.join(''))
      const { body, shown, tokens, sentences } = script
      expect(shown).toHaveLength(body.length)
      expect([...sentences.map(({ from }) => from), tokens.length]).toEqual([
        0,
        ...sentences.map(({ to }) => to),
      ])
      for (const { from, to, start, end } of sentences) {
        const first = skipOptional(script, from)
        expect([first < to, isOptional(script, first)]).toEqual([true, false])
        expect(start <= tokens[first].start && tokens[first].end <= end).toBe(true)
      }
    }),
    { numRuns: 2000 }
  )
})

test.each([
  ['Welcome back to the channel. (望鏡頭)', 'english', ['en-US', 'en-US', 'en-US']],
  ['我哋今日用 iPhone 拍 vlog 嘅片。', 'chinese', ['zh-HK', 'zh-HK', 'zh-HK']],
  ['我們今天介紹 iPhone 17 的相機。', 'chinese', ['zh-HK', 'zh-TW', 'zh-HK']],
  ['Today we learn to say 早晨 and 多謝 well.', null, ['zh-HK', 'zh-TW', 'en-US']],
  ['OK 123', null, ['zh-HK', 'zh-TW', 'en-US']],
  ['きょうはいい天気ですね', null, ['zh-HK', 'zh-TW', 'en-US']],
])('the writing of %j is %s', (body, writing, locales) => {
  const script = parseScript(body)
  expect(writingOf(script)).toBe(writing)
  expect(['zh-HK', 'zh-TW', 'en-US'].map((locale) => fittingLocale(script, locale))).toEqual(
    locales
  )
})
