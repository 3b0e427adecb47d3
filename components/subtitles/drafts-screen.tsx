import { router } from 'expo-router'
import Captions from 'lucide-react-native/icons/captions'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { ListItem } from '@/components/ui/list-item'
import { PageList } from '@/components/ui/page'
import { formatDate } from '@/lib/format'
import { strings } from '@/lib/strings'
import { drafts } from '@/stores/drafts'
import { askToDelete } from '@/stores/notices'

const text = strings.subtitles

export function DraftsScreen(): ReactElement {
  const all = drafts.useItems((list) => list.items)
  return (
    <PageList
      data={all}
      ListEmptyComponent={
        <EmptyState icon={Captions} title={text.emptyTitle} message={text.emptyMessage} />
      }
      renderItem={({ item: { id, scriptTitle, createdAt, cues } }) => (
        <ListItem
          title={scriptTitle}
          detail={cues[0]?.text}
          note={`${text.cues(cues.length)} · ${formatDate(createdAt)}`}
          onPress={() => router.push({ pathname: '/draft/[id]', params: { id } })}
          action={
            <Button
              size="icon"
              variant="ghost"
              icon={Trash}
              label={strings.common.on(text.deleteDraft, scriptTitle)}
              onPress={() => remove(id)}
            />
          }
        />
      )}
    />
  )
}

async function remove(id: string): Promise<void> {
  if (await askToDelete(text.deleteTitle, text.deleteMessage)) await drafts.remove(id)
}
