import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import {
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { GUTTER } from './geometry'
import type { Stage } from './stage'
import { clamp } from '@/lib/collections'
import { offsetInLine } from '@/lib/script/layout'
import { sentenceAround } from '@/lib/script/parse'

type Props = {
  stage: Stage
  top: number
  pinned: number | null
  position: SharedValue<number>
  onDrag(top: number): void
  onTapSentence(index: number): void
}

/** Lines are broken only as they are needed, so one fling goes no further than this. */
const FLING_LINES = 150

/** Takes drags and taps on the script. It is absent while a reading runs. */
export function ScriptTouches({
  stage,
  top,
  pinned,
  position,
  onDrag,
  onTapSentence,
}: Props): ReactElement {
  const { script, layout, geometry } = stage
  const { left, width, isMirrored, fontSize, lineHeight, inset, rows, rowsAbove } = geometry
  const isHeld = useSharedValue(false)
  useAnimatedReaction(
    () => (isHeld.get() ? Math.round(position.get()) : null),
    (line, before) => {
      if (line !== null && line !== before) scheduleOnRN(onDrag, line)
    }
  )

  const lastTop = layout.countUpTo(top + FLING_LINES) - 1 - rowsAbove
  const drag = Gesture.Pan()
    .onChange(({ changeY }) => {
      isHeld.set(true)
      position.set(clamp(position.get() - changeY / lineHeight, -rowsAbove, lastTop))
    })
    .onEnd(({ velocityY }) =>
      position.set(
        withDecay({ velocity: -velocityY / lineHeight, clamp: [-rowsAbove, lastTop] }, () =>
          isHeld.set(false)
        )
      )
    )
  const tap = Gesture.Tap()
    .maxDistance(12)
    .runOnJS(true)
    .onEnd(({ x, y }) => {
      const row = (y - inset) / lineHeight
      const line = layout.line(
        pinned !== null && row >= rows - 1 ? pinned : Math.floor(position.get() + row)
      )
      if (!line) return
      const ems = ((isMirrored ? left + width - x : x - left) - GUTTER) / fontSize
      onTapSentence(sentenceAround(script, offsetInLine(script.shown, line, ems)))
    })

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View style={StyleSheet.absoluteFill} collapsable={false} />
    </GestureDetector>
  )
}
