import { shareText } from './exports'
import { createStoredList, newestFirst } from './persist'
import { draftRecords } from '@/db/drafts'
import { baseNameFor } from '@/lib/file-names'
import type { Cue, SubtitleDraft } from '@/lib/model'
import { toSrt, toTxt } from '@/lib/subtitles/export'

export const drafts = createStoredList(draftRecords, newestFirst)

export function useDraft<Part>(
  id: string,
  select: (draft: SubtitleDraft) => Part
): Part | undefined {
  return drafts.useItems(({ items }) => {
    const draft = items.find((item) => item.id === id)
    return draft && select(draft)
  })
}

export function changeCues(id: string, change: (cues: Cue[]) => Cue[]): void {
  const draft = drafts.find(id)
  if (draft) void drafts.put({ ...draft, cues: change(draft.cues) })
}

export function exportDraft(
  draft: SubtitleDraft,
  format: 'srt' | 'txt',
  baseName = baseNameFor(draft.scriptTitle, draft.createdAt)
): Promise<void> {
  return shareText(`${baseName}.${format}`, (format === 'srt' ? toSrt : toTxt)(draft.cues))
}

export function replaceCues(id: string, index: number, count: number, replacements: Cue[]): void {
  const draft = drafts.find(id)
  if (!draft) return
  const cues = draft.cues.slice(0, index).concat(replacements, draft.cues.slice(index + count))
  void drafts.putAfterFrame({ ...draft, cues })
}
