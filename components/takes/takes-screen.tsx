import Film from 'lucide-react-native/icons/film'
import { useState, type ReactElement } from 'react'
import { describeTake } from './describe-take'
import { TakeSheet } from './take-sheet'
import { Chip } from '@/components/ui/chip'
import { EmptyState } from '@/components/ui/empty-state'
import { ListItem } from '@/components/ui/list-item'
import { PageList } from '@/components/ui/page'
import { strings } from '@/lib/strings'
import { isKept, takes } from '@/stores/takes'

export function TakesScreen(): ReactElement {
  const kept = takes.useItems((list) => list.items).filter(isKept)
  const [openId, setOpenId] = useState<string | null>(null)
  return (
    <>
      <PageList
        data={kept}
        ListEmptyComponent={
          <EmptyState
            icon={Film}
            title={strings.takes.emptyTitle}
            message={strings.takes.emptyMessage}
          />
        }
        renderItem={({ item }) => (
          <ListItem
            title={item.scriptTitle}
            badge={item.state === 'interrupted' && <Chip label={strings.takes.interrupted} />}
            note={describeTake(item)}
            onPress={() => setOpenId(item.id)}
          />
        )}
      />
      {openId && <TakeSheet takeId={openId} onClose={() => setOpenId(null)} />}
    </>
  )
}
