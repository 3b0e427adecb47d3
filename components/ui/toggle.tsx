import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { flex } from './row'
import { Touchable } from './touchable'
import { Text } from './text'
import { usePalette } from '@/hooks/use-palette'
import { SPACE } from '@/lib/theme'

type Props = {
  label: string
  value: boolean
  disabled?: boolean
  size?: 'regular' | 'small'
  onChange(value: boolean): void
}

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function Toggle({
  label,
  value,
  disabled,
  size = 'regular',
  onChange,
}: Props): ReactElement {
  const { calm, edge, sheet } = usePalette()
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <Text variant={size === 'small' ? 'note' : 'body'} style={flex.shrink}>
        {label}
      </Text>
      <View
        style={[
          styles.track,
          { backgroundColor: value ? calm : edge, alignItems: value ? 'flex-end' : 'flex-start' },
        ]}>
        <View style={[styles.thumb, { backgroundColor: sheet }]} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    flexShrink: 1,
  },
  track: { width: 46, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
})
