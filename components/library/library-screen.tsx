import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import SearchX from 'lucide-react-native/icons/search-x'
import { memo, startTransition, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { ScriptItem } from './script-item'
import { ScriptMenu } from './script-menu'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Field } from '@/components/ui/field'
import { Page, PageList } from '@/components/ui/page'
import { flex, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import type { Script } from '@/lib/model'
import { prepareSearch, searchScripts } from '@/lib/script/search'
import { strings } from '@/lib/strings'
import { scripts } from '@/stores/library'
import { startDemo } from '@/stores/prompter'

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
      <Results found={found} onSearch={setQuery} onMenu={setMenuFor} />
      {menuFor && <ScriptMenu script={menuFor} onClose={() => setMenuFor(null)} />}
    </>
  )
}

const Results = memo(function Results({
  found,
  onSearch,
  onMenu,
}: {
  found: Script[]
  onSearch(query: string): void
  onMenu(script: Script): void
}): ReactElement {
  return (
    <PageList
      data={found}
      // Keyed by place, so that other results refill the rows instead of mounting new ones.
      keyExtractor={(_, index) => String(index)}
      ListHeaderComponent={<SearchBar onSearch={onSearch} />}
      ListEmptyComponent={
        <EmptyState icon={SearchX} title={text.noMatchTitle} message={text.noMatchMessage} />
      }
      ListFooterComponent={<Text variant="note">{text.backupNote}</Text>}
      renderItem={({ item }) => <ScriptItem script={item} onMenu={onMenu} />}
    />
  )
})

/** It holds the typed text itself, so that a keystroke shows before the list is drawn again. */
const SearchBar = memo(function SearchBar({
  onSearch,
}: {
  onSearch(query: string): void
}): ReactElement {
  return (
    <Row>
      <View style={flex.fill}>
        <Field
          variant="search"
          label={text.search}
          onChangeText={(query) => startTransition(() => onSearch(query))}
          onFocus={() => prepareSearch(scripts.all())}
          autoCorrect={false}
          enterKeyHint="search"
        />
      </View>
      <Button variant="primary" icon={Plus} label={text.new} onPress={create} />
    </Row>
  )
})

function create(): void {
  router.push('/editor')
}

function tryDemo(): void {
  router.navigate('/prompter')
  startDemo()
}
