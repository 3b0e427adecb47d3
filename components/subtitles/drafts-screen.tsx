import { router } from 'expo-router'
import Captions from 'lucide-react-native/icons/captions'
import Trash from 'lucide-react-native/icons/trash'
import { memo, type ReactElement } from 'react'
import { useOrigin } from './use-origin'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { EmptyState } from '@/components/ui/empty-state'
import { ListItem } from '@/components/ui/list-item'
import { PageList } from '@/components/ui/page'
import { useStrings } from '@/hooks/use-strings'
import type { SubtitleDraft } from '@/lib/model'
import { drafts } from '@/stores/drafts'
import { askToDelete } from '@/stores/notices'

export function DraftsScreen(): ReactElement {
  const text = useStrings().subtitles
  return (
    <PageList
      data={drafts.useItems((list) => list.items)}
      ListEmptyComponent={
        <EmptyState icon={Captions} title={text.emptyTitle} message={text.emptyMessage} />
      }
      renderItem={({ item }) => <DraftItem draft={item} />}
    />
  )
}

const DraftItem = memo(function DraftItem({ draft }: { draft: SubtitleDraft }): ReactElement {
  const { subtitles: text, common, formats } = useStrings()
  const { title, label } = useOrigin(draft)
  const { id, cues, createdAt } = draft

  async function remove(): Promise<void> {
    if (await askToDelete(text.deleteTitle, text.deleteMessage)) await drafts.remove(id)
  }

  return (
    <ListItem
      title={title}
      badge={label && <Chip label={label} />}
      detail={cues[0]?.text}
      note={`${text.cues(cues.length)} · ${formats.date(createdAt)}`}
      onPress={() => router.navigate({ pathname: '/draft/[id]', params: { id } })}
      action={
        <Button
          size="icon"
          variant="ghost"
          icon={Trash}
          label={common.on(text.deleteDraft, title)}
          onPress={remove}
        />
      }
    />
  )
})
