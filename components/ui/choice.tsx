import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Row } from './row'
import { Touchable } from './touchable'
import { Text } from './text'
import { usePalette } from '@/hooks/use-palette'
import { RADIUS, SPACE } from '@/lib/theme'

type Props<Value extends string> = {
  label: string
  options: Record<Value, string>
  value: Value
  disabled?: Value[]
  variant?: 'labelled' | 'bare'
  onChange(value: NoInfer<Value>): void
}

export function Choice<Value extends string>({
  label,
  options,
  value,
  disabled,
  variant = 'labelled',
  onChange,
}: Props<Value>): ReactElement {
  const palette = usePalette()
  return (
    <View style={styles.choice}>
      {variant === 'labelled' && <Text>{label}</Text>}
      <Row variant="wrap" role="radiogroup" aria-label={label}>
        {(Object.keys(options) as Value[]).map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            disabled={disabled?.includes(option)}
            onPress={() => onChange(option)}
            style={[
              styles.option,
              {
                borderColor: palette.rule,
                backgroundColor: option === value ? palette.text : palette.sheet,
              },
            ]}>
            <Text variant="label" tone={option === value ? 'page' : 'text'}>
              {options[option]}
            </Text>
          </Touchable>
        ))}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  choice: { gap: SPACE.sm },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
    paddingHorizontal: SPACE.sm,
  },
})
