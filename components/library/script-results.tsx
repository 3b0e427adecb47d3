import SearchX from 'lucide-react-native/icons/search-x'
import { createContext, memo, use, useDeferredValue, type ReactElement } from 'react'
import { StyleSheet, View, type CellRendererProps } from 'react-native'
import { ScriptItem } from './script-item'
import { SearchBar, type SearchBarProps } from './search-bar'
import { EmptyState } from '@/components/ui/empty-state'
import { PageList, ROWS_IN_VIEW } from '@/components/ui/page'
import { flex } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import type { Script } from '@/lib/model'
import { strings } from '@/lib/strings'

type Props = SearchBarProps & { all: Script[]; onMenu(script: Script): void }

const text = strings.library
const Found = createContext<Script[]>([])
const FoundLater = createContext<Script[]>([])
const NO_MATCH = (
  <EmptyState icon={SearchX} title={text.noMatchTitle} message={text.noMatchMessage} />
)

/**
 * Mounting rows takes several frames, and a Chinese keyboard empties and refills the results at
 * every character. So the list holds slots, each showing the result at its place or hiding. The
 * first screenful stays mounted and changes at once, and the rest follow.
 */
export const ScriptResults = memo(function ScriptResults({
  found,
  ...props
}: Props & { found: Script[] }): ReactElement {
  const later = useDeferredValue(found)
  return (
    <Found value={found}>
      <FoundLater value={later}>
        <Slots count={Math.max(later.length, ROWS_IN_VIEW)} {...props} />
      </FoundLater>
    </Found>
  )
})

const Slots = memo(function Slots({
  all,
  count,
  onMenu,
  ...searchBar
}: Props & { count: number }): ReactElement {
  return (
    <PageList
      data={all.slice(0, count)}
      keyExtractor={(_, index) => String(index)}
      CellRendererComponent={SlotView}
      ListHeaderComponent={<SearchBar {...searchBar} />}
      ListFooterComponentStyle={flex.grow}
      ListFooterComponent={
        <>
          <NoMatch />
          <Text variant="note">{text.backupNote}</Text>
        </>
      }
      renderItem={({ item, index }) => <Slot index={index} spare={item} onMenu={onMenu} />}
    />
  )
})

function SlotView({ item, index, cellKey, ...props }: CellRendererProps<Script>): ReactElement {
  if (index < use(Found).length) return <View {...props} />
  // Told that its rows have no height, the list would mount more and more of them.
  return <View {...props} style={styles.hidden} onLayout={() => {}} />
}

function Slot({
  index,
  spare,
  onMenu,
}: Pick<Props, 'onMenu'> & { index: number; spare: Script }): ReactElement {
  const found = use(index < ROWS_IN_VIEW ? Found : FoundLater)
  return <ScriptItem script={found[index] ?? spare} onMenu={onMenu} />
}

function NoMatch(): ReactElement {
  return <View style={use(Found).length === 0 ? flex.grow : styles.hidden}>{NO_MATCH}</View>
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
})
