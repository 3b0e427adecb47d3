import { useFocusEffect, useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useCallback, useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { SafeAreaView, type Edge } from 'react-native-safe-area-context'
import { NoScript, useHasWords } from './no-script'
import { PlaceButtons } from './place-buttons'
import { canFinish, PrompterControls, ReferenceSwitch } from './prompter-controls'
import { PrompterHeader } from './prompter-header'
import { ReadingBanner } from './reading-banner'
import { StageSignals } from './stage-signals'
import { StatusLine } from './status-line'
import { SuggestionsSheet } from './suggestions-sheet'
import { READING_KEYS, useReadingKeys, type KeyActions } from './use-reading-keys'
import { LiveScript } from '@/components/script-view/live-script'
import { ReadingSettingsSheet } from '@/components/settings/reading-settings-sheet'
import { ToastArea } from '@/components/shell/toast-area'
import { flex, Row } from '@/components/ui/row'
import { useKeepAwake } from '@/hooks/use-keep-awake'
import { OnStage } from '@/hooks/use-palette'
import { useStrings } from '@/hooks/use-strings'
import { CONTENT_WIDTH, SPACE, STAGE } from '@/lib/theme'
import { useReading, useStudio } from '@/stores/studio'
import { studio } from '@/studio'

const READING_FRACTION = 0.22

const KEYS: KeyActions = {
  ...READING_KEYS,
  enter: () => canFinish(useStudio.getState()) && studio.finish(),
}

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
  const { ready } = useStrings().prompter
  const { width, height } = useWindowDimensions()
  const isRunning = useReading((reading) => reading.state === 'running')
  const isBusy = useStudio(({ recording, countdown }) => recording !== null || countdown !== null)
  const isSuggesting = useStudio(({ suggestions }) => suggestions.length > 0)
  const [areSettingsOpen, setSettingsOpen] = useState(false)
  useKeepAwake('prompter', isRunning || isBusy)
  useReadingKeys(areSettingsOpen || isSuggesting ? null : KEYS)
  const isWide = width > height
  // The tab bar keeps the screen off the home bar, except in landscape, where a reading hides it.
  const edges: Edge[] = ['top', 'left', 'right', ...(isWide && isRunning ? BOTTOM : [])]

  return (
    <OnStage value>
      <StatusBar style="light" />
      <SafeAreaView edges={edges} style={[styles.stage, isWide && styles.wide]}>
        <View style={flex.fill}>
          <PrompterHeader onSettings={() => setSettingsOpen(true)}>
            {isWide && <ReferenceSwitch />}
          </PrompterHeader>
          <View style={flex.fill}>
            <LiveScript readingFraction={READING_FRACTION} />
            <View style={styles.overScript}>
              <StageSignals />
              <PlaceButtons style={styles.place} />
            </View>
          </View>
          <ScrollView
            style={styles.notices}
            contentContainerStyle={[styles.column, isWide && styles.unbounded]}>
            <ReadingBanner />
            <Row style={styles.status}>
              <StatusLine whenIdle={ready} />
            </Row>
          </ScrollView>
          {isWide && (
            <View style={styles.toastsBeside}>
              <ToastArea />
            </View>
          )}
        </View>
        {isWide ? (
          <View style={styles.rail}>
            <PrompterControls tile={null} />
          </View>
        ) : (
          <View style={[styles.column, styles.bar]}>
            <View>
              <View style={styles.toastsBelow}>
                <ToastArea />
              </View>
              <ReferenceSwitch />
            </View>
            <Row>
              <PrompterControls tile={flex.fill} />
            </Row>
          </View>
        )}
      </SafeAreaView>
      {areSettingsOpen && <ReadingSettingsSheet onClose={() => setSettingsOpen(false)} />}
      <SuggestionsSheet />
    </OnStage>
  )
}

const OVERLAY = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: 0,
  right: 0,
  pointerEvents: 'none',
} as const
const BOTTOM: Edge[] = ['bottom']

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: STAGE.ground },
  wide: { flexDirection: 'row' },
  // It begins below the line that is being read.
  overScript: {
    position: 'absolute',
    top: '40%',
    bottom: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  place: { paddingTop: SPACE.sm, backgroundColor: STAGE.ground },
  notices: { flexGrow: 0, maxHeight: '45%' },
  column: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.xs,
  },
  unbounded: { maxWidth: '100%' },
  // Toasts lie over the status line, clear of the script and of a banner's button.
  toastsBelow: { ...OVERLAY, top: -160 },
  toastsBeside: { ...OVERLAY, right: 140 },
  status: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
  bar: { paddingTop: 0, paddingBottom: SPACE.sm },
  // It hangs from the top, so the tab bar comes and goes below it.
  rail: { width: 80, gap: SPACE.xs, padding: SPACE.xs },
})
