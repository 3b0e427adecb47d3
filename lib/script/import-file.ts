import { fromBackup, type Backup } from './backup'
import { titleFrom } from './first-line'
import { cleanBody, countCharacters, fitTitle, MAX_BODY_LENGTH, MAX_IMPORT_BYTES } from './limits'
import { baseNameOf, extensionOf, withoutStamp } from '@/lib/file-names'
import { scriptSchema } from '@/lib/model'

export const IMPORT_EXTENSIONS = ['txt', 'md']

export type PickedFile = { name: string; size: number; bytes(): Promise<Uint8Array> }

export type ImportProblem = 'wrongKind' | 'tooLarge' | 'notUtf8' | 'empty' | 'tooLong' | 'damaged'

/** What a file holds that can be imported, and what is wrong with the rest of it. */
export type FileContent = Backup & { problem: ImportProblem | null }

/** Reads one script, or a backup. A script without a date of its own gets `today`. */
export async function readImport(file: PickedFile, today: string): Promise<FileContent> {
  if (!IMPORT_EXTENSIONS.includes(extensionOf(file.name).toLowerCase())) return refused('wrongKind')
  if (file.size > MAX_IMPORT_BYTES) return refused('tooLarge')
  const text = decode(await file.bytes())
  if (text === null) return refused('notUtf8')
  if (!text.trim()) return refused('empty')

  const { scripts, terms, settings, isDamaged } = fromBackup(text) ?? {
    scripts: [{ title: withoutStamp(baseNameOf(file.name)), body: trimLines(text), updatedAt: '' }],
    terms: [],
    settings: {},
    isDamaged: false,
  }
  const fitting = scripts.filter(({ body }) => countCharacters(body) <= MAX_BODY_LENGTH)
  return {
    scripts: fitting.map(({ title, body, updatedAt }) => ({
      title: fitTitle(title) || titleFrom(body) || fitTitle(file.name),
      body,
      updatedAt: scriptSchema.shape.updatedAt.catch(today).parse(updatedAt),
    })),
    terms,
    settings,
    problem: fitting.length < scripts.length ? 'tooLong' : isDamaged ? 'damaged' : null,
  }
}

function refused(problem: ImportProblem): FileContent {
  return { scripts: [], terms: [], settings: {}, problem }
}

function decode(bytes: Uint8Array): string | null {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes)
    // English in UTF-16 is valid UTF-8 too, with a zero beside each letter.
    return text.includes('\0') ? null : cleanBody(text)
  } catch {
    return null
  }
}

/** Takes off the blank lines around the text, but not the indent of its first line. */
function trimLines(text: string): string {
  return text.slice(text.lastIndexOf('\n', text.search(/\S/)) + 1).trimEnd()
}
