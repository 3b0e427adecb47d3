import * as fc from 'fast-check'
import { applyMends, Corrections } from './corrections'
import { termError } from './validate'
import { loadLanguage } from '@/lib/follow/language'

function correct(text, ...pairs) {
  const terms = pairs.map(([heard, text]) => ({ heard, text }))
  const corrections = new Corrections(terms, (token) => loadLanguage('zh-HK').unitOf(token).key)
  return applyMends(text, corrections.find(text), { start: 0, end: text.length })
}

test.each([
  [
    '15',
    'fifty',
    'in 2015, 3.15, 10:15 or 1,150, take 15.',
    'in 2015, 3.15, 10:15 or 1,150, take fifty.',
  ],
  ['15', 'fifty', 'the 15th, 1, 5', 'the 15th, 1, 5'],
  ['十五', '五十', '二十五個，十五個', '二十五個，五十個'],
  ['Ian', 'Iain', 'am I an expert, Ian? Indian', 'am I an expert, Iain? Indian'],
  ['Shivon', 'Siobhan', 'Shivon’s cake', 'Siobhan’s cake'],
  ['were', 'wear', "we're sure they were it", "we're sure they wear it"],
  ['wework', 'WeWork', 'we work hard at wework', 'we work hard at WeWork'],
  ['we work', 'WeWork', 'So do we. Work at we work', 'So do we. Work at WeWork'],
  ['大文', '陳大文', '陳大文同大文', '陳大文同陳大文'],
  ['大門', '陳大文', '我係陳大門', '我係陳大文'],
  ['Ann', 'Ann Lee', 'Ann Lee met Ann. Lee left', 'Ann Lee met Ann Lee. Lee left'],
  ['家好', '嘉豪', '返家。好', '返家。好'],
  ['林峰', '林峯', '多謝林峰', '多謝林峯'],
  ['c', 'C++', 'I like c++ and c', 'I like C++ and C++'],
  ['dollar', '$&', 'a dollar', 'a $&'],
])('%s → %s in "%s"', (heard, text, before, after) => {
  expect(correct(before, [heard, text])).toBe(after)
})

test('the longest correction wins, and none feeds another', () => {
  const pairs = [
    ['a', 'b'],
    ['b', 'c'],
    ['a b', 'd'],
  ]
  expect(correct('a b a, b', ...pairs)).toBe('d b, c')
})

test('a name that holds what is heard for it is not changed by a second pass', () => {
  const text = fc
    .array(fc.constantFrom(...'陳大文好，'), { maxLength: 12 })
    .map((chars) => chars.join(''))
  fc.assert(
    fc.property(text, fc.constantFrom('大文', '陳大', '大'), (said, heard) => {
      const once = correct(said, [heard, '陳大文'])
      expect(correct(once, [heard, '陳大文'])).toBe(once)
    })
  )
})

test('corrections that are spaced differently are two corrections', () => {
  const others = [{ id: '1', kind: 'correction', heard: 'wework', text: 'WeWork' }]
  const errorFor = (heard) => termError({ kind: 'correction', heard, text: 'WeWork' }, others)
  expect([errorFor('we work'), errorFor('ＷＥＷＯＲＫ')?.reason]).toEqual([null, 'duplicateHeard'])
})
