import * as fc from 'fast-check'
import { clip, limitPassed, merge, split } from './cues'
import { mendCues } from './mend'

const cue = (startMs, endMs, text, more = {}) => ({ startMs, endMs, text, ...more })
const halves = (text) => split(cue(0, 3000, text))?.map((half) => half.text)

test.each([
  ['good morning all', ['good', 'morning all']],
  ['Yes. It works, and it is very cheap', ['Yes.', 'It works, and it is very cheap']],
  ['我們可以開始', ['我們', '可以開始']],
  ['我们可以开始', ['我们', '可以开始']],
  ['好，我哋而家開始上堂', ['好，', '我哋而家開始上堂']],
  ['多謝陳大文', ['多謝', '陳大文']],
  ['ask Dr. Lee', ['ask', 'Dr. Lee']],
  ['at 10:30', ['at', '10:30']],
  ['see example.com/a?b=1', ['see', 'example.com/a?b=1']],
  ['only $1,250', ['only', '$1,250']],
  ['佢話：「得喇」', ['佢話：', '「得喇」']],
  ['Go! 👨‍👩‍👧 Now', ['Go! 👨‍👩‍👧', 'Now']],
  ...['Hello', '可以', '好', 'New York', '3.5', "don't"].map((word) => [word, undefined]),
])('Split makes of "%s" %j', (text, parts) => {
  expect(halves(text)).toEqual(parts)
})

test('Split loses no character and no time', () => {
  const text = fc
    .array(fc.constantFrom(...'今日𨋢，。「」😀', ' word ', ' 3.5 ', '"', '\n'), { maxLength: 20 })
    .map((parts) => parts.join(''))
  fc.assert(
    fc.property(text, fc.integer({ min: 1, max: 9000 }), (whole, endMs) => {
      const parts = split(cue(0, endMs, whole))
      fc.pre(parts !== null)
      const [first, second] = parts
      expect((first.text + second.text).replace(/\s/g, '')).toBe(whole.replace(/\s/g, ''))
      expect([first.startMs, second.startMs, second.endMs]).toEqual([0, first.endMs, endMs])
      expect(first.endMs > 0 && first.endMs < endMs).toBe(true)
    })
  )
})

test('what was heard goes with its words through Split and Merge', () => {
  const whole = cue(0, 2700, '大家好，歡迎收睇開箱', {
    heard: '大家好歡迎收體開商',
    mark: 'repeat',
  })
  const parts = split(whole)
  expect(parts.map(({ heard }) => heard)).toEqual([undefined, '歡迎收體開商'])
  expect(merge(...parts)).toEqual({ ...whole, heard: '大家好，歡迎收體開商' })
})

test('a merged cue is marked only if both were, and tells which limit it passes', () => {
  expect(merge(cue(0, 1, 'a', { mark: 'repeat' }), cue(1, 2, 'b'))).toEqual(cue(0, 2, 'a b'))
  const cues = [cue(0, 7000, '𨋢'.repeat(42)), cue(0, 1, 'x'.repeat(43)), cue(0, 7001, 'x')]
  expect(cues.map(limitPassed)).toEqual([null, 'length', 'duration'])
})

test('words that arrive after the end of the file stay in its draft', () => {
  expect(clip([cue(-500, 800, '一'), cue(900, 2100, '二'), cue(2200, 2500, '三')], 2000)).toEqual([
    cue(0, 800, '一'),
    cue(900, 2000, '二三'),
  ])
})

test("a new correction mends cues, but not the user's edits or the script's words", () => {
  const mend = (cues) =>
    mendCues(cues, { heard: '家好', text: '嘉豪' }, { body: '大家好。' }, 'zh-HK')
  const kept = [cue(0, 900, '大家好。'), cue(900, 1800, '多謝家好', { edited: true })]
  expect(mend(kept)).toBe(kept)
  expect(mend([...kept, cue(2000, 3000, '唔該家好')])).toEqual([
    ...kept,
    cue(2000, 3000, '唔該嘉豪', { heard: '唔該家好' }),
  ])
})
