import type { StudioParts } from './parts'
import { probeFile } from './probe-file'
import type { FileRef } from '@/device/files/contract'
import { baseNameFor, baseNameOf, extensionOf, unusedName } from '@/lib/file-names'
import type { Script, VideoTake } from '@/lib/model'
import { positionAt, type ParsedScript } from '@/lib/script/parse'
import type { Span } from '@/lib/script/spans'
import { earlyEndOfSound } from '@/lib/take/sound-watch'
import type { KeptTake } from '@/stores/takes'

const PARTIAL = 'part'
const DURATION_TOLERANCE_MS = 500

/** Keeps the list of takes and their files in step, through failures and crashes. */
export class TakeFiles {
  constructor(private readonly parts: StudioParts) {}

  /** Lists the script's next take as being recorded, so that a crash leaves a trace of it. */
  begin(script: Script): VideoTake {
    const { stores } = this.parts
    const number = stores.progressOf(script.id).lastTakeNumber + 1
    const take = { ...this.blank(script.title), scriptId: script.id, number }
    stores.changeProgress(script.id, { lastTakeNumber: number })
    void stores.takes.put(take)
    return take
  }

  note(takeId: string, change: Partial<VideoTake>): void {
    const { takes } = this.parts.stores
    const take = takes.find(takeId)
    if (take) void takes.put({ ...take, ...change })
  }

  /** Widens the sentences that the take covers as they are read, so that a crash keeps them too. */
  noteRead(takeId: string, script: ParsedScript, { start, end }: Span): void {
    const [from, to] = [positionAt(script, start), positionAt(script, end)]
    const last = script.sentenceAt[to - 1]
    if (to <= from) return
    const before = this.parts.stores.takes.find(takeId)?.sentences
    const first = script.sentenceAt[from]
    if (before && before.first <= first && before.last >= last) return
    const sentences = {
      first: Math.min(first, before?.first ?? first),
      last: Math.max(last, before?.last ?? last),
    }
    this.note(takeId, { sentences })
  }

  /** Lists a file as a take, under a readable name. Null, and nothing changed, when it is broken. */
  async keep(
    take: VideoTake,
    file: FileRef,
    state: 'ready' | 'interrupted'
  ): Promise<KeptTake | null> {
    const { files, stores } = this.parts
    const checked = await probeFile(this.parts, file)
    if (checked.verdict === 'broken') return null
    let fileName = file.name
    if (file.folder !== 'takes') {
      const number = take.number ? ` ${stores.currentStrings().takes.numbered(take.number)}` : ''
      const base = baseNameFor(take.scriptTitle, take.createdAt) + number
      fileName = unusedName(base, extensionOf(file.name), await files.list('takes'))
      await files.move(file, { folder: 'takes', name: fileName })
    }
    const bytes = await files.size({ folder: 'takes', name: fileName })
    const facts = checked.verdict === 'playable' && {
      durationMs: checked.durationMs,
      hasAudio: checked.audioMs !== null,
      soundLostAtMs: earlyEndOfSound(checked.audioMs, checked.durationMs),
    }
    const kept = { ...take, state, fileName, bytes, ...facts }
    await stores.takes.put(kept)
    return kept
  }

  async dropBroken(take: VideoTake, name: string | undefined): Promise<void> {
    if (name) await this.parts.files.remove({ folder: 'camera', name })
    await this.parts.stores.takes.remove(take.id)
  }

  /** Turns a QuickTime take into an MP4. On any doubt the original stays, under its true name. */
  async convert(takeId: string): Promise<void> {
    const { files, stores, log } = this.parts
    const take = stores.takes.find(takeId)
    if (!take || !stores.isKept(take) || extensionOf(take.fileName) !== 'mov') return
    const base = baseNameOf(take.fileName)
    const partial: FileRef = { folder: 'takes', name: `${base}.${PARTIAL}` }
    const show = (progress: number): void => stores.showStudio({ conversion: { takeId, progress } })
    const remove = (file: FileRef): Promise<void> =>
      files.remove(file).catch((cause) => log.error('convert', cause))
    show(0)
    try {
      const { remux } = await this.parts.loadMedia()
      const sink = await files.write(partial)
      await remux(await files.read(stores.takeFile(take)), sink, show)
      const copy = await probeFile(this.parts, partial)
      const isWhole =
        copy.verdict === 'playable' &&
        copy.hasVideo &&
        (copy.audioMs !== null) === take.hasAudio &&
        Math.abs(copy.durationMs - (take.durationMs ?? Infinity)) <= DURATION_TOLERANCE_MS
      if (!isWhole) throw new Error('The copy differs from the original')
      const converted = { ...take, fileName: `${base}.mp4`, bytes: await files.size(partial) }
      await files.move(partial, stores.takeFile(converted))
      // The original goes first, since on a full disk the record needs its room.
      await remove(stores.takeFile(take))
      await stores.takes.put(converted)
    } catch (cause) {
      log.error('convert', cause)
      await remove(partial)
    } finally {
      stores.showStudio({ conversion: null })
    }
  }

  async discard(takeId: string, keepsDraft: boolean): Promise<void> {
    const { files, stores } = this.parts
    const take = stores.takes.find(takeId)
    if (!take || !stores.isKept(take)) return
    try {
      await files.remove(stores.takeFile(take))
    } catch (cause) {
      stores.showError(stores.currentStrings().errors.deleteFailed)
      throw cause
    }
    await stores.takes.remove(takeId)
    if (!keepsDraft && stores.drafts.find(takeId)) await stores.drafts.remove(takeId)
  }

  /** At launch: every playable file that no take lists becomes one. */
  async rescue(): Promise<void> {
    const { files, stores, log } = this.parts
    const { takes, isKept } = stores
    const strings = stores.currentStrings()
    await this.finishConversions().catch((cause) => log.error('rescue', cause))
    const listed = new Set(takes.all().flatMap((take) => (isKept(take) ? take.fileName : [])))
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
        const take = owner ?? this.blank(strings.takes.recoveredTitle)
        const kept =
          extensionOf(file.name) !== PARTIAL && (await this.keep(take, file, 'interrupted'))
        if (kept) rescued++
        else await files.remove(file)
      } catch (cause) {
        log.error('rescue', cause)
        hasFailed = true
      }
    }
    const lost = hasFailed ? [] : unfinished()
    for (const { id } of lost) await takes.remove(id)
    if (rescued > 0) stores.showToast(strings.takes.recovered(rescued))
    else if (lost.length > 0) stores.showError(strings.camera.stops['nothing-saved'])
  }

  /** An MP4 gets its name only once it has checked out, so it stands in for a QuickTime namesake. */
  private async finishConversions(): Promise<void> {
    const { files, stores } = this.parts
    const names = await files.list('takes')
    for (const name of names.filter((other) => extensionOf(other) === 'mp4')) {
      const original = `${baseNameOf(name)}.mov`
      if (names.includes(original)) await files.remove({ folder: 'takes', name: original })
      const take = stores.takes.all().find(({ fileName }) => fileName === original)
      if (!take) continue
      const bytes = await files.size({ folder: 'takes', name })
      await stores.takes.put({ ...take, fileName: name, bytes })
    }
  }

  private blank(scriptTitle: string): VideoTake {
    return {
      id: this.parts.newId(),
      scriptId: null,
      scriptTitle,
      number: null,
      sentences: null,
      createdAt: new Date().toISOString(),
      state: 'recording',
      fileName: null,
      durationMs: null,
      bytes: 0,
      hasAudio: null,
      soundLostAtMs: null,
    }
  }
}
