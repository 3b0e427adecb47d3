import { router } from 'expo-router'
import Captions from 'lucide-react-native/icons/captions'
import Trash from 'lucide-react-native/icons/trash'
import { memo, useDeferredValue, type ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { ListItem } from '@/components/ui/list-item'
import { PageList } from '@/components/ui/page'
import { formatDate } from '@/lib/format'
import type { SubtitleDraft } from '@/lib/model'
import { strings } from '@/lib/strings'
import { drafts } from '@/stores/drafts'
import { askToDelete } from '@/stores/notices'

const text = strings.subtitles

export function DraftsScreen(): ReactElement {
  // This screen lies behind an open draft, whose edits should not wait for it.
  return <DraftList all={useDeferredValue(drafts.useItems((list) => list.items))} />
}

const DraftList = memo(function DraftList({ all }: { all: SubtitleDraft[] }): ReactElement {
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
})

async function remove(id: string): Promise<void> {
  if (await askToDelete(text.deleteTitle, text.deleteMessage)) await drafts.remove(id)
}
