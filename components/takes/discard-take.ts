import { drafts } from '@/stores/drafts'
import { currentStrings } from '@/stores/language'
import { ask, useNotices } from '@/stores/notices'
import { studio } from '@/studio'

/** Asks first, and offers to keep subtitles that were edited. False if the user backs out. */
export async function discardTake(id: string): Promise<boolean> {
  const { takes: text, common } = currentStrings()
  const draft = drafts.find(id)
  let keepsDraft = false
  const videoOnly = {
    label: text.discardVideoOnly,
    onPress(): void {
      keepsDraft = true
      useNotices.getState().question?.answer(true)
    },
  }
  const isConfirmed = await ask({
    title: text.discardTitle,
    message: draft ? text.discardWithDraft : text.discardMessage,
    confirmLabel: common.discard,
    isDestructive: true,
    ...(draft?.isEdited && { message: text.discardEdited, extra: videoOnly }),
  })
  if (isConfirmed) await studio.discardTake(id, { keepsDraft })
  return isConfirmed
}
