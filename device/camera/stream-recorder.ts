import { randomUUID } from 'expo-crypto'
import { VIDEO_BITS_PER_SECOND, type CameraHandle } from './contract'
import { files } from '@/device/files/files'

// A bare `video/mp4` would give VP9 in Chromium, which few editors open.
const FORMATS = [
  { extension: 'mp4', type: 'video/mp4', video: 'avc1.42E01E', audio: 'mp4a.40.2' },
  { extension: 'mp4', type: 'video/mp4', video: 'avc1.42E01E', audio: 'opus' },
  { extension: 'webm', type: 'video/webm', video: 'vp8', audio: 'opus' },
]
const CHUNK_MS = 1000

/** Films a browser's camera stream, and stores each second as it is made. */
export function createStreamRecorder(stream: MediaStream): CameraHandle {
  let recorder: MediaRecorder | null = null
  const stop = (): void => {
    if (recorder?.state === 'recording') recorder.stop()
  }

  async function record(): Promise<string> {
    const hasSound = stream.getAudioTracks().length > 0
    const format = FORMATS.map(({ extension, type, video, audio }) => ({
      extension,
      mimeType: `${type};codecs=${video}${hasSound ? `,${audio}` : ''}`,
    })).find(({ mimeType }) => MediaRecorder.isTypeSupported(mimeType))
    if (!format) throw new Error('This browser cannot record video')

    const name = `${randomUUID()}.${format.extension}`
    const sink = await files.write({ folder: 'camera', name })
    // An MP4 fragment closes only at a key frame.
    const options = {
      mimeType: format.mimeType,
      videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
      videoKeyFrameIntervalDuration: CHUNK_MS,
    }
    const active = (recorder = new MediaRecorder(stream, options))
    let written = Promise.resolve(0)
    active.addEventListener('dataavailable', ({ data }) => {
      written = written.then(async (position) => {
        if (data.size > 0) await sink.write(position, new Uint8Array(await data.arrayBuffer()))
        return position + data.size
      })
      written.catch(stop)
    })
    const stopped = new Promise((resolve) => active.addEventListener('stop', resolve))
    active.start(CHUNK_MS)
    await stopped
    await written
    return name
  }

  return { record, stop, writesQuickTime: false }
}
