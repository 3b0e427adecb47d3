import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactElement, type ReactNode } from 'react'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Field } from '@/components/ui/field'
import { PageList } from '@/components/ui/page'
import { Text } from '@/components/ui/text'
import { useStrings } from '@/hooks/use-strings'
import { foldForSearch } from '@/lib/script/search'
import { LEXICON } from '@/lib/terms/lexicon'

export function LexiconList({ header }: { header: ReactNode }): ReactElement {
  const text = useStrings().terms
  const [query, setQuery] = useState('')
  const wanted = foldForSearch(query).trim()
  return (
    <PageList
      data={LEXICON.filter((term) => term.includes(wanted))}
      keyExtractor={(term) => term}
      ListHeaderComponent={
        <Card>
          {header}
          <Field
            variant="search"
            label={text.searchLexicon}
            value={query}
            onChangeText={setQuery}
          />
          <Text variant="note">{text.lexiconNote(LEXICON.length)}</Text>
        </Card>
      }
      ListEmptyComponent={
        <EmptyState icon={SearchX} title={text.noMatchTitle} message={text.noMatchMessage} />
      }
      renderItem={({ item }) => (
        <Card>
          <Text>{item}</Text>
        </Card>
      )}
    />
  )
}
