import type { Backup } from './backup'
import { normalize } from './tokens'
import { DEFAULT_SETTINGS, type Settings, type TermInput } from '@/lib/model'
import { termError } from '@/lib/terms/validate'

type Scripts = Backup['scripts']

/** The part of a backup that this device lacks. Nothing that it has is changed or repeated. */
export function missingFrom(here: Backup, backup: Backup): Backup {
  return {
    scripts: missingScripts(here.scripts, backup.scripts),
    terms: missingTerms(here.terms, backup.terms),
    settings: missingSettings(here.settings, backup.settings),
  }
}

/**
 * A script is here when one with its text is, even renamed. Each one here stands for one in the
 * backup, so a script and its unchanged copy both come back.
 */
function missingScripts(here: Scripts, wanted: Scripts): Scripts {
  const titlesOf = new Map<string, string[]>()
  for (const script of here)
    titlesOf.set(textOf(script), [...(titlesOf.get(textOf(script)) ?? []), script.title])
  const claim = (script: Scripts[number], anyTitle: boolean): boolean => {
    const titles = titlesOf.get(textOf(script)) ?? []
    const at = titles.findIndex((title) => anyTitle || title === script.title)
    return at >= 0 && titles.splice(at, 1).length > 0
  }
  return wanted.filter((script) => !claim(script, false)).filter((script) => !claim(script, true))
}

function textOf({ title, body }: Scripts[number]): string {
  return (body.trim() || title).normalize('NFKC').replace(/\s+/g, ' ')
}

function missingTerms(here: TermInput[], wanted: TermInput[]): TermInput[] {
  const keyOf = ({ heard, text }: TermInput): string =>
    `${heard === null} ${normalize(heard ?? text)}`
  const known = new Set(here.map(keyOf))
  return wanted.filter(
    (term) => !termError(term, []) && !known.has(keyOf(term)) && known.add(keyOf(term))
  )
}

/** A setting that the user has changed on this device stays. */
function missingSettings(here: Partial<Settings>, wanted: Partial<Settings>): Partial<Settings> {
  const isDefault = (name: string, settings: Partial<Settings>): boolean =>
    JSON.stringify(settings[name as keyof Settings]) ===
    JSON.stringify(DEFAULT_SETTINGS[name as keyof Settings])
  return Object.fromEntries(
    Object.entries(wanted).filter(([name]) => isDefault(name, here) && !isDefault(name, wanted))
  )
}
