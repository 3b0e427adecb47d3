import {
  createContext,
  use,
  useCallback,
  useDeferredValue,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import type { Geometry } from './geometry'
import { ScriptLayer } from './script-layer'
import { ScriptLine } from './script-line'
import { useGlide } from './use-glide'
import { useLines } from './use-lines'
import type { ReadingState } from '@/lib/reading/session'
import { lineAt } from '@/lib/script/layout'
import { positionAt, type ParsedScript } from '@/lib/script/parse'
import { marksIn, marksOf } from '@/lib/script/shading'

export type ScriptLinesProps = {
  script: ParsedScript
  geometry: Geometry
  cursor: number
  sentenceIndex: number
  state: ReadingState
  /** Characters a minute while fixed scroll runs, otherwise zero. */
  scrollCpm: number
  onTapSentence?(index: number): void
}

/** A step of this many lines mounts only lines that are off the screen, and those can wait. */
const SMALL_STEP = 2

// The lines pass through the layer by context, so that speech never renders its gestures again.
const NearLines = createContext<ReactNode>(null)
const NEAR_LINES_SLOT = <NearLinesSlot />

/** Mounts the lines near the screen. */
export function ScriptLines({
  script,
  geometry,
  cursor,
  sentenceIndex,
  state,
  scrollCpm,
  onTapSentence,
}: ScriptLinesProps): ReactElement {
  const { fontSize, lineHeight, emsPerLine, readingTop, linesInView } = geometry
  const nextWord = script.tokens[positionAt(script, cursor)]?.start ?? cursor
  const focus = scrollCpm > 0 ? cursor : Math.max(cursor, nextWord)
  const resetKey = `${state} ${state === 'running' ? '' : cursor}`
  const [dragged, setDragged] = useState({ offset: 0, resetKey: '' })
  const inView = dragged.resetKey === resetKey ? dragged.offset : focus

  // The first frame needs no lines beyond the screen.
  const linesAhead = useDeferredValue(2, 1) * linesInView
  const lines = useLines(script.shown, emsPerLine, Math.max(focus, inView), linesAhead)
  const position = useGlide({ lines, linesInView, focus, scrollCpm, resetKey })
  const onDrag = useCallback(
    (line: number) => setDragged({ offset: lines[line]?.start ?? 0, resetKey }),
    [lines, resetKey]
  )

  const wanted = lineAt(lines, inView)
  const deferred = useDeferredValue(wanted)
  const centre = Math.abs(wanted - deferred) <= SMALL_STEP ? deferred : wanted
  const first = Math.max(0, centre - Math.ceil(readingTop / lineHeight) - linesInView)
  const marks = marksOf(script, cursor, sentenceIndex)
  const nearLines = lines
    .slice(first, centre + linesAhead)
    .map((line, at) => (
      <ScriptLine
        key={first + at}
        index={first + at}
        script={script}
        line={line}
        fontSize={fontSize}
        lineHeight={lineHeight}
        {...marksIn(line, marks)}
      />
    ))
  return (
    <NearLines value={nearLines}>
      <ScriptLayer
        script={script}
        lines={lines}
        geometry={geometry}
        position={position}
        isRunning={state === 'running'}
        onDrag={onDrag}
        onTapSentence={onTapSentence}>
        {NEAR_LINES_SLOT}
      </ScriptLayer>
    </NearLines>
  )
}

function NearLinesSlot(): ReactNode {
  return use(NearLines)
}
