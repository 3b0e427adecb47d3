import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { QuestionDialog } from './question-dialog'
import { Toast } from './toast'
import { usePageLanguage } from './use-page-language'
import { Deferred } from '@/components/deferred/deferred'
import { GestureRoot } from '@/components/deferred/gesture-root'
import { DoubleTapGuard } from '@/components/ui/double-tap-guard'
import { SheetHost } from '@/components/ui/sheet'
import { useOrientation } from '@/hooks/use-orientation'
import { SystemPalette, useSystemPalette } from '@/hooks/use-palette'
import { InterfaceStrings } from '@/hooks/use-strings'
import { STRINGS } from '@/lib/strings'
import { PALETTES } from '@/lib/theme'

/** What lives above every screen. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const strings = STRINGS[usePageLanguage()]
  const palette = useSystemPalette()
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
  useEffect(() => void setBackgroundColorAsync(page), [page])

  return (
    <GestureRoot style={styles.root}>
      <SystemPalette value={palette}>
        <InterfaceStrings value={strings}>
          <ThemeProvider value={{ ...base, colors }}>
            <StatusBar style="auto" />
            <DoubleTapGuard>
              {children}
              <OrientationLock />
              <Deferred />
              <QuestionDialog />
              <SheetHost />
            </DoubleTapGuard>
            <Toast />
          </ThemeProvider>
        </InterfaceStrings>
      </SystemPalette>
    </GestureRoot>
  )
}

/** It renders at every navigation, which in the shell itself would render the whole app. */
function OrientationLock(): null {
  useOrientation()
  return null
}

const styles = StyleSheet.create({
  // A web dialog turns pointer events off on the body, and every element that inherits is restyled.
  root: { flex: 1, pointerEvents: 'auto' },
})
