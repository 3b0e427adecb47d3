import { SplashScreen, type ErrorBoundaryProps } from 'expo-router'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import { usePageLanguage } from './use-page-language'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { flex } from '@/components/ui/row'
import { SystemPalette, useSystemPalette } from '@/hooks/use-palette'
import { STRINGS } from '@/lib/strings'
import { log } from '@/stores/log'

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  // The shell, which provides the text, is what this replaces.
  const strings = STRINGS[usePageLanguage()]
  const { crashTitle, crashMessage } = strings.errors
  const palette = useSystemPalette()
  useEffect(() => void SplashScreen.hideAsync(), [])
  useEffect(() => log.error('crash', error), [error])
  return (
    <SystemPalette value={palette}>
      <View style={[flex.fill, { backgroundColor: palette.page }]}>
        <EmptyState
          icon={TriangleAlert}
          title={crashTitle}
          message={`${crashMessage}\n${error.message}`}>
          <Button variant="primary" label={strings.errors.retry} onPress={retry} />
        </EmptyState>
      </View>
    </SystemPalette>
  )
}
