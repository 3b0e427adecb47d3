import type { SpokenCommand } from './alignment'
import type { Unit } from './language'
import { unitsOf, type ScriptIndex } from './script-index'
import { sentenceToSay } from './sentence-to-say'
import { skipOptional } from '@/lib/script/parse'
import type { Token } from '@/lib/script/tokens'

// Double Metaphone leaves too little of "two" to match it by sound.
const PHRASES: Record<SpokenCommand, string[]> = {
  reread: ['再嚟過', '再來過', '再來一次', '再嚟一次', 'take two', 'take 2', 'take to', 'take too'],
  back: ['上一句', 'previous sentence'],
}
const NEARBY_TOKENS = 8

/** Tells a spoken command from the script's own words and from other speech. */
export class Commands {
  private readonly phrases: { kind: SpokenCommand; units: Unit[] }[]

  constructor(private readonly index: ScriptIndex) {
    this.phrases = (['reread', 'back'] as const).flatMap((kind) =>
      PHRASES[kind].map((phrase) => ({ kind, units: unitsOf(index, phrase) }))
    )
  }

  /** The command that a whole utterance is, for a reader who began it at this position. */
  find(tokens: Token[], position: number): SpokenCommand | null {
    const { unitOf } = this.index.language
    const phrase = this.phrases.find(
      ({ units }) =>
        units.length === tokens.length &&
        units.every((unit, at) => soundsLike(unit, unitOf(tokens[at])))
    )
    return phrase && !this.isInScript(phrase.kind, position) ? phrase.kind : null
  }

  /** Whether the script says it in the words just read, the next few, or to open the next sentence. */
  private isInScript(kind: SpokenCommand, position: number): boolean {
    const { script, units: written } = this.index
    const next = script.sentences[sentenceToSay(script, position) + 1]
    const last = skipOptional(script, position) + NEARBY_TOKENS
    return this.phrases.some(({ kind: own, units }) => {
      const starts = next ? [skipOptional(script, next.from)] : []
      for (let from = position - units.length - 1; from <= last; from++) starts.push(from)
      return (
        own === kind &&
        starts.some((from) => units.every((unit, at) => soundsLike(unit, written[from + at])))
      )
    })
  }
}

function soundsLike(unit: Unit, other: Unit | undefined): boolean {
  return unit.key === other?.key || unit.sounds.some((sound) => other?.sounds.includes(sound))
}
