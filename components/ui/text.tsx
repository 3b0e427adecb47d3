import type { ReactElement } from 'react'
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native'
import { usePalette } from '@/hooks/use-palette'
import type { Palette } from '@/lib/theme'

type Props = TextProps & { variant?: keyof typeof styles; tone?: keyof Palette }

export function Text({ variant = 'body', tone, style, ...props }: Props): ReactElement {
  const color = usePalette()[tone ?? (variant === 'note' ? 'mutedText' : 'text')]
  return <NativeText style={[styles[variant], { color }, style]} {...props} />
}

const styles = StyleSheet.create({
  title: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  note: { fontSize: 13, lineHeight: 18 },
  clock: { fontSize: 16, lineHeight: 22, fontWeight: '600', fontVariant: ['tabular-nums'] },
})
