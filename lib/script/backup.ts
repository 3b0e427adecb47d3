import { z } from 'zod'
import { settingsSchema, type Script, type Settings, type TermInput } from '@/lib/model'

export type Backup = {
  scripts: Pick<Script, 'title' | 'body' | 'updatedAt'>[]
  terms: TermInput[]
  settings: Partial<Settings>
}

const SHORTEST_RULE = 40
/** Part of the format, so it is not translated. */
const LAST_HEADING = 'Terms and settings'
const DATE = String.raw`\d{4}-\d\d-\d\dT[\d:.]+Z`

const lastSection = z.object({
  terms: z.array(
    z.object({
      kind: z.enum(['word', 'correction']),
      text: z.string(),
      heard: z.string().nullable(),
    })
  ),
  settings: z.record(z.string(), z.unknown()),
})

/**
 * One readable file: every script whole under its title and date, then terms and settings as JSON.
 * The rule around a heading is longer than any in the scripts, so no text can pass for a heading.
 */
export function toBackup({ scripts, terms, settings }: Backup): string {
  const longest = scripts
    .flatMap(({ title, body }) => `${title}\n${body}`.match(/=+/g) ?? [])
    .reduce((length, run) => Math.max(length, run.length), 0)
  const rule = '='.repeat(Math.max(SHORTEST_RULE, longest + 1))
  const section = (heading: string, text: string): string =>
    `${rule}\n${heading}\n${rule}\n\n${text}\n`
  const rest = {
    terms: terms.map(({ kind, text, heard }) => ({ kind, text, heard })),
    settings: portable(settings),
  }
  return [
    ...scripts.map(({ title, updatedAt, body }) =>
      section(`${title.replace(/\n/g, ' ')}\n${updatedAt}`, body)
    ),
    section(LAST_HEADING, JSON.stringify(rest, null, 2)),
  ].join('\n')
}

/**
 * Reads text with plain line ends, or returns null when it is not a backup. The last section may be
 * absent. When it is damaged, the scripts are still returned.
 */
export function fromBackup(file: string): (Backup & { isDamaged: boolean }) | null {
  const text = file.trimStart()
  const rule = /^=+/.exec(text)?.[0] ?? ''
  if (rule.length < SHORTEST_RULE) return null
  const gap = String.raw`[^\S\n]*\n\s*`
  const heading = new RegExp(
    String.raw`(?:^|\n?\n)${rule}${gap}(?:(\S[^\n]*)\n\s*(${DATE})|${LAST_HEADING})${gap}${rule}[^\S\n]*\n?\n?`
  )
  // With the heading's two groups, each section is three parts: title, date and text.
  const [before, ...parts] = text.replace(/\n$/, '').split(heading)
  if (before) return null

  const backup = { scripts: [] as Backup['scripts'], terms: [], settings: {}, isDamaged: false }
  for (let at = 0; at < parts.length; at += 3) {
    const [title, updatedAt, body] = parts.slice(at, at + 3)
    if (updatedAt) backup.scripts.push({ title: title.trim(), body, updatedAt })
    else Object.assign(backup, readLastSection(body) ?? { isDamaged: true })
  }
  return backup
}

function readLastSection(json: string): Omit<Backup, 'scripts'> | null {
  try {
    const { terms, settings } = lastSection.parse(JSON.parse(json))
    return { terms, settings: portable(settings) }
  } catch {
    return null
  }
}

/** The settings that mean the same on another device, and that this release knows. */
function portable(settings: Record<string, unknown>): Partial<Settings> {
  const { currentScriptId, ...known } = settingsSchema.shape
  return Object.fromEntries(
    Object.entries(known)
      .filter(([name, schema]) => schema.safeParse(settings[name]).success)
      .map(([name]) => [name, settings[name]])
  )
}
