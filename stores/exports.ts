import { currentStrings } from './language'
import { log } from './log'
import { showError } from './notices'
import type { FileRef } from '@/device/files/contract'
import { files } from '@/device/files/files'
import { shareFile } from '@/device/sharing/share-file'
import { baseNameFor } from '@/lib/file-names'

let isSharing = false

/** One at a time, since Android rejects a second sheet. The file stays whatever happens. */
export async function shareStoredFile(file: FileRef): Promise<void> {
  if (isSharing) return
  isSharing = true
  await shareFile(file).catch((cause) => {
    log.error('sharing', cause)
    showError(currentStrings().errors.sharing)
  })
  isSharing = false
}

export async function shareText(name: string, text: string): Promise<void> {
  const file: FileRef = { folder: 'exports', name }
  try {
    const sink = await files.write(file)
    try {
      await sink.write(0, new TextEncoder().encode(text))
    } finally {
      sink.close()
    }
  } catch (cause) {
    log.error('export', cause)
    return showError(currentStrings().errors.exportFailed)
  }
  await shareStoredFile(file)
}

export async function clearTemporaryFiles(): Promise<void> {
  for (const name of await files.list('exports')) await files.remove({ folder: 'exports', name })
  await files.sweep()
}

export function shareLog(): Promise<void> {
  return shareText(`${baseNameFor('Teleprompter log', new Date().toISOString())}.txt`, log.text())
}
