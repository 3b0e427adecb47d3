import type { ReactElement } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { TARGET } from '@/lib/theme'

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>
  onPress(): void
}

/** The base of everything that can be pressed: large enough for a thumb, and dim when pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        { minHeight: TARGET, minWidth: TARGET, opacity: props.disabled ? 0.4 : pressed ? 0.6 : 1 },
        style,
      ]}
      {...props}
    />
  )
}
