export const FORMAT_VERSION = 1

export type RecordKind = 'script' | 'settings' | 'term' | 'draft' | 'take' | 'reference-audio'

/** The step at index `n` turns a record of version `n + 1` into the next version. */
const STEPS: ((kind: RecordKind, data: unknown) => unknown)[] = []

export function migrate(kind: RecordKind, version: number, data: unknown): unknown {
  if (version > FORMAT_VERSION) throw new Error(`Stored by a newer release, in format ${version}`)
  return STEPS.slice(version - 1).reduce((older, step) => step(kind, older), data)
}
