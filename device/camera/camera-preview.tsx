import { CameraView } from 'expo-camera'
import { memo, useRef, type ReactElement } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { VIDEO_BITS_PER_SECOND, type CameraPreviewProps } from './contract'

/** A changed prop can rebind the camera and end a take, so every prop here must stay as mounted. */
export const CameraPreview = memo(function CameraPreview({
  withSound,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const view = useRef<CameraView>(null)

  function handOver(): void {
    onReady({
      record: async () =>
        (await view.current?.recordAsync({ codec: 'avc1' }))?.uri.split('/').pop(),
      stop: () => view.current?.stopRecording(),
      writesQuickTime: Platform.OS === 'ios',
    })
  }

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing="front"
      mode="video"
      mute={!withSound}
      videoQuality="1080p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      videoStabilizationMode="off"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={handOver}
      onMountError={onError}
    />
  )
})
