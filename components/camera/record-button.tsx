import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useStrings } from '@/hooks/use-strings'
import { STAGE } from '@/lib/theme'
import { useStudio } from '@/stores/studio'
import { studio } from '@/studio'

export const SHUTTER_SIZE = 80

export function RecordButton(): ReactElement {
  const { camera, common } = useStrings()
  const phase = useStudio(({ take }) => take.phase)
  const isReady = useStudio(({ camera }) => camera === 'ready')
  const isWaiting = phase === 'countdown' || phase === 'preparing'
  const label =
    phase === 'idle' ? camera.record : isWaiting ? common.cancel : camera.finishRecording
  const isFilming = phase !== 'idle' && !isWaiting
  return (
    <Touchable
      aria-label={label}
      disabled={phase === 'idle' ? !isReady : isFilming && phase !== 'recording'}
      onPress={pressShutter}
      style={[styles.ring, isFilming && styles.squareRing]}>
      <View style={[styles.face, isWaiting && styles.unlit, isFilming && styles.squareFace]}>
        <Text variant="label" allowFontScaling={false} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

/** Records, calls off the countdown, or finishes the take. */
export function pressShutter(): void {
  if (useStudio.getState().take.phase === 'idle') studio.record()
  else void studio.finishRecording()
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 3,
    borderColor: STAGE.current,
    backgroundColor: STAGE.scrim,
  },
  squareRing: { borderRadius: 22 },
  face: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: SHUTTER_SIZE / 2,
    backgroundColor: STAGE.record,
  },
  squareFace: { borderRadius: 16 },
  unlit: { backgroundColor: 'transparent' },
  label: {
    fontSize: 13,
    lineHeight: 16,
    fontWeight: '600',
    textAlign: 'center',
    color: STAGE.current,
  },
})
