import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import SearchX from 'lucide-react-native/icons/search-x'
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ScriptItem } from './script-item'
import { ScriptMenu } from './script-menu'
import { UnsavedBanner } from './unsaved-banner'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Field } from '@/components/ui/field'
import { PageList } from '@/components/ui/page'
import { flex, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useStrings } from '@/hooks/use-strings'
import type { Script } from '@/lib/model'
import { prepareSearch, searchScripts } from '@/lib/script/search'
import { SPACE } from '@/lib/theme'
import { scripts } from '@/stores/library'

export function ScriptList(): ReactElement {
  const text = useStrings().library
  const all = scripts.useItems((list) => list.items)
  const [query, setQuery] = useState('')
  const [menuFor, setMenuFor] = useState<Script | null>(null)
  // A search must not hide a script that has just been made or imported.
  useEffect(
    () =>
      scripts.useItems.subscribe(({ items }, before) => {
        if (items.length > before.items.length) setQuery('')
      }),
    []
  )

  return (
    <>
      <PageList
        data={searchScripts(all, query)}
        ListHeaderComponent={
          <View style={styles.header}>
            <Row>
              <View style={flex.fill}>
                <Field
                  variant="search"
                  label={text.search}
                  value={query}
                  onChangeText={setQuery}
                  onFocus={() => prepareSearch(all)}
                  autoCorrect={false}
                  enterKeyHint="search"
                />
              </View>
              <Button
                variant="primary"
                icon={Plus}
                label={text.new}
                onPress={() => router.push('/editor')}
              />
            </Row>
            <UnsavedBanner />
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={text.noMatchTitle} message={text.noMatchMessage} />
        }
        ListFooterComponent={<Text variant="note">{text.backupNote}</Text>}
        renderItem={({ item }) => <ScriptItem script={item} onMenu={setMenuFor} />}
      />
      {menuFor && <ScriptMenu script={menuFor} onClose={() => setMenuFor(null)} />}
    </>
  )
}

const styles = StyleSheet.create({ header: { gap: SPACE.sm } })
