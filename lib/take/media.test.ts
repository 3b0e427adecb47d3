import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { probe, remux } from './media'
import { ffmpeg, ffprobe } from '@/test/ffmpeg'

const PICTURE = '-f lavfi -i testsrc2=s=160x96:r=30:d=2'
const SOUND = '-f lavfi -i sine=r=48000:d=2'
const CODECS = {
  h264: '-c:v libx264',
  hevc: '-c:v libx265 -x265-params log-level=none -tag:v hvc1',
}

const folder = mkdtempSync(join(tmpdir(), 'media-'))
const at = (name) => join(folder, name)

afterAll(() => rmSync(folder, { recursive: true }))

function made(name, options) {
  ffmpeg(options, at(name))
  return readFileSync(at(name))
}

function sourceOf(bytes) {
  const read = (start, end) => new Uint8Array(bytes.subarray(start, end))
  return { size: bytes.length, read, close: jest.fn() }
}

function sinkTo(path) {
  let bytes = Buffer.alloc(0)
  return {
    write(position, chunk) {
      bytes = Buffer.concat([bytes], Math.max(bytes.length, position + chunk.length))
      bytes.set(chunk, position)
    },
    close: () => writeFileSync(path, bytes),
  }
}

function packetsOf(path, stream) {
  const show = `-select_streams ${stream} -show_packets -show_data_hash md5`
  return ffprobe(path, show).packets.map(({ data_hash: hash, pts_time: time }) => ({
    hash,
    ms: Math.round(time * 1000),
  }))
}

/** ffmpeg sets a rotation differently in each release, so the track's matrix is written here. */
function rotated(bytes, degrees) {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => Math.round(of((degrees * Math.PI) / 180)))
  const matrix =
    bytes.lastIndexOf('moov') + bytes.subarray(bytes.lastIndexOf('moov')).indexOf('tkhd') + 44
  ;[cos, sin, 0, -sin, cos].forEach((value, cell) =>
    bytes.writeInt32BE(value * 65536, matrix + 4 * cell)
  )
  return bytes
}

function rotationOf(path) {
  const video = ffprobe(path).streams.find(({ codec_type: type }) => type === 'video')
  return (360 - (video.side_data_list?.[0].rotation ?? 0)) % 360
}

describe('remux', () => {
  test.each([
    ['h264', 0],
    ['h264', 90],
    ['hevc', 180],
    ['hevc', 270],
  ])('%s turned by %i° keeps its packets and rotation', async (codec, degrees) => {
    const [mov, mp4] = [at('in.mov'), at('out.mp4')]
    const bytes = rotated(made('in.mov', `${PICTURE} ${SOUND} ${CODECS[codec]} -c:a aac`), degrees)
    writeFileSync(mov, bytes)
    const onProgress = jest.fn()
    await remux(sourceOf(bytes), sinkTo(mp4), onProgress)

    expect(ffprobe(mov).format.tags.major_brand).toBe('qt  ')
    const { format, streams } = ffprobe(mp4)
    expect(format.tags.major_brand).toBe('isom')
    expect(streams.map((stream) => stream.codec_name).sort()).toEqual(['aac', codec])
    expect(packetsOf(mp4, 'v')).toHaveLength(60)
    for (const stream of ['v', 'a']) expect(packetsOf(mp4, stream)).toEqual(packetsOf(mov, stream))
    expect([rotationOf(mov), rotationOf(mp4)]).toEqual([degrees, degrees])
    expect(onProgress.mock.lastCall[0]).toBeGreaterThan(0.9)
  })

  test('a failed write rejects, and closes both files', async () => {
    const source = sourceOf(made('in.mov', `${PICTURE} ${CODECS.h264}`))
    const sink = { write: () => Promise.reject(new Error('No space')), close: jest.fn() }
    await expect(remux(source, sink, () => {})).rejects.toThrow('No space')
    expect([source.close.mock.calls.length, sink.close.mock.calls.length]).toEqual([1, 1])
  })

  test('sound that cannot be copied rejects rather than make a silent file', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
    const source = sourceOf(made('in.mov', `${PICTURE} ${SOUND} ${CODECS.h264} -c:a adpcm_ima_qt`))
    await expect(remux(source, sinkTo(at('out.mp4')), () => {})).rejects.toThrow('cannot be copied')
  })
})

describe('probe', () => {
  test.each([
    ['take.mov', `${PICTURE} ${SOUND}`, true, true],
    ['take.mp4', `${PICTURE} ${SOUND}`, true, true],
    ['silent.mp4', PICTURE, true, false],
    ['sound.m4a', SOUND, false, true],
  ])('%s is playable', async (name, options, hasVideo, hasAudio) => {
    const source = sourceOf(made(name, options))
    const durationMs = expect.closeTo(2000, -2)
    const audioMs = hasAudio ? durationMs : null
    expect(await probe(source)).toEqual({ verdict: 'playable', durationMs, hasVideo, audioMs })
    expect(source.close).toHaveBeenCalledTimes(1)
  })

  test.each(['mov', 'mp4'])('an empty or cut-off %s is broken', async (extension) => {
    const whole = made(`take.${extension}`, `${PICTURE} ${SOUND}`)
    for (const length of [0, 10, 40, whole.length >> 1, whole.lastIndexOf('moov') - 4])
      expect(await probe(sourceOf(whole.subarray(0, length)))).toMatchObject({ verdict: 'broken' })
  })

  test('a cut-off fragmented file is playable as far as it goes', async () => {
    const whole = made('parts.mp4', `${PICTURE} -g 10 -movflags frag_keyframe+empty_moov`)
    const checked: any = await probe(sourceOf(whole.subarray(0, whole.length * 0.6)))
    expect(checked.verdict).toBe('playable')
    expect(checked.durationMs).toBeLessThan(2000)
  })

  test('an unknown format or a failing read is unchecked, never broken', async () => {
    expect(await probe(sourceOf(made('take.avi', PICTURE)))).toMatchObject({ verdict: 'unchecked' })
    const read = () => Promise.reject(new Error('The file is locked'))
    expect(await probe({ size: 5000, read, close() {} })).toMatchObject({ verdict: 'unchecked' })
  })
})
