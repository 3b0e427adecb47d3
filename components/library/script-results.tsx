import SearchX from 'lucide-react-native/icons/search-x'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View, type CellRendererProps } from 'react-native'
import { ScriptItem } from './script-item'
import { SearchBar, type SearchBarProps } from './search-bar'
import { EmptyState } from '@/components/ui/empty-state'
import { PageList, ROWS_IN_VIEW } from '@/components/ui/page'
import { flex } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import type { Script } from '@/lib/model'
import { strings } from '@/lib/strings'

type Props = SearchBarProps & {
  all: Script[]
  found: Script[]
  onMenu(script: Script): void
}
type Slot = { script: Script; isSpare: boolean }

const text = strings.library

/**
 * Mounting rows takes several frames, and a Chinese keyboard empties and refills the results at
 * every character. So rows are keyed by place, and a screenful stays mounted with the spare ones
 * hidden.
 */
export const ScriptResults = memo(function ScriptResults({
  all,
  found,
  onMenu,
  ...searchBar
}: Props): ReactElement {
  const slots = [...found, ...all.slice(found.length, ROWS_IN_VIEW)].map((script, at) => ({
    script,
    isSpare: at >= found.length,
  }))
  const isEmpty = found.length === 0
  return (
    <PageList
      data={slots}
      keyExtractor={(_, index) => String(index)}
      CellRendererComponent={SlotView}
      ListHeaderComponent={<SearchBar {...searchBar} />}
      ListFooterComponentStyle={isEmpty && flex.grow}
      ListFooterComponent={
        <>
          {isEmpty && (
            <EmptyState icon={SearchX} title={text.noMatchTitle} message={text.noMatchMessage} />
          )}
          <Text variant="note">{text.backupNote}</Text>
        </>
      }
      renderItem={({ item }) => <ScriptItem script={item.script} onMenu={onMenu} />}
    />
  )
})

function SlotView({ item, index, cellKey, ...props }: CellRendererProps<Slot>): ReactElement {
  return <View {...props} style={item.isSpare && styles.spare} />
}

const styles = StyleSheet.create({
  spare: { display: 'none' },
})
