import { plural, translated } from './translated'

const english = {
  emptyTitle: 'No subtitle drafts yet',
  emptyMessage: 'Drafts come from prompter sessions with voice follow on.',
  cues: (count: number) => plural(count, 'cue'),
  cue: (number: number) => `Cue ${number}`,
  noCuesTitle: 'No cues left',
  noCuesMessage: 'Delete this draft, or read the script again for a new one.',
  reminder: 'This is a draft. Check it against the video before you publish.',
  exportSrt: 'Export SRT',
  exportTxt: 'Export TXT',
  split: 'Split',
  merge: 'Merge with next',
  start: 'Start',
  end: 'End',
  text: 'Text',
  shift: 'Shift times',
  shiftLabel: 'Seconds to add to every time',
  shiftHint: 'A negative number, such as -0.5, makes the subtitles earlier.',
  deleteDraft: 'Delete draft',
  deleteTitle: 'Delete this draft?',
  deleteCueTitle: 'Delete this cue?',
  deleteMessage: 'This cannot be undone.',
  errors: {
    badTime: 'Write the time as hh:mm:ss,mmm.',
    notBeforeEnd: 'The start must be before the end.',
    overlapsPrevious: 'This overlaps the previous cue.',
    overlapsNext: 'This overlaps the next cue.',
    emptyText: 'A cue needs some text.',
    tooShort: 'This cue is too short to split.',
    badShift: 'Enter a number of seconds, such as 0.5 or -1.',
    beforeZero: 'That would put the whole first cue before the start.',
  },
}

export const subtitles = translated(english, english)
