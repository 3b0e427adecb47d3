import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { flex, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { strings } from '@/lib/strings'
import { PALETTES, SPACE } from '@/lib/theme'
import { useReading, useStudio, type Reading } from '@/stores/studio'

/** Whether the app is listening and what it last heard, with sentence mode's progress. */
export function StatusLine(): ReactElement {
  const restingText = useReading(describe)
  const isBySentence = useReading((reading) => reading.mode === 'sentence')
  const isListening = useStudio(({ voice }) => voice === 'listening')
  return (
    <View style={styles.status}>
      {isBySentence && <SentenceProgress />}
      <Row>
        <View style={[styles.dot, isListening && styles.lit]} />
        <Text
          variant="note"
          tone={isListening ? 'calm' : 'mutedText'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={restingText ? flex.shrink : styles.whole}>
          {restingText ?? (isListening ? strings.prompter.listening : strings.prompter.starting)}
        </Text>
        {!restingText && (
          <View style={styles.heard}>
            <Heard />
          </View>
        )}
      </Row>
    </View>
  )
}

function Heard(): ReactElement {
  const heard = useStudio(({ heard }) => heard)
  return (
    <Text
      style={StyleSheet.absoluteFill}
      variant="note"
      testID="heard"
      numberOfLines={1}
      ellipsizeMode="head"
      maxFontSizeMultiplier={1.4}>
      {heard}
    </Text>
  )
}

function SentenceProgress(): ReactElement {
  const percent = useReading((reading) => Math.round(reading.progress * 100))
  return (
    <View
      role="progressbar"
      aria-label={strings.prompter.progress}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

function describe({ state, mode, scrollCpm }: Reading): string | null {
  if (state !== 'running') return strings.prompter[state === 'idle' ? 'ready' : state]
  return mode === 'fixed' ? strings.prompter.scrolling(scrollCpm) : null
}

const { calm, edge, rule } = PALETTES.dark

const styles = StyleSheet.create({
  status: { gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: edge },
  lit: { backgroundColor: calm },
  whole: { flexShrink: 0 },
  // Its text is out of the flow, so that new words never lay the screen out again.
  heard: { flex: 1, alignSelf: 'stretch' },
  track: { height: 4, borderRadius: 2, backgroundColor: rule },
  fill: { height: 4, borderRadius: 2, backgroundColor: calm },
})
