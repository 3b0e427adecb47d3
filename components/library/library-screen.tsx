import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import { useState, type ReactElement } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { ScriptMenu } from './script-menu'
import { ScriptResults } from './script-results'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Page } from '@/components/ui/page'
import type { Script } from '@/lib/model'
import { searchScripts } from '@/lib/script/search'
import { strings } from '@/lib/strings'
import { scripts } from '@/stores/library'
import { studio } from '@/studio'

const text = strings.library

export function LibraryScreen(): ReactElement {
  const all = scripts.useItems((list) => list.items)
  if (all.length === 0) {
    return (
      <Page>
        <EmptyState icon={ScrollText} title={text.emptyTitle} message={text.emptyMessage}>
          <Button variant="primary" icon={Plus} label={text.create} onPress={create} />
          <Button label={text.tryDemo} onPress={tryDemo} />
        </EmptyState>
      </Page>
    )
  }
  return <ScriptList all={all} />
}

function ScriptList({ all }: { all: Script[] }): ReactElement {
  const [query, setQuery] = useState('')
  const [menuFor, setMenuFor] = useState<Script | null>(null)
  const found = useShallow((wanted: string) => searchScripts(all, wanted))(query)
  return (
    <>
      <ScriptResults
        all={all}
        found={found}
        onSearch={setQuery}
        onCreate={create}
        onMenu={setMenuFor}
      />
      {menuFor && <ScriptMenu script={menuFor} onClose={() => setMenuFor(null)} />}
    </>
  )
}

function create(): void {
  router.push('/editor')
}

function tryDemo(): void {
  router.navigate('/prompter')
  studio.startDemo()
}
