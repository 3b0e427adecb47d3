import { router, useIsFocused } from 'expo-router'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Captions from 'lucide-react-native/icons/captions'
import Play from 'lucide-react-native/icons/play'
import Share from 'lucide-react-native/icons/share'
import Square from 'lucide-react-native/icons/square'
import Trash from 'lucide-react-native/icons/trash'
import { useEffect, useState, type ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Page } from '@/components/ui/page'
import { flex, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { usePlayback } from '@/device/audio/use-playback'
import { useFileUri } from '@/hooks/use-file-uri'
import { useStrings } from '@/hooks/use-strings'
import { formatClock } from '@/lib/format'
import type { AudioPart, ReferenceAudio } from '@/lib/model'
import { useDraft } from '@/stores/drafts'
import { shareStoredFile } from '@/stores/exports'
import { scripts } from '@/stores/library'
import { askToDelete } from '@/stores/notices'
import { audioFile, useReferenceAudio } from '@/stores/reference-audio'
import { studio } from '@/studio'

export function ReferenceScreen(): ReactElement {
  const text = useStrings().reference
  const saved = useReferenceAudio((audio) => audio.saved)
  return (
    <Page>
      {saved ? (
        <Recording audio={saved} />
      ) : (
        <EmptyState icon={AudioLines} title={text.emptyTitle} message={text.emptyMessage} />
      )}
    </Page>
  )
}

function Recording({ audio }: { audio: ReferenceAudio }): ReactElement {
  const { reference: text, common, formats } = useStrings()
  const { parts, scriptId, createdAt } = audio
  const [chosenId, choose] = useState<string | null>(null)
  const isFocused = useIsFocused()
  const isInParts = parts.length > 1
  const durationMs = parts.reduce((sum, part) => sum + part.durationMs, 0)
  async function remove(): Promise<void> {
    if (await askToDelete(text.deleteTitle, text.deleteMessage)) await studio.deleteReferenceAudio()
  }
  return (
    <Card title={scripts.find(scriptId)?.title ?? text.title}>
      <Text tone="mutedText" testID="reference-facts">
        {`${formatClock(durationMs)} · ${formats.date(createdAt)}`}
      </Text>
      {isInParts && <Text variant="note">{text.inParts}</Text>}
      {parts.map((part, index) => (
        <Part
          key={part.id}
          part={part}
          name={isInParts ? text.part(index + 1) : null}
          mayPlay={isFocused && chosenId === part.id}
          onPlay={() => choose(part.id)}
        />
      ))}
      <Button variant="danger" icon={Trash} label={common.delete} onPress={remove} />
      <Text variant="note">{text.note}</Text>
    </Card>
  )
}

type Playing = { name: string | null; mayPlay: boolean; onPlay(): void }

function Part({ part, ...playing }: Playing & { part: AudioPart }): ReactElement {
  const { common, reference, takes } = useStrings()
  const { id, durationMs } = part
  const uri = useFileUri(audioFile(part))
  const draft = useDraft(id)
  const named = useNaming(playing.name)
  return (
    <>
      {playing.name && (
        <Text variant="label">{`${playing.name} · ${formatClock(durationMs)}`}</Text>
      )}
      <Row variant="wrap">
        {uri ? (
          <PlayButton uri={uri} {...playing} />
        ) : (
          <Button
            {...named(reference.play)}
            disabled
            icon={Play}
            style={flex.grow}
            onPress={playing.onPlay}
          />
        )}
        <Button
          {...named(common.share)}
          icon={Share}
          style={flex.grow}
          onPress={() => shareStoredFile(audioFile(part))}
        />
        {draft && (
          <Button
            {...named(takes.editSubtitles)}
            icon={Captions}
            style={flex.grow}
            onPress={() => router.push({ pathname: '/draft/[id]', params: { id } })}
          />
        )}
      </Row>
    </>
  )
}

function PlayButton({ uri, name, mayPlay, onPlay }: Playing & { uri: string }): ReactElement {
  const text = useStrings().reference
  const named = useNaming(name)
  const { isPlaying, toggle } = usePlayback(uri, studio.prepareToPlay)
  useEffect(() => void (isPlaying && !mayPlay && toggle()), [isPlaying, mayPlay, toggle])
  return (
    <Button
      {...named(isPlaying ? text.stop : text.play)}
      variant={name && !isPlaying ? 'outline' : 'primary'}
      icon={isPlaying ? Square : Play}
      style={flex.grow}
      onPress={() => {
        onPlay()
        void toggle()
      }}
    />
  )
}

/** Tells a screen reader which part a button is for. */
function useNaming(
  part: string | null
): (label: string) => { label: string; 'aria-label': string } {
  const { on } = useStrings().common
  return (label) => ({ label, 'aria-label': part ? on(label, part) : label })
}
