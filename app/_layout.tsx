import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { AppShell } from '@/components/shell/app-shell'
import { BackButton } from '@/components/shell/back-button'
import { DoubleTapGuard } from '@/components/ui/double-tap-guard'
import { OtherWindow } from '@/components/shell/other-window'
import { useStartup } from '@/hooks/use-startup'
import { strings } from '@/lib/strings'

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen'

export const unstable_settings = { anchor: '(tabs)' }

export default function RootLayout(): ReactElement | null {
  const startup = useStartup()
  if (startup !== 'ready') return startup === 'elsewhere' ? <OtherWindow /> : null
  return (
    <DoubleTapGuard>
      <AppShell>
        <Stack screenOptions={{ headerLeft: () => <BackButton />, headerTitleAlign: 'center' }}>
          <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          <Stack.Screen name="camera" options={{ headerShown: false, gestureEnabled: false }} />
          <Stack.Screen name="editor" options={{ title: strings.editor.editTitle }} />
          <Stack.Screen name="draft/[id]" options={{ title: strings.tabs.subtitles }} />
          <Stack.Screen name="takes" options={{ title: strings.takes.title }} />
          <Stack.Screen name="reference-audio" options={{ title: strings.reference.title }} />
          <Stack.Screen name="+not-found" options={{ headerShown: false }} />
        </Stack>
      </AppShell>
    </DoubleTapGuard>
  )
}
