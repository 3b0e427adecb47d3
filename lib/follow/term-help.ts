import {
  collectWordings,
  findText,
  type ScriptIndex,
  type Stretch,
  type Wordings,
} from './script-index'
import type { TermInput } from '@/lib/model'
import { Corrections } from '@/lib/terms/corrections'
import { LEXICON } from '@/lib/terms/lexicon'
import { findNames } from '@/lib/terms/script-names'

const MAX_HINTS = 100

/** The user's terms and the lexicon, as they bear on one script. */
export class TermHelp {
  /** Where the script says what a correction intends, by the text that is heard instead. */
  readonly corrections: Wordings
  private readonly termHints: string[]
  /** The corrections, as they apply to the reader's own words. */
  readonly wording: Corrections
  private readonly joinsTerm: Uint8Array
  private readonly inTerm: Uint8Array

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
    for (const { heard, places } of located) {
      if (heard === null) continue
      entries.push([[heard], places])
    }
    this.corrections = collectWordings(index, entries)

    const own = [...located.filter(isInScript), ...located]
    this.termHints = [...own, ...lexicon].map(({ text }) => text)
  }

  /** For the recogniser: the user's terms, those in this script first, the lexicon's, then names. */
  get hints(): string[] {
    const { script, language } = this.index
    const names = findNames(script, language.locale !== 'en-US')
    return [...new Set([...this.termHints, ...names])].slice(0, MAX_HINTS)
  }

  continuesTerm(position: number): boolean {
    return this.joinsTerm[position] === 1
  }

  overlapsTerm(from: number, to: number): boolean {
    return this.inTerm.subarray(from, to).includes(1)
  }
}

function isInScript({ places }: { places: Stretch[] }): boolean {
  return places.length > 0
}
