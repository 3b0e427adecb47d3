import * as fc from 'fast-check'
import { frameOf, topFor } from './framing'
import { breakLines, LineLayout } from './layout'
import { offsetAt, parseScript, positionAt, skipOptional } from './parse'
import { marksOf, shadeLine } from './shading'

const anyText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'字𨋢。 a\n[]*', 'wwwwww'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })
  ),
  maxLength: 120,
  size: 'max',
})

function drawn(body, ems) {
  const script = parseScript(body)
  return [...breakLines(script.shown, ems)].map((line) =>
    shadeLine(script, line, marksOf(script, 0, 0))
      .map(({ text }) => text)
      .join('')
  )
}

describe('lines', () => {
  test('cover the script, part no pair, and show all of its visible text', () => {
    fc.assert(
      fc.property(anyText, fc.integer({ min: 3, max: 20 }), (body, ems) => {
        const { shown } = parseScript(body)
        const lines = [...breakLines(shown, ems)]
        const texts = lines.map(({ start, end }) => shown.slice(start, end))
        expect(texts.join('')).toBe(shown)
        for (const line of texts) expect(line).toMatch(/^[^\udc00-\udfff]/)
        for (const { scale } of lines) expect(scale).toBeGreaterThan(0.25)
        const bare = (text) => text.replace(/[\s\u200e-]/g, '')
        expect(bare(drawn(body, ems).join(''))).toBe(bare(shown))
      })
    )
  })

  test('give each of their runs a key of its own', () => {
    fc.assert(
      fc.property(anyText, fc.nat(120), fc.nat(5), (body, view, sentence) => {
        const script = parseScript(body)
        for (const line of breakLines(script.shown, 20)) {
          const keys = shadeLine(script, line, marksOf(script, view, sentence)).map(
            ({ key }) => key
          )
          expect(new Set(keys).size).toBe(keys.length)
        }
      })
    )
  })

  test('are the same when broken as they are asked for', () => {
    fc.assert(
      fc.property(anyText, fc.array(fc.nat(120)), (body, offsets) => {
        const whole = [...breakLines(body, 4)]
        const layout = new LineLayout(body, 4)
        for (const offset of offsets) {
          const index = layout.indexAt(offset)
          expect(layout.line(index)).toEqual(whole.findLast(({ start }) => start <= offset))
          expect(layout.countUpTo(index + 3)).toBe(Math.min(whole.length, index + 3))
        }
      })
    )
  })

  test('start with no closing punctuation, and give marks no room', () => {
    expect(drawn('一二三四。五六', 4)).toEqual(['一二三', '四。五六'])
    expect(drawn('hello world', 4)).toEqual(['hello', 'world'])
    expect(drawn('**一二**[三四](http://a.hk)五\n\n---\n\n六', 4)).toEqual([
      '一二三四',
      '五',
      '',
      '六',
    ])
  })

  test('shrink a long word, and hyphenate one that would get too small', () => {
    expect(drawn('a presentation, ok', 4)).toEqual(['a', 'presentation,', 'ok'])
    expect([...breakLines('a presentation, ok', 4)].map(({ scale }) => scale.toFixed(1))).toEqual([
      '1.0',
      '0.6',
      '1.0',
    ])
    expect(drawn('antidisestablishmentarianism', 4)).toEqual(['antidisestablis-', 'hmentarianism'])
    expect(drawn('presen\u00adtation', 4)).toEqual(['presen\u00ad-', 'tation'])
  })
})

describe('framing', () => {
  const THREE = { rows: 3, rowsAbove: 1 }

  /** The rows on screen, four characters wide, with the reader at the bar. */
  function screen(marked, { isStalled = false, top = NaN, size = THREE } = {}) {
    const body = marked.replace('|', '')
    const script = parseScript(body)
    const layout = new LineLayout(script.shown, 4)
    const frame = frameOf(
      script,
      layout,
      { view: marked.indexOf('|'), isStalled, isSpeaking: true },
      size
    )
    const lines = drawn(body, 4)
    const shown = Array.from(
      { length: size.rows },
      (_, row) => lines[topFor(frame, top) + row] ?? ''
    )
    return (
      frame.pinned === null ? shown : [...shown.slice(0, -1), `…${lines[frame.pinned]}`]
    ).join('/')
  }

  test('the scroll runs a little ahead of what was heard, but not at a sentence’s start', () => {
    expect(screen('甲乙丙丁|戊己庚辛壬癸子丑寅卯辰巳')).toBe('甲乙丙丁/戊己庚辛/壬癸子丑')
    expect(screen('甲乙丙丁戊己|庚辛壬癸子丑寅卯辰巳')).toBe('戊己庚辛/壬癸子丑/寅卯辰巳')
    expect(screen('甲乙丙丁戊|。庚辛壬癸子丑寅卯辰巳')).toBe('甲乙丙丁/戊。庚辛/壬癸子丑')
  })

  test('at a sentence that opens with a bold label, the line to read is the first spoken one', () => {
    expect(screen('**|主持人：**甲乙丙丁戊己庚辛', { size: { rows: 2, rowsAbove: 0 } })).toBe(
      '甲乙丙丁/戊己庚辛'
    )
  })

  test('going back scrolls only when the words are off screen', () => {
    expect(screen('甲乙丙丁戊|己庚辛壬癸子丑寅卯辰巳', { top: 1 })).toBe(
      '戊己庚辛/壬癸子丑/寅卯辰巳'
    )
    expect(screen('甲乙丙丁|戊己庚辛壬癸子丑寅卯辰巳', { top: 2 })).toBe(
      '甲乙丙丁/戊己庚辛/壬癸子丑'
    )
  })

  test('a stall shows the sentence’s start and the next word', () => {
    const isStalled = true
    expect(screen('早晨啊。甲乙丙丁戊己庚辛壬癸|子丑寅卯', { isStalled })).toBe(
      '甲乙丙丁/戊己庚辛/壬癸子丑'
    )
    expect(screen('甲乙丙丁戊己庚辛壬癸子丑寅|卯辰巳', { isStalled })).toBe(
      '甲乙丙丁/戊己庚辛/…寅卯辰巳'
    )
  })

  test('a stall deep in text with no full stops moves nothing', () => {
    expect(screen(`${'字'.repeat(200)}|甲乙丙丁戊己`, { isStalled: true })).toBe(
      '字字字字/甲乙丙丁/戊己'
    )
  })

  test('the next spoken line shows past a direction, which is followed if it is read', () => {
    const [before, after] = ['早晨啊。\n（望住鏡頭', '微笑三秒鐘）\n今日好凍。']
    expect(screen(`早晨|${before.slice(2)}${after}`)).toBe('早晨啊。/（望住鏡/…今日好')
    expect(screen(`大家好|各位${before.slice(2)}${after}`)).toBe('大家好各/位啊。/…今日好')
    expect(screen(`早晨啊|${before.slice(3)}${after}`)).toBe('秒鐘）/今日好/凍。')
    expect(screen(`${before}|${after}`)).toBe('頭微笑三/秒鐘）/今日好')
  })

  test('the next word to say is always on screen', () => {
    const piece = fc.constantFrom(
      '字字字',
      'word ',
      '。',
      '\n',
      '\n\n# 標題標題標題\n',
      '（動作動作動作動作）'
    )
    const sizes = fc
      .integer({ min: 2, max: 8 })
      .map((rows) => ({ rows, rowsAbove: (rows - 1) >> 1 }))
    fc.assert(
      fc.property(
        fc.array(piece, { maxLength: 30 }),
        sizes,
        fc.nat(200),
        fc.nat(60),
        (pieces, size, at, last) => {
          const script = parseScript(`${pieces.join('')}\n完`)
          const layout = new LineLayout(script.shown, 4)
          const view = offsetAt(script, at % script.tokens.length)
          const frame = frameOf(script, layout, { view, isStalled: false, isSpeaking: true }, size)
          const next = script.tokens[skipOptional(script, positionAt(script, view))]
          const line = layout.indexAt(next.start)
          const row = line - topFor(frame, last)
          const free = size.rows - (frame.pinned === null ? 0 : 1)
          expect(line === frame.pinned || (row >= 0 && row < free)).toBe(true)
        }
      ),
      { numRuns: 1000 }
    )
  })
})
