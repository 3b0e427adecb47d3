import { router } from 'expo-router'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { useReadingControls } from './use-reading-controls'
import { Button } from '@/components/ui/button'
import { flex, Row } from '@/components/ui/row'
import { Toggle } from '@/components/ui/toggle'
import { useStrings } from '@/hooks/use-strings'
import { useSettings } from '@/stores/settings'
import { useReading, useStudio, type StudioSnapshot } from '@/stores/studio'
import { studio } from '@/studio'

export function PrompterControls({ tile }: { tile: StyleProp<ViewStyle> }): ReactElement {
  const text = useStrings().prompter
  const { back, reread, run } = useReadingControls(text)
  const isRunning = useReading((reading) => reading.state === 'running')
  const isFinishable = useStudio(canFinish)
  const quiet = { size: 'tile', variant: 'ghost', style: tile } as const
  return (
    <>
      <Button {...quiet} {...back} />
      <Button {...quiet} {...reread} />
      {/* A bright fill would show in a rig's glass throughout the reading. */}
      <Button {...quiet} {...run} variant={isRunning ? 'outline' : 'primary'} />
      <Button
        {...quiet}
        icon={Check}
        label={text.finish}
        disabled={!isFinishable}
        onPress={studio.finish}
      />
    </>
  )
}

/** Reference audio runs on past the script's end, until Finish. */
export function canFinish({ reading: { state }, recording }: StudioSnapshot): boolean {
  return state === 'running' || state === 'paused' || recording === 'reference'
}

export function ReferenceSwitch(): ReactElement | null {
  const text = useStrings().reference
  const isDemo = useReading((reading) => reading.isDemo)
  const isOn = useSettings((settings) => settings.recordReferenceAudio)
  const isRecording = useStudio(({ recording }) => recording === 'reference')
  if (isDemo) return null
  return (
    <Row style={flex.shrink}>
      <Button
        size="icon"
        variant={isRecording ? 'danger' : 'ghost'}
        icon={AudioLines}
        label={text.title}
        onPress={() => router.push('/reference-audio')}
      />
      <View style={styles.switch}>
        <Toggle
          size="small"
          label={isRecording ? text.recording : text.record}
          value={isOn}
          onChange={studio.setRecordReferenceAudio}
        />
      </View>
    </Row>
  )
}

// Its label changes with the recording, and the switch must stay where it is.
const styles = StyleSheet.create({ switch: { width: 204, flexShrink: 1 } })
