import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import SkipBack from 'lucide-react-native/icons/skip-back'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useStrings } from '@/hooks/use-strings'
import { SPACE, STAGE } from '@/lib/theme'
import { useNotices } from '@/stores/notices'
import { useSettings } from '@/stores/settings'
import { useStudio, type Reading } from '@/stores/studio'

const COMMAND_SHOWN_MS = 1500
const COMMAND_ICONS = { reread: RotateCcw, back: SkipBack }

/** Takes the free room of its parent, for what must be seen from the tripod. */
export function StageSignals({ children }: { children?: ReactNode }): ReactElement {
  const countdown = useStudio(({ countdown }) => countdown)
  // They are read in a rig's glass, as the script is.
  const isMirrored = useSettings((settings) => settings.mirror)
  return (
    <View style={styles.room}>
      {children}
      <View style={[styles.signals, isMirrored && styles.mirrored]}>
        {countdown !== null && <Countdown seconds={countdown} />}
        <CommandTaken />
      </View>
    </View>
  )
}

function Countdown({ seconds }: { seconds: number }): ReactElement {
  const label = useStrings().prompter.startingIn(seconds)
  const { width, height } = useWindowDimensions()
  const givesWay = useNotices(({ toast }) => toast !== null)
  const size = Math.round(Math.min(width, height, 640) * (givesWay ? 0.28 : 0.45))
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label])
  return (
    <View
      role="timer"
      aria-label={label}
      style={[styles.disc, givesWay && styles.aboveToast, { width: size, height: size }]}>
      <Text
        variant="clock"
        testID="countdown"
        allowFontScaling={false}
        style={[styles.white, { fontSize: size * 0.66, lineHeight: size * 0.8 }]}>
        {seconds}
      </Text>
    </View>
  )
}

function CommandTaken(): ReactElement | null {
  const text = useStrings().prompter
  const [taken, setTaken] = useState<Reading['command']>(null)
  useEffect(
    () =>
      useStudio.subscribe(({ reading: { command } }, before) => {
        if (command && command !== before.reading.command) setTaken(command)
      }),
    []
  )
  useEffect(() => {
    if (!taken) return
    const timer = setTimeout(() => setTaken(null), COMMAND_SHOWN_MS)
    return () => clearTimeout(timer)
  }, [taken])

  if (!taken) return null
  return (
    <Row role="status" testID="command-taken" style={styles.command}>
      <Icon icon={COMMAND_ICONS[taken.kind]} color={STAGE.ground} size={32} />
      <Text variant="title" allowFontScaling={false} style={styles.commandName}>
        {text[taken.kind]}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  room: { flex: 1, pointerEvents: 'none' },
  signals: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
  disc: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    borderWidth: 3,
    borderColor: STAGE.current,
    backgroundColor: STAGE.ground,
  },
  aboveToast: { top: 0 },
  white: { color: STAGE.current },
  command: {
    position: 'absolute',
    bottom: SPACE.md,
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    borderRadius: 999,
    backgroundColor: STAGE.current,
  },
  commandName: { fontSize: 32, lineHeight: 40, color: STAGE.ground },
})
