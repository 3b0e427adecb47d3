import { positionAt, isOptional, type ParsedScript } from '@/lib/script/parse'
import { isWordPair, startsName } from '@/lib/subtitles/chinese-words'

const MAX_LENGTH = 30
// Model-written: the characters that foreign names are spelled with, and some that no name has.
const FOREIGN =
  '阿埃艾愛安奧巴班貝比彼波伯布查達戴丹德迪蒂杜頓多爾法菲費芬佛夫弗福蓋格古哈漢赫霍基吉加傑卡凱科克庫拉萊蘭朗勞雷里利莉廉林琳隆魯倫羅洛馬瑪麥曼梅蒙米莫姆穆納娜奈尼妮紐諾歐帕佩皮普奇喬瓊薩塞森沙莎山施史斯絲索塔泰坦特提托瓦威韋維溫沃烏西希謝遜雅亞耶伊約澤扎詹茲'
const EVERYDAY =
  /[的了是在我你他她佢嘅係喺咗啲嗰唔不冇和同跟就都也又有一個這那呢啊呀啦說話講聽見做去對被]/
/** In English: capitalised words in a row, or one like "iPhone", with a model number if it has one. */
const CAPITALISED =
  /\b(?:[a-z]*[A-Z][A-Za-zÀ-ÿ]*\d*)(?:[ -](?:[A-Z][A-Za-zÀ-ÿ]*\d*|\d+(?= [A-Z])))*/g
const ORDINARY_CAPITAL = /^[A-Z][a-z]*(?: |$)/
/** In Chinese: any Latin words, a short title or quotation, or the characters that spell foreign names. */
const MARKED_OUT = new RegExp(
  String.raw`[A-Za-z][A-Za-z\d]+(?:[ -][A-Za-z\d]+){0,2}|(?<=[《〈「『])[\u3400-\u9fff]{2,8}(?=[》〉」』])|[${FOREIGN}]{2,}[·‧・]?[${FOREIGN}]+`,
  'g'
)
const HAN_RUN = /[\u3400-\u9fff]{3,}/g

/** The names in a script that a recogniser is likely to miss, the most frequent first. */
export function findNames(script: ParsedScript, isChinese: boolean): string[] {
  const counts = new Map<string, number>()
  const count = (name: string, offset: number): void => {
    if (name.length < 2 || name.length > MAX_LENGTH) return
    if (!isOptional(script, positionAt(script, offset)))
      counts.set(name, (counts.get(name) ?? 0) + 1)
  }
  const everyday = new Set(isChinese ? [] : script.shown.match(/\b[a-z]+\b/g))
  const { shown, sentences, sentenceAt } = script

  for (const { 0: found, index } of shown.matchAll(isChinese ? MARKED_OUT : CAPITALISED)) {
    const position = positionAt(script, index)
    const opensSentence =
      script.requiredBefore[position] ===
      script.requiredBefore[sentences[sentenceAt[position]].from]
    // A capital says nothing at the start of a sentence.
    const name = !isChinese && opensSentence ? found.replace(ORDINARY_CAPITAL, '') : found
    if (isChinese || !everyday.has(name.toLowerCase())) count(name, index)
  }
  for (const { 0: run, index } of isChinese ? shown.matchAll(HAN_RUN) : []) {
    for (let at = 0; at + 3 <= run.length; at++) {
      const isName =
        startsName(run[at - 1] ?? '', run[at], run[at + 1]) &&
        !isWordPair(run[at + 2], run[at + 3] ?? '')
      if (isName && !EVERYDAY.test(run.slice(at + 1, at + 3)))
        count(run.slice(at, at + 3), index + at)
    }
  }
  return [...counts].sort((a, b) => b[1] - a[1]).map(([name]) => name)
}
