import { PortalHost } from '@rn-primitives/portal'
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, type ReactElement, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { QuestionDialog } from './question-dialog'
import { Toast } from './toast'
import { AudioRecorder } from '@/device/audio/audio-recorder'
import { useOrientation } from '@/hooks/use-orientation'
import { usePalette } from '@/hooks/use-palette'
import { PALETTES } from '@/lib/theme'
import { attachAudioRecorder } from '@/stores/reference-audio'

/** What lives above every screen. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette()
  const { page, sheet, text, rule, live, danger } = palette
  const base = palette === PALETTES.dark ? DarkTheme : DefaultTheme
  const colors = {
    background: page,
    card: sheet,
    text,
    border: rule,
    primary: live,
    notification: danger,
  }
  useOrientation()
  useEffect(() => void setBackgroundColorAsync(page), [page])

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={{ ...base, colors }}>
        <StatusBar style="auto" />
        {children}
        <AudioRecorder onReady={attachAudioRecorder} />
        <QuestionDialog />
        <PortalHost />
        <Toast />
      </ThemeProvider>
    </GestureHandlerRootView>
  )
}
