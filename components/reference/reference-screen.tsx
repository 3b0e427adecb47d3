import AudioLines from 'lucide-react-native/icons/audio-lines'
import Play from 'lucide-react-native/icons/play'
import Share from 'lucide-react-native/icons/share'
import Square from 'lucide-react-native/icons/square'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Page } from '@/components/ui/page'
import { Text } from '@/components/ui/text'
import { usePlayback } from '@/device/audio/use-playback'
import { useFileUri } from '@/hooks/use-file-uri'
import { formatClock, formatDate } from '@/lib/format'
import type { ReferenceAudio } from '@/lib/model'
import { strings } from '@/lib/strings'
import { scripts } from '@/stores/library'
import { askToDelete } from '@/stores/notices'
import { shareStoredFile } from '@/stores/exports'
import { audioFile, useReferenceAudio } from '@/stores/reference-audio'
import { studio } from '@/studio'

const text = strings.reference

export function ReferenceScreen(): ReactElement {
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
  const uri = useFileUri(audioFile(audio.parts[0]))
  async function remove(): Promise<void> {
    if (await askToDelete(text.deleteTitle, text.deleteMessage)) await studio.deleteReferenceAudio()
  }
  return (
    <Card title={scripts.find(audio.scriptId)?.title ?? text.title}>
      <Text
        tone="mutedText"
        testID="reference-facts">{`${formatClock(audio.parts[0].durationMs)} · ${formatDate(audio.createdAt)}`}</Text>
      {uri && <PlayButton uri={uri} />}
      <Button
        icon={Share}
        label={strings.common.share}
        onPress={() => shareStoredFile(audioFile(audio.parts[0]))}
      />
      <Button variant="danger" icon={Trash} label={strings.common.delete} onPress={remove} />
      <Text variant="note">{text.note}</Text>
    </Card>
  )
}

function PlayButton({ uri }: { uri: string }): ReactElement {
  const { isPlaying, toggle } = usePlayback(uri, studio.prepareToPlay)
  return (
    <Button
      variant="primary"
      icon={isPlaying ? Square : Play}
      label={isPlaying ? text.stop : text.play}
      onPress={toggle}
    />
  )
}
