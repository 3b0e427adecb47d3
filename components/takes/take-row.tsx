import Film from 'lucide-react-native/icons/film'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTakeFacts } from './use-take-facts'
import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { Icon } from '@/components/ui/icon'
import { flex, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { Thumbnail } from '@/device/thumbnail/thumbnail'
import { useFileUri } from '@/hooks/use-file-uri'
import { useStrings } from '@/hooks/use-strings'
import { RADIUS, SPACE, STAGE } from '@/lib/theme'
import { useDraft } from '@/stores/drafts'
import { log } from '@/stores/log'
import { takeFile, type KeptTake } from '@/stores/takes'

/** By then the reader has settled. */
const FRAME_AT_MS = 2000

export function TakeRow({ take, onPress }: { take: KeptTake; onPress(): void }): ReactElement {
  const text = useStrings().takes
  const { title, extent, file } = useTakeFacts(take)
  const firstWords = useDraft(take.id)?.cues[0]?.text
  const uri = useFileUri(takeFile(take))
  const seconds = Math.min(FRAME_AT_MS, (take.durationMs ?? 0) / 2) / 1000
  const soundFault =
    take.hasAudio === false ? text.silent : take.soundLostAtMs !== null && text.soundLost
  return (
    <Card variant="flush">
      <Touchable style={styles.row} onPress={onPress}>
        <View testID="thumbnail" style={styles.picture}>
          <Icon icon={Film} color={STAGE.behind} size={24} />
          {uri && <Thumbnail uri={uri} seconds={seconds} onError={report} />}
        </View>
        <View style={[flex.fill, styles.facts]}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {extent !== '' && <Text>{extent}</Text>}
          {firstWords ? (
            <Text variant="note" numberOfLines={1}>
              {firstWords}
            </Text>
          ) : null}
          <Text variant="note">{file}</Text>
          <Row variant="wrap">
            {take.state === 'interrupted' && <Chip label={text.interrupted} />}
            {soundFault && <Chip variant="live" label={soundFault} />}
          </Row>
        </View>
      </Touchable>
    </Card>
  )
}

function report(cause: unknown): void {
  log.error('thumbnail', cause)
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: SPACE.md, padding: SPACE.md },
  picture: {
    width: 68,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS - 2,
    overflow: 'hidden',
    backgroundColor: STAGE.ground,
  },
  facts: { gap: 2 },
})
