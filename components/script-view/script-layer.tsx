import { memo, useMemo, type ReactElement, type ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { GUTTER, type Geometry } from './geometry'
import { clamp } from '@/lib/collections'
import { offsetInLine } from '@/lib/script/layout'
import { sentenceAround, type ParsedScript } from '@/lib/script/parse'
import type { Span } from '@/lib/script/spans'

type Props = {
  script: ParsedScript
  lines: Span[]
  geometry: Geometry
  position: SharedValue<number>
  isRunning: boolean
  onDrag(line: number): void
  onTapSentence?(index: number): void
  children: ReactNode
}

/** Moves the lines as one layer, and takes drags and taps on them. */
export const ScriptLayer = memo(function ScriptLayer({
  script,
  lines,
  geometry,
  position,
  isRunning,
  onDrag,
  onTapSentence,
  children,
}: Props): ReactElement {
  const { width, isMirrored, fontSize, lineHeight, readingTop } = geometry
  const wasDragged = useSharedValue(false)
  useAnimatedReaction(
    () => (wasDragged.get() && !isRunning ? Math.round(position.get()) : null),
    (line, before) => {
      if (line !== null && line !== before) scheduleOnRN(onDrag, line)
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
        const ems = ((isMirrored ? width - x : x) - GUTTER) / fontSize
        if (line) onTapSentence?.(sentenceAround(script, offsetInLine(script.shown, line, ems)))
      })
    return Gesture.Race(drag, tap)
  }, [
    script,
    lines,
    width,
    isMirrored,
    fontSize,
    lineHeight,
    readingTop,
    isRunning,
    position,
    wasDragged,
    onTapSentence,
  ])

  // The mirror lies inside the touched view, since platforms disagree on a flipped view's coordinates.
  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateY: readingTop - position.get() * lineHeight },
      { scaleX: isMirrored ? -1 : 1 },
    ],
  }))

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill} collapsable={false}>
        <Animated.View style={[styles.layer, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
})

const styles = StyleSheet.create({
  layer: {
    flex: 1,
    pointerEvents: 'none',
    ...Platform.select({ web: { willChange: 'transform' } as object }),
  },
})
