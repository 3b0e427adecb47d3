import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { flex, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import type { FileRef } from '@/device/files/contract'
import { StretchPlayer, type Stretch } from '@/device/playback/stretch-player'
import { useFileUri } from '@/hooks/use-file-uri'
import { useStrings } from '@/hooks/use-strings'
import type { Cue } from '@/lib/model'
import { RADIUS, SPACE, STAGE } from '@/lib/theme'
import { log } from '@/stores/log'
import { showError } from '@/stores/notices'

type Props = { file: FileRef; stretch: Stretch; cues: Cue[]; onClose(): void }

export function CuePlayer({ file, stretch, cues, onClose }: Props): ReactElement {
  const text = useStrings().subtitles
  const uri = useFileUri(file)
  const { height } = useWindowDimensions()
  const side = file.folder === 'takes' ? Math.min(144, height * 0.2) : 0

  function fail(cause: unknown): void {
    log.error('cue player', cause)
    showError(text.errors.cannotPlay)
    onClose()
  }

  return (
    <Row testID="cue-player" style={styles.player}>
      <View style={[styles.frame, { width: side, height: side }]}>
        {uri && <StretchPlayer uri={uri} stretch={stretch} style={styles.picture} onError={fail} />}
      </View>
      <Text numberOfLines={side > 100 ? 5 : 2} style={flex.fill}>
        {
          cues.find(({ startMs, endMs }) => endMs > stretch.startMs && startMs < stretch.endMs)
            ?.text
        }
      </Text>
      <Button size="icon" variant="ghost" icon={X} label={text.closePlayer} onPress={onClose} />
    </Row>
  )
}

const styles = StyleSheet.create({
  player: { paddingTop: SPACE.xs },
  frame: { borderRadius: RADIUS, overflow: 'hidden', backgroundColor: STAGE.ground },
  picture: { width: '100%', height: '100%' },
})
