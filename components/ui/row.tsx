import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { SPACE } from '@/lib/theme'

export function Row({
  variant = 'line',
  style,
  ...props
}: ViewProps & { variant?: 'line' | 'wrap' }): ReactElement {
  return <View style={[styles.line, variant === 'wrap' && styles.wrap, style]} {...props} />
}

export const flex = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
})

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
})
