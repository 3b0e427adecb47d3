import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from './text'
import { usePalette } from '@/hooks/use-palette'
import { RADIUS, SPACE } from '@/lib/theme'

type Props = { label: string; variant?: 'calm' | 'live' | 'mutedText'; testID?: string }

export function Chip({ label, variant = 'mutedText', testID }: Props): ReactElement {
  const borderColor = usePalette()[variant]
  return (
    <Text
      variant="note"
      tone={variant}
      testID={testID}
      maxFontSizeMultiplier={1.4}
      style={[styles.chip, { borderColor }]}>
      {label}
    </Text>
  )
}

const styles = StyleSheet.create({
  chip: {
    borderWidth: 1,
    borderRadius: RADIUS,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 1,
    fontWeight: '500',
    flexShrink: 0,
  },
})
