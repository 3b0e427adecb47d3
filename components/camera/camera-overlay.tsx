import { StatusBar } from 'expo-status-bar'
import { useState, type ReactElement } from 'react'
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CameraBanner } from './camera-banner'
import { CameraControls } from './camera-controls'
import { useHidingControls } from './use-hiding-controls'
import { LiveScript } from '@/components/script-view/live-script'
import { strings } from '@/lib/strings'
import { RADIUS, SPACE, STAGE } from '@/lib/theme'
import { useSettings } from '@/stores/settings'
import { useLockedOrientation } from '@/stores/orientation'
import { useStudio } from '@/stores/studio'

const CONTROLS_WIDTH = 310
/** On its side the panel runs the whole height, and the setting gives its width. */
const SIDEWAYS_EXTRA = 0.12

/** The script and the controls. They are siblings of the preview, so no file ever holds them. */
export function CameraOverlay(): ReactElement {
  const { width, height } = useWindowDimensions()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const share = useSettings((settings) => settings.panelHeight)
  const opacity = useSettings((settings) => settings.panelOpacity)
  const isLensOnRight = useLockedOrientation(({ orientation }) => orientation === 'landscape-left')
  const isOpen = useStudio(({ camera }) => camera === 'opening' || camera === 'ready')
  const isRecording = useStudio(({ take }) => take.phase === 'recording')
  const [isFullScreen, setFullScreen] = useState(false)
  const { isHidden, show } = useHidingControls(isFullScreen && isOpen)

  const isWide = width > height
  const panel = isWide
    ? {
        width: Math.min(width * (share + SIDEWAYS_EXTRA), width - CONTROLS_WIDTH - left - right),
        paddingLeft: isLensOnRight ? 0 : left,
        paddingRight: isLensOnRight ? right : 0,
      }
    : { height: height * share, paddingTop: top }
  const margins = {
    marginBottom: bottom + SPACE.sm,
    marginLeft: left + SPACE.sm,
    marginRight: right + SPACE.sm,
  }

  return (
    <View
      style={[styles.overlay, isWide && { flexDirection: isLensOnRight ? 'row-reverse' : 'row' }]}>
      <StatusBar style="light" hidden={isHidden} />
      <View testID="script-panel" style={panel}>
        <View style={[styles.shade, { opacity }]} />
        <LiveScript readingFraction={isWide ? 0.45 : 0} />
      </View>
      <View
        style={[styles.controls, margins, isWide ? styles.beside : styles.below]}
        onTouchStart={show}>
        <ScrollView style={styles.scroller} contentContainerStyle={styles.stack}>
          <CameraBanner />
          <View style={[styles.bar, isHidden && styles.hidden]}>
            <CameraControls isFullScreen={isFullScreen} onFullScreen={setFullScreen} />
          </View>
        </ScrollView>
      </View>
      {isHidden && (
        <Pressable
          role="button"
          aria-label={strings.camera.showControls}
          onPress={show}
          style={[styles.cover, { paddingBottom: bottom + SPACE.lg }]}>
          {isRecording && (
            <View role="img" aria-label={strings.camera.recordingMark} style={styles.mark} />
          )}
        </Pressable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'space-between' },
  shade: { ...StyleSheet.absoluteFill, backgroundColor: STAGE.ground },
  controls: { flexShrink: 1, justifyContent: 'flex-end' },
  below: { alignSelf: 'center', width: '96%', maxWidth: 480 },
  beside: { width: CONTROLS_WIDTH },
  scroller: { flexGrow: 0 },
  stack: { gap: SPACE.sm },
  bar: { gap: SPACE.xs, padding: SPACE.sm, borderRadius: 2 * RADIUS, backgroundColor: STAGE.scrim },
  hidden: { display: 'none' },
  cover: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'flex-end' },
  mark: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: STAGE.current,
    backgroundColor: STAGE.record,
  },
})
