import { AppState, type AppStateStatus } from 'react-native'
import { closeCamera, useCamera } from './camera'
import { drafts } from './drafts'
import { clearTemporaryFiles } from './exports'
import { stopTake, useFilming } from './filming'
import { scripts } from './library'
import { setHold } from './microphone'
import { showError } from './notices'
import { refreshPermissions } from './permissions'
import { retryFailedWrites } from './persist'
import { connectPrompter } from './prompter'
import { connectReading, pauseReading } from './reading'
import { loadReferenceAudio, stopReferenceAudio } from './reference-audio'
import { loadSettings } from './settings'
import { rescueTakes, takes } from './takes'
import { terms } from './terms'
import { connectVoice } from './voice'
import { strings } from '@/lib/strings'

/** Loads what is stored. Rejects when storage cannot be listed, so that nothing is saved over it. */
export async function loadApp(): Promise<void> {
  const counts = await Promise.all([
    loadSettings(),
    loadReferenceAudio(),
    scripts.load(),
    terms.load(),
    drafts.load(),
    takes.load(),
  ])
  // Whatever fails here is tried again at the next launch.
  await Promise.allSettled([refreshPermissions(), rescueTakes(), clearTemporaryFiles()])
  const unreadable = counts.reduce((sum, count) => sum + count)
  if (unreadable > 0) showError(strings.errors.unreadable(unreadable))
}

/** Joins the stores to each other and to the app's comings and goings. */
export function connectStores(): () => void {
  const appState = AppState.addEventListener('change', onAppState)
  const connections = [connectReading(), connectVoice(), connectPrompter(), () => appState.remove()]
  return () => connections.forEach((disconnect) => disconnect())
}

function onAppState(status: AppStateStatus): void {
  retryFailedWrites()
  if (status === 'active') {
    setHold('background', false)
    return void refreshPermissions()
  }
  // iOS is `inactive` under Control Centre and prompts, where a recording goes on.
  pauseReading()
  if (status !== 'background') return
  const { phase } = useFilming.getState().take
  void stopTake('interrupted')
  void stopReferenceAudio()
  setHold('background', true)
  const isFilming = phase !== 'idle' && phase !== 'preparing'
  if (!isFilming && useCamera.getState().handle) closeCamera('closed')
}
