import Mic from 'lucide-react-native/icons/mic'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { StatusLine } from '@/components/prompter/status-line'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useStrings } from '@/hooks/use-strings'
import { clamp } from '@/lib/collections'
import { formatCount } from '@/lib/format'
import { DEFAULT_PACE } from '@/lib/reading/pace'
import { BEATS_PER_WORD } from '@/lib/script/parse'
import { PALETTES, SPACE, STAGE } from '@/lib/theme'
import { useSettings } from '@/stores/settings'
import { useReading, useStudio } from '@/stores/studio'

/** Phones report nothing quieter. */
const FLOOR_DB = -60
const STEPS = 20

/** The microphone's level, the mode, and what is heard or what the running time goes by. */
export function CameraStatus(): ReactElement {
  const { modes } = useStrings()
  const mode = useReading((reading) => reading.mode)
  const hasLevel = useStudio(({ level }) => level !== null)
  return (
    <Row style={styles.status}>
      {hasLevel && <LevelMeter />}
      <Text
        variant="note"
        tone="text"
        testID="mode"
        maxFontSizeMultiplier={1.2}
        style={styles.mode}>
        {modes[mode]}
      </Text>
      <StatusLine whenIdle={usePaceNote()} />
    </Row>
  )
}

function LevelMeter(): ReactElement {
  const label = useStrings().camera.level
  const steps = useStudio(({ level }) =>
    Math.round(clamp(1 - (level ?? FLOOR_DB) / FLOOR_DB, 0, 1) * STEPS)
  )
  return (
    <Row role="meter" aria-label={label} aria-valuenow={(steps * 100) / STEPS} style={styles.meter}>
      <Icon icon={Mic} color={STAGE.current} size={14} />
      <View style={styles.track}>
        <View style={[styles.level, { transform: [{ scaleX: steps / STEPS }] }]} />
      </View>
    </Row>
  )
}

function usePaceNote(): string {
  const text = useStrings().camera
  const scrollCpm = useReading(({ mode, scrollCpm }) => (mode === 'fixed' ? scrollCpm : null))
  const locale = useReading((reading) => reading.locale)
  const hasOwnPace = useSettings(({ pace }) => pace[locale] !== undefined)
  if (scrollCpm !== null) return text.atCharacters(formatCount(scrollCpm))
  if (hasOwnPace) return text.atOwnPace
  return locale === 'en-US'
    ? text.atWords(formatCount(Math.round(DEFAULT_PACE / BEATS_PER_WORD)))
    : text.atCharacters(formatCount(DEFAULT_PACE))
}

const styles = StyleSheet.create({
  status: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: SPACE.md - 2,
    borderRadius: SPACE.md,
    backgroundColor: STAGE.scrim,
    pointerEvents: 'none',
  },
  mode: { flexShrink: 0, fontWeight: '700' },
  meter: { gap: 3 },
  track: {
    width: 40,
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: 'rgba(255, 255, 255, 0.25)',
  },
  level: { flex: 1, transformOrigin: 'left', backgroundColor: PALETTES.dark.calm },
})
