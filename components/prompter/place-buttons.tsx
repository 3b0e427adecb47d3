import { router } from 'expo-router'
import ListRestart from 'lucide-react-native/icons/list-restart'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { StyleSheet, type ViewStyle } from 'react-native'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { useStrings } from '@/hooks/use-strings'
import { useStudio, type StudioSnapshot } from '@/stores/studio'
import { studio } from '@/studio'

/** What can be done with a reading that has stopped part of the way through. */
export function PlaceButtons({ style }: { style?: ViewStyle }): ReactElement | null {
  const text = useStrings().prompter
  const isShown = useStudio(hasStoppedMidway)
  // The Editor is another screen, and leaving this one would end a take.
  const canEdit = useStudio(({ take, reading }) => take.phase === 'idle' && !reading.isDemo)
  if (!isShown) return null
  return (
    <Row variant="wrap" style={[styles.row, style]}>
      <Button
        icon={ListRestart}
        label={text.startOver}
        style={styles.button}
        onPress={studio.startOver}
      />
      {canEdit && (
        <Button icon={Pencil} label={text.editSentence} style={styles.button} onPress={edit} />
      )}
    </Row>
  )
}

function hasStoppedMidway({ reading, countdown, take }: StudioSnapshot): boolean {
  if (countdown !== null || (take.phase !== 'idle' && take.phase !== 'recording')) return false
  return reading.state === 'paused' || (reading.state === 'idle' && reading.brightSentence > 0)
}

function edit(): void {
  const { script, scriptId, brightSentence } = useStudio.getState().reading
  const at = script?.sentences[brightSentence]?.start
  router.push({ pathname: '/editor', params: { id: scriptId, at } })
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', pointerEvents: 'box-none' },
  button: { borderRadius: 999 },
})
