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
import { OnStage } from '@/hooks/use-palette'
import { strings } from '@/lib/strings'
import { STAGE } from '@/lib/theme'
import { ask } from '@/stores/notices'
import { usePermissions } from '@/stores/permissions'
import { useLockedOrientation } from '@/stores/orientation'
import { useStudio } from '@/stores/studio'
import { studio } from '@/studio'

export function CameraScreen(): ReactElement | null {
  const isFocused = useIsFocused()
  const hasWords = useHasWords()
  if (!isFocused) return null
  return hasWords ? <CameraStage /> : <NoScript />
}

function CameraStage(): ReactElement {
  const isOpen = useStudio(({ camera }) => camera === 'opening' || camera === 'ready')
  const facing = useLockedOrientation(({ orientation }) => orientation)
  const { camera, microphone } = usePermissions()
  const isFilming = useStudio(({ take }) => take.phase !== 'idle')
  const reviewedId = useStudio(({ reviewedTakeId }) => reviewedTakeId)
  const [isSilentChosen, setSilentChosen] = useState(false)

  useFocusEffect(
    useCallback(() => {
      void studio.openCamera()
      return studio.leaveCamera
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
        {isOpen && facing && !missing && (
          <Preview key={`${facing} ${withSound}`} withSound={withSound} />
        )}
        {!missing && <CameraOverlay />}
        {missing && isOpen && (
          <PermissionGate missing={missing} onFilmSilently={() => setSilentChosen(true)} />
        )}
      </View>
      {reviewedId && !isFilming && (
        <TakeSheet
          takeId={reviewedId}
          onClose={studio.openCamera}
          onRecordAgain={studio.recordAgain}
        />
      )}
    </OnStage>
  )
}

function Preview({ withSound }: { withSound: boolean }): ReactElement {
  useEffect(() => {
    studio.onPreviewMounted()
    return studio.onPreviewUnmounted
  }, [])
  return (
    <CameraPreview
      withSound={withSound}
      onReady={studio.onPreviewReady}
      onError={studio.onPreviewError}
    />
  )
}

async function saveAndLeave(): Promise<boolean> {
  const {
    leaveTitle: title,
    leaveMessage: message,
    leave: confirmLabel,
    keepRecording: cancelLabel,
  } = strings.camera
  const isConfirmed = await ask({ title, message, confirmLabel, cancelLabel })
  if (isConfirmed) await studio.finishRecording()
  return isConfirmed
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: STAGE.ground } })
