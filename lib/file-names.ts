import { cutToLength } from './script/limits'

/** File systems allow 255 bytes, and a character can take four. */
const MAX_TITLE_IN_NAME = 48
const STAMP = / \d{4}-\d\d-\d\d \d\d\.\d\d\.\d\d$/
const MIME_TYPES: Record<string, string> = {
  mp4: 'video/mp4',
  mov: 'video/quicktime',
  webm: 'video/webm',
  m4a: 'audio/mp4',
  srt: 'application/x-subrip',
  txt: 'text/plain',
}

/** A readable name without extension, such as "Lesson 1 2027-01-06 14.05.09", for any title. */
export function baseNameFor(title: string, isoDate: string): string {
  const words = title
    .normalize('NFKC')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim()
  const date = new Date(isoDate)
  const local = new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString()
  const stamp = `${local.slice(0, 10)} ${local.slice(11, 19).replace(/:/g, '.')}`
  return `${cutToLength(words, MAX_TITLE_IN_NAME).trim()} ${stamp}`.trim()
}

/** The title in a name that `baseNameFor` made. Any other name stays as it is. */
export function withoutStamp(baseName: string): string {
  return baseName.replace(STAMP, '')
}

/** Numbers the name if another file has it, whatever that file's extension. */
export function unusedName(base: string, extension: string, taken: string[]): string {
  const bases = new Set(taken.map((name) => baseNameOf(name).toLowerCase()))
  let candidate = base
  for (let copy = 2; bases.has(candidate.toLowerCase()); copy++) candidate = `${base} ${copy}`
  return `${candidate}.${extension}`
}

export function baseNameOf(name: string): string {
  return name.slice(0, name.lastIndexOf('.'))
}

export function extensionOf(name: string): string {
  return name.slice(name.lastIndexOf('.') + 1)
}

export function mimeTypeOf(name: string): string | undefined {
  return MIME_TYPES[extensionOf(name)]
}
