import {
  collectWordings,
  findText,
  unitsOf,
  type ScriptIndex,
  type Stretch,
  type Wordings,
} from './script-index'
import type { TermInput } from '@/lib/model'
import { normalize, type Token } from '@/lib/script/tokens'
import { Corrections } from '@/lib/terms/corrections'
import { LEXICON } from '@/lib/terms/lexicon'

const MAX_HINTS = 100

/** The user's terms and the lexicon, as they bear on one script. */
export class TermHelp {
  /** Where the script says what a correction intends, by the text that is heard instead. */
  readonly corrections: Wordings
  /** For the recogniser: the user's terms, those in this script first, then the lexicon's. */
  readonly hints: string[]
  readonly wording: Corrections
  private readonly joinsTerm: Uint8Array
  private readonly inTerm: Uint8Array
  private readonly intended = new Map<string, string>()
  private longestHeard = 0

  constructor(
    private readonly index: ScriptIndex,
    terms: readonly TermInput[]
  ) {
    const located = terms.map((term) => ({ ...term, places: findText(index, term.text) }))
    const lexicon = LEXICON.map((text) => ({ text, places: findText(index, text) })).filter(
      isInScript
    )

    this.inTerm = new Uint8Array(index.units.length)
    for (const { places } of [...located.filter(({ kind }) => kind === 'word'), ...lexicon]) {
      for (const { from, to } of places) this.inTerm.fill(1, from, to)
    }

    this.joinsTerm = new Uint8Array(index.units.length)
    for (const { from, to } of located.flatMap(({ places }) => places))
      this.joinsTerm.fill(1, from + 1, to)
    this.wording = new Corrections(terms, (token) => index.language.unitOf(token).key)

    const entries: [string[], Stretch[]][] = []
    for (const { heard, text, places } of located) {
      if (heard === null) continue
      const key = unitsOf(index, heard)
        .map((unit) => unit.key)
        .join('')
      this.intended.set(key, text)
      this.longestHeard = Math.max(this.longestHeard, key.length)
      entries.push([[heard], places])
    }
    this.corrections = collectWordings(index, entries)

    const own = [...located.filter(isInScript), ...located]
    this.hints = [...new Set([...own, ...lexicon].map(({ text }) => text))].slice(0, MAX_HINTS)
  }

  continuesTerm(position: number): boolean {
    return this.joinsTerm[position] === 1
  }

  overlapsTerm(from: number, to: number): boolean {
    return this.inTerm.subarray(from, to).includes(1)
  }

  /**
   * Applies the corrections in one pass, longest first. Tokens in `asWritten` matched the script
   * just as they were heard, so a correction would spoil them.
   */
  correct(text: string, tokens: Token[], asWritten: ReadonlySet<number>): string {
    const keys = tokens.map((token) => this.index.language.unitOf(token).key)
    let corrected = ''
    let copied = 0
    for (let from = 0; from < keys.length; from++) {
      let found: { to: number; replacement: string } | null = null
      let key = ''
      let isWritten = true
      for (let to = from; to < keys.length && key.length < this.longestHeard; to++) {
        key += keys[to]
        isWritten &&= asWritten.has(to)
        const replacement = this.intended.get(key)
        if (replacement && (!isWritten || normalize(replacement) === key))
          found = { to, replacement }
      }
      if (!found) continue
      corrected += text.slice(copied, tokens[from].start) + found.replacement
      copied = tokens[found.to].end
      from = found.to
    }
    return corrected + text.slice(copied)
  }
}

function isInScript({ places }: { places: Stretch[] }): boolean {
  return places.length > 0
}
