import { Platform } from 'react-native'
import { permissions } from './permissions'

const LATENCY_MS = 50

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

  reset() {
    Object.assign(this, { phase: 'off', starts: [], overlaps: 0, aborts: 0, sendsEnd: true })
    this.refuse = () => null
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
    if (options.iosCategory) speech.audioSession = options.iosCategory
    setTimeout(() => {
      const error = speech.refuse(options)
      if (error === 'hang' || speech.phase !== 'starting') return
      if (error) return speech.fail(error)
      speech.phase = 'listening'
      speech.send('start')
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
  getAudioSessionCategoryAndOptionsIOS() {
    if (Platform.OS !== 'ios') throw new Error('Only on iOS')
    return speech.audioSession
  },
  getSpeechRecognizerPermissionsAsync: () => permissions.check('speech'),
  requestSpeechRecognizerPermissionsAsync: () => permissions.request('speech'),
}
