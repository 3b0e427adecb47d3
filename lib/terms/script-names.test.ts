import { findNames } from './script-names'
import { ReadingSession } from '@/lib/reading/session'
import { parseScript } from '@/lib/script/parse'

test('English names are the capitalised words that open no sentence and are not optional', () => {
  const body =
    'Today I meet Siobhan Nguyen [wave to Bob]. The iPhone 15 Pro is hers. She said, "The end", in the Dublin rain. Dublin is wet, said Dublin.'
  expect(findNames(parseScript(body), false)).toEqual(['Dublin', 'Siobhan Nguyen', 'iPhone 15 Pro'])
})

test('Chinese names are people, titles, foreign names and Latin words', () => {
  const body = '今日請到陳嘉豪同我哋講《三體》。佢用 Notion 寫過威廉·瓊斯發現嘅嘢，好多樹林都去過。'
  expect(findNames(parseScript(body), true).sort()).toEqual(
    ['Notion', '三體', '威廉·瓊斯', '陳嘉豪'].sort()
  )
})

test("the recogniser's hints have the user's terms, then the names, and 100 at most", () => {
  const hintsWith = (texts) => {
    const terms = texts.map((text) => ({ kind: 'word', text, heard: null }))
    const options = { mode: 'voice', locale: 'zh-HK', terms, scrollCpm: 220 }
    return new ReadingSession(parseScript('今日請到陳嘉豪。'), options, () => 0).hints
  }
  expect(hintsWith(['奶茶'])).toEqual(['奶茶', '陳嘉豪'])
  const many = Array.from({ length: 100 }, (_, at) => `term${at}`)
  expect(hintsWith(many)).toEqual(many)
})
