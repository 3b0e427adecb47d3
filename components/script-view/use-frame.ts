import { useCallback, useState } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import type { ShownReading, Stage } from './stage'
import { frameOf, topFor, type Frame } from '@/lib/script/framing'

type Wanted = Frame & {
  isRunning: boolean
  /** Characters a minute while fixed scroll runs, otherwise zero. */
  scrollCpm: number
  /** The reader's offset, except while speech moves it. */
  offset: number
}

type Shown = Wanted & { top: number; isDragged: boolean; dragTo(top: number): void }

/** Which line is at the top of the view. A drag holds until the reading changes. */
export function useFrame(stage: Stage): Shown {
  const wanted = useStore(
    stage.reading,
    useShallow((reading) => wantedFor(stage, reading))
  )
  const [kept, keep] = useState({ stage, wanted, top: wanted.leastTop, isDragged: false })
  const dragTo = useCallback(
    (top: number) => keep((last) => ({ ...last, top, isDragged: true })),
    []
  )
  let { top, isDragged } = kept
  if (kept.wanted !== wanted || kept.stage !== stage) {
    top = kept.stage.layout === stage.layout ? topFor(wanted, top) : wanted.leastTop
    isDragged = false
    keep({ stage, wanted, top, isDragged })
  }
  return { ...wanted, top, isDragged, dragTo }
}

function wantedFor(
  { script, layout, geometry }: Stage,
  { state, view, isStalled, mode, scrollCpm }: ShownReading
): Wanted {
  const isRunning = state === 'running'
  const isSpeaking = isRunning && mode !== 'fixed'
  const frame = frameOf(script, layout, { view, isStalled, isSpeaking }, geometry)
  if (isSpeaking) return { ...frame, isRunning, scrollCpm: 0, offset: 0 }
  if (!isRunning) return { ...frame, isRunning, scrollCpm: 0, offset: view }
  const marked = layout.indexAt(view)
  const top = marked - geometry.rowsAbove
  return { ...frame, leastTop: top, mostTop: top, marked, isRunning, scrollCpm, offset: view }
}
