import type { AudioFiles } from './audio-files'
import type { CueLog, RecordingLog } from './cue-log'
import { isStorageFull, watchFreeSpace } from './free-space'
import type { Lease, Microphone } from './microphone'
import type { StudioParts } from './parts'
import type { Queue } from './queue'
import type { Reading } from './reading'
import type { AudioRecorderHandle } from '@/device/audio/contract'
import type { UnfinishedAudio } from '@/lib/model'

type Crew = {
  microphone: Microphone
  reading: Reading
  cues: CueLog
  audioFiles: AudioFiles
  queue: Queue
}

type Run = {
  about: UnfinishedAudio
  lease: Lease
  startedAt: number
  cueLog: RecordingLog
  stopWatching(): void
}

/** Records reference audio, from Start until Finish or until the user leaves. */
export class ReferenceRecorder {
  handle: AudioRecorderHandle | null = null
  private run: Run | null = null

  constructor(
    private readonly parts: StudioParts,
    private readonly crew: Crew
  ) {}

  /**
   * Gets the permission and, before a replacement, the user's consent. It resolves with the step
   * that begins recording, which does nothing if either was refused.
   */
  async clear(signal: AbortSignal): Promise<() => Promise<void>> {
    const { stores } = this.parts
    const strings = stores.currentStrings()
    const nothing = async (): Promise<void> => {}
    await this.crew.queue('reference', nothing)
    if (this.run || signal.aborted) return nothing
    await stores.requestPermissions('microphone')
    const isAllowed = stores.usePermissions.getState().microphone === 'granted'
    if (!isAllowed || (await isStorageFull(this.parts))) {
      stores.showError(isAllowed ? strings.errors.storageFull : strings.reference.needsMicrophone)
      return nothing
    }
    // A browser that goes offline meanwhile must still be able to check the file.
    void this.crew.queue('media', this.parts.loadMedia)
    const isContinuation = this.isContinuation()
    if (!isContinuation && !(await this.mayReplace())) return nothing
    return () =>
      this.enqueue(async () => void (signal.aborted || (await this.begin(isContinuation))))
  }

  /** A recording that did not reach Finish can go on later, in a further part. */
  stop({ isFinished = false } = {}): Promise<void> {
    return this.enqueue(async () => {
      await this.end()
      if (isFinished) await this.crew.audioFiles.markFinished()
    })
  }

  private isContinuation(): boolean {
    const { saved } = this.crew.audioFiles
    const { scriptId, state, brightSentence } = this.crew.reading.view
    if (!saved || saved.scriptId !== scriptId || state === 'finished') return false
    // A reading that Back or Reread has reopened after Finish adds to its own recording too.
    if (state !== 'idle' && this.crew.cues.draftIds.includes(saved.parts.at(-1)!.id)) return true
    return !saved.isFinished && (state !== 'idle' || brightSentence > 0)
  }

  private async mayReplace(): Promise<boolean> {
    const { stores } = this.parts
    const { saved } = this.crew.audioFiles
    if (!saved) return true
    const { reference, common } = stores.currentStrings()
    const shareAll = async (): Promise<void> => {
      for (const part of saved.parts) await stores.shareStoredFile(stores.audioFile(part))
    }
    return stores.ask({
      title: reference.replaceTitle,
      message: reference.replaceMessage,
      confirmLabel: reference.replace,
      cancelLabel: reference.keep,
      extra: { label: common.share, onPress: shareAll },
      isDestructive: true,
    })
  }

  private enqueue(step: () => Promise<void>): Promise<void> {
    const { stores } = this.parts
    return this.crew.queue('reference', async () => {
      try {
        await step()
      } catch (cause) {
        const { errors, reference } = stores.currentStrings()
        stores.showError((await isStorageFull(this.parts)) ? errors.storageFull : reference.failed)
        throw cause
      }
    })
  }

  /** Recognition stops first, and starts again with the audio session that the recorder uses. */
  private async begin(isContinuation: boolean): Promise<void> {
    const { stores, now, newId, log } = this.parts
    const { microphone, cues } = this.crew
    const script = stores.currentScript()
    const isTaken = microphone.isHeldBy('reference', 'video', 'camera', 'background')
    if (!script || !this.handle || isTaken) return
    const lease = microphone.acquire('reference')
    try {
      await lease.excludeOthers()
      await microphone.setSession('reference')
      await this.handle.start(() => this.onInterrupted())
    } catch (cause) {
      lease.release()
      throw cause
    }
    const createdAt = new Date().toISOString()
    const names = { id: newId(), createdAt, scriptId: script.id, scriptTitle: script.title }
    const about = { ...names, isContinuation }
    void stores.saveUnfinishedAudio(about)
    const stopWatching = watchFreeSpace(this.parts, async () => {
      await this.stop()
      stores.showError(stores.currentStrings().errors.storageFull)
    })
    const cueLog = cues.openRecording({ ...names, source: 'recording' })
    this.run = { about, lease, startedAt: now(), cueLog, stopWatching }
    log.note('reference', 'recording')
    void lease.admitOthers()
  }

  private onInterrupted(): void {
    this.parts.log.note('reference', 'interrupted')
    this.crew.reading.interrupt({ wasInterrupted: true })
    void this.stop()
  }

  private async end(): Promise<void> {
    if (!this.run || !this.handle) return
    const { stores, log } = this.parts
    const { about, lease, startedAt, cueLog, stopWatching } = this.run
    this.run = null
    stopWatching()
    log.note('reference', 'stopped')
    let durationMs: number | null = null
    try {
      const { name, durationMs: countedMs } = await this.handle.stop()
      durationMs = await this.crew.audioFiles.keep(about, { folder: 'recorder', name }, countedMs)
      await stores.saveUnfinishedAudio(null)
      if (durationMs === null) throw new Error('The new recording does not check out')
      stores.showToast(stores.currentStrings().reference.saved)
    } finally {
      await lease.excludeOthers()
      cueLog.close({ zeroAt: startedAt, durationMs })
      lease.release()
    }
  }
}
