import * as fc from 'fast-check'
import { parseChinese, spellChinese } from './chinese-numbers'
import { parseEnglish, spellEnglish } from './english-numbers'

const amounts = fc.oneof(fc.nat(200), fc.nat(1e5), fc.nat(2e9))

test.each([
  ['廿五', 25],
  ['兩萬三千', 23_000],
  ['三千五', 3500],
  ['一百零五', 105],
  ['十', 10],
])('%s is %d', (text, value) => {
  expect(parseChinese(text)).toBe(value)
})

test('digits read one by one are no amount', () => {
  expect(parseChinese('二零一九')).toBeNull()
})

test('a number spelled in Chinese reads back as itself', () => {
  fc.assert(
    fc.property(amounts, (value) =>
      spellChinese(value)
        .slice(0, 3)
        .every((text) => parseChinese(text) === value)
    )
  )
})

test('a number spelled in English reads back as itself', () => {
  const readBack = (text) => parseEnglish(text.split(/[ ,-]+/), 0).value
  fc.assert(
    fc.property(amounts, (value) =>
      spellEnglish(value, false)
        .slice(0, 2)
        .every((text) => readBack(text) === value)
    )
  )
})
