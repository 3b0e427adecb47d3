// All that the Library can do without. It is one chunk on the web, since Metro loads
// whatever two chunks share up front.
import { NotoSansHK_500Medium } from '@expo-google-fonts/noto-sans-hk/500Medium'
import { loadAsync } from 'expo-font'
import { SCRIPT_FONT } from '@/lib/theme'
import { log } from '@/stores/log'
import { studio } from '@/studio'

export { CameraScreen } from '@/components/camera/camera-screen'
export { EditorScreen } from '@/components/editor/editor-screen'
export { PrompterScreen } from '@/components/prompter/prompter-screen'
export { ReferenceScreen } from '@/components/reference/reference-screen'
export { SettingsScreen } from '@/components/settings/settings-screen'
export { DraftScreen } from '@/components/subtitles/draft-screen'
export { DraftsScreen } from '@/components/subtitles/drafts-screen'
export { TakesScreen } from '@/components/takes/takes-screen'
export { TermsScreen } from '@/components/terms/terms-screen'
export { AudioRecorder } from '@/device/audio/audio-recorder'
export { studio }

export async function start(): Promise<void> {
  const font = loadAsync(SCRIPT_FONT, NotoSansHK_500Medium).catch((cause) =>
    log.error('font', cause)
  )
  await Promise.all([studio.launch(), font])
}
