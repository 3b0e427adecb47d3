import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Banner } from '@/components/ui/banner'
import { useStrings } from '@/hooks/use-strings'
import { unsavedNewScript } from '@/stores/library'
import { unsavedScripts } from '@/stores/unsaved-scripts'

/** Leads back to a new script that was left before it was saved, and so has no row. */
export function UnsavedBanner(): ReactElement | null {
  const strings = useStrings()
  if (!unsavedScripts.useItems(() => unsavedNewScript() !== undefined)) return null
  return (
    <Banner
      message={strings.library.unsavedNew}
      action={{ label: strings.common.keepEditing, onPress: () => router.push('/editor') }}
    />
  )
}
