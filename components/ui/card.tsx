import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { Text } from './text'
import { usePalette } from '@/hooks/use-palette'
import { RADIUS, SPACE } from '@/lib/theme'

type Props = ViewProps & { title?: string; variant?: 'padded' | 'flush' }

export function Card({
  title,
  variant = 'padded',
  style,
  children,
  ...props
}: Props): ReactElement {
  const { sheet, rule } = usePalette()
  return (
    <View
      style={[styles.card, styles[variant], { backgroundColor: sheet, borderColor: rule }, style]}
      {...props}>
      {title && (
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, borderWidth: StyleSheet.hairlineWidth },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  flush: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
})
