import { plural, translated } from './translated'

const english = {
  title: 'Takes',
  take: 'Take',
  numbered: (number: number) => `Take ${number}`,
  emptyTitle: 'No takes yet',
  emptyMessage: 'Takes that you record stay here until you discard them.',
  recoveredTitle: 'Recovered take',
  recovered: (count: number) =>
    `Recovered ${plural(count, 'interrupted take')}. Find them under Settings, Takes.`,
  interrupted: 'Interrupted',
  unchecked: 'This file could not be checked. Share it to see whether it plays.',
  noAudio: 'This take has no sound.',
  notMp4: 'This take is not an MP4, and is shared in the format it was recorded in.',
  share: (extension: string) => `Share ${extension.toUpperCase()}`,
  shareSrt: 'Share SRT',
  recordAgain: 'Record again',
  discardTitle: 'Discard this take?',
  discardMessage: 'The video is deleted from this device. This cannot be undone.',
}

export const takes = translated(english, english)
