import { router } from 'expo-router'
import Film from 'lucide-react-native/icons/film'
import Maximize from 'lucide-react-native/icons/maximize'
import Minimize from 'lucide-react-native/icons/minimize'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { RecordButton } from './record-button'
import { ReadingClock } from '@/components/prompter/reading-clock'
import { ReturnButtons } from '@/components/prompter/return-buttons'
import { StatusLine } from '@/components/prompter/status-line'
import { CameraSettings } from '@/components/settings/reading-settings'
import { ReadingSettingsButton } from '@/components/settings/reading-settings-button'
import { Button } from '@/components/ui/button'
import { flex, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { strings } from '@/lib/strings'
import { useReading, useStudio } from '@/stores/studio'
import { studio } from '@/studio'

const text = strings.camera

export function CameraControls({
  isFullScreen,
  onFullScreen,
}: {
  isFullScreen: boolean
  onFullScreen(isOn: boolean): void
}): ReactElement {
  const state = useReading((reading) => reading.state)
  const isFilming = useStudio(({ take }) => take.phase !== 'idle')
  const tile = { size: 'tile', variant: 'ghost', style: flex.fill } as const
  const startLabel =
    state === 'paused' ? text.resumeReading : isFilming ? strings.prompter.startOver : text.rehearse
  return (
    <>
      <Row>
        <Button size="icon" variant="ghost" icon={X} label={text.close} onPress={router.back} />
        <ReadingClock />
        <View style={flex.fill} />
        <Button
          size="icon"
          variant="ghost"
          icon={Film}
          label={strings.takes.title}
          disabled={isFilming}
          onPress={() => router.push('/takes')}
        />
        <ReadingSettingsButton>
          <CameraSettings />
        </ReadingSettingsButton>
      </Row>
      {state === 'idle' ? <Text variant="note">{text.holdHint}</Text> : <StatusLine />}
      <Row>
        <ReturnButtons />
        {state === 'running' ? (
          <Button {...tile} icon={Pause} label={text.pauseReading} onPress={studio.pause} />
        ) : (
          <Button {...tile} icon={Play} label={startLabel} onPress={studio.start} />
        )}
        <Button
          {...tile}
          icon={isFullScreen ? Minimize : Maximize}
          label={isFullScreen ? text.exitFullScreen : text.fullScreen}
          onPress={() => onFullScreen(!isFullScreen)}
        />
      </Row>
      <RecordButton />
    </>
  )
}
