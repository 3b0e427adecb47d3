import type { RecognitionListener, Recognizer, RecognizerEvent } from './contract'
import { createRecognizer } from './recognizer'

/** For stores/voice.ts alone. */
export class ExpoRecognizer implements Recognizer {
  start: Recognizer['start']
  stop: Recognizer['stop']

  constructor(emit: (event: RecognizerEvent) => void) {
    const recognizer = createRecognizer(speechOnly(emit), { error() {}, note() {} })
    this.start = (locale, hints) => recognizer.start(locale, hints)
    this.stop = () => recognizer.stop()
  }
}

export function speechOnly(emit: (event: RecognizerEvent) => void): RecognitionListener {
  return (event) => {
    if (event.type !== 'level' && event.type !== 'slow' && event.type !== 'revision') emit(event)
  }
}
