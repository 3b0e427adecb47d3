import type { StudioParts } from './parts'
import type { FileRef } from '@/device/files/contract'
import type { Probe } from '@/lib/take/media'

/** A file that cannot even be read is not known to be broken. */
export async function probeFile(
  { files, loadMedia, log }: StudioParts,
  file: FileRef
): Promise<Probe> {
  try {
    const { probe } = await loadMedia()
    const checked = await probe(await files.read(file))
    if ('cause' in checked) log.error(`${checked.verdict} file`, checked.cause)
    return checked
  } catch (cause) {
    log.error('probe', cause)
    return { verdict: 'unchecked' }
  }
}
