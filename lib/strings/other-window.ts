import { translated } from './translated'

export const otherWindow = translated(
  {
    title: 'Open in another window',
    message:
      'One window at a time can use your scripts and takes. Go on there, or close it and this one will open.',
  },
  {
    title: '已在另一個視窗開啟',
    message: '講稿和片段同一時間只可在一個視窗使用。請在該視窗繼續；或把它關閉，這個視窗便會開啟。',
  }
)
