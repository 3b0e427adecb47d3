import { memo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { GLIDE } from './use-glide'
import { PALETTES } from '@/lib/theme'

const SIZE = 8

/** Points at the line to read. */
export const Notch = memo(function Notch({ y }: { y: number }): ReactElement {
  const moved = useAnimatedStyle(() => ({ transform: [{ translateY: withTiming(y, GLIDE) }] }))
  return <Animated.View testID="reading-line" style={[styles.notch, moved]} />
})

const styles = StyleSheet.create({
  notch: {
    position: 'absolute',
    top: -SIZE,
    left: 2,
    borderTopWidth: SIZE,
    borderBottomWidth: SIZE,
    borderLeftWidth: 1.4 * SIZE,
    borderColor: 'transparent',
    borderLeftColor: PALETTES.dark.live,
  },
})
