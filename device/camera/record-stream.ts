import { randomUUID } from 'expo-crypto'
import { WriteRefused } from './contract'
import type { Folder } from '@/device/files/contract'
import { files } from '@/device/files/files'

type StreamFormat = MediaRecorderOptions & { extension: string; mimeType: string }

/** `done` settles once the last of the file is stored, whatever ended the recording. */
export type StreamRecording = { name: string; stop(): void; done: Promise<void> }

export const CHUNK_MS = 1000

/** Records a browser's stream in the first format that it has, and stores each second as it comes. */
export async function recordStream(
  stream: MediaStream,
  folder: Folder,
  formats: StreamFormat[]
): Promise<StreamRecording> {
  const format = formats.find(({ mimeType }) => MediaRecorder.isTypeSupported(mimeType))
  if (!format) throw new Error('This browser cannot record')
  const name = `${randomUUID()}.${format.extension}`
  const sink = await files.write({ folder, name })
  const recorder = new MediaRecorder(stream, format)
  const stop = (): void => {
    if (recorder.state === 'recording') recorder.stop()
  }

  let written = Promise.resolve(0)
  recorder.addEventListener('dataavailable', ({ data }) => {
    written = written.then(async (position) => {
      if (data.size > 0) await sink.write(position, new Uint8Array(await data.arrayBuffer()))
      return position + data.size
    })
    written.catch(stop)
  })
  const stopped = new Promise((resolve) => recorder.addEventListener('stop', resolve))
  recorder.start(CHUNK_MS)
  const done = stopped.then(async () => {
    await written.catch((cause) => Promise.reject(new WriteRefused(cause?.name)))
  })
  return { name, stop, done }
}
