import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Icon } from './icon'
import { Touchable, type TouchableProps } from './touchable'
import { Text } from './text'
import { usePalette } from '@/hooks/use-palette'
import { RADIUS, SPACE } from '@/lib/theme'

type Props = TouchableProps & {
  label: string
  icon?: LucideIcon
  variant?: 'primary' | 'outline' | 'ghost' | 'danger'
  /** `icon` shows no label; `tile` puts a small one under the icon. */
  size?: 'regular' | 'icon' | 'tile'
}

const TONES = { primary: 'onLive', outline: 'text', ghost: 'text', danger: 'danger' } as const

export function Button({
  label,
  icon,
  variant = 'outline',
  size = 'regular',
  style,
  ...props
}: Props): ReactElement {
  const palette = usePalette()
  const tone = TONES[variant]
  const fill =
    variant === 'primary' ? palette.live : variant === 'outline' ? palette.sheet : 'transparent'
  const colors = {
    backgroundColor: fill,
    borderColor: variant === 'outline' ? palette.rule : 'transparent',
  }
  return (
    <Touchable aria-label={label} style={[styles.base, styles[size], colors, style]} {...props}>
      {icon && <Icon icon={icon} color={palette[tone]} size={size === 'regular' ? 18 : 22} />}
      {size !== 'icon' && (
        <Text
          variant={size === 'tile' ? 'note' : 'label'}
          tone={tone}
          maxFontSizeMultiplier={size === 'tile' ? 1.2 : undefined}
          style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  base: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS, borderWidth: 1 },
  regular: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  icon: {},
  tile: { gap: 2, paddingVertical: SPACE.xs, minHeight: 54 },
  label: { flexShrink: 1, textAlign: 'center' },
})
