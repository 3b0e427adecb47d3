import type { Engine, EngineFactory } from './contract'
import { createLevelMeter } from '@/device/level/meter'
import { BrowserResults } from '@/lib/speech/browser-results'

type Events = {
  start: Event
  result: SpeechRecognitionEvent
  error: SpeechRecognitionErrorEvent
  end: Event
}

/** TypeScript's DOM types have the events, but not the recogniser. */
type Recognition = Pick<Engine, 'stop' | 'abort'> & {
  start(): void
  addEventListener<Name extends keyof Events>(
    name: Name,
    listener: (event: Events[Name]) => void,
    options: AddEventListenerOptions
  ): void
}

declare const window: Record<'SpeechRecognition' | 'webkitSpeechRecognition', new () => Recognition>

/** The Web Speech API itself: the library's web module passes on only one result of each event. */
export const createEngine: EngineFactory = (listener, log) => {
  const meter = createLevelMeter((db) => listener.onLevel(db), log)
  let recognition: Recognition | undefined
  let subscription: AbortController | undefined

  return {
    start({ tag }) {
      subscription?.abort()
      subscription = new AbortController()
      const { signal } = subscription
      const results = new BrowserResults(listener.onResult)
      recognition = new (window.webkitSpeechRecognition ?? window.SpeechRecognition)()
      Object.assign(recognition, { lang: tag, continuous: true, interimResults: true })
      recognition.addEventListener('start', () => listener.onStart(), { signal })
      recognition.addEventListener('result', (event) => results.read(event), { signal })
      recognition.addEventListener('error', ({ error }) => listener.onError(error), { signal })
      recognition.addEventListener('end', () => listener.onEnd(), { signal })
      recognition.start()
      void meter.start()
    },
    stop: () => recognition?.stop(),
    abort: () => recognition?.abort(),
    release: () => void meter.stop(),
  }
}
