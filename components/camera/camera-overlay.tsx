import { StatusBar } from 'expo-status-bar'
import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CameraControls } from './camera-controls'
import { CameraNotice } from './camera-notice'
import { CameraStatus } from './camera-status'
import { CornerButtons } from './corner-buttons'
import { SHUTTER_SIZE } from './record-button'
import { RecordingEdge, Tally } from './tally'
import { useHidingControls } from './use-hiding-controls'
import { PlaceButtons } from '@/components/prompter/place-buttons'
import { StageSignals } from '@/components/prompter/stage-signals'
import { LiveScript } from '@/components/script-view/live-script'
import { ToastArea } from '@/components/shell/toast-area'
import { Touchable } from '@/components/ui/touchable'
import { useStrings } from '@/hooks/use-strings'
import { clamp } from '@/lib/collections'
import { SPACE, STAGE } from '@/lib/theme'
import { useLockedOrientation } from '@/stores/orientation'
import { useSettings } from '@/stores/settings'
import { useStudio } from '@/stores/studio'

/** On its side the panel runs the whole height, and the setting gives its width. */
const SIDEWAYS_EXTRA = 0.12
/** What the panel leaves beside it for the controls, and the clock, which grows with the screen. */
const SIDEWAYS_ROOM = { least: 320, most: 480 }

/** The script and the controls. They are siblings of the preview, so no file ever holds them. */
export function CameraOverlay({ onSettings }: { onSettings(): void }): ReactElement {
  const { showControls } = useStrings().camera
  const { width, height } = useWindowDimensions()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const fraction = useSettings((settings) => settings.panelHeight)
  const opacity = useSettings((settings) => settings.panelOpacity)
  const isLensOnRight = useLockedOrientation(({ orientation }) => orientation === 'landscape-left')
  const mayHide = useStudio(
    ({ camera, countdown }) => (camera === 'opening' || camera === 'ready') && countdown === null
  )
  // On a small phone the banner that says why needs the room.
  const hasStopped = useStudio(({ cameraStop }) => cameraStop !== null)
  const [isFullScreen, setFullScreen] = useState(false)
  const { isHidden, show } = useHidingControls(isFullScreen && mayHide)

  const isWide = width > height
  const flexDirection = isWide ? (isLensOnRight ? 'row-reverse' : 'row') : 'column'
  const lensSide = isLensOnRight ? 'right' : 'left'
  const [lensInset, farInset] = isLensOnRight ? [right, left] : [left, right]
  const panel = isWide
    ? {
        width: Math.min(
          lensInset + width * (fraction + SIDEWAYS_EXTRA),
          width - farInset - clamp(height * 0.92, SIDEWAYS_ROOM.least, SIDEWAYS_ROOM.most)
        ),
        [isLensOnRight ? 'paddingRight' : 'paddingLeft']: lensInset,
        paddingTop: top,
      }
    : { height: top + height * fraction, paddingTop: top, flexShrink: 1 }
  const margins = {
    marginTop: isWide ? top + SPACE.sm : 0,
    marginBottom: bottom + SPACE.sm,
    marginLeft: SPACE.sm + (isWide && !isLensOnRight ? 0 : left),
    marginRight: SPACE.sm + (isWide && isLensOnRight ? 0 : right),
  }
  const corners = { isHidden, onSettings }
  const signals = (
    <StageSignals>
      <ToastArea />
    </StageSignals>
  )
  const readouts = (
    <View style={styles.readouts}>
      <ScrollView style={[styles.notices, { maxHeight: height * 0.4 }]}>
        <CameraNotice />
      </ScrollView>
      {!isHidden && !hasStopped && <PlaceButtons showsAtEnd />}
      {!isHidden && <CameraStatus />}
      {isWide ? (
        <Tally />
      ) : (
        <CornerButtons {...corners}>
          <Tally />
        </CornerButtons>
      )}
    </View>
  )
  const controls = (
    <View testID="camera-controls" style={isWide ? styles.rail : styles.bar}>
      {!isHidden && (
        <CameraControls
          isUpright={isWide}
          isFullScreen={isFullScreen}
          onFullScreen={setFullScreen}
        />
      )}
    </View>
  )
  function keepShown(): false {
    if (isFullScreen && !isHidden) show()
    return false
  }

  return (
    <View style={[styles.overlay, { flexDirection }]} onStartShouldSetResponderCapture={keepShown}>
      <StatusBar style="light" hidden={isHidden} />
      <View testID="script-panel" style={panel}>
        <View style={[styles.shade, { opacity }]} />
        <LiveScript readingFraction={isWide ? 0.45 : 0} side={isWide ? lensSide : 'centre'} />
      </View>
      {isHidden && (
        <Touchable aria-label={showControls} style={StyleSheet.absoluteFill} onPress={show} />
      )}
      {isWide ? (
        <View style={[styles.dock, styles.fill, margins, { flexDirection }]}>
          <View style={styles.fill}>
            <CornerButtons {...corners} />
            {signals}
            {readouts}
          </View>
          {controls}
        </View>
      ) : (
        <>
          {signals}
          {/* Nothing in here may grow: on a phone it would take the whole height, and the panel's. */}
          <View style={[styles.dock, margins]}>
            {readouts}
            {controls}
          </View>
        </>
      )}
      <RecordingEdge />
    </View>
  )
}

const THROUGH = { pointerEvents: 'box-none' } as const
const COLUMN = { ...THROUGH, width: '100%', maxWidth: 440, alignSelf: 'center' } as const

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  shade: { ...StyleSheet.absoluteFill, backgroundColor: STAGE.ground },
  dock: { ...THROUGH, gap: SPACE.xs },
  fill: { ...THROUGH, flex: 1 },
  readouts: { ...COLUMN, flexShrink: 1, gap: SPACE.sm - 2 },
  notices: { flexGrow: 0 },
  bar: { ...COLUMN, height: SHUTTER_SIZE },
  rail: { ...THROUGH, width: SHUTTER_SIZE },
})
