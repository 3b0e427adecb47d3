import { VIDEO_BITS_PER_SECOND, WriteRefused, type CameraHandle } from './contract'
import type { Files } from '@/device/files/contract'
import type { Log } from '@/lib/log'
import type { FileTimes } from '@/lib/take/video-zero'
import { wait } from '@/lib/time'

/** How the camera's promise ended. Only `file` vouches for a finished file. */
export type CameraAnswer = 'file' | 'failure' | 'write-refused' | 'none'

type Watcher = {
  onFile(name: string): void
  onStalled(isStalled: boolean): void
  onSoundLost(): void
}

const POLL_MS = 100
const POLLS_PER_STOP = 2
const POLLS_PER_SIZE = 10
/** iOS can lose a stop that comes right after the start. */
const MIN_TAKE_MS = 1000
const ANSWER_TIMEOUT_MS = 10_000
const NO_FILE_MS = 5000
const NO_GROWTH_MS = 15_000

/** One call of the camera's `record`. Phones report no progress, so the file is watched instead. */
export class WatchedRecording {
  readonly times: FileTimes = { calledAt: 0, firstFrameAt: null, firstBytesAt: null, endedAt: 0 }
  private name: string | undefined
  private bytes = 0
  private grewAt = 0
  private stopping: { askedAt: number; dueAt: number } | null = null

  /** `earlier` names the files that the camera's folder already holds. */
  constructor(
    private readonly camera: CameraHandle,
    private readonly earlier: string[],
    private readonly parts: { files: Files; now(): number; log: Log }
  ) {}

  /** The room that the file's copy as MP4 will need. */
  get copyBytes(): number {
    if (!this.camera.writesQuickTime) return 0
    return this.bytes || ((this.parts.now() - this.times.calledAt) / 8000) * VIDEO_BITS_PER_SECOND
  }

  /** Resolves when the camera answers, or has ignored a stop for too long. */
  async run(watcher: Watcher): Promise<CameraAnswer> {
    const { now, log } = this.parts
    this.times.calledAt = this.grewAt = now()
    const answered = this.record(watcher)
    for (let poll = 0; now() - (this.stopping?.askedAt ?? now()) < ANSWER_TIMEOUT_MS; poll++) {
      const answer = await Promise.race([answered, wait(POLL_MS)])
      if (answer) return answer
      if (poll % POLLS_PER_STOP === 0) this.sendStopIfDue()
      // What the file system says is only a hint, and must never end a take.
      await this.look(watcher, poll % POLLS_PER_SIZE === 0).catch((cause) => {
        if (poll % POLLS_PER_SIZE === 0) log.error('camera file', cause)
      })
    }
    return 'none'
  }

  /** An urgent stop goes out at once, since timers may not run in the background. */
  stop(isUrgent: boolean): void {
    const askedAt = this.parts.now()
    this.stopping ??= { askedAt, dueAt: isUrgent ? askedAt : this.times.calledAt + MIN_TAKE_MS }
    this.sendStopIfDue()
  }

  async fileName(): Promise<string | undefined> {
    if (this.name) return this.name
    const names = await this.parts.files.list('camera')
    return (this.name ??= names.find((name) => !this.earlier.includes(name)))
  }

  private async record({ onSoundLost }: Watcher): Promise<CameraAnswer> {
    const { now, log } = this.parts
    const onFirstFrame = (): void => void (this.times.firstFrameAt = now())
    try {
      const made = await this.camera.record({ onFirstFrame, onSoundLost })
      this.name = made ?? this.name
      return made ? 'file' : 'failure'
    } catch (cause) {
      log.error('camera', cause)
      return cause instanceof WriteRefused ? 'write-refused' : 'failure'
    } finally {
      this.times.endedAt ||= now()
    }
  }

  private sendStopIfDue(): void {
    const now = this.parts.now()
    if (!this.stopping || now < this.stopping.dueAt) return
    this.times.endedAt ||= now
    this.camera.stop()
  }

  private async look({ onFile, onStalled }: Watcher, isSizeDue: boolean): Promise<void> {
    const { files, now } = this.parts
    const isNew = !this.name
    const name = await this.fileName()
    if (name && isNew) onFile(name)
    if (name && (isSizeDue || this.times.firstBytesAt === null)) {
      const bytes = await files.size({ folder: 'camera', name })
      if (bytes > this.bytes) {
        this.bytes = bytes
        this.grewAt = now()
        this.times.firstBytesAt ??= this.grewAt
      }
    }
    const patience = this.times.firstBytesAt === null ? NO_FILE_MS : NO_GROWTH_MS
    if (isSizeDue) onStalled(now() - this.grewAt >= patience)
  }
}
