import { translated } from './translated'

const english = {
  add: 'Add',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  edit: 'Edit',
  save: 'Save',
  share: 'Share',
  goBack: 'Go back',
  openSettings: 'Open settings',
  toLibrary: 'Go to Library',
  less: (label: string) => `Decrease ${label.toLowerCase()}`,
  more: (label: string) => `Increase ${label.toLowerCase()}`,
  on: (action: string, subject: string) => `${action}: ${subject}`,
  unsavedTitle: 'Discard your changes?',
  unsavedMessage: 'What you typed has not been saved.',
  keepEditing: 'Keep editing',
}

export const common = translated(english, english)
