import { createStoredList } from './persist'
import { unsavedScriptRecords } from '@/db/unsaved-scripts'

/** What was typed in the Editor and neither saved nor discarded. */
export const unsavedScripts = createStoredList(unsavedScriptRecords, () => 0)

export function forgetUnsaved(id: string): void {
  if (unsavedScripts.find(id)) void unsavedScripts.remove(id)
}
