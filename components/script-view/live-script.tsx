import type { ReactElement } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { ScriptView } from './script-view'
import { useReading, withSession } from '@/stores/reading'

/** The current reading's script, as the Prompter and the Camera both show it. */
export function LiveScript({ readingShare }: { readingShare: number }): ReactElement | null {
  const { script, ...reading } = useReading(
    useShallow(({ session, cursor, sentenceIndex, state, mode, scrollCpm }) => ({
      script: session?.script,
      cursor,
      sentenceIndex,
      state,
      scrollCpm: state === 'running' && mode === 'fixed' ? scrollCpm : 0,
    }))
  )
  if (!script) return null
  return (
    <ScriptView
      script={script}
      readingShare={readingShare}
      onTapSentence={tapSentence}
      {...reading}
    />
  )
}

function tapSentence(index: number): void {
  withSession((session) => session.tapSentence(index))
}
