import { plural, translated } from './translated'

const english = {
  writeFailed:
    'Could not save to this device. Your changes are kept while the app stays open. Free some space, or export them.',
  unreadable: (count: number) =>
    `${plural(count, 'saved item')} could not be read. Nothing was changed or deleted.`,
  sharing: 'Sharing is unavailable. The file is still on this device.',
  exportFailed: 'The file could not be written. Free some space and try again.',
  deleteFailed: 'The file could not be deleted. Try again.',
  storageFull: 'Storage full',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your saved scripts and takes are still on this device.',
  retry: 'Try again',
  notFoundTitle: 'Nothing here',
  notFoundMessage: 'It may have been deleted.',
}

export const errors = translated(english, english)
