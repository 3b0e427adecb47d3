import type { StudioParts } from './parts'
import { sentenceToSay } from '@/lib/follow/sentence-to-say'
import { PaceMeter } from '@/lib/reading/pace'
import { positionAt, sentenceAround, type ParsedScript } from '@/lib/script/parse'
import type { Reading } from '@/stores/studio'

/** What outlives a reading: the sentence at which it stopped, and the reader's pace. */
export class ReadingMemory {
  private readonly meter = new PaceMeter()

  constructor(private readonly parts: StudioParts) {}

  sentenceOf(scriptId: string, script: ParsedScript): number {
    return sentenceAround(script, this.parts.stores.progressOf(scriptId).offset)
  }

  note({ script, scriptId, isDemo, state, mode, locale, view }: Reading): void {
    if (!script || !scriptId || isDemo) return
    const { stores, now } = this.parts
    const sentence = state === 'finished' ? 0 : sentenceToResume({ script, view })
    const offset = sentence === 0 ? 0 : script.sentences[sentence].start
    if (offset !== stores.progressOf(scriptId).offset) stores.changeProgress(scriptId, { offset })

    if (state === 'running' && mode !== 'fixed') {
      return this.meter.heardAt(script, positionAt(script, view), now())
    }
    const { pace } = stores.useSettings.getState()
    const measured = this.meter.take(pace[locale])
    if (measured) stores.changeSettings({ pace: { ...pace, [locale]: measured } })
  }
}

/** The sentence of the next word to say. In sentence mode the highlight may be one further on. */
export function sentenceToResume({ script, view }: Pick<Reading, 'script' | 'view'>): number {
  return script ? sentenceToSay(script, positionAt(script, view)) : 0
}
