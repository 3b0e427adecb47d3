import { log } from './log'
import { showError } from './notices'
import type { FileRef } from '@/device/files/contract'
import { files } from '@/device/files/files'
import { shareFile } from '@/device/sharing/share-file'
import { baseNameFor } from '@/lib/file-names'
import { strings } from '@/lib/strings'

let isSharing = false

/** One at a time, since Android rejects a second sheet. The file stays whatever happens. */
export async function share(file: FileRef): Promise<void> {
  if (isSharing) return
  isSharing = true
  await shareFile(file).catch(() => showError(strings.errors.sharing))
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
  } catch {
    return showError(strings.errors.exportFailed)
  }
  await share(file)
}

export async function clearTemporaryFiles(): Promise<void> {
  for (const name of await files.list('exports')) await files.remove({ folder: 'exports', name })
  await files.sweep()
}

export function shareLog(): Promise<void> {
  return shareText(`${baseNameFor('Teleprompter log', new Date().toISOString())}.txt`, log.text())
}
