import type { Camera } from './camera'
import { countDown } from './countdown'
import type { CueLog, RecordingLog } from './cue-log'
import { isStorageFull, watchFreeSpace } from './free-space'
import type { Lease, Microphone } from './microphone'
import type { StudioParts } from './parts'
import type { Queue } from './queue'
import type { Bookmark, Reading } from './reading'
import type { TakeFiles } from './take-files'
import { WatchedRecording, type CameraAnswer } from '@/device/camera/watched-recording'
import type { ParsedScript } from '@/lib/script/parse'
import type { Span } from '@/lib/script/spans'
import { advance, IDLE, type StopReason, type TakeEvent, type TakeState } from '@/lib/take/machine'
import { SoundWatch } from '@/lib/take/sound-watch'
import { videoZero } from '@/lib/take/video-zero'
import { wait } from '@/lib/time'
import type { CameraStop } from '@/stores/studio'

type Crew = {
  microphone: Microphone
  reading: Reading
  camera: Camera
  cues: CueLog
  takeFiles: TakeFiles
  queue: Queue
}

/** What one take holds from the tap on Record until it is idle again. */
type Shoot = {
  lease: Lease
  abort: AbortController
  sound: SoundWatch
  listening?: Promise<void>
  recording?: WatchedRecording
  takeId?: string
  cueLog?: RecordingLog
  answer?: CameraAnswer
}

const CLOSING_MS = 1500

/** Carries out `lib/take/machine`: entering a phase queues its work, which ends in the next event. */
export class Filming {
  state: TakeState = IDLE
  /** The latest take, and where the reading stood when it began. */
  private latest: { takeId: string; script: ParsedScript | null; from: Bookmark } | null = null
  private shoot: Shoot | null = null

  constructor(
    private readonly parts: StudioParts,
    private readonly crew: Crew
  ) {}

  /** A second tap during a take does nothing. */
  record(): void {
    const { camera, reading, microphone } = this.crew
    if (this.shoot || !camera.handle || !reading.view.scriptId) return
    reading.rewindForTake()
    const lease = microphone.acquire('video')
    this.shoot = { lease, abort: new AbortController(), sound: new SoundWatch() }
    this.send({ type: 'record' })
  }

  /** Resolves when the take, if there is one, has been saved. */
  async stop(reason: StopReason): Promise<void> {
    this.send({ type: 'stop', reason })
    while (this.state.phase === 'stopping' || this.state.phase === 'saving') {
      await this.crew.queue('take', () => {})
    }
  }

  /** Puts the reading back where this take began, clock included, if no take has followed it. */
  returnToStartOf(takeId: string | null): void {
    const { latest } = this
    const { reading } = this.crew
    if (this.shoot || latest?.takeId !== takeId || latest.script !== reading.view.script) return
    reading.beginAt(latest.from)
  }

  onRead(script: ParsedScript, stretch: Span): void {
    if (this.shoot?.takeId) this.crew.takeFiles.noteRead(this.shoot.takeId, script, stretch)
  }

  onLevel(db: number): void {
    if (this.state.phase !== 'recording') return
    this.shoot?.sound.level(db, this.parts.now(), this.crew.reading.view.state === 'running')
    this.showSound()
  }

  private send(event: TakeEvent): void {
    const { shoot, state: before } = this
    const state = advance(before, event, this.parts.now())
    if (!shoot || state === before) return
    this.state = state
    this.parts.stores.showStudio({ take: state })
    if (state.phase === before.phase) return
    this.parts.log.note('take', 'reason' in state ? `${state.phase}, ${state.reason}` : state.phase)
    if (state.phase === 'countdown') this.work(shoot, () => this.countDown(shoot), 'counted')
    if (state.phase === 'preparing') this.work(shoot, () => this.prepare(shoot), 'prepared')
    if (state.phase === 'recording') this.work(shoot, () => this.film(shoot), 'camera-answered')
    if (state.phase === 'stopping') shoot.recording?.stop(state.reason === 'interrupted')
    if (state.phase === 'saving') this.work(shoot, () => this.save(shoot, state.reason), 'done')
    if (state.phase === 'idle') this.strike(shoot)
  }

  private work(
    shoot: Shoot,
    job: () => Promise<void>,
    type: 'counted' | 'prepared' | 'camera-answered' | 'done'
  ): void {
    const isOver = (): boolean => shoot.abort.signal.aborted
    void this.crew.queue('take', async () => {
      try {
        if (!isOver()) await job()
        if (!isOver()) this.send({ type })
      } catch (cause) {
        if (!isOver()) this.crew.camera.close(shoot.takeId ? 'left-for-later' : 'camera-failed')
        if (!isOver()) this.send({ type: 'done' })
        throw cause
      }
    })
  }

  /** The recogniser starts meanwhile, so that it hears the first word. */
  private async countDown(shoot: Shoot): Promise<void> {
    if (await isStorageFull(this.parts)) {
      this.sayStorageFull()
      return this.send({ type: 'done' })
    }
    await shoot.lease.excludeOthers()
    await this.crew.microphone.setSession('video')
    shoot.listening = shoot.lease.admitOthers()
    await countDown(this.parts, shoot.abort.signal)
  }

  private async prepare(shoot: Shoot): Promise<void> {
    const earlier = await this.parts.files.list('camera')
    await shoot.listening
    const { handle } = this.crew.camera
    if (!handle) throw new Error('The camera has gone')
    shoot.recording = new WatchedRecording(handle, earlier, this.parts)
  }

  private async film(shoot: Shoot): Promise<void> {
    const { stores, now } = this.parts
    const { reading, cues, takeFiles } = this.crew
    const script = stores.currentScript()!
    const recording = shoot.recording!
    const { id, createdAt, scriptTitle } = takeFiles.begin(script)
    shoot.takeId = id
    this.latest = { takeId: id, script: reading.view.script, from: reading.bookmark }
    shoot.cueLog = cues.openRecording({
      id,
      createdAt,
      scriptId: script.id,
      scriptTitle,
      source: 'take',
    })
    if (this.state.phase === 'recording') reading.run()
    const stopWatching = watchFreeSpace(
      this.parts,
      () => void this.stop('storage-full'),
      () => recording.copyBytes
    )
    shoot.answer = await recording
      .run({
        onFile: (fileName) => takeFiles.note(id, { fileName }),
        onStalled: (isStalled) => this.send({ type: 'observed', change: { isStalled } }),
        onSoundLost: () => {
          shoot.sound.disconnected(now())
          this.showSound()
        },
      })
      .finally(stopWatching)
  }

  private async save(shoot: Shoot, reason: StopReason): Promise<void> {
    const { stores } = this.parts
    const { camera, reading, takeFiles } = this.crew
    const { answer, sound } = shoot
    const recording = shoot.recording!
    const isClean = reason === 'finished' && answer === 'file'
    const isFull =
      reason === 'storage-full' ||
      answer === 'write-refused' ||
      (answer !== 'file' && (await isStorageFull(this.parts)))
    if (isFull) this.sayStorageFull()
    const lastWords = shoot.lease.excludeOthers()
    camera.close()
    await lastWords
    const take = stores.takes.find(shoot.takeId)!
    if (isClean) reading.pause()
    else reading.interrupt()
    if (answer === 'none') await wait(CLOSING_MS)

    const name = await recording.fileName()
    const state = isClean ? 'ready' : 'interrupted'
    let kept = name ? await takeFiles.keep(take, { folder: 'camera', name }, state) : null
    // Without an answer the camera may still be finishing its file, which the next launch will find.
    if (!kept && answer !== 'none') await takeFiles.dropBroken(take, name)
    if (kept) {
      const zeroAt = videoZero(recording.times, kept.durationMs, isClean)
      shoot.cueLog?.close({ zeroAt, durationMs: kept.durationMs })
      shoot.cueLog = undefined
      kept = { ...kept, soundLostAtMs: kept.soundLostAtMs ?? sound.lostAtMs(zeroAt) }
      if (kept.soundLostAtMs !== null) await stores.takes.put(kept)
      await takeFiles.convert(kept.id)
    }
    if (kept && isClean) stores.showStudio({ reviewedTakeId: take.id })
    else camera.explain(stopOf(kept !== null, answer, isFull))
  }

  private strike(shoot: Shoot): void {
    this.shoot = null
    shoot.abort.abort()
    shoot.cueLog?.close(null)
    this.crew.reading.pause()
    shoot.lease.release()
  }

  private showSound(): void {
    const soundLostAt = this.shoot?.sound.lostAt ?? null
    if (this.state.phase !== 'recording' || soundLostAt === this.state.soundLostAt) return
    this.parts.log.note('take', soundLostAt === null ? 'sound is back' : 'no sound')
    this.send({ type: 'observed', change: { soundLostAt } })
  }

  private sayStorageFull(): void {
    const { showError, currentStrings } = this.parts.stores
    showError(currentStrings().errors.storageFull)
  }
}

function stopOf(isKept: boolean, answer: CameraAnswer | undefined, isFull: boolean): CameraStop {
  if (isKept) return isFull ? 'storage-full' : 'segment-saved'
  return answer === 'none' ? 'left-for-later' : 'nothing-saved'
}
