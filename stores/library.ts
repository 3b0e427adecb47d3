import { shareText } from './exports'
import { createStoredList } from './persist'
import { progress } from './progress'
import { changeSettings, useSettings } from './settings'
import { forgetUnsaved, unsavedScripts } from './unsaved-scripts'
import { scriptRecords } from '@/db/scripts'
import { baseNameFor } from '@/lib/file-names'
import type { Script, UnsavedScript } from '@/lib/model'

export const scripts = createStoredList(
  scriptRecords,
  (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)
)

export function currentScript(): Script | undefined {
  return scripts.find(useSettings.getState().currentScriptId)
}

/** The text of a new script that was never saved, or whose first save failed. */
export function unsavedNewScript(): UnsavedScript | undefined {
  return unsavedScripts.all().find(({ id }) => !scripts.find(id))
}

/** The first script of a library becomes the current one. Resolves false if the write fails. */
export function saveScript({ id, title, body }: UnsavedScript): Promise<boolean> {
  const updatedAt = new Date().toISOString()
  const createdAt = scripts.find(id)?.createdAt ?? updatedAt
  const isFirst = scripts.all().length === 0
  const isWritten = scripts.put({ id, title: title.trim(), body, createdAt, updatedAt })
  if (isFirst) setCurrentScript(id)
  return isWritten
}

export function renameScript(script: Script, title: string): void {
  const unsaved = unsavedScripts.find(script.id)
  if (unsaved) void unsavedScripts.put({ ...unsaved, title: title.trim() })
  void saveScript({ ...script, title })
}

export function deleteScript(id: string): void {
  forgetUnsaved(id)
  if (progress.find(id)) void progress.remove(id)
  void scripts.remove(id)
}

/** Drops what was typed, and a save of it that failed, which would otherwise be tried again. */
export function discardChanges(id: string): void {
  scripts.revert(id)
  forgetUnsaved(id)
}

export function setCurrentScript(id: string): void {
  changeSettings({ currentScriptId: id })
}

export function exportScript({ title, body, updatedAt }: Script): Promise<void> {
  return shareText(`${baseNameFor(title, updatedAt)}.txt`, body)
}
