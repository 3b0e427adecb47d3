import * as fc from 'fast-check'
import { parseChinese, spellChinese } from './chinese-numbers'
import { parseEnglish, spellEnglish } from './english-numbers'
import { loadLanguage } from './language'
import { rewordNumbers } from './numbers'
import { parseScript } from '@/lib/script/parse'
import { tokenize } from '@/lib/script/tokens'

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
        .slice(0, 4)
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

test.each([
  ['en-US', '$20.00', 'twenty dollars|20 dollars|$20|twenty bucks'],
  ['en-US', '$19.99', 'nineteen ninety nine|19 dollars and 99 cents|nineteen dollars ninety nine'],
  ['en-US', '£4.05', 'four oh five|four pounds and five pence'],
  ['en-US', '$0.50', 'fifty cents|50 cents'],
  ['en-US', '$1', 'one dollar|$1.00'],
  ['en-US', '$150', 'a hundred and fifty dollars|one fifty'],
  ['en-US', 'HK$1,200', 'twelve hundred Hong Kong dollars|$1200'],
  ['en-US', '3.5M', 'three point five million|three and a half million|3.5 million|3,500,000'],
  ['en-US', '$2 billion', 'two billion dollars|$2,000,000,000'],
  ['en-US', '10k', 'ten thousand|10,000'],
  ['en-US', '1990s', 'nineteen nineties'],
  ['en-US', 'Jan. 5', 'January fifth|January 5th|fifth of January|January the fifth'],
  ['en-US', '21st of Sept', 'September twenty first|21 September'],
  ['en-US', '2027-01-05', 'January fifth twenty twenty seven|January 5, 2027'],
  ['en-US', '12/25/2026', 'December 25th 2026'],
  ['en-US', '9:00', "nine|nine o'clock"],
  ['en-US', '15:30', 'three thirty|half past three|3:30'],
  ['en-US', 'twenty dollars', '$20|$20.00'],
  ['en-US', 'three and a half', '3.5'],
  ['zh-HK', '$20.00', '廿蚊|二十蚊|20蚊|$20'],
  ['zh-HK', '＄１９．９０', '十九個九|十九蚊九毫|19.9'],
  ['zh-HK', '$3.5', '三個半|三蚊半'],
  ['zh-HK', 'HK$1,200', '千二蚊|港幣一千二百元|1200港元'],
  ['zh-HK', '3.5M', '三百五十萬|350萬|3500000'],
  ['zh-HK', '3.5萬', '三萬五|三點五萬|35,000'],
  ['zh-HK', '25/12', '十二月廿五號|12月25日'],
  ['zh-HK', '15:45', '三點九|3點45分'],
  ['zh-HK', '二十蚊', '$20'],
  ['zh-HK', '三點半', '3:30'],
  ['zh-TW', 'NT$2,500', '兩千五百塊|新台幣兩千五百元|2500元'],
  ['zh-TW', '2027/1/5', '二零二七年一月五號|2027年1月5日'],
  ['zh-TW', '15%', '百分之十五|十五趴'],
  ['zh-HK', '30%', '三成|3成'],
  ['zh-HK', '25%', '兩成半|兩成五'],
  ['zh-HK', '28℃', '廿八度|攝氏28度'],
  ['en-US', '180°C', '180 degrees|one eighty degrees Celsius'],
  ['en-US', '90°', 'ninety degrees'],
  ['zh-TW', '十六分之一', '1/16'],
  ['zh-HK', '3/4', '四分之三|4分之3'],
  ['zh-TW', '千', '1,000'],
  ['zh-TW', '萬', '10000'],
])('in %s, all of %s may be heard as %s', (locale, written, heard) => {
  const script = parseScript(written)
  const keyOf = (text) =>
    tokenize(text)
      .map((token) => loadLanguage(locale).unitOf(token).key)
      .join('')
  const known = rewordNumbers(script, locale)
    .filter(({ from, to }) => from === 0 && to === script.tokens.length)
    .flatMap(({ texts }) => texts.map(keyOf))
  expect(heard.split('|').filter((text) => !known.includes(keyOf(text)))).toEqual([])
})

test('a model’s number inside Chinese may be said in English', () => {
  expect(rewordNumbers(parseScript('用iPhone 15影'), 'zh-HK')).toContainEqual({
    from: 2,
    to: 4,
    texts: ['fifteen'],
  })
})

test('whatever the digits, each wording is short', () => {
  const piece = fc.constantFrom(
    ...'$.,:/-%M 0139點三千萬',
    '9'.repeat(40),
    '九'.repeat(40),
    'hundred ',
    'Jan '
  )
  fc.assert(
    fc.property(
      fc.array(piece, { maxLength: 16 }),
      fc.constantFrom('zh-HK', 'en-US'),
      (pieces, locale) => {
        const texts = rewordNumbers(parseScript(pieces.join('')), locale).flatMap(
          ({ texts }) => texts
        )
        expect(texts.filter((text) => text.length > 300 || /undefined|NaN/.test(text))).toEqual([])
      }
    ),
    { numRuns: 500 }
  )
})
