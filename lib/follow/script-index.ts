import { loadLanguage, type Language, type Unit } from './language'
import { rewordNumbers } from './numbers'
import { spokenFormsOf } from './spoken-forms'
import { addTo } from '@/lib/collections'
import type { Locale } from '@/lib/model'
import { isOptional, type ParsedScript } from '@/lib/script/parse'
import { sizeOf, tokenize } from '@/lib/script/tokens'

export type Stretch = { from: number; to: number }

/** Stretches of the script, in order, by other words that stand for them. */
export type Wordings = {
  byKey: Map<string, Stretch[]>
  /** Every proper ending of those keys, so that a look-up knows when to read further back. */
  endings: Set<string>
}

/** Everything about a script that the follower looks up. Lists hold token positions, in order. */
export type ScriptIndex = {
  script: ParsedScript
  language: Language
  units: Unit[]
  /** For each position, the normalised characters before it. */
  sizeBefore: Int32Array
  /** The same, without optional text. */
  requiredSizeBefore: Int32Array
  /** Every unit's phones in a row, and for each position how many come before it. */
  phones: string
  phonesBefore: Int32Array
  /** For each position inside a sentence, the tokens of it that are still to be said. */
  unreadAt: Int32Array
  /** For each token, 1 where punctuation or a line break comes before it. */
  opensClause: Uint8Array
  byKey: Map<string, number[]>
  bySound: Map<string, number[]>
  /** Two neighbouring tokens, their keys joined. */
  byPair: Map<string, number[]>
  wordings: Wordings
}

const CLAUSE_MARK = /[,;:.!?…—–，；：。！？、()（）\n\r]/

const built = new WeakMap<ParsedScript, ScriptIndex>()

export function indexScript(script: ParsedScript, locale: Locale): ScriptIndex {
  let index = built.get(script)
  if (index?.language.locale !== locale) built.set(script, (index = buildIndex(script, locale)))
  return index
}

export function unitsOf({ language }: ScriptIndex, text: string): Unit[] {
  return tokenize(text).map(language.unitOf)
}

/** Every place where the script says this text. */
export function findText(index: ScriptIndex, text: string): Stretch[] {
  const wanted = unitsOf(index, text)
  if (wanted.length === 0) return []
  const [first, second] = wanted
  const starts = second ? index.byPair.get(first.key + second.key) : index.byKey.get(first.key)
  return (starts ?? [])
    .filter((from) => wanted.every((unit, at) => index.units[from + at]?.key === unit.key))
    .map((from) => ({ from, to: from + wanted.length }))
}

export function collectWordings(
  index: ScriptIndex,
  entries: [texts: string[], Stretch[]][]
): Wordings {
  const wordings: Wordings = { byKey: new Map(), endings: new Set() }
  for (const [texts, stretches] of entries) {
    if (stretches.length === 0) continue
    for (const text of new Set(texts)) {
      let key = ''
      for (const unit of unitsOf(index, text).reverse()) {
        if (key) wordings.endings.add(key)
        key = unit.key + key
      }
      for (const stretch of stretches) addTo(wordings.byKey, key, stretch)
    }
  }
  for (const stretches of wordings.byKey.values()) stretches.sort((a, b) => a.from - b.from)
  return wordings
}

function buildIndex(script: ParsedScript, locale: Locale): ScriptIndex {
  const language = loadLanguage(locale)
  const units = script.tokens.map(language.unitOf)
  const index: ScriptIndex = {
    script,
    language,
    units,
    sizeBefore: new Int32Array(units.length + 1),
    requiredSizeBefore: new Int32Array(units.length + 1),
    phones: units.map((unit) => unit.phones).join(''),
    phonesBefore: new Int32Array(units.length + 1),
    unreadAt: countUnread(script),
    opensClause: findClauses(script),
    byKey: new Map(),
    bySound: new Map(),
    byPair: new Map(),
    wordings: { byKey: new Map(), endings: new Set() },
  }
  units.forEach(({ key, sounds, phones }, at) => {
    index.phonesBefore[at + 1] = index.phonesBefore[at] + phones.length
    const size = sizeOf(script.tokens[at])
    index.sizeBefore[at + 1] = index.sizeBefore[at] + size
    index.requiredSizeBefore[at + 1] =
      index.requiredSizeBefore[at] + (isOptional(script, at) ? 0 : size)
    addTo(index.byKey, key, at)
    for (let sound = 0; sound < sounds.length; sound++) addTo(index.bySound, sounds[sound], at)
    if (at > 0) addTo(index.byPair, units[at - 1].key + key, at - 1)
  })
  index.wordings = collectWordings(index, [
    ...rewordNumbers(script, locale).map(({ texts, from, to }): [string[], Stretch[]] => [
      texts,
      [{ from, to }],
    ]),
    ...spokenFormsOf(locale).map(([written, spoken]): [string[], Stretch[]] => [
      spoken,
      findText(index, written),
    ]),
  ])
  return index
}

function countUnread({ sentences, requiredBefore }: ParsedScript): Int32Array {
  const unreadAt = new Int32Array(requiredBefore.length)
  for (const { from, to } of sentences) {
    for (let at = from; at < to; at++) {
      const hasBegun = requiredBefore[at] > requiredBefore[from]
      if (hasBegun) unreadAt[at] = requiredBefore[to] - requiredBefore[at]
    }
  }
  return unreadAt
}

function findClauses({ tokens, shown }: ParsedScript): Uint8Array {
  const opensClause = new Uint8Array(tokens.length).fill(1, 0, 1)
  for (let at = 1; at < tokens.length; at++) {
    const from = tokens[at - 1].end
    const to = tokens[at].start
    if (to > from && CLAUSE_MARK.test(shown.slice(from, to))) opensClause[at] = 1
  }
  return opensClause
}
