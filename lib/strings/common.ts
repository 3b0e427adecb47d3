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

const hongKong: typeof english = {
  add: '新增',
  cancel: '取消',
  close: '關閉',
  delete: '刪除',
  discard: '捨棄',
  edit: '編輯',
  save: '儲存',
  share: '分享',
  goBack: '返回',
  openSettings: '開啟設定',
  toLibrary: '前往稿件庫',
  less: (label) => `減少${label}`,
  more: (label) => `增加${label}`,
  on: (action, subject) => `${action}：${subject}`,
  unsavedTitle: '要捨棄更改嗎？',
  unsavedMessage: '你輸入的內容尚未儲存。',
  keepEditing: '繼續編輯',
}

const taiwan: Partial<typeof english> = { unsavedTitle: '要捨棄變更嗎？' }

export const common = translated(english, hongKong, taiwan)
