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

type Props = { style?: ViewStyle; showsAtEnd?: boolean }

/** What can be done with a reading that has stopped past its start. */
export function PlaceButtons({ style, showsAtEnd = false }: Props): ReactElement | null {
  const text = useStrings().prompter
  const isShown = useStudio((snapshot) => hasStopped(snapshot, showsAtEnd))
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

function hasStopped({ reading, countdown, take }: StudioSnapshot, orEnded: boolean): boolean {
  if (countdown !== null || (take.phase !== 'idle' && take.phase !== 'recording')) return false
  if (reading.state === 'finished') return orEnded && take.phase === 'idle'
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
