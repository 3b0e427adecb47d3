import { translated } from './translated'
import { formatCount } from '@/lib/format'

const english = {
  noScriptTitle: 'No current script',
  noScriptMessage: 'Choose a script in the Library, or create one.',
  noWordsTitle: 'Nothing to read',
  noWordsMessage: 'This script has no words outside its [notes]. Add some in the Library.',
  script: 'Script',
  start: 'Start',
  pause: 'Pause',
  resume: 'Resume',
  back: 'Back',
  reread: 'Reread',
  finish: 'Finish',
  startOver: 'Start over',
  camera: 'Camera',
  elapsed: 'Elapsed time',
  readingSettings: 'Reading settings',
  continueHere: 'Continue from here',
  progress: 'Progress through this sentence',
  ready: 'Tap a sentence to start from it.',
  paused: 'Paused',
  finished: 'Finished',
  scrolling: (cpm: number) => `Scrolling at ${formatCount(cpm)} characters a minute`,
  starting: 'Starting to listen…',
  slow: 'Speech recognition is slow to start…',
  interrupted: 'Paused by a call, an alarm or another app',
  languageSwitched: (language: string) =>
    `Recognition language changed to ${language}, to fit this script.`,
  listening: 'Listening',
  voiceUnavailable: 'Voice follow unavailable — using fixed scroll',
  obstacles: {
    denied: 'Microphone or speech permission is off, so the script uses fixed scroll.',
    'service-off': 'The speech service refused to start. Check that dictation is turned on.',
    network: 'The speech service could not be reached. Check your connection.',
    language: 'This device has no speech recognition for this language.',
    unavailable: 'Speech recognition did not answer, or this device has none.',
    busy: 'Speech recognition could not use the microphone.',
    'android-12-recording':
      'Android 12 and older cannot listen during a recording, so the script uses fixed scroll.',
    'off-while-filming': 'Voice follow is turned off while filming.',
    'fixed-chosen': 'Using fixed scroll.',
  },
  tryVoice: 'Try voice again',
  silence: 'Nothing has been heard for a while.',
  useFixed: 'Use fixed scroll',
  suggestionsTitle: 'Teach it these words?',
  suggestionsMessage: 'A correction helps the next reading and its subtitles.',
  suggestion: (heard: string, text: string) => `Heard “${heard}”, script says “${text}”`,
  added: 'Added',
}

export const prompter = translated(english, english)
