import { plural, translated } from './translated'

const english = {
  emptyTitle: 'No scripts yet',
  emptyMessage: 'Write or paste a script, read it aloud, and the text follows your voice.',
  create: 'Create',
  tryDemo: 'Try a demo',
  new: 'New',
  search: 'Search scripts',
  noMatchTitle: 'No scripts match',
  noMatchMessage: 'Try another word from a title or a script.',
  current: 'Current',
  characters: (count: number) => plural(count, 'character'),
  actions: 'More actions',
  rename: 'Rename',
  exportTxt: 'Export .txt',
  deleteTitle: 'Delete this script?',
  deleteMessage: (title: string) =>
    `“${title}” will be deleted from this device. Its subtitle drafts stay.`,
  backupNote: 'Scripts stay on this device and do not sync. Export important ones as backups.',
}

export const library = translated(english, english)
