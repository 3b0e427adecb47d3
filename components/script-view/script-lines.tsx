import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { LineRange } from './line-range'
import { Notch } from './notch'
import { PinnedLine } from './pinned-line'
import { ScriptTouches } from './script-touches'
import type { Stage } from './stage'
import { useFrame } from './use-frame'
import { GLIDE_LINES, useGlide } from './use-glide'

type Props = { stage: Stage; onTapSentence?(index: number): void }

/** Mounts the lines near the screen, and moves them as one layer. */
export function ScriptLines({ stage, onTapSentence }: Props): ReactElement {
  const { left, width, isMirrored, lineHeight, rows, inset } = stage.geometry
  const frame = useFrame(stage)
  const { top, marked, pinned, arriving, isDragged, isRunning, dragTo } = frame
  const position = useGlide(stage, frame)
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateY: inset - position.get() * lineHeight }],
  }))

  const margin = isDragged ? Math.max(rows, GLIDE_LINES) : GLIDE_LINES
  // The mirror lies outside the touched view, since platforms disagree on a flipped view's coordinates.
  return (
    <>
      <View style={[styles.column, { left, width }, isMirrored && styles.mirrored]}>
        <Animated.View style={[StyleSheet.absoluteFill, moved]}>
          <LineRange
            stage={stage}
            from={top - margin - 1}
            to={top + rows + margin + 1}
            origin={0}
          />
        </Animated.View>
        {!isDragged && (
          <>
            {[pinned, arriving].map(
              (index) =>
                index !== null && (
                  <PinnedLine key={index} stage={stage} index={index} position={position} />
                )
            )}
            <Notch y={inset + (marked - top + 0.5) * lineHeight} />
          </>
        )}
      </View>
      {!isRunning && onTapSentence && (
        <ScriptTouches
          stage={stage}
          top={top}
          pinned={isDragged ? null : pinned}
          position={position}
          onDrag={dragTo}
          onTapSentence={onTapSentence}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
})
