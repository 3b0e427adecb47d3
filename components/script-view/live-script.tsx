import type { ReactElement } from 'react'
import { ScriptView, type Placing } from './script-view'
import type { ReadingStore } from './stage'
import { useReading, useStudio } from '@/stores/studio'
import { studio } from '@/studio'

const READING: ReadingStore = {
  getState: () => useStudio.getState().reading,
  getInitialState: () => useStudio.getInitialState().reading,
  subscribe: (listener) =>
    useStudio.subscribe(({ reading }, before) => {
      if (reading !== before.reading) listener(reading, before.reading)
    }),
}

/** The current reading's script, as the Prompter and the Camera both show it. */
export function LiveScript(placing: Placing): ReactElement | null {
  const script = useReading((reading) => reading.script)
  if (!script) return null
  return (
    <ScriptView
      script={script}
      reading={READING}
      onTapSentence={studio.chooseSentence}
      {...placing}
    />
  )
}
