import BookA from 'lucide-react-native/icons/book-a'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement, type ReactNode } from 'react'
import { TermSheet } from './term-sheet'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { ListItem } from '@/components/ui/list-item'
import { PageList } from '@/components/ui/page'
import { useStrings } from '@/hooks/use-strings'
import type { Term } from '@/lib/model'
import { askToDelete } from '@/stores/notices'
import { terms } from '@/stores/terms'

export function TermList({
  kind,
  header,
}: {
  kind: Term['kind']
  header: ReactNode
}): ReactElement {
  const strings = useStrings()
  const text = strings.terms
  const listed = terms.useItems((list) => list.items).filter((term) => term.kind === kind)
  const [editing, setEditing] = useState<{ term?: Term } | null>(null)

  async function remove(term: Term): Promise<void> {
    if (await askToDelete(text.deleteTitle, describe(term))) await terms.remove(term.id)
  }

  return (
    <>
      <PageList
        data={listed}
        ListHeaderComponent={
          <Card>
            {header}
            <Button
              variant="primary"
              icon={Plus}
              label={text.add[kind]}
              onPress={() => setEditing({})}
            />
          </Card>
        }
        ListEmptyComponent={
          <EmptyState icon={BookA} title={text.emptyTitle[kind]} message={text.about[kind]} />
        }
        renderItem={({ item }) => (
          <ListItem
            title={describe(item)}
            titleLines={0}
            onPress={() => setEditing({ term: item })}
            action={
              <Button
                size="icon"
                variant="ghost"
                icon={Trash}
                label={strings.common.on(strings.common.delete, item.text)}
                onPress={() => remove(item)}
              />
            }
          />
        )}
      />
      {editing && <TermSheet kind={kind} term={editing.term} onClose={() => setEditing(null)} />}
    </>
  )
}

function describe(term: Term): string {
  return term.heard === null ? term.text : `${term.heard} → ${term.text}`
}
