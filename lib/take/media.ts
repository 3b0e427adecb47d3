import {
  Conversion,
  CustomSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  type StreamTargetChunk,
} from 'mediabunny'
import { wait } from '@/lib/time'

export type ByteSource = {
  size: number
  read(start: number, end: number): Uint8Array | Promise<Uint8Array>
  close(): void
}

export type ByteSink = {
  write(position: number, bytes: Uint8Array<ArrayBuffer>): void | Promise<void>
  close(): void
}

/** Only `broken` is proof that nothing can be played. `audioMs` is null without a sound track. */
export type Probe =
  | { verdict: 'playable'; durationMs: number; audioMs: number | null; hasVideo: boolean }
  | { verdict: 'broken' | 'unchecked'; cause?: unknown }

const CHUNK_BYTES = 4 * 2 ** 20
const BOX_HEADER_BYTES = 16

/** Checks a file's structure, not its decoding, and closes the source. */
export async function probe(source: ByteSource): Promise<Probe> {
  const input = inputOf(source)
  try {
    const durationMs = Math.round((await input.computeDuration()) * 1000)
    if (durationMs <= 0) return { verdict: 'broken' }
    const [audio, video] = [await input.getPrimaryAudioTrack(), await input.getPrimaryVideoTrack()]
    const audioMs = audio && Math.round((await audio.computeDuration()) * 1000)
    return { verdict: 'playable', durationMs, audioMs, hasVideo: video !== null }
  } catch (cause) {
    const isBroken = await lacksIndex(source).catch(() => false)
    return { verdict: isBroken ? 'broken' : 'unchecked', cause }
  } finally {
    input.dispose()
    source.close()
  }
}

/** Copies the packets of a QuickTime file into an MP4, a few megabytes at a time. */
export async function remux(
  source: ByteSource,
  sink: ByteSink,
  onProgress: (fraction: number) => void
): Promise<void> {
  const input = inputOf(source)
  const writable = new WritableStream<StreamTargetChunk>({
    async write({ position, data }) {
      await sink.write(position, data)
      onProgress(Math.min(1, (position + data.length) / source.size))
      // File access is synchronous on phones, so no timer or frame would run without this.
      await wait(0)
    },
  })
  try {
    const output = new Output({
      format: new Mp4OutputFormat({ fastStart: false }),
      target: new StreamTarget(writable, { chunked: true, chunkSize: CHUNK_BYTES }),
    })
    const conversion = await Conversion.init({
      input,
      output,
      copy: { mode: 'forced' },
      showWarnings: false,
    })
    const lost = conversion.discardedTracks.find(({ track }) => track.type !== 'subtitle')
    if (lost || !conversion.isValid) throw new Error(`A track cannot be copied: ${lost?.reason}`)
    await conversion.execute()
  } finally {
    input.dispose()
    source.close()
    sink.close()
  }
}

function inputOf({ size, read }: ByteSource): Input {
  return new Input({
    formats: [QTFF, MP4, WEBM],
    source: new CustomSource({ getSize: () => size, read, prefetchProfile: 'fileSystem' }),
  })
}

/** No player can open an MP4 or QuickTime file that was cut off before its `moov` box. */
async function lacksIndex(source: ByteSource): Promise<boolean> {
  for (let at = 0; at + BOX_HEADER_BYTES <= source.size;) {
    const header = await source.read(at, at + BOX_HEADER_BYTES)
    const view = new DataView(header.buffer, header.byteOffset, header.length)
    const type = String.fromCharCode(...header.subarray(4, 8))
    if (at === 0 && type !== 'ftyp') return false
    const short = view.getUint32(0)
    const length = short === 1 ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : short
    if (type === 'moov') return false
    if (length === 0) break
    at += length
  }
  return true
}
