import type { StudioParts } from './parts'
import { probeFile } from './probe-file'
import type { FileRef } from '@/device/files/contract'
import { baseNameFor, extensionOf, unusedName } from '@/lib/file-names'
import type { AudioPart, ReferenceAudio, UnfinishedAudio } from '@/lib/model'

/** Keeps the one reference recording and its files in step. */
export class AudioFiles {
  private readonly replaced: AudioPart[] = []

  constructor(private readonly parts: StudioParts) {}

  get saved(): ReferenceAudio | null {
    return this.parts.stores.useReferenceAudio.getState().saved
  }

  /**
   * Makes the file a part of the recording, or the start of a new one, and returns its length. The
   * old recording goes only for a file that checks out. Null when the file was of no use.
   */
  async keep(about: UnfinishedAudio, made: FileRef, countedMs: number): Promise<number | null> {
    const { files } = this.parts
    const { id, scriptId, scriptTitle, createdAt } = about
    const checked = await probeFile(this.parts, made)
    if (checked.verdict === 'broken') return files.remove(made).then(() => null)
    let fileName = made.name
    if (made.folder !== 'audio') {
      const base = baseNameFor(scriptTitle, createdAt)
      fileName = unusedName(base, extensionOf(made.name), await files.list('audio'))
      await files.move(made, { folder: 'audio', name: fileName })
    }
    const isSound = checked.verdict === 'playable'
    const durationMs = isSound ? checked.durationMs : countedMs
    const earlier = about.isContinuation || !isSound ? this.saved : null
    const parts = [...(earlier?.parts ?? []), { id, fileName, durationMs }]
    await this.replace({ createdAt, scriptId, ...earlier, parts, isFinished: false })
    return durationMs
  }

  async markFinished(): Promise<void> {
    const { saved } = this
    if (saved && !saved.isFinished) await this.replace({ ...saved, isFinished: true })
  }

  /** Once the record is stored, the files that it does not list go. */
  async replace(next: ReferenceAudio | null): Promise<void> {
    const { files, stores } = this.parts
    this.replaced.push(...(this.saved?.parts ?? []).filter((part) => !next?.parts.includes(part)))
    await stores.saveReferenceAudio(next, async () => {
      for (const part of this.replaced.splice(0)) await files.remove(stores.audioFile(part))
    })
  }

  /** At launch: what a crash cut off is kept if it plays, and otherwise reported and cleared away. */
  async rescue(): Promise<void> {
    const { files, stores, newId } = this.parts
    const { unfinished } = stores.useReferenceAudio.getState()
    const strings = stores.currentStrings().reference
    const isListed = this.saved?.parts.some(({ id }) => id === unfinished?.id)
    const cutOff = isListed ? null : unfinished
    const base = cutOff && baseNameFor(cutOff.scriptTitle, cutOff.createdAt)
    const strays: FileRef[] = [
      ...(await files.list('audio'))
        .filter((name) => base && name.startsWith(base))
        .filter((name) => !this.saved?.parts.some(({ fileName }) => fileName === name))
        .map((name) => ({ folder: 'audio' as const, name })),
      ...(await files.list('recorder')).map((name) => ({ folder: 'recorder' as const, name })),
    ]
    let owner = cutOff
    let isRescued = false
    for (const file of strays) {
      // Nobody agreed to a replacement for a file without a record, so it is added.
      const about = owner ?? {
        id: newId(),
        createdAt: new Date().toISOString(),
        scriptId: null,
        scriptTitle: strings.title,
        isContinuation: true,
      }
      if ((await this.keep(about, file, 0)) === null) continue
      owner = null
      isRescued = true
    }
    if (unfinished) await stores.saveUnfinishedAudio(null)
    if (isRescued) stores.showToast(strings.recovered)
    else if (cutOff || strays.length > 0) stores.showError(strings.lostInCrash)
  }
}
