import { create } from 'zustand'
import { logSpeech } from './cue-log'
import { useMicrophone } from './microphone'
import { showError } from './notices'
import { isVoiceDenied, refreshPermissions } from './permissions'
import { pauseReading, useReading, withSession } from './reading'
import { terms } from './terms'
import type { Recognizer, RecognizerError, RecognizerEvent } from '@/device/recognizer/contract'
import { ExpoRecognizer } from '@/device/recognizer/expo'
import { createScriptedRecognizer, type ScriptedStep } from '@/device/recognizer/stand-in'
import { DEMO_SPEECH } from '@/lib/reading/demo'
import { needsRecognizer } from '@/lib/reading/microphone-policy'
import type { ReadingSession } from '@/lib/reading/session'
import { strings } from '@/lib/strings'
import { afterFrame } from '@/lib/time'

type Voice = {
  status: 'off' | 'starting' | 'listening'
  /** The end of the latest utterance. */
  heard: string
  isSilent: boolean
}

const HEARD_LENGTH = { 'zh-HK': 12, 'zh-TW': 12, 'en-US': 26 }
const RESTART_AFTER_MS = 12_000
const OFFER_AFTER_MS = 12_000
const DEMO_STEPS = DEMO_SPEECH.flatMap((text): ScriptedStep[] => [
  ...[...text].map((_, at) => ({ afterMs: at === 0 ? 700 : 230, text: text.slice(0, at + 1) })),
  { afterMs: 200, text, isFinal: true },
])

export const useVoice = create<Voice>(() => ({ status: 'off', heard: '', isSilent: false }))

let platformRecognizer: Recognizer | undefined
let demoRecognizer: Recognizer | undefined
let active: { recognizer: Recognizer; session: ReadingSession; inputs: unknown[] } | null = null
/** The session whose speech is still arriving, which outlasts `active` by the last words. */
let heardSession: ReadingSession | null = null
let settling: Promise<unknown> = Promise.resolve()
let watchdog: ReturnType<typeof setTimeout> | undefined

/** Runs the recogniser whenever the reading needs it and the microphone allows it. */
export function connectVoice(): () => void {
  const subscriptions = [useReading, useMicrophone].map((source) => source.subscribe(syncVoice))
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}

/** Resolves once the recogniser is listening, or has stopped and delivered its last words. */
export async function voiceSettled(): Promise<void> {
  await settling
}

function syncVoice(): void {
  const { session, state, mode, locale, isDemo } = useReading.getState()
  const { recording, holds } = useMicrophone.getState()
  if (state === 'idle') demoRecognizer = undefined
  const isWanted =
    session && mode !== 'fixed' && holds.length === 0 && needsRecognizer(state, recording)
  if (active && (!isWanted || active.session !== session)) stopListening()
  if (!isWanted) return
  const inputs = [locale, terms.all()]
  if (active?.inputs.every((input, at) => input === inputs[at])) return

  const recognizer = isDemo
    ? (demoRecognizer ??= createScriptedRecognizer(DEMO_STEPS, onEvent))
    : (platformRecognizer ??= new ExpoRecognizer(onEvent))
  const started = (active = { recognizer, session, inputs })
  heardSession = session
  useVoice.setState({ status: 'starting', heard: '' })
  watchForSilence()
  settling = recognizer.start(locale, session.hints).then(() => {
    if (active === started) useVoice.setState({ status: 'listening' })
  })
}

function stopListening(): void {
  const stopped = active
  active = null
  clearTimeout(watchdog)
  useVoice.setState({ status: 'off', isSilent: false })
  if (stopped) settling = stopped.recognizer.stop()
}

function onEvent(event: RecognizerEvent): void {
  if (event.type === 'error') return void onError(event.code)
  if (heardSession !== useReading.getState().session) return
  showHeardSoon(event.text)
  if (active) watchForSilence()
  if (event.type === 'partial') return withSession((session) => session.partial(event.text))
  logSpeech({ ...event, text: withSession((session) => session.final(event.text)) ?? event.text })
}

/** The script answers within this frame, and the status line in the next. */
function showHeardSoon(text: string): void {
  const length = HEARD_LENGTH[useReading.getState().locale]
  const heard = [...text.slice(-2 * length)].slice(-length).join('')
  void afterFrame().then(() => useVoice.setState({ heard }))
}

async function onError(code: RecognizerError): Promise<void> {
  if (code === 'interrupted') {
    stopListening()
    // During a recording a restart would only be refused again, so voice waits for a tap.
    if (useMicrophone.getState().recording) useMicrophone.setState({ failure: 'busy' })
    return pauseReading()
  }
  useMicrophone.setState({ failure: code === 'busy' ? 'busy' : 'unavailable' })
  showError(strings.prompter.voiceUnavailable)
  if (code !== 'denied') return
  // iOS says the same for a failed set-up. Where it is the permission, granting it is the cure.
  await refreshPermissions()
  if (isVoiceDenied()) useMicrophone.setState({ failure: null })
}

/** A deaf recogniser and a quiet speaker look the same: restart once, then only offer a switch. */
function watchForSilence(): void {
  clearTimeout(watchdog)
  if (useVoice.getState().isSilent) useVoice.setState({ isSilent: false })
  watchdog = setTimeout(() => {
    const { state, locale } = useReading.getState()
    if (!active || state !== 'running') return watchForSilence()
    void active.recognizer.stop()
    void active.recognizer.start(locale, active.session.hints)
    watchdog = setTimeout(() => useVoice.setState({ isSilent: true }), OFFER_AFTER_MS)
  }, RESTART_AFTER_MS)
}
