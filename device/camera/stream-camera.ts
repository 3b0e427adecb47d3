import { VIDEO_BITS_PER_SECOND, type CameraHandle } from './contract'
import { CHUNK_MS, recordStream, type StreamRecording } from './record-stream'

// A bare `video/mp4` would give VP9 in Chromium, which few editors open.
const FORMATS = [
  { extension: 'mp4', type: 'video/mp4', video: 'avc1.42E01E', audio: 'mp4a.40.2' },
  { extension: 'mp4', type: 'video/mp4', video: 'avc1.42E01E', audio: 'opus' },
  { extension: 'webm', type: 'video/webm', video: 'vp8', audio: 'opus' },
]

/** Films a browser's camera stream. */
export function createStreamCamera(stream: MediaStream): CameraHandle {
  const [sound] = stream.getAudioTracks()
  const formats = FORMATS.map(({ extension, type, video, audio }) => ({
    extension,
    mimeType: `${type};codecs=${video}${sound ? `,${audio}` : ''}`,
    videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
    // An MP4 fragment closes only at a key frame.
    videoKeyFrameIntervalDuration: CHUNK_MS,
  }))
  let recording: StreamRecording | undefined

  return {
    writesQuickTime: false,
    stop: () => recording?.stop(),
    async record({ onFirstFrame, onSoundLost }) {
      recording = await recordStream(stream, 'camera', formats)
      onFirstFrame()
      const checkSound = (): void => {
        if (sound && (sound.readyState === 'ended' || sound.muted)) onSoundLost()
      }
      const timer = setInterval(checkSound, CHUNK_MS / 4)
      await recording.done.finally(() => clearInterval(timer))
      return recording.name
    },
  }
}
