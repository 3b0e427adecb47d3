import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Touchable } from '@/components/ui/touchable'
import { Text } from '@/components/ui/text'
import { useSeconds } from '@/hooks/use-seconds'
import { formatClock } from '@/lib/format'
import { strings } from '@/lib/strings'
import { RADIUS, SPACE, STAGE } from '@/lib/theme'
import { now } from '@/lib/time'
import { useStudio } from '@/stores/studio'
import { studio } from '@/studio'

export function RecordButton(): ReactElement {
  const phase = useStudio(({ take }) => take.phase)
  const isReady = useStudio(({ camera }) => camera === 'ready')
  const seconds = useSeconds(filmedMs, phase === 'recording')
  const isFilming = phase === 'recording' || phase === 'stopping'
  const label = isFilming ? strings.camera.finishRecording : strings.camera.record
  return (
    <Touchable
      aria-label={label}
      // The second tap of a double tap must not end the take that the first one began.
      disabled={phase === 'recording' ? seconds < 1 : phase !== 'idle' || !isReady}
      onPress={isFilming ? studio.finishRecording : studio.record}
      style={styles.button}>
      <View style={[styles.symbol, isFilming && styles.square]} />
      <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.text}>
        {label}
      </Text>
      {isFilming && (
        <Text
          variant="clock"
          testID="recording-time"
          maxFontSizeMultiplier={1.3}
          style={styles.text}>
          {formatClock(seconds * 1000)}
        </Text>
      )}
    </Touchable>
  )
}

function filmedMs(): number {
  const { take } = useStudio.getState()
  return 'startedAt' in take ? now() - take.startedAt : 0
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: 52,
    borderRadius: RADIUS,
    backgroundColor: STAGE.record,
  },
  symbol: { width: 16, height: 16, borderRadius: 8, backgroundColor: STAGE.current },
  square: { borderRadius: 2 },
  text: { color: STAGE.current },
})
