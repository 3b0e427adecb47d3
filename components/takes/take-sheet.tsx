import Captions from 'lucide-react-native/icons/captions'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import Video from 'lucide-react-native/icons/video'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { describeTake } from './describe-take'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { flex, Row } from '@/components/ui/row'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { VideoPlayer } from '@/device/camera/video-player'
import { useFileUri } from '@/hooks/use-file-uri'
import { baseNameOf, extensionOf } from '@/lib/file-names'
import { strings } from '@/lib/strings'
import { RADIUS, STAGE } from '@/lib/theme'
import { drafts, exportDraft } from '@/stores/drafts'
import { askToDelete } from '@/stores/notices'
import { useStudio } from '@/stores/studio'
import { isKept, takeFile, takes, type KeptTake } from '@/stores/takes'
import { studio } from '@/studio'

type Props = { takeId: string; onClose(): void; onRecordAgain?(): void }

const text = strings.takes

export function TakeSheet({ takeId, onClose, onRecordAgain }: Props): ReactElement | null {
  const take = takes.useItems((list) => list.items.filter(isKept).find(({ id }) => id === takeId))
  const draft = drafts.useItems((list) => list.items.find(({ id }) => id === takeId))
  const converted = useStudio(({ conversion }) =>
    conversion?.takeId === takeId ? conversion.progress : null
  )
  if (!take) return null
  const extension = extensionOf(take.fileName)

  const discard = async (): Promise<void> => {
    if (!(await askToDelete(text.discardTitle, text.discardMessage, strings.common.discard))) return
    await studio.discardTake(take.id)
    onClose()
  }

  return (
    <Sheet title={take.scriptTitle} onClose={onClose}>
      <Playback take={take} />
      <Text variant="note" testID="take-facts">
        {describeTake(take)}
      </Text>
      {take.durationMs === null && <Banner message={text.unchecked} />}
      {take.hasAudio === false && <Banner message={text.noAudio} />}
      {converted !== null ? (
        <Banner message={strings.camera.saving(converted)} />
      ) : (
        extension !== 'mp4' && <Banner message={text.notMp4} />
      )}
      <Row variant="wrap">
        <Button
          style={flex.grow}
          variant="primary"
          icon={Share}
          label={text.share(extension)}
          disabled={converted !== null}
          onPress={() => studio.shareTake(take.id)}
        />
        {draft && (
          <Button
            style={flex.grow}
            icon={Captions}
            label={text.shareSrt}
            onPress={() => exportDraft(draft, 'srt', baseNameOf(take.fileName))}
          />
        )}
      </Row>
      {draft && <Text variant="note">{strings.subtitles.reminder}</Text>}
      <Row variant="wrap">
        {onRecordAgain && (
          <Button style={flex.grow} icon={Video} label={text.recordAgain} onPress={onRecordAgain} />
        )}
        <Button
          style={flex.grow}
          variant="danger"
          icon={Trash}
          label={strings.common.discard}
          disabled={converted !== null}
          onPress={discard}
        />
      </Row>
    </Sheet>
  )
}

function Playback({ take }: { take: KeptTake }): ReactElement {
  const uri = useFileUri(takeFile(take))
  const height = Math.min(280, useWindowDimensions().height * 0.32)
  return (
    <View style={[styles.frame, { height }]}>
      {uri && <VideoPlayer uri={uri} style={styles.video} />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS, overflow: 'hidden', backgroundColor: STAGE.ground },
  video: { width: '100%', height: '100%' },
})
