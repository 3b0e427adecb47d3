import { translated } from './translated'

const english = {
  title: 'Reference audio',
  record: 'Record reference audio',
  recording: 'Recording audio',
  emptyTitle: 'No reference audio yet',
  emptyMessage: 'Turn on “Record reference audio” in the Prompter, then start reading.',
  note: 'One recording is kept. A new one replaces it, so share this one first if you need it.',
  play: 'Play',
  stop: 'Stop',
  replaceTitle: 'Replace the reference audio?',
  replaceMessage: 'A new recording will replace the existing one. Share it first if you need it.',
  replace: 'Replace',
  keep: 'Keep the old one',
  saved: 'Reference audio saved',
  recovered: 'Reference audio that was cut off has been recovered.',
  lostInCrash: 'A reference recording was cut off and cannot be played. Any earlier one is kept.',
  failed: 'Reference audio could not be recorded. Any earlier recording is kept.',
  needsMicrophone: 'Reference audio needs microphone permission.',
  deleteTitle: 'Delete the reference audio?',
  deleteMessage: 'This cannot be undone.',
}

export const reference = translated(english, english)
