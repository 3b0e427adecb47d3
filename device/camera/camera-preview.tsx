import { CameraView } from 'expo-camera'
import { memo, useRef, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { VIDEO_BITS_PER_SECOND, type CameraPreviewProps } from './contract'
import { handleOf } from './view-handle'

/** A changed prop can rebind the camera and end a take, so every prop here must stay as mounted. */
export const CameraPreview = memo(function CameraPreview({
  withSound,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const view = useRef<CameraView>(null)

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
      onCameraReady={() => view.current && onReady(handleOf(view.current))}
      onMountError={onError}
    />
  )
})
