import { useMemo, type ReactElement } from 'react'
import { createStore } from 'zustand'
import { ScriptView } from './script-view'
import type { ShownReading } from './stage'
import { offsetAt, type ParsedScript } from '@/lib/script/parse'

/** A script as it looks two words into a reading. */
export function ScriptSample({ script }: { script: ParsedScript }): ReactElement {
  const reading = useMemo(
    () =>
      createStore<ShownReading>(() => ({
        state: 'idle',
        view: offsetAt(script, 2),
        brightSentence: 0,
        isStalled: false,
        mode: 'voice',
        scrollCpm: 0,
      })),
    [script]
  )
  return <ScriptView script={script} reading={reading} />
}
