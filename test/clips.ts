import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { ffmpeg } from './ffmpeg'

export const CLIP_MS = 2000

const SOUND = '-f lavfi -i sine=r=8000:d=2'
const picture = (seconds) => `-f lavfi -i color=s=32x32:r=5:d=${seconds} -c:v libx264 -bf 0`
const made = new Map()

/** A small real file, with its index at the end as a recorder leaves it. */
export function clip(extension: 'mov' | 'mp4' | 'm4a') {
  return make(extension, extension === 'm4a' ? SOUND : `${SOUND} ${picture(2)}`)
}

export function clipWithShortSound() {
  return make('mp4', `${SOUND} ${picture(7)}`)
}

function make(extension, options) {
  const key = extension + options
  if (!made.has(key)) {
    const folder = mkdtempSync(join(tmpdir(), 'clip-'))
    const path = join(folder, `clip.${extension}`)
    ffmpeg(options, path)
    made.set(key, new Uint8Array(readFileSync(path)))
    rmSync(folder, { recursive: true })
  }
  return made.get(key)
}

/** The same file before its recorder has written the index. */
export function unfinishedClip(extension) {
  const whole = clip(extension)
  return whole.slice(0, Buffer.from(whole).lastIndexOf('moov') - 100)
}
