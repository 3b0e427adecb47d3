import { create } from 'zustand'
import { closeCamera, openCamera, useCamera, type CameraStop } from './camera'
import { openRecordingLog } from './cue-log'
import { currentScript } from './library'
import { setHold, useMicrophone } from './microphone'
import { showError } from './notices'
import { pauseReading, runReading, useReading, withSession } from './reading'
import { convertTake, keepFile, newTake, takes, type KeptTake } from './takes'
import { voiceSettled } from './voice'
import { VIDEO_BITS_PER_SECOND, type CameraHandle } from '@/device/camera/contract'
import { files } from '@/device/files/files'
import type { Script, VideoTake } from '@/lib/model'
import { strings } from '@/lib/strings'
import {
  advance,
  IDLE,
  isAnswerOverdue,
  isStopDue,
  isStorageFull,
  seemsStalled,
  videoZero,
  type StopReason,
  type TakeEvent,
  type TakeState,
} from '@/lib/take/machine'
import { now, wait } from '@/lib/time'

type Filming = {
  take: TakeState
  isStalled: boolean
  /** The take whose sheet is showing, and the sentence at which it began. */
  review: { takeId: string; sentenceIndex: number } | null
}

/** `answer` is how the camera's promise ended; only `file` vouches for a finished file. */
type Outcome = { answer: 'file' | 'failure' | 'none'; name: string | undefined }

const POLL_MS = 100
const POLLS_PER_STOP = 2
const POLLS_PER_SIZE = 10
const RECOGNIZER_WAIT_MS = 2000
const CLOSING_MS = 1500

export const useFilming = create<Filming>(() => ({ take: IDLE, isStalled: false, review: null }))

let running: Promise<void> = Promise.resolve()
let filmingWith: CameraHandle | null = null

/** Films one take, from the tap to the saved file. A second tap meanwhile does nothing. */
export function startTake(): Promise<void> {
  const camera = useCamera.getState().handle
  const script = currentScript()
  if (!camera || !script || state().phase !== 'idle') return running
  send({ type: 'record' })
  running = film(camera, script)
    .catch(() => closeCamera('left-for-later'))
    .finally(() => {
      filmingWith = null
      pauseReading()
      useMicrophone.setState({ recording: null })
      setHold('take', false)
      send({ type: 'done' })
      useFilming.setState({ isStalled: false })
    })
  return running
}

/** Resolves when the take, if there is one, has been saved. */
export function stopTake(reason: StopReason): Promise<void> {
  send({ type: 'stop', reason })
  // Timers may not run in the background, so the first stop goes out at once.
  sendStopIfDue()
  return running
}

export function onCameraError(): void {
  if (state().phase === 'idle') closeCamera('camera-failed')
  else void stopTake('interrupted')
}

/** The preview has unmounted, as it does when the screen turns, and its handle is dead. */
export function onCameraGone(): void {
  void stopTake('interrupted')
  if (useCamera.getState().status !== 'open') return
  useCamera.setState({ handle: null })
  setHold('camera', true)
}

export function leaveCamera(): void {
  void stopTake('interrupted')
  closeCamera()
}

/** Saves any take, then mounts a fresh camera, to go on from the start of the same sentence. */
export async function reopenCamera(): Promise<void> {
  await stopTake('interrupted')
  withSession((session) => session.snapshot().state === 'paused' && session.reread())
  await openCamera()
}

export function closeReview({ recordAgain = false } = {}): void {
  const { review } = useFilming.getState()
  if (review && recordAgain) withSession((session) => session.beginAt(review.sentenceIndex))
  useFilming.setState({ review: null })
  void openCamera()
}

async function film(camera: CameraHandle, script: Script): Promise<void> {
  if (isStorageFull(await files.freeBytes())) return showError(strings.errors.storageFull)
  const earlier = await files.list('camera')
  useMicrophone.setState({ recording: 'video' })
  runReading()
  const { sentenceIndex } = useReading.getState()
  await Promise.race([voiceSettled(), wait(RECOGNIZER_WAIT_MS)])
  if (send({ type: 'called' }).phase !== 'recording') return

  const take = newTake(script.title)
  const log = openRecordingLog(script, take)
  let kept: KeptTake | null = null
  let ended = state()
  try {
    void takes.put(take)
    const { answer, name } = await watch(camera, take, earlier)
    ended = send({ type: 'ended' })
    const reason = (ended.phase === 'saving' && ended.stop?.reason) || 'interrupted'
    const isFull =
      reason === 'storage-full' || (answer !== 'file' && isStorageFull(await files.freeBytes()))
    const isClean = reason === 'finished' && answer === 'file'
    setHold('take', true)
    closeCamera()
    if (answer === 'none') await wait(CLOSING_MS)
    const found = name ?? (await newFile(earlier))
    kept = found
      ? await keepFile(take, { folder: 'camera', name: found }, isClean ? 'ready' : 'interrupted')
      : null
    // Without an answer the camera may still be finishing its file, which the next launch will find.
    if (!kept && answer !== 'none') await discardBroken(take, found)
    if (kept) await convertTake(kept)
    if (kept && isClean) useFilming.setState({ review: { takeId: take.id, sentenceIndex } })
    else useCamera.setState({ stop: stopOf(kept, answer, isFull) })
    if (isFull) showError(strings.errors.storageFull)
  } finally {
    await voiceSettled()
    log.close(
      kept && ended.phase === 'saving'
        ? { zeroAt: videoZero(ended, kept.durationMs), durationMs: kept.durationMs }
        : null
    )
  }
}

/** Waits for the camera's answer, meanwhile watching its file and the free space. */
async function watch(camera: CameraHandle, take: VideoTake, earlier: string[]): Promise<Outcome> {
  let name: string | undefined
  filmingWith = camera
  const answered = camera.record().then(
    (made): Outcome => ({ answer: made ? 'file' : 'failure', name: made ?? name }),
    (): Outcome => ({ answer: 'failure', name })
  )
  for (let poll = 0; !isAnswerOverdue(state(), now()); poll++) {
    const outcome = await Promise.race([answered, wait(POLL_MS)])
    if (outcome) return outcome
    if (poll % POLLS_PER_STOP === 0) sendStopIfDue()
    try {
      if (!name) {
        name = await newFile(earlier)
        if (name) void takes.put({ ...take, fileName: name })
      }
      await measure(camera, name, poll % POLLS_PER_SIZE === 0)
    } catch {
      // What the file system says is only a hint, and must never end a take.
    }
  }
  return { answer: 'none', name }
}

async function measure(
  camera: CameraHandle,
  name: string | undefined,
  isDue: boolean
): Promise<void> {
  const take = state()
  if (take.phase !== 'recording') return
  if (name && (isDue || take.firstBytesAt === null)) {
    send({ type: 'size', bytes: await files.size({ folder: 'camera', name }) })
  }
  if (!isDue) return
  useFilming.setState({ isStalled: seemsStalled(state(), now()) })
  const bytes = take.bytes || ((now() - take.calledAt) / 8000) * VIDEO_BITS_PER_SECOND
  if (isStorageFull(await files.freeBytes(), camera.writesQuickTime ? bytes : 0))
    void stopTake('storage-full')
}

async function newFile(earlier: string[]): Promise<string | undefined> {
  return (await files.list('camera')).find((name) => !earlier.includes(name))
}

async function discardBroken(take: VideoTake, name: string | undefined): Promise<void> {
  if (name) await files.remove({ folder: 'camera', name })
  await takes.remove(take.id)
}

function stopOf(kept: KeptTake | null, answer: Outcome['answer'], isFull: boolean): CameraStop {
  if (kept) return isFull ? 'storage-full' : 'segment-saved'
  return answer === 'none' ? 'left-for-later' : 'nothing-saved'
}

function sendStopIfDue(): void {
  if (!isStopDue(state(), now())) return
  send({ type: 'stop-sent' })
  filmingWith?.stop()
}

function state(): TakeState {
  return useFilming.getState().take
}

function send(event: TakeEvent): TakeState {
  const take = advance(state(), event, now())
  useFilming.setState({ take })
  return take
}
