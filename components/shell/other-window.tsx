import AppWindow from 'lucide-react-native/icons/app-window'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { usePageLanguage } from './use-page-language'
import { EmptyState } from '@/components/ui/empty-state'
import { flex } from '@/components/ui/row'
import { SystemPalette, useSystemPalette } from '@/hooks/use-palette'
import { STRINGS } from '@/lib/strings'

/** Shown in place of the app while another window owns the data. */
export function OtherWindow(): ReactElement {
  const { title, message } = STRINGS[usePageLanguage()].otherWindow
  const palette = useSystemPalette()
  return (
    <SystemPalette value={palette}>
      <View style={[flex.fill, { backgroundColor: palette.page }]}>
        <EmptyState icon={AppWindow} title={title} message={message} />
      </View>
    </SystemPalette>
  )
}
