import type { Aligner } from './aligner'
import type { Link } from './link'
import { commonWordsOf } from './common-words'
import { findText, type ScriptIndex, type Stretch } from './script-index'
import { spokenFormsOf } from './spoken-forms'
import { normalize } from '@/lib/script/tokens'

export type Suggestion = { heard: string; text: string }

type Mishearing = Suggestion & Stretch & { times: number }

const MAX_SUGGESTIONS = 3
const MAX_TOKENS = 5
/** A reader this loose is choosing other words, not being misheard. */
const PARAPHRASING = 0.35
const MAX_KEPT = 200

/** Collects the places where the reader said the script's words and the recogniser wrote others. */
export class Mishearings {
  private readonly found = new Map<string, Mishearing>()

  constructor(private readonly index: ScriptIndex) {}

  /** Looks between the exact matches of the utterance for short stretches that differ. */
  collect(last: Link | null, aligner: Aligner): void {
    let after: Link | null = null
    for (let link = last; link?.match && aligner.endOf(link) > 0; link = link.previous) {
      if (link.match.kind === 'exact') {
        if (after && link.position < after.match!.from) this.note(link, after, aligner)
        after = link
      }
      // An aside, a skip, or a wording that is already known, is no mishearing.
      if (!link.inStep || link.match.kind === 'reworded' || link.match.kind === 'corrected')
        after = null
    }
  }

  /** The few that look most like a name or a term. */
  suggest(): Suggestion[] {
    const { language } = this.index
    const everyday = new Set(
      [...commonWordsOf('zh-HK'), ...commonWordsOf('zh-TW'), ...spokenFormsOf('zh-HK').flat(2)]
        .filter((form) => form.length === 1)
        .map((key) => language.unitOf({ key, start: 0, end: 0, isWord: false }).key)
    )
    return [...this.found.values()]
      .map((found) => ({ ...found, rank: this.rank(found, everyday) }))
      .filter(({ rank }) => rank > 1)
      .sort((a, b) => b.rank - a.rank)
      .slice(0, MAX_SUGGESTIONS)
      .map(({ heard, text }) => ({ heard, text }))
  }

  private note(before: Link, after: Link, aligner: Aligner): void {
    if (before.looseness > PARAPHRASING) return
    const { script, units } = this.index
    const { text, tokens } = aligner.transcript
    let [from, to] = [before.position, after.match!.from]
    let [heardFrom, heardTo] = [aligner.endOf(before), aligner.endOf(after) - after.match!.length]
    const hasWords = units.slice(from, to).some((unit) => unit.isWord)
    const surplus = Math.abs(heardTo - heardFrom - (to - from))
    if (heardTo <= heardFrom || to - from > MAX_TOKENS || surplus > (hasWords ? 3 : 0)) return
    if (!hasWords && to - from === 1) {
      // One character is too little to correct safely: take the neighbour it recurs with.
      const [left, right] = [this.recurrence(from - 1, to), this.recurrence(from, to + 1)]
      if (left >= right) [from, heardFrom] = [from - 1, heardFrom - 1]
      else [to, heardTo] = [to + 1, heardTo + 1]
    }
    const heard = text.slice(tokens[heardFrom].start, tokens[heardTo - 1].end)
    const written = script.body.slice(script.tokens[from].start, script.tokens[to - 1].end)
    const known = this.found.get(normalize(heard))
    if (known) known.times++
    else if (this.found.size < MAX_KEPT) {
      this.found.set(normalize(heard), { heard, text: written, from, to, times: 1 })
    }
  }

  private recurrence(from: number, to: number): number {
    const { script, units, byPair } = this.index
    const touching = script.tokens[from].end === script.tokens[to - 1].start
    return touching ? byPair.get(units[from].key + units[to - 1].key)!.length : 0
  }

  /** Names and terms recur, avoid everyday characters, or stand out by their letters. */
  private rank({ heard, text, from, to, times }: Mishearing, everyday: Set<string>): number {
    const { script, units, language } = this.index
    if (/[^\p{L}' ’-]/u.test(text + heard) || findText(this.index, heard).length > 0) return 0
    const [said, meant] = [normalize(heard), normalize(text)]
    if (said.startsWith(meant) || meant.startsWith(said)) return 0
    const recurrences = findText(this.index, text).length + times - 1
    if (!units[from].isWord) {
      return units.slice(from, to).some(({ key }) => everyday.has(key)) ? 0 : recurrences
    }
    const opensSentence = script.sentences[script.sentenceAt[from]].from === from
    const isName = !opensSentence && /^\p{Lu}[\p{L}]{2}/u.test(text)
    const isForeign = language.locale !== 'en-US' && text.length > 3
    const isLong = to - from === 1 && text.length > 6
    if (isName || isForeign) return recurrences + 1
    return isLong ? recurrences : 0
  }
}
