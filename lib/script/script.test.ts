import * as fc from 'fast-check'
import { countCharacters, fitEdit, titleError, withSuffix } from './limits'
import { parseScript } from './parse'
import { searchScripts } from './search'
import { normalize } from './tokens'
import { baseNameFor, unusedName } from '@/lib/file-names'
import { LEXICON } from '@/lib/terms/lexicon'
import { termError } from '@/lib/terms/validate'

const sentencesOf = (body) =>
  parseScript(body).sentences.map(({ start, end }) => body.slice(start, end).trim())
const anyText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'字𨋢。 a\n[]'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })
  ),
  maxLength: 120,
  size: 'max',
})

test.each([
  ['佢話：「好！」跟住走咗。', ['佢話：「好！」', '跟住走咗。']],
  [
    'Dr. Lee paid 3.50 at a.com today. J. K. left, e.g. by bus. Done',
    ['Dr. Lee paid 3.50 at a.com today.', 'J. K. left, e.g. by bus.', 'Done'],
  ],
  ['1. Mix it.\r\n\r\n2. Wait... then bake!', ['1. Mix it.', '2. Wait... then bake!']],
  [
    'He said "go." She said no. No. 5 is mine.',
    ['He said "go."', 'She said no.', 'No. 5 is mine.'],
  ],
  ['好。"走"。', ['好。', '"走"。']],
  ['[停。]\n！？\n開始[笑。]啦', ['開始[笑。]啦']],
  ['。。！！', []],
])('sentences of %j', (body, expected) => {
  expect(sentencesOf(body)).toEqual(expected)
})

test.each([
  ['Word', '\ufeffIt’s\u00a0a ﬁne day。\r\n大家好！\r\n'],
  ['Notes', 'It’s a fine day。\u2028大家好！'],
  ['WhatsApp', "\u200e*It's* a fine day 😀。\n大家好👋🏽！"],
  ['a PDF', 'Ｉｔ＇ｓ\u3000a fi\u00adne day。\f⼤\u200b家 好！'],
])('text pasted from %s reads as clean text does', (_, body) => {
  expect(sentencesOf(body).map(normalize)).toEqual(['itsafineday', '大家好'])
  expect(parseScript(body).tokens).toHaveLength(7)
})

test('an over-long paste is cut out of the pasted text', () => {
  fc.assert(
    fc.property(
      fc.nat(20),
      fc.nat(20),
      fc.constantFrom('字', '𨋢', 'a\r\n'),
      (head, tail, unit) => {
        const [start, end] = ['𨋠'.repeat(head), '𠝹'.repeat(tail)]
        const { text, wasCut } = fitEdit(start + end, start + unit.repeat(30_001) + end)
        expect([wasCut, countCharacters(text), text.startsWith(start), text.endsWith(end)]).toEqual(
          [true, 30_000, true, true]
        )
      }
    ),
    { numRuns: 30 }
  )
})

test('a title is 1 to 80 characters, and so is the title of its copy', () => {
  expect([' \u200b', '𨋢'.repeat(80), 'a'.repeat(81)].map(titleError)).toEqual([
    'titleBlank',
    null,
    'titleTooLong',
  ])
  expect(withSuffix('𨋢'.repeat(80), ' copy')).toBe(`${'𨋢'.repeat(75)} copy`)
})

test('search is plain text over title and body, ignoring case and width', () => {
  const scripts = [
    { title: 'Ｌesson', body: 'one' },
    { title: 'Two', body: 'a.*\u00a0b' },
  ]
  expect(['LESSON', '.* B', '', 'x'].map((query) => searchScripts(scripts, query).length)).toEqual([
    1, 1, 2, 0,
  ])
})

test('any title gives a safe file name that no other file has', () => {
  fc.assert(
    fc.property(anyText, (title) => {
      const base = baseNameFor(title, '2027-01-05T09:30:00.000Z')
      expect(base).toMatch(/^[^/\\:*?"<>|%#.\p{Cc} ][^/\\:*?"<>|%#\p{Cc}]*$/u)
      expect(Buffer.byteLength(base)).toBeLessThan(240)
      expect(unusedName(base, 'mp4', [`${base}.mov`])).toBe(`${base} 2.mp4`)
    })
  )
})

test('terms are validated', () => {
  const known = [{ id: '1', kind: 'correction', heard: 'Hep ta', text: 'Hepta' }]
  const reason = (heard, text) =>
    termError({ kind: heard === null ? 'word' : 'correction', heard, text }, known)?.reason
  expect([
    reason(null, ' '),
    reason('a', 'a '),
    reason('ＨＥＰ ＴＡ', 'b'),
    reason('!', 'b'),
    reason('iphone', 'iPhone'),
  ]).toEqual(['empty', 'sameAsText', 'duplicateHeard', 'noWords', undefined])
})

test('the lexicon has at least 270 different terms of eight characters', () => {
  expect(new Set(LEXICON).size).toBeGreaterThanOrEqual(270)
  expect(LEXICON.filter((term) => countCharacters(term) !== 8 || /[爲喫]/.test(term))).toEqual([])
})
