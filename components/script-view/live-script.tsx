import type { ReactElement } from 'react'
import { ScriptView, type Placing } from './script-view'
import type { ReadingStore } from './stage'
import { useReading, withSession } from '@/stores/reading'

/** The current reading's script, as the Prompter and the Camera both show it. */
export function LiveScript(placing: Placing): ReactElement | null {
  const script = useReading(({ session }) => session?.script)
  if (!script) return null
  return (
    <ScriptView
      script={script}
      reading={useReading as ReadingStore}
      onTapSentence={tapSentence}
      {...placing}
    />
  )
}

function tapSentence(index: number): void {
  withSession((session) => session.tapSentence(index))
}
