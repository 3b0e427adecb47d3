import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { share } from './exports'
import { showError, showToast } from './notices'
import { createStoredList, newestFirst } from './persist'
import { takeRecords } from '@/db/takes'
import type { FileRef } from '@/device/files/contract'
import { files } from '@/device/files/files'
import { baseNameFor, baseNameOf, extensionOf, unusedName } from '@/lib/file-names'
import type { VideoTake } from '@/lib/model'
import { strings } from '@/lib/strings'
import { probe, remux, type Probe } from '@/lib/take/media'

export type KeptTake = VideoTake & { fileName: string }

const PARTIAL = 'part'
const DURATION_TOLERANCE_MS = 500

export const takes = createStoredList(takeRecords, newestFirst)

/** The take that is being copied into an MP4, and how far along it is. */
export const useConversion = create<{ takeId: string | null; share: number }>(() => ({
  takeId: null,
  share: 0,
}))

export function isKept(take: VideoTake): take is KeptTake {
  return take.state !== 'recording' && take.fileName !== null
}

export function newTake(scriptTitle: string): VideoTake {
  const createdAt = new Date().toISOString()
  return {
    id: randomUUID(),
    scriptTitle,
    createdAt,
    state: 'recording',
    fileName: null,
    durationMs: null,
    bytes: 0,
    hasAudio: null,
    scriptId: null,
    number: null,
    sentences: null,
    soundLostAtMs: null,
  }
}

export function takeFile({ fileName }: KeptTake): FileRef {
  return { folder: 'takes', name: fileName }
}

/** Lists a file as a take, under a readable name. Null, and nothing changed, when it is broken. */
export async function keepFile(
  take: VideoTake,
  file: FileRef,
  state: 'ready' | 'interrupted'
): Promise<KeptTake | null> {
  const checked = await check(file)
  if (checked.verdict === 'broken') return null
  let fileName = file.name
  if (file.folder !== 'takes') {
    fileName = unusedName(
      baseNameFor(take.scriptTitle, take.createdAt),
      extensionOf(file.name),
      await files.list('takes')
    )
    await files.move(file, { folder: 'takes', name: fileName })
  }
  const { durationMs = null, hasAudio = null } = checked.verdict === 'playable' ? checked : {}
  const bytes = await files.size({ folder: 'takes', name: fileName })
  const kept = { ...take, state, fileName, durationMs, hasAudio, bytes }
  await takes.put(kept)
  return kept
}

/** Turns a QuickTime take into an MP4. On any doubt the original stays, under its true name. */
export async function convertTake(take: KeptTake): Promise<KeptTake> {
  if (extensionOf(take.fileName) !== 'mov' || useConversion.getState().takeId) return take
  const base = baseNameOf(take.fileName)
  const partial: FileRef = { folder: 'takes', name: `${base}.${PARTIAL}` }
  useConversion.setState({ takeId: take.id, share: 0 })
  try {
    const sink = await files.write(partial)
    await remux(await files.read(takeFile(take)), sink, (done) =>
      useConversion.setState({ share: done })
    )
    const copy = await check(partial)
    const isWhole =
      copy.verdict === 'playable' &&
      copy.hasVideo &&
      copy.hasAudio === take.hasAudio &&
      Math.abs(copy.durationMs - (take.durationMs ?? Infinity)) <= DURATION_TOLERANCE_MS
    if (!isWhole) throw new Error('The copy differs from the original')
    const converted = { ...take, fileName: `${base}.mp4`, bytes: await files.size(partial) }
    await files.move(partial, takeFile(converted))
    // The original goes first, since on a full disk the record needs its room.
    await files.remove(takeFile(take)).catch(() => {})
    await takes.put(converted)
    return converted
  } catch {
    await files.remove(partial).catch(() => {})
    return take
  } finally {
    useConversion.setState({ takeId: null, share: 0 })
  }
}

export async function shareTake(take: KeptTake): Promise<void> {
  await share(takeFile(await convertTake(take)))
}

export async function discardTake(take: KeptTake): Promise<void> {
  try {
    await files.remove(takeFile(take))
    await takes.remove(take.id)
  } catch {
    showError(strings.errors.deleteFailed)
  }
}

/** At launch: every playable file that no take lists becomes one. */
export async function rescueTakes(): Promise<void> {
  await finishConversions().catch(() => {})
  const listed = new Set(
    takes
      .all()
      .filter(isKept)
      .map(({ fileName }) => fileName)
  )
  const strays: FileRef[] = [
    ...(await files.list('takes'))
      .filter((name) => !listed.has(name))
      .map((name) => ({ folder: 'takes' as const, name })),
    ...(await files.list('camera')).map((name) => ({ folder: 'camera' as const, name })),
  ]
  const unfinished = (): VideoTake[] => takes.all().filter((take) => !isKept(take))
  let rescued = 0
  let hasFailed = false
  for (const file of strays) {
    const owner = unfinished().find(
      ({ fileName, scriptTitle, createdAt }) =>
        fileName === file.name || file.name.startsWith(baseNameFor(scriptTitle, createdAt))
    )
    try {
      const take = owner ?? newTake(strings.takes.recoveredTitle)
      const kept = extensionOf(file.name) !== PARTIAL && (await keepFile(take, file, 'interrupted'))
      if (kept) rescued++
      else await files.remove(file)
    } catch {
      hasFailed = true
    }
  }
  const lost = hasFailed ? [] : unfinished()
  for (const { id } of lost) await takes.remove(id)
  if (rescued > 0) showToast(strings.takes.recovered(rescued))
  else if (lost.length > 0) showError(strings.camera.stops['nothing-saved'])
}

/** An MP4 gets its name only once it has checked out, so it stands in for a QuickTime namesake. */
async function finishConversions(): Promise<void> {
  const names = await files.list('takes')
  for (const name of names.filter((other) => extensionOf(other) === 'mp4')) {
    const original = `${baseNameOf(name)}.mov`
    if (names.includes(original)) await files.remove({ folder: 'takes', name: original })
    const take = takes.all().find(({ fileName }) => fileName === original)
    if (!take) continue
    await takes.put({ ...take, fileName: name, bytes: await files.size({ folder: 'takes', name }) })
  }
}

async function check(file: FileRef): Promise<Probe> {
  return files.read(file).then(probe, () => ({ verdict: 'unchecked' }))
}
