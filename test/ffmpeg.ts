import { execFileSync } from 'node:child_process'

/** Strings of options are split at spaces; paths go in as they are. */
function run(program, parts) {
  const args = parts.flatMap((part) => (part.startsWith('-') ? part.split(' ') : [part]))
  return execFileSync(program, ['-v', 'error', ...args], { maxBuffer: 2 ** 28 })
}

export const ffmpeg = (...parts) => run('ffmpeg', ['-y', ...parts])

export const ffprobe = (path, show = '-show_format -show_streams') =>
  JSON.parse(run('ffprobe', [`-of json ${show}`, path]).toString())

/** The cues of an SRT file, as ffmpeg understands them. */
export function cuesIn(path) {
  const toMs = (time) =>
    Math.round(1000 * time.split(':').reduce((sum, part) => sum * 60 + Number(part), 0))
  const blocks = ffmpeg('-i', path, '-f webvtt -')
    .toString()
    .trim()
    .split(/\r?\n\r?\n/)
    .slice(1)
  return blocks.map((block) => {
    const [timing, ...lines] = block.split(/\r?\n/)
    const [startMs, endMs] = timing.split(' --> ').map(toMs)
    return { startMs, endMs, text: lines.join('\n') }
  })
}
