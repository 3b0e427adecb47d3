import { create } from 'zustand'
import { openReadingLog } from './cue-log'
import { currentScript, scripts } from './library'
import { currentObstacle, useMicrophone } from './microphone'
import { usePermissions } from './permissions'
import { useSettings } from './settings'
import { terms } from './terms'
import type { Suggestion } from '@/lib/follow/mishearings'
import { speedSettingOf, type Locale } from '@/lib/model'
import { findSentenceAgain } from '@/lib/reading/carry-over'
import { DEMO_SCRIPT } from '@/lib/reading/demo'
import type { VoiceObstacle } from '@/lib/reading/microphone-policy'
import { ReadingSession, type ReadingOptions, type ReadingSnapshot } from '@/lib/reading/session'
import { parseScript } from '@/lib/script/parse'
import { now } from '@/lib/time'

export type Reading = ReadingSnapshot & {
  session: ReadingSession | null
  scriptId: string | null
  isDemo: boolean
  /** The mode in force, which is fixed scroll while there is an obstacle. */
  mode: ReadingOptions['mode']
  locale: Locale
  scrollCpm: number
  obstacle: VoiceObstacle | null
  suggestions: Suggestion[]
}

const AT_START: ReadingSnapshot = {
  state: 'idle',
  cursor: 0,
  sentenceIndex: 0,
  progress: 0,
  offer: null,
}
const TICK_MS = 100

export const useReading = create<Reading>(() => ({
  ...AT_START,
  session: null,
  scriptId: null,
  isDemo: false,
  mode: 'voice',
  locale: 'zh-HK',
  scrollCpm: 0,
  obstacle: null,
  suggestions: [],
}))

let ticker: ReturnType<typeof setInterval> | null = null

/** Runs an action on the session, then shows its outcome. */
export function withSession<Result>(
  action: (session: ReadingSession) => Result
): Result | undefined {
  const { session } = useReading.getState()
  if (!session) return undefined
  const result = action(session)
  publish()
  return result
}

export function pauseReading(): void {
  withSession((session) => session.pause())
}

/** Starts or resumes at once. A finished reading starts over. */
export function runReading(): void {
  withSession((session) => {
    if (session.snapshot().state === 'finished') session.beginAt(0)
    if (session.snapshot().state === 'idle') {
      openReadingLog(useReading.getState().isDemo ? undefined : currentScript(), session)
    }
    session.start()
    session.resume()
  })
}

export function setDemo(isDemo: boolean): void {
  useReading.setState({ isDemo, session: null })
  syncReading()
}

/** Keeps the session in line with the current script, the settings, the terms and the microphone. */
export function connectReading(): () => void {
  const sources = [scripts.useItems, terms.useItems, useSettings, useMicrophone, usePermissions]
  const subscriptions = sources.map((source) => source.subscribe(syncReading))
  syncReading()
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}

function syncReading(): void {
  const before = useReading.getState()
  const settings = useSettings.getState()
  const script = before.isDemo ? { id: 'demo', body: DEMO_SCRIPT } : currentScript()
  const obstacle = before.isDemo || settings.followMode === 'fixed' ? null : currentObstacle()
  const options: ReadingOptions = {
    mode: before.isDemo ? 'voice' : obstacle ? 'fixed' : settings.followMode,
    locale: before.isDemo ? 'zh-HK' : settings.locale,
    terms: terms.all(),
    scrollCpm: settings[speedSettingOf(settings.locale)],
  }

  let session = script && script.id === before.scriptId ? before.session : null
  if (script && session?.script.body !== script.body) {
    const edited = session
    session = new ReadingSession(parseScript(script.body), options, now)
    if (edited)
      session.beginAt(findSentenceAgain(edited.script, before.sentenceIndex, session.script))
  }
  session?.configure(options)
  const { mode, locale, scrollCpm } = options
  publish({ session, scriptId: script?.id ?? null, mode, locale, scrollCpm, obstacle })
}

function publish(change: Partial<Reading> = {}): void {
  const { session, mode } = { ...useReading.getState(), ...change }
  const snapshot = session?.snapshot() ?? AT_START
  const isScrolling = snapshot.state === 'running' && mode === 'fixed'
  if (isScrolling) ticker ??= setInterval(() => withSession((running) => running.tick()), TICK_MS)
  else if (ticker) {
    clearInterval(ticker)
    ticker = null
  }
  useReading.setState({ ...change, ...snapshot })
}
