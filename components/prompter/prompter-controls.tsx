import AudioLines from 'lucide-react-native/icons/audio-lines'
import Check from 'lucide-react-native/icons/check'
import ListRestart from 'lucide-react-native/icons/list-restart'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { ReturnButtons } from './return-buttons'
import { Button } from '@/components/ui/button'
import { flex, Row } from '@/components/ui/row'
import { Toggle } from '@/components/ui/toggle'
import { strings } from '@/lib/strings'
import { useSettings } from '@/stores/settings'
import { useReading, useStudio } from '@/stores/studio'
import { studio } from '@/studio'

const text = strings.prompter

export function PrompterControls(): ReactElement {
  const state = useReading((reading) => reading.state)
  const isAtStart = useReading((reading) => reading.sentenceIndex === 0)
  const isDemo = useReading((reading) => reading.isDemo)
  const isUnderWay = state === 'running' || state === 'paused'
  const tile = { size: 'tile', style: flex.fill } as const
  return (
    <>
      {!isDemo && <ReferenceRow />}
      <Row>
        <ReturnButtons />
        {state === 'running' ? (
          <Button
            {...tile}
            variant="primary"
            icon={Pause}
            label={text.pause}
            onPress={studio.pause}
          />
        ) : (
          <Button
            {...tile}
            variant="primary"
            icon={Play}
            label={{ idle: text.start, paused: text.resume, finished: text.startOver }[state]}
            onPress={studio.start}
          />
        )}
        {state === 'idle' && !isAtStart ? (
          <Button
            {...tile}
            variant="ghost"
            icon={ListRestart}
            label={text.startOver}
            onPress={studio.startOver}
          />
        ) : (
          <Button
            {...tile}
            variant="ghost"
            icon={Check}
            label={text.finish}
            disabled={!isUnderWay}
            onPress={studio.finish}
          />
        )}
      </Row>
    </>
  )
}

function ReferenceRow(): ReactElement {
  const isOn = useSettings((settings) => settings.recordReferenceAudio)
  const isRecording = useStudio(({ recording }) => recording === 'reference')
  return (
    <Row>
      <Button
        size="icon"
        variant={isRecording ? 'danger' : 'ghost'}
        icon={AudioLines}
        label={strings.reference.title}
        onPress={() => router.push('/reference-audio')}
      />
      <Toggle
        size="small"
        label={isRecording ? strings.reference.recording : strings.reference.record}
        value={isOn}
        onChange={studio.setRecordReferenceAudio}
      />
    </Row>
  )
}
