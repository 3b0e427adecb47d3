import { drafts } from './drafts'
import { currentStrings } from './language'
import { scripts } from './library'
import { log } from './log'
import { showError } from './notices'
import { forgetPendingWrites } from './persist'
import { progress } from './progress'
import { loadReferenceAudio } from './reference-audio'
import { loadSettings } from './settings'
import { takes } from './takes'
import { terms } from './terms'
import { unsavedScripts } from './unsaved-scripts'

/** Loads what is stored. Rejects when storage cannot be listed, so that nothing is saved over it. */
export async function loadStores(): Promise<void> {
  forgetPendingWrites()
  await log.load().catch((cause) => log.error('log', cause))
  const counts = await Promise.all([
    loadSettings(),
    loadReferenceAudio(),
    ...[scripts, unsavedScripts, progress, terms, drafts, takes].map((list) => list.load()),
  ])
  const unreadable = counts.reduce((sum, count) => sum + count)
  if (unreadable === 0) return
  log.note('storage', `unreadable records, by store: ${counts.join(' ')}`)
  showError(currentStrings().errors.unreadable(unreadable))
}
