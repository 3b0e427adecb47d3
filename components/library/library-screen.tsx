import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import type { ReactElement } from 'react'
import { ScriptList } from './script-list'
import { UnsavedBanner } from './unsaved-banner'
import { withStudio } from '@/components/deferred/deferred'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Page } from '@/components/ui/page'
import { useStrings } from '@/hooks/use-strings'
import { importFiles } from '@/stores/backup'
import { scripts } from '@/stores/library'

export function LibraryScreen(): ReactElement {
  const strings = useStrings()
  const text = strings.library
  if (scripts.useItems((list) => list.items.length > 0)) return <ScriptList />
  return (
    <Page>
      <UnsavedBanner />
      <EmptyState icon={ScrollText} title={text.emptyTitle} message={text.emptyMessage}>
        <Button variant="primary" icon={Plus} label={text.create} onPress={create} />
        <Button label={strings.settings.import} onPress={importFiles} />
        <Button label={text.tryDemo} onPress={tryDemo} />
      </EmptyState>
    </Page>
  )
}

function create(): void {
  router.push('/editor')
}

function tryDemo(): void {
  router.navigate('/prompter')
  withStudio((studio) => studio.startDemo())
}
