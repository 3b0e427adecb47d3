import { useFocusEffect, useIsFocused } from 'expo-router'
import { useCallback, useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { CameraOverlay } from './camera-overlay'
import { PermissionGate } from './permission-gate'
import { pressShutter } from './record-button'
import { NoScript, useHasWords } from '@/components/prompter/no-script'
import {
  READING_KEYS,
  useReadingKeys,
  type KeyActions,
} from '@/components/prompter/use-reading-keys'
import { CameraSettings } from '@/components/settings/reading-settings'
import { ReadingSettingsSheet } from '@/components/settings/reading-settings-sheet'
import { TakeSheet } from '@/components/takes/take-sheet'
import { Text } from '@/components/ui/text'
import { CameraPreview } from '@/device/camera/camera-preview'
import { useKeepAwake } from '@/hooks/use-keep-awake'
import { useLeaveGuard } from '@/hooks/use-leave-guard'
import { OnStage } from '@/hooks/use-palette'
import { useStrings } from '@/hooks/use-strings'
import { STAGE } from '@/lib/theme'
import { currentStrings } from '@/stores/language'
import { ask } from '@/stores/notices'
import { usePermissions } from '@/stores/permissions'
import { useLockedOrientation } from '@/stores/orientation'
import { useStudio } from '@/stores/studio'
import { studio } from '@/studio'

const FILMING_KEYS: KeyActions = { ...READING_KEYS, enter: pressShutter }
/** Enter gets past a take's sheet or a stopped camera, so the next take needs no walk to the phone. */
const CLOSED_KEYS: KeyActions = {
  enter: () => useStudio.getState().take.phase === 'idle' && void studio.openCamera(),
}

export function CameraScreen(): ReactElement | null {
  const isFocused = useIsFocused()
  const hasWords = useHasWords()
  if (!isFocused) return null
  return hasWords ? <CameraStage /> : <NoScript />
}

function CameraStage(): ReactElement {
  const { holdHint } = useStrings().camera
  const isOpen = useStudio(({ camera }) => camera === 'opening' || camera === 'ready')
  const facing = useLockedOrientation(({ orientation }) => orientation)
  const { camera, microphone } = usePermissions()
  const isFilming = useStudio(({ take }) => take.phase !== 'idle')
  const reviewedId = useStudio(({ reviewedTakeId }) => reviewedTakeId)
  const [isSilentChosen, setSilentChosen] = useState(false)
  const [areSettingsOpen, setSettingsOpen] = useState(false)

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
  useReadingKeys(missing || areSettingsOpen ? null : isOpen ? FILMING_KEYS : CLOSED_KEYS)
  return (
    <OnStage value>
      <View style={styles.screen}>
        {isOpen && facing && !missing && (
          <Preview key={`${facing} ${withSound}`} withSound={withSound} />
        )}
        {!missing && <CameraOverlay onSettings={() => setSettingsOpen(true)} />}
        {missing && isOpen && (
          <PermissionGate missing={missing} onFilmSilently={() => setSilentChosen(true)} />
        )}
      </View>
      {areSettingsOpen && (
        <ReadingSettingsSheet onClose={() => setSettingsOpen(false)}>
          <Text variant="note">{holdHint}</Text>
          <CameraSettings />
        </ReadingSettingsSheet>
      )}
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
  } = currentStrings().camera
  const isConfirmed = await ask({ title, message, confirmLabel, cancelLabel })
  if (isConfirmed) await studio.finishRecording()
  return isConfirmed
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: STAGE.ground } })
