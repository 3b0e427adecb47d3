import { router } from 'expo-router'
import Captions from 'lucide-react-native/icons/captions'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import Video from 'lucide-react-native/icons/video'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { discardTake } from './discard-take'
import { useTakeFacts } from './use-take-facts'
import { MarkedTimes } from '@/components/subtitles/marked-times'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { flex, Row } from '@/components/ui/row'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { VideoPlayer } from '@/device/camera/video-player'
import { useFileUri } from '@/hooks/use-file-uri'
import { useStrings } from '@/hooks/use-strings'
import { baseNameOf, extensionOf } from '@/lib/file-names'
import { formatClock } from '@/lib/format'
import { RADIUS, SPACE, STAGE } from '@/lib/theme'
import { exportDraft, useDraft } from '@/stores/drafts'
import { useStudio } from '@/stores/studio'
import { isKept, takeFile, takes, type KeptTake } from '@/stores/takes'
import { studio } from '@/studio'

type Actions = { onClose(): void; onRecordAgain?(): void }

export function TakeSheet({
  takeId,
  ...actions
}: Actions & { takeId: string }): ReactElement | null {
  const take = takes.useItems(() => takes.find(takeId))
  return take && isKept(take) ? <KeptTakeSheet take={take} {...actions} /> : null
}

function KeptTakeSheet({ take, ...actions }: Actions & { take: KeptTake }): ReactElement {
  const { title, extent, file } = useTakeFacts(take)
  const uri = useFileUri(takeFile(take))
  const { width, height } = useWindowDimensions()
  const isWide = width > height
  const frame = isWide ? styles.beside : { height: Math.min(320, height * 0.3) }
  return (
    <Sheet title={title} onClose={actions.onClose}>
      <View style={[styles.body, isWide && styles.wide]}>
        <View style={[styles.frame, frame]}>
          {uri && <VideoPlayer uri={uri} style={styles.video} />}
        </View>
        <View style={[styles.body, isWide && flex.fill]}>
          <View testID="take-facts">
            {extent !== '' && <Text variant="label">{extent}</Text>}
            <Text variant="note">{file}</Text>
          </View>
          <Faults take={take} />
          <MarkedTimes draftId={take.id} />
          <TakeButtons take={take} {...actions} />
        </View>
      </View>
    </Sheet>
  )
}

function Faults({ take }: { take: KeptTake }): ReactElement {
  const { takes: text, camera } = useStrings()
  const converted = useConverted(take)
  const isMp4 = extensionOf(take.fileName) === 'mp4'
  return (
    <>
      {take.durationMs === null && <Banner message={text.unchecked} />}
      {(take.hasAudio === false || take.soundLostAtMs !== null) && (
        <Text role="alert" variant="label" tone="danger">
          {take.hasAudio === false
            ? text.noAudio
            : text.soundLostAt(formatClock(take.soundLostAtMs ?? 0))}
        </Text>
      )}
      {converted !== null ? (
        <Banner message={camera.saving(converted)} />
      ) : (
        !isMp4 && <Banner message={text.notMp4} />
      )}
    </>
  )
}

function TakeButtons({ take, onClose, onRecordAgain }: Actions & { take: KeptTake }): ReactElement {
  const { takes: text, common, subtitles } = useStrings()
  const { id, fileName } = take
  const draft = useDraft(id)
  const isConverting = useConverted(take) !== null
  return (
    <>
      <Button
        variant="primary"
        icon={Share}
        label={text.share(extensionOf(fileName))}
        disabled={isConverting}
        onPress={() => studio.shareTake(id)}
      />
      <Row variant="wrap">
        {onRecordAgain && (
          <Button
            style={styles.half}
            icon={Video}
            label={text.recordAgain}
            onPress={onRecordAgain}
          />
        )}
        <Button
          style={styles.half}
          variant="danger"
          icon={Trash}
          label={common.discard}
          disabled={isConverting}
          onPress={async () => (await discardTake(id)) && onClose()}
        />
      </Row>
      {draft && (
        <>
          <Row variant="wrap">
            <Button
              style={styles.half}
              icon={Captions}
              label={text.share('srt')}
              onPress={() => exportDraft(draft, 'srt', baseNameOf(fileName))}
            />
            <Button
              style={styles.half}
              icon={Pencil}
              label={text.editSubtitles}
              onPress={() => router.push({ pathname: '/draft/[id]', params: { id } })}
            />
          </Row>
          <Text variant="note">{subtitles.reminder}</Text>
        </>
      )}
    </>
  )
}

/** How far along the take's copy as MP4 is, while one is being made. */
function useConverted({ id }: KeptTake): number | null {
  return useStudio(({ conversion }) => (conversion?.takeId === id ? conversion.progress : null))
}

const styles = StyleSheet.create({
  body: { gap: SPACE.md },
  wide: { flexDirection: 'row' },
  frame: { borderRadius: RADIUS, overflow: 'hidden', backgroundColor: STAGE.ground },
  beside: { width: '40%', height: 200 },
  video: { width: '100%', height: '100%' },
  half: { flexGrow: 1, flexBasis: 136, paddingHorizontal: SPACE.xs },
})
