import { router } from 'expo-router'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Video from 'lucide-react-native/icons/video'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useTimes } from './use-times'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { flex, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useStrings } from '@/hooks/use-strings'
import { SPACE } from '@/lib/theme'
import { useReading } from '@/stores/studio'

type Props = {
  /** The Camera button drops its label to make room for these. */
  children?: ReactNode
  onSettings(): void
}

const WIDTH_FOR_LABEL = 360

export function PrompterHeader({ children, onSettings }: Props): ReactElement {
  const { prompter, modes } = useStrings()
  const mode = useReading((reading) => reading.mode)
  const isRunning = useReading((reading) => reading.state === 'running')
  const isDemo = useReading((reading) => reading.isDemo)
  const isNarrow = useWindowDimensions().width < WIDTH_FOR_LABEL
  return (
    <Row style={styles.header}>
      <Clock />
      <Chip testID="mode" label={modes[mode]} variant={isRunning ? 'live' : 'mutedText'} />
      <View style={flex.fill} />
      {children}
      <Button
        size="icon"
        variant="ghost"
        icon={SlidersHorizontal}
        label={prompter.readingSettings}
        onPress={onSettings}
      />
      {!isDemo && (
        <Button
          size={children || isNarrow ? 'icon' : 'regular'}
          icon={Video}
          label={prompter.camera}
          style={flex.shrink}
          onPress={() => router.push('/camera')}
        />
      )}
    </Row>
  )
}

function Clock(): ReactElement {
  const { elapsed } = useStrings().prompter
  const { clock, left } = useTimes()
  return (
    <View style={styles.clock}>
      <Text
        variant="clock"
        role="timer"
        testID="elapsed"
        accessibilityHint={elapsed}
        maxFontSizeMultiplier={1.2}>
        {clock}
      </Text>
      {left && (
        <Text variant="note" testID="time-left" maxFontSizeMultiplier={1.2} style={styles.left}>
          {left}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    gap: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  clock: { minWidth: 78 },
  left: { fontVariant: ['tabular-nums'] },
})
