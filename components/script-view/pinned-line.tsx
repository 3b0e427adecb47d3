import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import { LineRange } from './line-range'
import type { Stage } from './stage'
import { STAGE } from '@/lib/theme'

type Props = { stage: Stage; index: number; position: SharedValue<number> }

/** Holds a line in the last row for as long as its own place is further down. */
export function PinnedLine({ stage, index, position }: Props): ReactElement {
  const { inset, rows, lineHeight } = stage.geometry
  const held = useAnimatedStyle(() => ({ opacity: index - position.get() > rows - 1 ? 1 : 0 }))
  return (
    <Animated.View
      aria-hidden
      testID="pinned-line"
      style={[styles.strip, { top: inset + (rows - 1) * lineHeight }, held]}>
      <LineRange stage={stage} from={index} to={index + 1} origin={index} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    borderColor: STAGE.behind,
    backgroundColor: STAGE.ground,
  },
})
