import type { StudioParts } from './parts'

const RESERVE_BYTES = 200 * 2 ** 20
const CHECK_MS = 1000

type Parts = Pick<StudioParts, 'files' | 'log'>

/** `neededBytes` is room beyond the reserve. Free space that is not known is not full. */
export async function isStorageFull({ files, log }: Parts, neededBytes = 0): Promise<boolean> {
  const freeBytes = await files.freeBytes().catch((cause) => log.error('free space', cause))
  return typeof freeBytes === 'number' && freeBytes < RESERVE_BYTES + neededBytes
}

/** Calls `onFull` once, when a recording runs short of room. Returns the way to stop watching. */
export function watchFreeSpace(
  parts: Parts,
  onFull: () => void,
  neededBytes = (): number => 0
): () => void {
  let isWatching = true
  const timer = setInterval(async () => {
    if (!(await isStorageFull(parts, neededBytes())) || !isWatching) return
    stop()
    onFull()
  }, CHECK_MS)
  const stop = (): void => {
    isWatching = false
    clearInterval(timer)
  }
  return stop
}
