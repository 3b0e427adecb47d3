import { edgeAt, NO_EDGE } from './script-text'
import { likeness, scoreStarts } from './sounds'
import type { Heard } from './timing'
import type { Unit } from '@/lib/follow/language'
import type { ScriptIndex } from '@/lib/follow/script-index'

const FIGURES = `0 1 2 3 4 5 6 7 8 9 零 一 二 三 四 五 六 七 八 九 十 廿 卅 百 千 万 亿 半 zero one two three
  four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen
  nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred thousand million billion half
  first second third fourth fifth sixth seventh eighth ninth tenth twice`
const DAYS = `monday tuesday wednesday thursday friday saturday sunday today tonight tomorrow yesterday
  january february march april june july august september october november december`
const NEGATIONS = `不 唔 冇 没 未 无 非 勿 not no never none nothing nobody neither nor without cannot cant
  dont doesnt didnt isnt arent wasnt werent wont wouldnt shouldnt couldnt hasnt havent hadnt mustnt aint`
/** Chinese names a day in two characters, such as 聽日 or 下週. All these are folded forms. */
const DAY_PAIR = /^(?:[今明昨听寻琴前后][天日晚朝早年]|[上下今][周星个])$/
const SAME_DAY: Record<string, string> = { 听: '明', 寻: '昨', 琴: '昨' }
const NO_NEGATION = /^(?:唔该|不[过然如断论但少错]|无[论线]|非[常洲]|未来)$/
/** These are mostly no more than "a", unless another figure stands against them. */
const ARTICLES = ['一', 'one']
const NEGATION = 'not'
const SOUNDS_ALIKE = 0.5
const GARBLED_TOKENS = 4
const GARBLED_SCORE = -2

const MEANINGS = new Map<string, string>([
  ...`${FIGURES} ${DAYS}`.split(/\s+/).map((key): [string, string] => [key, key]),
  ...NEGATIONS.split(/\s+/).map((key): [string, string] => [key, NEGATION]),
])
const FIGURE_KEYS = new Set(FIGURES.split(/\s+/))

/** A stretch of tokens, with the one that follows it. */
export type Side = { units: Unit[]; next: Unit | undefined }

/** Whether a figure, a day or a "not" is on one side only, and nothing on the other sounds like it. */
export function changesMeaning(heard: Side, written: Side, noise: number): boolean {
  const [said, meant] = [weightyIn(heard), weightyIn(written)]
  const all = [...said, ...meant]
  if (all.length === 0 || (all.length === 1 && ARTICLES.includes(all[0].meaning))) return false
  if ((said.length === 0 || meant.length === 0) && isGarbled(heard, written, noise)) return false
  const missing = [...meant]
  const added = said.filter(({ meaning }) => {
    const at = missing.findIndex((other) => other.meaning === meaning)
    return at < 0 || !missing.splice(at, 1)
  })
  return (
    added.some(({ unit }) => !passesFor(unit, missing, leftOver(written, meant, heard))) ||
    missing.some(({ unit }) => !passesFor(unit, added, leftOver(heard, said, written)))
  )
}

/** Several words that sound like the script's as a whole, as "I'm the" may for "armed with". */
function isGarbled(heard: Side, written: Side, noise: number): boolean {
  const [added, lost] = [leftOver(heard, [], written).length, leftOver(written, [], heard).length]
  if (added === 0 || lost === 0 || added + lost < GARBLED_TOKENS) return false
  const scores = scoreStarts(heard.units, written.units, noise, false)
  return scores[heard.units.length]?.[written.units.length] >= GARBLED_SCORE
}

/** A side's ordinary words that the other side lacks. */
function leftOver({ units }: Side, weighty: Weighty[], other: Side): Unit[] {
  return units.filter(
    (unit) =>
      weighty.every((each) => each.unit !== unit) &&
      other.units.every(({ key }) => key !== unit.key)
  )
}

function passesFor(unit: Unit, weighty: Weighty[], ordinary: Unit[]): boolean {
  if (ordinary.some((other) => isNegationOf(unit, other))) return false
  return (
    weighty.some((other) => isConfusable(unit, other.unit)) ||
    ordinary.some((other) => likeness(unit, other) >= SOUNDS_ALIKE)
  )
}

/** A number stands or falls whole: 2015 is not most of 2016. */
export function partsHeardNumber(heard: Heard[], at: number): boolean {
  return isFigure(heard[at]?.unit) && isFigure(heard[at - 1]?.unit) && !heard[at].opens
}

export function partsWrittenNumber({ units, script }: ScriptIndex, at: number): boolean {
  return isFigure(units[at]) && isFigure(units[at - 1]) && edgeAt(script, at) === NO_EDGE
}

export function isFigure(unit: Unit | undefined): boolean {
  return unit !== undefined && FIGURE_KEYS.has(unit.key)
}

type Weighty = { unit: Unit; meaning: string }

function weightyIn({ units, next }: Side): Weighty[] {
  const found: Weighty[] = []
  units.forEach((unit, at) => {
    const pair = unit.isWord ? '' : unit.key + (units[at + 1] ?? next)?.key
    const day = DAY_PAIR.test(pair) && (SAME_DAY[unit.key] ?? unit.key)
    const meaning = day || (!NO_NEGATION.test(pair) && MEANINGS.get(unit.key))
    if (meaning) found.push({ unit, meaning })
  })
  return found
}

/** Two days or figures are alike at their ends; only the same sound, or fifteen for fifty, confuses. */
function isConfusable(a: Unit, b: Unit): boolean {
  const stem = ({ key }: Unit): string => key.replace(/t?(?:teen|ty)$/, '#').replace('four', 'for')
  return likeness(a, b) === 1 || stem(a) === stem(b)
}

function isNegationOf({ key }: Unit, other: Unit): boolean {
  return key.endsWith('nt') && key.startsWith(other.key)
}
