import * as fc from 'fast-check'
import { firstLineOf, titleFrom } from './first-line'
import { fromBackup, toBackup } from './backup'
import { readImport } from './import-file'
import { missingFrom } from './import-merge'
import { DEFAULT_SETTINGS } from '@/lib/model'

const TODAY = '2027-02-01T00:00:00.000Z'
const DATE = '2027-01-05T09:30:00.000Z'
const RULE = '='.repeat(40)
const BODY = '早晨，各位同學。\n\n  Today: 𨋢 and 🏔️.'
const NOTHING = { scripts: [], terms: [], settings: DEFAULT_SETTINGS }
/** As release 0.1 exports it. */
const OLD_EXPORT = `${RULE}\n第一課\n${DATE}\n${RULE}\n\n${BODY}\n\n\n${RULE}\nEmpty\n${DATE}\n${RULE}\n\n\n`

const script = (title, body) => ({ title, body, updatedAt: DATE })
const word = (text) => ({ kind: 'word', text, heard: null })

function read(name, content) {
  const bytes = new Uint8Array(Buffer.from(content))
  return readImport({ name, size: bytes.length, bytes: async () => bytes }, TODAY)
}

test.each([
  ['plain', 'Talk.txt', BODY],
  ['a BOM and Windows line ends', 'Talk.txt', `\ufeff${BODY.replaceAll('\n', '\r\n')}\r\n`],
  ['old Mac line ends', 'Talk.md', BODY.replaceAll('\n', '\r')],
  ['the line ends of Notes', 'Talk.txt', BODY.replaceAll('\n', '\u2028')],
  ['blank lines around it', 'Talk.txt', `\n \n${BODY}\n\n\n`],
  ['an upper-case extension', 'Talk.TXT', BODY],
  ['the name that Export .txt gives', 'Talk 2027-01-06 14.05.09.txt', BODY],
])('a text file gives the same script: %s', async (_, name, text) => {
  expect(await read(name, text)).toEqual({
    scripts: [{ title: 'Talk', body: BODY, updatedAt: TODAY }],
    terms: [],
    settings: {},
    problem: null,
  })
})

test.each([
  ['wrongKind', 'Talk.rtf', BODY],
  ['notUtf8', 'Big5.txt', [0xa6, 0xad, 0xb1, 0xe1]],
  ['notUtf8', 'Unicode.txt', Buffer.from(`\ufeff${BODY}`, 'utf16le')],
  ['notUtf8', 'No mark.txt', Buffer.from('Hello', 'utf16le')],
  ['empty', 'Talk.txt', '\ufeff\r\n'],
  ['tooLong', 'Talk.txt', '𨋢'.repeat(30_001)],
])('a file is refused as %s: %s', async (problem, name, content) => {
  expect(await read(name, content)).toMatchObject({ scripts: [], problem })
})

test('the limits count characters, not line ends, and a huge file is not even read', async () => {
  expect((await read('a.txt', `${'𨋢\r\n'.repeat(15_000)}\r\n`)).problem).toBeNull()
  const huge = { name: 'a.txt', size: 50e6 + 1, bytes: jest.fn() }
  expect((await readImport(huge, TODAY)).problem).toBe('tooLarge')
  expect(huge.bytes).not.toHaveBeenCalled()
})

test('an export of release 0.1 gives its scripts, also once Windows has saved it', async () => {
  for (const text of [OLD_EXPORT, `\ufeff\r\n${OLD_EXPORT.replaceAll('\n', '\r\n')}`])
    expect(await read('All scripts.txt', text)).toMatchObject({
      scripts: [script('第一課', `${BODY}\n`), script('Empty', '')],
      problem: null,
    })
})

test('a script that only starts with a rule is one script', async () => {
  const body = `${RULE}\nOpening\n${RULE}\n\nHello.`
  expect((await read('a.txt', body)).scripts).toMatchObject([{ title: 'a', body }])
})

test('a backup gives back any scripts whole, even ones that hold a backup', () => {
  const piece = fc.constantFrom('\n', ' ', '=', '字', '$&', RULE, DATE, OLD_EXPORT)
  const title = fc.constantFrom('a', RULE, DATE, 'Terms and settings', '(.*')
  const scripts = fc.array(
    fc.tuple(title, fc.array(piece)).map(([name, pieces]) => script(name, pieces.join(''))),
    { maxLength: 4 }
  )
  const terms = [word('奶茶'), { kind: 'correction', heard: '"a"\n', text: RULE }]
  const { currentScriptId, ...settings } = { ...DEFAULT_SETTINGS, mirror: true }
  fc.assert(
    fc.property(scripts, (all) => {
      const file = toBackup({
        scripts: all,
        terms,
        settings: { ...settings, currentScriptId: 'x' },
      })
      const backup = fromBackup(file)
      expect(backup).toEqual({ scripts: all, terms, settings, isDamaged: false })
      expect(missingFrom(backup, backup)).toEqual({ scripts: [], terms: [], settings: {} })
    })
  )
})

test('a damaged or newer backup gives all that can be used', async () => {
  const file = toBackup({ ...NOTHING, scripts: [script('A', BODY)] })
  expect(await read('a.txt', file.slice(0, -30))).toMatchObject({
    scripts: [script('A', BODY)],
    problem: 'damaged',
  })
  const { settings } = await read(
    'a.txt',
    file.replace('"fontSize": 36', '"fontSize": 900, "x": 1')
  )
  expect([settings.fontSize, settings.x, settings.lineSpacing]).toEqual([undefined, undefined, 1.5])
})

test('an import adds what is missing and changes nothing that is here', () => {
  const here = {
    scripts: [script('Renamed', 'one\n'), script('B', 'edited'), script('C copy', 'three')],
    terms: [word('Tea'), { kind: 'correction', heard: '奶查', text: '奶茶' }],
    settings: { ...DEFAULT_SETTINGS, fontSize: 48 },
  }
  const backup = {
    scripts: [
      script('A', 'one'),
      script('B', 'two'),
      script('C', 'three'),
      script('C copy', 'three'),
    ],
    terms: [
      word('ＴＥＡ'),
      word('奶查'),
      word('奶查'),
      word('!'),
      { ...here.terms[1], text: '奶叉' },
    ],
    settings: { fontSize: 60, mirror: true, landscape: false },
  }
  expect(missingFrom(here, backup)).toEqual({
    scripts: [script('B', 'two'), script('C', 'three')],
    terms: [word('奶查')],
    settings: { mirror: true },
  })
})

test.each([
  ['\n  大家好，歡迎收睇。\n第二行', '大家好，歡迎收睇'],
  ['---\n# **Launch** day\nHello', 'Launch day'],
  ['Good morning, everyone, and thank you for coming.', 'Good morning, everyone, and thank you'],
  ['𨋢'.repeat(100), '𨋢'.repeat(40)],
  [`${' '.repeat(500)}Late`, 'Late'],
  ['【開場】\n*(揮手)*\n\n大家好。', '大家好'],
  ['【開箱】Sony 耳機\n大家好。', '【開箱】Sony 耳機'],
  ['歡迎收睇！（揮手）', '歡迎收睇！'],
  ['Tea (part 2)', 'Tea (part 2)'],
  ['[Intro]\n', '[Intro]'],
  ['```markdown\n![Logo](a.png)\n# [My __talk__](https://a.com)', 'My talk'],
  [' …\n', ''],
])('a title is offered from the first line with words: %#', (body, title) => {
  expect(titleFrom(body)).toBe(title)
})

test('a script’s first line is shown without Markdown’s marks', () => {
  expect(firstLineOf('---\n## 一段 **60 秒** 的講稿：2*3。\n大家好')).toBe(
    '一段 60 秒 的講稿：2*3。'
  )
})
