import Slider from '@react-native-community/slider'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from './button'
import { flex, Row } from './row'
import { Text } from './text'
import { usePalette } from '@/hooks/use-palette'
import { useStrings } from '@/hooks/use-strings'
import { clamp } from '@/lib/collections'
import { TARGET } from '@/lib/theme'

type Props = {
  label: string
  value: number
  shown: string
  range: { min: number; max: number; step: number }
  onChange(value: number): void
}

/** A slider between two buttons, which give exact steps and work from a keyboard. */
export function Stepper({
  label,
  value,
  shown,
  range: { min, max, step },
  onChange,
}: Props): ReactElement {
  const strings = useStrings()
  const palette = usePalette()
  function set(wanted: number): void {
    const next = clamp(Number(wanted.toFixed(2)), min, max)
    if (next !== value) onChange(next)
  }
  return (
    <View>
      <Row variant="wrap">
        <Text style={flex.grow}>{label}</Text>
        <Text tone="mutedText">{shown}</Text>
      </Row>
      <Row>
        <Button
          size="icon"
          variant="ghost"
          repeats
          icon={Minus}
          label={strings.common.less(label)}
          disabled={value <= min}
          onPress={() => set(value - step)}
        />
        <Slider
          style={styles.slider}
          // These reach the native view as they are, and it knows no `aria-` names.
          accessibilityLabel={label}
          accessibilityValue={{ text: shown }}
          aria-valuenow={value}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuetext={shown}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={set}
          minimumTrackTintColor={palette.text}
          maximumTrackTintColor={palette.edge}
          thumbTintColor={palette.text}
        />
        <Button
          size="icon"
          variant="ghost"
          repeats
          icon={Plus}
          label={strings.common.more(label)}
          disabled={value >= max}
          onPress={() => set(value + step)}
        />
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TARGET } })
