import { useMemo, useState, type ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { GUTTER, type Geometry } from './geometry'
import { ScriptLine } from './script-line'
import { useGlide } from './use-glide'
import { clamp } from '@/lib/collections'
import type { ReadingState } from '@/lib/reading/session'
import { breakLines, lineAt, offsetInLine } from '@/lib/script/layout'
import { positionAt, sentenceAround, type ParsedScript } from '@/lib/script/parse'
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

/** Mounts the lines near the screen, and moves them as one layer. */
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
  const lines = useMemo(() => breakLines(script.body, emsPerLine), [script, emsPerLine])
  const nextWord = script.tokens[positionAt(script, cursor)]?.start ?? cursor
  const focus = scrollCpm > 0 ? cursor : Math.max(cursor, nextWord)
  const resetKey = `${state} ${state === 'running' ? '' : cursor}`
  const position = useGlide({ lines, linesInView, focus, scrollCpm, resetKey })

  const isRunning = state === 'running'
  const wasDragged = useSharedValue(false)
  const [dragged, setDragged] = useState({ line: 0, resetKey: '' })
  useAnimatedReaction(
    () => (wasDragged.get() && !isRunning ? Math.round(position.get()) : null),
    (line, before) => {
      if (line !== null && line !== before) scheduleOnRN(setDragged, { line, resetKey })
    }
  )

  const gesture = useMemo(() => {
    const last = lines.length - 1
    const drag = Gesture.Pan()
      .enabled(!isRunning && Boolean(onTapSentence))
      .onChange(({ changeY }) => {
        wasDragged.set(true)
        position.set(clamp(position.get() - changeY / lineHeight, 0, last))
      })
      .onEnd(({ velocityY }) =>
        position.set(withDecay({ velocity: -velocityY / lineHeight, clamp: [0, last] }))
      )
    const tap = Gesture.Tap()
      .withTestId('script-tap')
      .maxDistance(12)
      .runOnJS(true)
      .onEnd(({ x, y }) => {
        const line = lines[Math.floor(position.get() + (y - readingTop) / lineHeight)]
        if (line)
          onTapSentence?.(
            sentenceAround(script, offsetInLine(script.body, line, (x - GUTTER) / fontSize))
          )
      })
    return Gesture.Race(drag, tap)
  }, [
    script,
    lines,
    fontSize,
    lineHeight,
    readingTop,
    isRunning,
    position,
    wasDragged,
    onTapSentence,
  ])

  const moved = useAnimatedStyle(() => ({
    transform: [{ translateY: readingTop - position.get() * lineHeight }],
  }))

  const centre = dragged.resetKey === resetKey ? dragged.line : lineAt(lines, focus)
  const first = Math.max(0, centre - Math.ceil(readingTop / lineHeight) - linesInView)
  const marks = marksOf(script, cursor, sentenceIndex)
  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill} collapsable={false}>
        <Animated.View style={[styles.layer, moved]}>
          {lines.slice(first, centre + 2 * linesInView).map((line, at) => (
            <ScriptLine
              key={first + at}
              index={first + at}
              script={script}
              line={line}
              fontSize={fontSize}
              lineHeight={lineHeight}
              {...marksIn(line, marks)}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  layer: {
    flex: 1,
    pointerEvents: 'none',
    ...Platform.select({ web: { willChange: 'transform' } as object }),
  },
})
