import { useFocusEffect, useIsFocused } from 'expo-router'
import { useCallback, useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { CameraOverlay } from './camera-overlay'
import { PermissionGate } from './permission-gate'
import { NoScript, useHasWords } from '@/components/prompter/no-script'
import { TakeSheet } from '@/components/takes/take-sheet'
import { CameraPreview } from '@/device/camera/camera-preview'
import { useKeepAwake } from '@/hooks/use-keep-awake'
import { useLeaveGuard } from '@/hooks/use-leave-guard'
import { useCameraFacing } from '@/hooks/use-orientation'
import { OnStage } from '@/hooks/use-palette'
import { strings } from '@/lib/strings'
import { STAGE } from '@/lib/theme'
import { onCameraReady, useCamera } from '@/stores/camera'
import {
  closeReview,
  leaveCamera,
  onCameraError,
  onCameraGone,
  stopTake,
  useFilming,
} from '@/stores/filming'
import { ask } from '@/stores/notices'
import { usePermissions } from '@/stores/permissions'

export function CameraScreen(): ReactElement | null {
  const isFocused = useIsFocused()
  const hasWords = useHasWords()
  if (!isFocused) return null
  return hasWords ? <Studio /> : <NoScript />
}

function Studio(): ReactElement {
  const status = useCamera((camera) => camera.status)
  const facing = useCameraFacing((screen) => screen.facing)
  const { camera, microphone } = usePermissions()
  const isFilming = useFilming((filming) => filming.take.phase !== 'idle')
  const reviewedId = useFilming((filming) => filming.review?.takeId)
  const [isSilentChosen, setSilentChosen] = useState(false)

  useFocusEffect(
    useCallback(() => {
      closeReview()
      return leaveCamera
    }, [])
  )
  useKeepAwake('camera', true)
  useLeaveGuard(isFilming, saveAndLeave)

  const withSound = microphone === 'granted'
  const missing =
    camera !== 'granted' ? 'camera' : withSound || isSilentChosen ? null : 'microphone'
  return (
    <OnStage value>
      <View style={styles.screen}>
        {status === 'open' && facing && !missing && (
          <Preview key={`${facing} ${withSound}`} withSound={withSound} />
        )}
        {!missing && <CameraOverlay />}
        {missing && status === 'open' && (
          <PermissionGate missing={missing} onFilmSilently={() => setSilentChosen(true)} />
        )}
      </View>
      {reviewedId && !isFilming && (
        <TakeSheet
          takeId={reviewedId}
          onClose={() => closeReview()}
          onRecordAgain={() => closeReview({ recordAgain: true })}
        />
      )}
    </OnStage>
  )
}

function Preview({ withSound }: { withSound: boolean }): ReactElement {
  useEffect(() => onCameraGone, [])
  return <CameraPreview withSound={withSound} onReady={onCameraReady} onError={onCameraError} />
}

async function saveAndLeave(): Promise<boolean> {
  const {
    leaveTitle: title,
    leaveMessage: message,
    leave: confirmLabel,
    keepRecording: cancelLabel,
  } = strings.camera
  const isConfirmed = await ask({ title, message, confirmLabel, cancelLabel })
  if (isConfirmed) await stopTake('finished')
  return isConfirmed
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: STAGE.ground } })
