import type { ReactElement } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { useAcceptTap } from './double-tap-guard'
import { TARGET } from '@/lib/theme'

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>
  /** For a control that is tapped quickly on purpose. On any other, a double tap counts once. */
  repeats?: boolean
  onPress(): void
}

/** The base of everything that can be pressed: large enough for a thumb, and dim when pressed. */
export function Touchable({ style, repeats, onPress, ...props }: TouchableProps): ReactElement {
  const accept = useAcceptTap()
  return (
    <Pressable
      role="button"
      onPress={(event) => accept(event, repeats) && onPress()}
      style={({ pressed }) => [
        { minHeight: TARGET, minWidth: TARGET, opacity: props.disabled ? 0.4 : pressed ? 0.6 : 1 },
        style,
      ]}
      {...props}
    />
  )
}
