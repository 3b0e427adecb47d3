import type { ReactElement } from 'react'
import { AppShell } from '@/components/shell/app-shell'
import { OtherWindow } from '@/components/shell/other-window'
import { Screens } from '@/components/shell/screens'
import { useStartup } from '@/hooks/use-startup'

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen'

export const unstable_settings = { anchor: '(tabs)' }

export default function RootLayout(): ReactElement | null {
  const startup = useStartup()
  if (startup !== 'ready') return startup === 'elsewhere' ? <OtherWindow /> : null
  return (
    <AppShell>
      <Screens />
    </AppShell>
  )
}
