import * as fc from 'fast-check'
import { Pauses } from './pauses'
import { indexScript } from './script-index'
import { parseScript } from '@/lib/script/parse'
import { tokenize } from '@/lib/script/tokens'
import { read } from '@/test/read'

const TEA =
  '今日教大家沖奶茶。首先煲滾啲水。跟住放三羹茶葉落去。記得用細火慢慢煮。熄火之後冚住個蓋。最後加淡奶同糖。'
const index = indexScript(parseScript(TEA), 'zh-HK')

/** Says the script in one utterance, a character to a result. Returns where pauses were heard. */
function hear(pauses, msPerBeat, restMs) {
  let nowMs = 0
  const tokens = tokenize(TEA)
  return tokens.flatMap((token, at) => {
    nowMs += msPerBeat + (index.unreadAt[at] === 0 ? restMs : 0)
    return pauses.hear([token], nowMs, at === 0, at) ? [at] : []
  })
}

test('at any usual pace, rests between sentences are heard as pauses, and nothing else is', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 150, max: 400 }),
      fc.integer({ min: 400, max: 1100 }),
      (ms, restMs) => {
        const pauses = new Pauses(index)
        expect(hear(pauses, ms, restMs)).toEqual(index.script.sentences.map(({ from }) => from))
        expect(pauses.clarity).toBeGreaterThan(0.8)
      }
    )
  )
})

test('pauses tell little of a reader who runs sentences together', () => {
  const pauses = new Pauses(index)
  expect(hear(pauses, 240, 0)).toEqual([0])
  expect(pauses.clarity).toBeLessThan(0.3)
})

test.each([
  ['in the same breath are a quotation', '', '首先煲滾啲水'],
  ['after a pause are a skip', '|', '熄火之後冚'],
])("a later line's words that follow an aside %s", (_, breath, lastRead) => {
  const { session, clock, readSoFar } = read(TEA)
  let text = ''
  for (const char of `今日教大家沖奶茶|首先煲滾啲水|咦隻貓又走咗入嚟${breath}熄火之後冚`) {
    clock.now += char === '|' ? 600 : 240
    if (char !== '|') session.partial((text += char))
  }
  expect(readSoFar().slice(-lastRead.length)).toBe(lastRead)
})
