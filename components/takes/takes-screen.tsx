import { useIsFocused } from 'expo-router'
import Film from 'lucide-react-native/icons/film'
import { useState, type ReactElement } from 'react'
import { TakeRow } from './take-row'
import { TakeSheet } from './take-sheet'
import { EmptyState } from '@/components/ui/empty-state'
import { PageList } from '@/components/ui/page'
import { useStrings } from '@/hooks/use-strings'
import { isKept, takes } from '@/stores/takes'

export function TakesScreen(): ReactElement {
  const text = useStrings().takes
  const kept = takes.useItems((list) => list.items).filter(isKept)
  const [openId, setOpenId] = useState<string | null>(null)
  // A sheet lies above every screen, and this one waits while its subtitles are open.
  const isFocused = useIsFocused()
  return (
    <>
      <PageList
        data={kept}
        ListEmptyComponent={
          <EmptyState icon={Film} title={text.emptyTitle} message={text.emptyMessage} />
        }
        renderItem={({ item }) => <TakeRow take={item} onPress={() => setOpenId(item.id)} />}
      />
      {openId && isFocused && <TakeSheet takeId={openId} onClose={() => setOpenId(null)} />}
    </>
  )
}
