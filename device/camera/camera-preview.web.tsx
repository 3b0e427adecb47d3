import { memo, useEffect, useRef, type ReactElement } from 'react'
import type { CameraPreviewProps } from './contract'
import { createStreamCamera } from './stream-camera'

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
} as const

export const CameraPreview = memo(function CameraPreview({
  withSound,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null)

  useEffect(() => {
    let isMounted = true
    const opening = (async () =>
      navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'user', width: { ideal: 1920 }, height: { ideal: 1080 } },
        audio: withSound,
      }))()
    opening.then(
      (stream) => {
        if (!isMounted || !video.current) return
        video.current.srcObject = stream
        stream.getVideoTracks()[0].addEventListener('ended', onError)
        onReady(createStreamCamera(stream))
      },
      (cause) => isMounted && onError(cause)
    )
    return () => {
      isMounted = false
      opening.then(
        (stream) => stream.getTracks().forEach((track) => track.stop()),
        () => {}
      )
    }
  }, [withSound, onReady, onError])

  return <video ref={video} style={FILL} autoPlay muted playsInline aria-hidden />
})
