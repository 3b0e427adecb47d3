import { withoutMarks } from './markdown'
import { LINE, type Span } from './spans'

/** What opens a line before a colon. It is `sure` to be a label, or is one if it opens another too. */
type Opening = Span & { name: string; isSure: boolean }

const LABEL =
  /^([\s\u200e]*)([\p{L}\d .'’&\u200e]{1,30}?)(?: ?[(（][^()（）]{0,30}[)）])?\u200e*[:：](?![/\d])/u
const MAX_LABEL = 70
const ROLE =
  /^(?:(?:narrator|host|guest|speaker|presenter|interviewer|teacher|student|vo|v\.o\.|voice ?over)|[男女]?(?:主持人?|旁白|嘉賓|來賓|主播|記者|司儀|講者|老師|學生)|畫面|鏡頭|字幕|[男女甲乙丙問答])(?: ?[\dA-Z甲乙一二三四五])?$/i
const LATIN_NAME = /^\p{Lu}[\p{L}.'’]*(?: (?:&|\d+|\p{Lu}[\p{L}.'’]*)){0,2}$/u
const SHORT_HAN = /^\p{Script=Han}{2,4}$/u
/** A nickname, a common surname with a given name, or a form of address. */
const HAN_NAME =
  /^[阿小老].$|^[陳陈林黃黄張张李王吳吴劉刘蔡楊杨許许鄭郑謝谢郭洪曾邱廖賴徐周葉蘇莊呂何蕭羅潘朱鍾彭胡沈余盧梁趙赵孫孙鄧馮曹譚麥黎袁].{1,2}$|(?:先生|小姐|[醫医]生|教授|師傅|老闆|[太姐哥叔姨媽爸仔妹])$/u
/** Words that lead into what follows a colon, and are said. */
const LEAD_IN =
  /^(?:remember|note|warning|important|first|second|third|next|finally|step|number|day|question|answer|example|result|rule|reason|bonus|update|the|my|our)\b|\b(?:tip|fact|news|alert|spoiler|reminder|verdict|pros|cons|problem|solution|summary|today)$|^(?:第|記|注意|留意|首先|其次|最後|另外|例如|譬如|比如|包括|總|重|提|答案|問題|原因|結|步驟|材料|做法|[優缺地]點|地址|時間|日期|價|[我你佢他她])|[話說道問答講曰是係有下示呢啦喇呀啊嘅]$/i
/** Nobody's speech opens so: "Battery: lasts a day", "Price: $20". */
const CARRIES_ON = /^[\s\u200e]*(?:\p{Ll}|\p{Lu}{0,2}\p{Sc})/u

/** Each speaker's name that opens a line, with its colon. */
export function findLabels(body: string, shown: string): Span[] {
  const openings = [...shown.matchAll(LINE)].flatMap(
    ({ index, 0: line }) => openingOf(body.slice(index, index + line.length), line, index) ?? []
  )
  const counts = new Map<string, number>()
  for (const { name } of openings) counts.set(name, (counts.get(name) ?? 0) + 1)
  return openings
    .filter(({ name, isSure }) => isSure || counts.get(name)! > 1)
    .map(({ start, end }) => ({ start, end }))
}

function openingOf(written: string, line: string, start: number): Opening | null {
  const match = LABEL.exec(line.slice(0, MAX_LABEL))
  if (!match) return null
  const name = withoutMarks(match[2]).normalize('NFKC').trim()
  const { length } = match[0]
  const opening = { start, end: start + length, name, isSure: true }
  if (ROLE.test(name)) return opening
  // A list item has no speaker.
  if (LEAD_IN.test(name) || /^\s*[-+*] /.test(written)) return null
  // Chinese has no capitals to set a name apart from "好消息：" or "音質方面：".
  if (SHORT_HAN.test(name)) return { ...opening, isSure: HAN_NAME.test(name) }
  const carriesOn = CARRIES_ON.test(line.slice(length)) && /\p{Ll}/u.test(name)
  return LATIN_NAME.test(name) && !carriesOn ? opening : null
}
