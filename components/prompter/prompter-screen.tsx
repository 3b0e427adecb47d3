import { router, useFocusEffect, useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import Video from 'lucide-react-native/icons/video'
import { useCallback, type ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { SafeAreaView, type Edge } from 'react-native-safe-area-context'
import { NoScript, useHasWords } from './no-script'
import { PrompterControls } from './prompter-controls'
import { ReadingBanner } from './reading-banner'
import { ReadingClock } from './reading-clock'
import { StatusLine } from './status-line'
import { SuggestionsSheet } from './suggestions-sheet'
import { LiveScript } from '@/components/script-view/live-script'
import { ReadingSettingsButton } from '@/components/settings/reading-settings-button'
import { Button } from '@/components/ui/button'
import { flex, Row } from '@/components/ui/row'
import { useKeepAwake } from '@/hooks/use-keep-awake'
import { OnStage } from '@/hooks/use-palette'
import { strings } from '@/lib/strings'
import { CONTENT_WIDTH, SPACE, STAGE } from '@/lib/theme'
import { useReading, useStudio } from '@/stores/studio'
import { studio } from '@/studio'

const READING_FRACTION = 0.22

export function PrompterScreen(): ReactElement | null {
  const isFocused = useIsFocused()
  const hasWords = useHasWords()
  useFocusEffect(
    useCallback(() => {
      studio.openPrompter()
      return studio.leavePrompter
    }, [])
  )
  if (!isFocused) return null
  return hasWords ? <Stage /> : <NoScript />
}

function Stage(): ReactElement {
  const { width, height } = useWindowDimensions()
  const isRunning = useReading((reading) => reading.state === 'running')
  const isDemo = useReading((reading) => reading.isDemo)
  const isRecording = useStudio(({ recording }) => recording !== null)
  useKeepAwake('prompter', isRunning || isRecording)
  const isWide = width > height
  // The tab bar keeps the controls off the home bar until it hides.
  const edges: Edge[] = isRunning ? ['top', 'left', 'right', 'bottom'] : ['top', 'left', 'right']

  const header = (
    <Row style={styles.header}>
      <ReadingClock />
      <View style={flex.fill} />
      <ReadingSettingsButton />
      {!isDemo && (
        <Button
          size={isWide ? 'icon' : 'regular'}
          icon={Video}
          label={strings.prompter.camera}
          onPress={() => router.push('/camera')}
        />
      )}
    </Row>
  )
  return (
    <OnStage value>
      <StatusBar style="light" />
      <SafeAreaView edges={edges} style={[styles.stage, isWide && styles.wide]}>
        {!isWide && header}
        <LiveScript readingFraction={READING_FRACTION} />
        <View style={isWide ? styles.side : styles.bottom}>
          {isWide && header}
          <ScrollView
            style={isWide ? flex.fill : styles.notices}
            contentContainerStyle={styles.noticeList}>
            <ReadingBanner />
            <StatusLine />
          </ScrollView>
          <PrompterControls />
        </View>
      </SafeAreaView>
      <SuggestionsSheet />
    </OnStage>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: STAGE.ground },
  wide: { flexDirection: 'row' },
  header: { paddingLeft: SPACE.md, padding: SPACE.sm },
  bottom: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    maxHeight: '55%',
    alignSelf: 'center',
    padding: SPACE.sm,
    gap: SPACE.xs,
  },
  side: { width: 280, paddingRight: SPACE.sm, paddingBottom: SPACE.sm, gap: SPACE.xs },
  notices: { flexGrow: 0 },
  noticeList: { gap: SPACE.sm },
})
