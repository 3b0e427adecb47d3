import { shareText } from './exports'
import { createStoredList, newestFirst } from './persist'
import { draftRecords } from '@/db/drafts'
import type { Cue, SubtitleDraft } from '@/lib/model'
import { toSrt, toTxt } from '@/lib/subtitles/export'

export const drafts = createStoredList(draftRecords, newestFirst)

/** The edit that made these cues. Cues that were logged or mended since have none. */
const edits = new WeakMap<
  Cue[],
  { note: string; before: Pick<SubtitleDraft, 'cues' | 'isEdited'> }
>()

export function useDraft(id: string): SubtitleDraft | undefined {
  return drafts.useItems(({ items }) => items.find((draft) => draft.id === id))
}

/** For the app: keeps the first `from` cues and replaces the rest. A first cue makes the draft. */
export function writeCues(blank: Omit<SubtitleDraft, 'cues'>, from: number, cues: Cue[]): void {
  const draft = drafts.find(blank.id)
  if (draft) void drafts.put({ ...draft, cues: draft.cues.slice(0, from).concat(cues) })
  else if (cues.length > 0) void drafts.put({ ...blank, cues })
}

/** For the user: the draft counts as edited, and the change, which `note` tells, can be undone. */
export function editCues(id: string, cues: Cue[], note: string): void {
  const draft = drafts.find(id)
  if (!draft) return
  edits.set(cues, { note, before: { cues: draft.cues, isEdited: draft.isEdited } })
  void drafts.put({ ...draft, cues, isEdited: true })
}

/** The note of the edit that Undo would take back. */
export function lastEdit(draft: SubtitleDraft): string | undefined {
  return edits.get(draft.cues)?.note
}

export function undoEdit(id: string): void {
  const draft = drafts.find(id)
  const edit = draft && edits.get(draft.cues)
  if (edit) void drafts.put({ ...draft, ...edit.before })
}

export function exportDraft(
  draft: SubtitleDraft,
  format: 'srt' | 'txt',
  baseName: string
): Promise<void> {
  return shareText(`${baseName}.${format}`, (format === 'srt' ? toSrt : toTxt)(draft.cues))
}
