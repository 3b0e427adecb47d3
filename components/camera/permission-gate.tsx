import { router } from 'expo-router'
import MicOff from 'lucide-react-native/icons/mic-off'
import VideoOff from 'lucide-react-native/icons/video-off'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Page } from '@/components/ui/page'
import { useStrings } from '@/hooks/use-strings'
import { openPermissionSettings } from '@/stores/permissions'

export function PermissionGate({
  missing,
  onFilmSilently,
}: {
  missing: 'camera' | 'microphone'
  onFilmSilently(): void
}): ReactElement {
  const { camera: text, common } = useStrings()
  const about =
    missing === 'camera'
      ? { icon: VideoOff, title: text.deniedTitle, message: text.deniedMessage }
      : { icon: MicOff, title: text.noMicrophoneTitle, message: text.noMicrophoneMessage }
  return (
    <Page>
      <EmptyState {...about}>
        <Button variant="primary" label={common.openSettings} onPress={openPermissionSettings} />
        {missing === 'microphone' && <Button label={text.filmSilently} onPress={onFilmSilently} />}
        <Button label={text.close} onPress={router.back} />
      </EmptyState>
    </Page>
  )
}
