import MicOff from 'lucide-react-native/icons/mic-off'
import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { ReadingBanner } from '@/components/prompter/reading-banner'
import { Banner } from '@/components/ui/banner'
import { Icon } from '@/components/ui/icon'
import { flex, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useStrings } from '@/hooks/use-strings'
import { PALETTES, RADIUS, SPACE } from '@/lib/theme'
import { useStudio } from '@/stores/studio'
import { studio } from '@/studio'

/** What has happened to the take comes before what has happened to the reading. */
export function CameraNotice(): ReactElement {
  const text = useStrings().camera
  const stop = useStudio(({ cameraStop }) => cameraStop)
  const take = useStudio(({ take }) => take)
  const converted = useStudio(({ conversion }) => conversion?.progress ?? 0)
  const action = { label: text.reopen, onPress: studio.reopenCamera }
  if (take.phase === 'saving') return <Banner message={text.saving(converted)} />
  if (stop) return <Banner message={text.stops[stop]} action={action} />
  if (take.phase !== 'recording') return <ReadingBanner />
  if (take.isStalled) return <Banner message={text.stalled} action={action} />
  return take.soundLostAt === null ? <ReadingBanner /> : <NoSound />
}

function NoSound(): ReactElement {
  const { noSound, noSoundMessage } = useStrings().camera
  useEffect(() => AccessibilityInfo.announceForAccessibility(noSound), [noSound])
  return (
    <Row role="alert" style={styles.alarm}>
      <Icon icon={MicOff} color={PALETTES.dark.onLive} size={40} />
      <View style={flex.shrink}>
        <Text variant="title" tone="onLive" allowFontScaling={false} style={styles.large}>
          {noSound}
        </Text>
        <Text variant="note" tone="onLive">
          {noSoundMessage}
        </Text>
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  alarm: {
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: 2 * RADIUS,
    backgroundColor: PALETTES.dark.danger,
  },
  large: { fontSize: 32, lineHeight: 38 },
})
