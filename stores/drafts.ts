import { shareText } from './exports'
import { createStoredList, newestFirst } from './persist'
import { draftRecords } from '@/db/drafts'
import { baseNameFor } from '@/lib/file-names'
import type { Cue, SubtitleDraft } from '@/lib/model'
import { toSrt, toTxt } from '@/lib/subtitles/export'

export const drafts = createStoredList(draftRecords, newestFirst)

/** What each edit's cues took the place of. Cues that were logged or mended since have no entry. */
const beforeEdit = new WeakMap<Cue[], Pick<SubtitleDraft, 'cues' | 'isEdited'>>()

export function useDraft(id: string): SubtitleDraft | undefined {
  return drafts.useItems(({ items }) => items.find((draft) => draft.id === id))
}

/** For the cue log: keeps the first `from` cues and replaces the rest. The first cue makes the draft. */
export function writeCues(blank: Omit<SubtitleDraft, 'cues'>, from: number, cues: Cue[]): void {
  const draft = drafts.find(blank.id)
  if (draft) void drafts.put({ ...draft, cues: draft.cues.slice(0, from).concat(cues) })
  else if (cues.length > 0) void drafts.put({ ...blank, cues })
}

/** For the user: the draft counts as edited, and the change can be undone. */
export function editCues(id: string, edit: (cues: Cue[]) => Cue[]): void {
  const draft = drafts.find(id)
  const cues = draft && edit(draft.cues)
  if (!draft || !cues || cues === draft.cues) return
  beforeEdit.set(cues, { cues: draft.cues, isEdited: draft.isEdited })
  void drafts.put({ ...draft, cues, isEdited: true })
}

export function canUndo(draft: SubtitleDraft): boolean {
  return beforeEdit.has(draft.cues)
}

export function undoEdit(id: string): void {
  const draft = drafts.find(id)
  if (draft && canUndo(draft)) void drafts.put({ ...draft, ...beforeEdit.get(draft.cues) })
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
