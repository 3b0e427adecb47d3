import { create } from 'zustand'
import { openRecordingLog, type RecordingLog } from './cue-log'
import { share } from './exports'
import { currentScript } from './library'
import { setHold, useMicrophone } from './microphone'
import { ask, showError, showToast } from './notices'
import { requestPermissions, usePermissions } from './permissions'
import { persist } from './persist'
import { voiceSettled } from './voice'
import { referenceAudioRecord } from '@/db/reference-audio'
import type { AudioRecorderHandle } from '@/device/audio/contract'
import type { FileRef } from '@/device/files/contract'
import { files } from '@/device/files/files'
import { baseNameFor, unusedName } from '@/lib/file-names'
import type { ReferenceAudio, Script } from '@/lib/model'
import { strings } from '@/lib/strings'
import { isStorageFull } from '@/lib/take/machine'
import { probe } from '@/lib/take/media'
import { now } from '@/lib/time'

type Run = {
  script: Script
  createdAt: string
  startedAt: number
  log: RecordingLog
  spaceCheck: ReturnType<typeof setInterval>
}

const SPACE_CHECK_MS = 2000

export const useReferenceAudio = create<{ saved: ReferenceAudio | null }>(() => ({ saved: null }))

let recorder: AudioRecorderHandle | null = null
let run: Run | null = null
let queue: Promise<void> = Promise.resolve()

export function attachAudioRecorder(handle: AudioRecorderHandle): void {
  recorder = handle
}

export async function loadReferenceAudio(): Promise<number> {
  const { value, unreadable } = await referenceAudioRecord.load()
  useReferenceAudio.setState({ saved: value })
  return unreadable
}

/** Asks first if there is a recording to replace. The old one stays until the new one checks out. */
export async function startReferenceAudio(): Promise<void> {
  await queue
  if (run) return
  await requestPermissions('microphone')
  if (usePermissions.getState().microphone !== 'granted')
    return showError(strings.reference.needsMicrophone)
  if (await isFull()) return showError(strings.errors.storageFull)
  const {
    replaceTitle: title,
    replaceMessage: message,
    replace: confirmLabel,
    keep: cancelLabel,
  } = strings.reference
  if (
    useReferenceAudio.getState().saved &&
    !(await ask({ title, message, confirmLabel, cancelLabel, isDestructive: true }))
  )
    return
  await enqueue(begin)
}

export function stopReferenceAudio(): Promise<void> {
  return enqueue(end)
}

export function referenceFile({ parts: [{ fileName }] }: ReferenceAudio): FileRef {
  return { folder: 'audio', name: fileName }
}

export function shareReferenceAudio(audio: ReferenceAudio): Promise<void> {
  return share(referenceFile(audio))
}

export function deleteReferenceAudio(): Promise<void> {
  return replaceWith(null)
}

function enqueue(step: () => Promise<void>): Promise<void> {
  queue = queue.then(step).catch(async () => {
    showError((await isFull()) ? strings.errors.storageFull : strings.reference.failed)
  })
  return queue
}

/** Recognition stops first, and starts again with the audio session that the recorder has set. */
async function begin(): Promise<void> {
  const script = currentScript()
  const { recording, holds } = useMicrophone.getState()
  if (!script || !recorder || recording || holds.length > 0) return
  setHold('reference', true)
  try {
    await voiceSettled()
    await recorder.start()
    const spaceCheck = setInterval(async () => {
      if (!(await isFull())) return
      await stopReferenceAudio()
      showError(strings.errors.storageFull)
    }, SPACE_CHECK_MS)
    run = {
      script,
      createdAt: new Date().toISOString(),
      startedAt: now(),
      log: openRecordingLog(script),
      spaceCheck,
    }
    useMicrophone.setState({ recording: 'reference' })
  } finally {
    setHold('reference', false)
  }
}

async function end(): Promise<void> {
  if (!run || !recorder) return
  const { script, createdAt, startedAt, log, spaceCheck } = run
  run = null
  clearInterval(spaceCheck)
  let durationMs: number | null = null
  try {
    const made = await recorder.stop()
    const fileName = unusedName(
      baseNameFor(script.title, createdAt),
      made.extension,
      await files.list('audio')
    )
    const file: FileRef = { folder: 'audio', name: fileName }
    await files.adopt(made.uri, file)
    const checked = await probe(await files.read(file))
    if (
      checked.verdict === 'broken' ||
      (checked.verdict === 'unchecked' && useReferenceAudio.getState().saved)
    ) {
      await files.remove(file)
      throw new Error('The new recording does not check out')
    }
    durationMs = checked.verdict === 'playable' ? checked.durationMs : made.durationMs
    showToast(strings.reference.saved)
    await replaceWith({
      parts: [{ id: fileName, fileName, durationMs }],
      createdAt,
      scriptId: script.id,
    })
  } finally {
    setHold('reference', true)
    await voiceSettled()
    log.close({ zeroAt: startedAt, durationMs })
    useMicrophone.setState({ recording: null })
    setHold('reference', false)
  }
}

async function replaceWith(saved: ReferenceAudio | null): Promise<void> {
  const old = useReferenceAudio.getState().saved
  useReferenceAudio.setState({ saved })
  await persist('reference-audio', async () => {
    await referenceAudioRecord.save(saved)
    if (old) await files.remove(referenceFile(old))
  })
}

async function isFull(): Promise<boolean> {
  return isStorageFull(await files.freeBytes())
}
