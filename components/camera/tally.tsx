import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useTimes } from '@/components/prompter/use-times'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useStrings } from '@/hooks/use-strings'
import { SPACE, STAGE, TARGET } from '@/lib/theme'
import { useStudio } from '@/stores/studio'

/** The Camera's one clock, with what is left to read. In a take it is red, and as large as a script. */
export function Tally(): ReactElement {
  const { camera, prompter } = useStrings()
  const { width, height } = useWindowDimensions()
  const { clock, left, isOfTake } = useTimes()
  const isRecording = useStudio(({ take }) => take.phase === 'recording')
  const scale = Math.min(1.5, Math.min(width, height) / 390)
  const sized = (size: number): object => ({ fontSize: size, lineHeight: size * 1.2 })
  return (
    <Row style={[styles.tally, isRecording && styles.lit]}>
      <Text
        variant="clock"
        role="timer"
        testID={isOfTake ? 'recording-time' : 'elapsed'}
        accessibilityHint={isOfTake ? camera.recordingTime : prompter.elapsed}
        allowFontScaling={false}
        style={[styles.figure, isOfTake && sized(38 * scale)]}>
        {clock}
      </Text>
      {left && (
        <Text
          variant="clock"
          testID="time-left"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.figure, styles.left, isOfTake && sized(22 * scale)]}>
          {left}
        </Text>
      )}
    </Row>
  )
}

/** A red edge round the whole screen while it records, as a studio camera's lamp. */
export function RecordingEdge(): ReactElement | null {
  const label = useStrings().camera.recordingMark
  const isRecording = useStudio(({ take }) => take.phase === 'recording')
  return isRecording ? <View role="img" aria-label={label} style={styles.edge} /> : null
}

const styles = StyleSheet.create({
  tally: {
    alignSelf: 'center',
    minHeight: TARGET,
    gap: SPACE.sm - 2,
    paddingHorizontal: SPACE.md,
    borderRadius: 999,
    backgroundColor: STAGE.scrim,
    pointerEvents: 'none',
  },
  lit: { backgroundColor: STAGE.record },
  figure: { color: STAGE.current },
  left: { fontSize: 14, fontWeight: '400' },
  edge: {
    ...StyleSheet.absoluteFill,
    borderWidth: 4,
    borderColor: STAGE.record,
    pointerEvents: 'none',
  },
})
