import { translated } from './translated'
import { formatCount } from '@/lib/format'
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/lib/script/limits'

const english = {
  newTitle: 'New script',
  editTitle: 'Edit script',
  title: 'Title',
  body: 'Script',
  bodyHint: 'Write or paste what you will say. Notes in [brackets] need not be spoken.',
  counter: (count: number) => `${formatCount(count)} / ${formatCount(MAX_BODY_LENGTH)}`,
  truncated: `A script holds at most ${formatCount(MAX_BODY_LENGTH)} characters, so the new text was cut to fit.`,
  titleBlank: 'Give the script a title.',
  titleTooLong: `A title holds at most ${MAX_TITLE_LENGTH} characters.`,
  saved: 'Saved',
  saveAsNew: 'Save as new',
  newCopyTitle: 'Title of the copy',
  copySuffix: ' copy',
  setCurrent: 'Set as current',
  isCurrent: 'Current script',
  openPrompter: 'Open prompter',
}

export const editor = translated(english, english)
