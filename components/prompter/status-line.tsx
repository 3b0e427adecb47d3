import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSampled } from './use-sampled'
import { flex, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useStrings } from '@/hooks/use-strings'
import type { Strings } from '@/lib/strings'
import { PALETTES, SPACE } from '@/lib/theme'
import { useReading, useStudio, type StudioSnapshot } from '@/stores/studio'

/** Whether the app is listening and what it last heard, or else the state of the reading. */
export function StatusLine({ whenIdle }: { whenIdle: string }): ReactElement {
  const text = useStrings().prompter
  const status = useStudio((snapshot) => describe(snapshot, text, whenIdle))
  const isBySentence = useReading((reading) => reading.mode === 'sentence')
  if (status !== null) {
    return (
      <Text {...LINE} numberOfLines={3} style={flex.shrink}>
        {status}
      </Text>
    )
  }
  return (
    <Row style={styles.listening}>
      {isBySentence ? <SentenceProgress /> : <View style={styles.dot} />}
      <View style={styles.heard}>
        <Text {...LINE} aria-hidden>
          {'\u00a0'}
        </Text>
        <Heard />
      </View>
    </Row>
  )
}

const LINE = {
  variant: 'note',
  tone: 'text',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.4,
} as const

function Heard(): ReactElement {
  const { listening } = useStrings().prompter
  const heard = useSampled(heardOf)
  return (
    <Text {...LINE} testID="heard" ellipsizeMode="head" style={StyleSheet.absoluteFill}>
      {heard || listening}
    </Text>
  )
}

function SentenceProgress(): ReactElement {
  const label = useStrings().prompter.progress
  const percent = useSampled(percentOf)
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

/** Null while it listens. */
function describe(
  { reading: { state, mode, scrollCpm }, voice }: StudioSnapshot,
  text: Strings['prompter'],
  whenIdle: string
): string | null {
  if (state !== 'running') return state === 'idle' ? whenIdle : text[state]
  if (mode === 'fixed') return text.scrolling(scrollCpm)
  if (voice === 'listening') return null
  return voice === 'slow' ? text.slow : text.starting
}

function heardOf({ heard }: StudioSnapshot): string {
  return heard
}

function percentOf({ reading }: StudioSnapshot): number {
  return Math.round(reading.progress * 100)
}

const { calm, edge } = PALETTES.dark

const styles = StyleSheet.create({
  listening: { flexShrink: 1, gap: SPACE.sm - 2 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: calm },
  // The words are out of the flow, so that new ones never lay the screen out again.
  heard: { width: 172, flexShrink: 1 },
  track: { width: 40, height: 6, borderRadius: 3, backgroundColor: edge },
  fill: { height: 6, borderRadius: 3, backgroundColor: calm },
})
