import { translated } from './translated'

const english = {
  close: 'Close camera',
  record: 'Record',
  finishRecording: 'Finish recording',
  recordingMark: 'Recording',
  rehearse: 'Rehearse',
  pauseReading: 'Pause reading',
  resumeReading: 'Resume reading',
  fullScreen: 'Full screen',
  exitFullScreen: 'Exit full screen',
  showControls: 'Show controls',
  holdHint: 'Hold the phone the way the text reads.',
  deniedTitle: 'Camera access is off',
  deniedMessage:
    'The camera films you while the script shows over the preview. Allow it in settings to record a take.',
  noMicrophoneTitle: 'Microphone access is off',
  noMicrophoneMessage:
    'A take filmed now will have no sound, and the script will use fixed scroll.',
  filmSilently: 'Film without sound',
  saving: (share: number) =>
    share > 0 ? `Saving the take… ${Math.round(share * 100)}%` : 'Saving the take…',
  stalled: 'The recording does not seem to be growing.',
  reopen: 'Reopen camera',
  stops: {
    'segment-saved': 'Recording stopped — segment saved',
    'nothing-saved': 'Recording stopped before anything playable was filmed, so it was discarded.',
    'left-for-later':
      'The recording could not be saved yet. Whatever plays will be recovered the next time the app opens.',
    'storage-full': 'Storage full. Recording stopped, and what was filmed is kept.',
    'camera-failed': 'The camera could not start. Another app may be using it.',
    closed: 'The camera was closed while the app was away.',
  },
  leaveTitle: 'Finish this take?',
  leaveMessage: 'Leaving stops the recording. The take is saved.',
  leave: 'Save and leave',
  keepRecording: 'Keep recording',
}

export const camera = translated(english, english)
