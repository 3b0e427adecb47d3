import { LEXICON } from './lexicon'

test('every term is eight Han characters, and none is there twice', () => {
  expect(LEXICON.filter((term) => !/^\p{Script=Han}{8}$/u.test(term))).toEqual([])
  expect(new Set(LEXICON).size).toBe(LEXICON.length)
})

test('the lexicon holds what presenters say, and no places, bodies or technical terms', () => {
  const said = ['一言既出駟馬難追', '歡迎嚟到我嘅頻道', '記得按讚訂閱分享', '我們來看一個例子']
  expect(LEXICON).toEqual(expect.arrayContaining(said))
  const names = /(縣|共和國|[局署廳處]|學[校院]|大學|中心|公司|組織|系統|手術)$/
  expect(LEXICON.filter((term) => names.test(term))).toEqual([])
})
