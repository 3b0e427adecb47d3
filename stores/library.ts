import { randomUUID } from 'expo-crypto'
import { shareText } from './exports'
import { createStoredList } from './persist'
import { changeSettings, useSettings } from './settings'
import { scriptRecords } from '@/db/scripts'
import { baseNameFor } from '@/lib/file-names'
import type { Script } from '@/lib/model'
import { toBackup } from '@/lib/script/backup'
import { strings } from '@/lib/strings'

export const scripts = createStoredList(
  scriptRecords,
  (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)
)

export function currentScript(): Script | undefined {
  return scripts.find(useSettings.getState().currentScriptId)
}

/** Without an id it makes a new script. The first script of a library becomes the current one. */
export function saveScript({
  id = randomUUID(),
  title,
  body,
}: {
  id?: string
  title: string
  body: string
}): { id: string; isStored: Promise<boolean> } {
  const updatedAt = new Date().toISOString()
  const createdAt = scripts.find(id)?.createdAt ?? updatedAt
  const isFirst = scripts.all().length === 0
  const isStored = scripts.put({ id, title: title.trim(), body, createdAt, updatedAt })
  if (isFirst) setCurrentScript(id)
  return { id, isStored }
}

export function setCurrentScript(id: string): void {
  changeSettings({ currentScriptId: id })
}

export function exportScript({ title, body, updatedAt }: Script): Promise<void> {
  return shareText(`${baseNameFor(title, updatedAt)}.txt`, body)
}

export function exportAllScripts(): Promise<void> {
  const name = baseNameFor(strings.settings.allScripts, new Date().toISOString())
  return shareText(`${name}.txt`, toBackup(scripts.all()))
}
