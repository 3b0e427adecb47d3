import type { ReactElement, Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { flex } from './row'
import { Text } from './text'
import { usePalette } from '@/hooks/use-palette'
import { RADIUS, SPACE, TARGET } from '@/lib/theme'

type Props = TextInputProps & {
  ref?: Ref<TextInput>
  label: string
  error?: string | null
  /** `search` shows its label as the placeholder; `page` fills the height and scrolls inside. */
  variant?: 'line' | 'search' | 'page'
}

export function Field({ label, error, variant = 'line', ...props }: Props): ReactElement {
  const palette = usePalette()
  const colors = {
    color: palette.text,
    backgroundColor: palette.sheet,
    borderColor: error ? palette.danger : palette.edge,
  }
  return (
    <View style={[styles.field, variant === 'page' && flex.fill]}>
      {variant !== 'search' && <Text variant="note">{label}</Text>}
      <TextInput
        aria-label={label}
        placeholder={variant === 'search' ? label : undefined}
        placeholderTextColor={palette.mutedText}
        multiline={variant === 'page'}
        style={[styles.input, variant === 'page' && styles.page, colors]}
        {...props}
      />
      {error ? (
        <Text variant="note" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  input: {
    minHeight: TARGET,
    borderWidth: 1,
    borderRadius: RADIUS,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    fontSize: 16,
  },
  page: { flex: 1, lineHeight: 24, textAlignVertical: 'top' },
})
