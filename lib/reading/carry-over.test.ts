import * as fc from 'fast-check'
import { carryOffset } from './carry-over'
import { parseScript } from '@/lib/script/parse'

/** `|` marks the place in each text. */
function carry(before, after) {
  const [old, edited] = [before, after].map((text) => parseScript(text.replace('|', '')))
  const offset = carryOffset(old, before.indexOf('|'), edited)
  return `${edited.body.slice(0, offset)}|${edited.body.slice(offset)}`
}

test.each([
  ['another sentence is added', '甲甲。乙|乙。丙丙。', '新新。甲甲。乙|乙。丙丙。'],
  ['it is changed', '甲甲。乙|乙。丙丙。', '甲甲。|丁丁丁。丙丙。'],
  ['it is split', '甲甲。乙乙|丁丁。丙丙。', '甲甲。|乙乙。丁丁。丙丙。'],
  ['it is joined to the one before', '甲甲。乙|乙。丙丙。', '|甲甲，乙乙。丙丙。'],
  ['it is deleted', '甲甲。乙|乙。丙丙。', '甲甲。|丙丙。'],
  ['it was last and is deleted', '甲甲。乙乙。丙|丙。', '甲甲。|乙乙。'],
  ['it and both ends are changed', '甲。乙。丙|丙。丁。戊。', '一。二。乙。|三三。丁。四。'],
  ['it is one of a refrain', '加油。甲。加|油。乙。加油。', '加油。甲。|加油呀。乙。加油。'],
  ['the whole script is new', '甲甲。乙|乙。', '|丙丙。丁丁。'],
  ['the script is emptied', '甲甲。乙|乙。', '|'],
])('the place is kept when %s', (_, before, after) => {
  expect(carry(before, after)).toBe(after)
})

test('no edits of other sentences move the place from its word', () => {
  const edits = fc.array(fc.constantFrom('keep', 'change', 'delete', 'add'), { maxLength: 8 })
  const side = (kinds, name) => [
    kinds.map((_, at) => `${name}${at}句。`).join(''),
    kinds
      .map((kind, at) => {
        const own = `${name}${at}句。`
        return { keep: own, change: `改${own}`, delete: '', add: `新句。${own}` }[kind]
      })
      .join(''),
  ]
  fc.assert(
    fc.property(edits, edits, (earlier, later) => {
      const [head, tail] = [side(earlier, '前'), side(later, '後')]
      const [before, after] = [0, 1].map((at) => `${head[at]}讀到|呢度。${tail[at]}`)
      expect(carry(before, after)).toBe(after)
    })
  )
})
