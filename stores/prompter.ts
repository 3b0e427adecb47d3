import { tryVoiceAgain, useMicrophone } from './microphone'
import { requestPermissions } from './permissions'
import { pauseReading, runReading, setDemo, useReading } from './reading'
import { startReferenceAudio, stopReferenceAudio } from './reference-audio'
import { changeSettings, useSettings } from './settings'
import { terms } from './terms'
import { voiceSettled } from './voice'
import { termError } from '@/lib/terms/validate'

let pendingStart: symbol | null = null

/** Start and Resume: permissions first, then the reference recorder, then the reading. */
export async function startReading({ withReferenceAudio = false } = {}): Promise<void> {
  if (pendingStart) return
  const attempt = (pendingStart = Symbol())
  const { followMode, recordReferenceAudio } = useSettings.getState()
  const { isDemo, state } = useReading.getState()
  if (!isDemo) {
    if (followMode !== 'fixed') await requestPermissions('microphone', 'speech')
    if (state !== 'paused' && !useMicrophone.getState().recording) tryVoiceAgain()
    if (withReferenceAudio && recordReferenceAudio && pendingStart === attempt)
      await startReferenceAudio()
  }
  if (pendingStart !== attempt) return
  pendingStart = null
  runReading()
}

/** Nothing runs or records out of sight. */
export function leavePrompter(): void {
  pendingStart = null
  pauseReading()
  void stopReferenceAudio()
  if (useReading.getState().isDemo) setDemo(false)
}

export function startDemo(): void {
  setDemo(true)
  runReading()
}

export function setRecordReferenceAudio(isOn: boolean): void {
  changeSettings({ recordReferenceAudio: isOn })
  if (!isOn) void stopReferenceAudio()
  else if (useReading.getState().state === 'running') void startReferenceAudio()
}

export function dismissSuggestions(): void {
  useReading.setState({ suggestions: [] })
}

/** The end of a reading ends its reference audio, and brings the corrections worth offering. */
export function connectPrompter(): () => void {
  return useReading.subscribe(({ state }, before) => {
    if (state === before.state) return
    if (state === 'finished' || state === 'idle') void stopReferenceAudio()
    if (state === 'finished') void offerSuggestions()
    else dismissSuggestions()
  })
}

async function offerSuggestions(): Promise<void> {
  await voiceSettled()
  const { session, state, isDemo } = useReading.getState()
  if (!session || state !== 'finished' || isDemo) return
  const suggestions = session
    .suggestions()
    .filter((found) => !termError({ kind: 'correction', ...found }, terms.all()))
  useReading.setState({ suggestions })
}
