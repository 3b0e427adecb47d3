import { randomUUID } from 'expo-crypto'
import { shareText } from './exports'
import { currentStrings } from './language'
import { currentScript, scripts, setCurrentScript } from './library'
import { log } from './log'
import { ask, showError, showToast } from './notices'
import { changeSettings, useSettings } from './settings'
import { terms, toTerm } from './terms'
import type { Picked } from '@/device/picker/contract'
import { pickFiles } from '@/device/picker/pick-files'
import { baseNameFor } from '@/lib/file-names'
import { toBackup, type Backup } from '@/lib/script/backup'
import { readImport, type FileContent } from '@/lib/script/import-file'
import { missingFrom } from '@/lib/script/import-merge'

export function exportAllScripts(): Promise<void> {
  const name = baseNameFor(currentStrings().settings.backup.fileName, new Date().toISOString())
  return shareText(`${name}.txt`, toBackup(onDevice()))
}

/** Asks for files, adds what they hold that is not here yet, and says what happened. */
export async function importFiles(): Promise<void> {
  const text = currentStrings().settings.backup
  const picked = await pickFiles().catch((cause) => {
    log.error('pick files', cause)
    showError(text.pickFailed)
    return []
  })
  if (picked.length === 0) return

  const added = { scripts: 0, terms: 0, settings: 0 }
  const problems: string[] = []
  let isWritten = true
  for (const file of picked) {
    const content = await read(file)
    const problem = content ? content.problem : 'unreadable'
    if (problem) problems.push(text.about(file.name, text.problems[problem]))
    if (!content) continue
    const missing = missingFrom(onDevice(), content)
    added.scripts += missing.scripts.length
    added.terms += missing.terms.length
    added.settings += Object.keys(missing.settings).length
    if (!(await add(missing))) isWritten = false
  }

  const summary = Object.values(added).some(Boolean) ? text.imported(added) : null
  if (problems.length > 0) {
    const title = summary ? text.partlyImported : text.notImported
    await ask({ title, message: [...problems, summary].filter(Boolean).join('\n\n') })
  } else if (isWritten) showToast(summary ?? text.nothingNew)
}

function onDevice(): Backup {
  return { scripts: scripts.all(), terms: terms.all(), settings: useSettings.getState() }
}

async function read(file: Picked): Promise<FileContent | null> {
  try {
    return await readImport(file, new Date().toISOString()).finally(file.release)
  } catch (cause) {
    log.error('read import', cause)
    return null
  }
}

async function add(missing: Backup): Promise<boolean> {
  const newScripts = missing.scripts.map((script) => ({
    ...script,
    id: randomUUID(),
    createdAt: script.updatedAt,
  }))
  const writes = [
    scripts.putAll(newScripts),
    terms.putAll(missing.terms.map((term) => toTerm(term))),
  ]
  changeSettings(missing.settings)
  if (newScripts.length > 0 && !currentScript()) setCurrentScript(newScripts[0].id)
  return (await Promise.all(writes)).every(Boolean)
}
