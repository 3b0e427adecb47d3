import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { ScriptLine } from './script-line'
import type { Stage } from './stage'
import { marksIn, marksOf } from '@/lib/script/shading'

/** Lines `from` to `to`, with line `origin` at the top of the parent. */
type Props = { stage: Stage; from: number; to: number; origin: number }

/** Speech renders this, and then only the lines whose marks have moved. */
export function LineRange({ stage, from, to, origin }: Props): ReactElement[] {
  const { script, reading, layout } = stage
  const view = useStore(reading, (shown) => shown.view)
  const brightSentence = useStore(reading, (shown) => shown.brightSentence)
  const marks = marksOf(script, view, brightSentence)
  const lines: ReactElement[] = []
  for (let index = Math.max(0, from), end = layout.countUpTo(to); index < end; index++) {
    lines.push(
      <ScriptLine
        key={index}
        stage={stage}
        index={index}
        row={index - origin}
        {...marksIn(layout.line(index)!, marks)}
      />
    )
  }
  return lines
}
