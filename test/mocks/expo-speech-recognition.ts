import { Platform } from 'react-native'
import { permissions } from './permissions'

const LATENCY_MS = 50
const SERVER_LIMIT_MS = 60_000
const DEFAULT_CATEGORY = {
  category: 'playAndRecord',
  categoryOptions: ['allowBluetooth', 'defaultToSpeaker'],
  mode: 'measurement',
}

let listeners: [string, any][] = []

/** The platform's speech service. Its events carry no run id, and every error ends the run. */
export const speech = {
  phase: 'off' as 'off' | 'starting' | 'listening',
  starts: [] as any[],
  /** Starts that came while another run was live. */
  overlaps: 0,
  aborts: 0,
  /** Gives the error with which a start fails, or `hang` for no answer at all. */
  refuse: (_options): string | null => null,
  sendsEnd: true,
  /** The final that a stop brings out, if any. */
  finalAtStop: null as string | null,
  audioSession: {} as any,
  /** Whether iOS can recognise the locale on the device. A `missing` model is supported, but absent. */
  model: 'installed' as 'installed' | 'missing' | 'unsupported',
  /** How often a start has set and activated the iOS audio session. */
  sessionResets: 0,
  /** Android's formatting in the latest run. */
  formatting: null as string | null,

  reset() {
    Object.assign(this, { phase: 'off', starts: [], overlaps: 0, aborts: 0, sendsEnd: true })
    this.refuse = () => null
    Object.assign(this, { model: 'installed', sessionResets: 0, formatting: null })
    this.finalAtStop = null
    this.audioSession = { category: 'soloAmbient', categoryOptions: [], mode: 'default' }
  },
  disconnect() {
    listeners = []
    this.phase = 'off'
  },
  send(name, event?) {
    for (const [wanted, listener] of listeners) if (wanted === name) listener(event)
  },
  result(transcript, isFinal = false) {
    if (this.phase !== 'listening') throw new Error(`Nothing is listening to “${transcript}”`)
    this.send('result', { isFinal, results: transcript ? [{ transcript, segments: [] }] : [] })
  },
  /** On the library's scale, -2 to 10. It is sent only to a run that asked for it. */
  volume(value) {
    const isWanted = this.starts.at(-1)?.volumeChangeEventOptions?.enabled
    if (this.phase === 'listening' && isWanted) this.send('volumechange', { value })
  },
  fail(error) {
    this.send('error', { error, message: '' })
    this.end()
  },
  end() {
    this.phase = 'off'
    this.finalAtStop = null
    if (this.sendsEnd) this.send('end')
  },
}

export const ExpoSpeechRecognitionModule = {
  addListener(name, listener) {
    listeners.push([name, listener])
  },
  start(options) {
    if (speech.phase !== 'off') speech.overlaps++
    speech.phase = 'starting'
    speech.starts.push(options)
    const run = speech.starts.length
    const setUpError = (Platform.OS === 'ios' ? setUpIos : setUpAndroid)(options)
    setTimeout(() => {
      const error = setUpError ?? speech.refuse(options)
      if (error === 'hang' || speech.phase !== 'starting') return
      if (error) return speech.fail(error)
      speech.phase = 'listening'
      speech.send('start')
      if (Platform.OS !== 'ios') return
      if (isOnDevice(options))
        return speech.model === 'missing' && speech.fail('service-not-allowed')
      setTimeout(() => {
        if (speech.starts.length === run && speech.phase === 'listening')
          speech.fail('audio-capture')
      }, SERVER_LIMIT_MS)
    }, LATENCY_MS)
  },
  stop() {
    setTimeout(() => {
      if (speech.phase === 'listening' && speech.finalAtStop !== null) {
        speech.result(speech.finalAtStop, true)
        speech.end()
      } else if (Platform.OS === 'ios') speech.end()
      else if (speech.phase !== 'off') speech.fail('client')
    }, LATENCY_MS)
  },
  abort() {
    speech.aborts++
    setTimeout(() => speech.fail('aborted'), LATENCY_MS)
  },
  setCategoryIOS(category) {
    if (Platform.OS !== 'ios') throw new Error('Only on iOS')
    speech.audioSession = category
  },
  getSpeechRecognizerPermissionsAsync: () => permissions.check('speech'),
  requestSpeechRecognizerPermissionsAsync: () => permissions.request('speech'),
}

const isOnDevice = (options) =>
  options.requiresOnDeviceRecognition && speech.model !== 'unsupported'

function setUpIos(options) {
  speech.audioSession = options.iosCategory ?? DEFAULT_CATEGORY
  speech.sessionResets++
  return null
}

/** Intent options are looked up by reflection, and formatting came with Android 13. */
function setUpAndroid({ addsPunctuation, androidIntentOptions }) {
  const chosen = androidIntentOptions?.EXTRA_ENABLE_FORMATTING
  if (Number(Platform.Version) < 33) return chosen ? 'audio-capture' : null
  speech.formatting = chosen ?? (addsPunctuation ? 'quality' : null)
  return null
}
