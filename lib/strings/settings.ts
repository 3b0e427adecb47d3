import { backup } from './backup'
import { translated } from './translated'
import { formatCount } from '@/lib/format'

const english = {
  reading: 'Reading',
  preview: {
    'zh-HK': '大家好，歡迎收睇。今日我哋一齊學沖奶茶。',
    'zh-TW': '大家好，歡迎收看。今天我們一起學泡茶。',
    'en-US': 'Hello and welcome. Today we make tea.',
  },
  fontSize: 'Font size',
  lineSpacing: 'Line spacing',
  textWidth: 'Text width',
  scrollSpeed: 'Scroll speed',
  points: (value: number) => `${value} pt`,
  perMinute: (value: number) => `${formatCount(value)} characters a minute`,
  followMode: 'Follow mode',
  language: 'Recognition language',
  spokenCommands: 'Spoken commands',
  commands: {
    'zh-HK': 'Said alone, 再嚟過 is Reread and 上一句 is Back.',
    'zh-TW': 'Said alone, 再來一次 is Reread and 上一句 is Back.',
    'en-US': 'Said alone, “take two” is Reread and “previous sentence” is Back.',
  },
  countdown: 'Countdown',
  countdowns: { '0': 'Off', '3': '3 s', '10': '10 s' },
  mirror: 'Mirror',
  landscape: 'Landscape',
  filming: 'Camera',
  panelHeight: 'Panel height',
  panelOpacity: 'Panel opacity',
  followWhileFilming: 'Voice follow while filming',
  recordings: 'Recordings',
  interfaceLanguage: 'Interface language',
  // Each is in its own language, so that it can be found from any other.
  languages: {
    device: 'Same as device',
    en: 'English',
    'zh-HK': '繁體中文（香港）',
    'zh-TW': '繁體中文（台灣）',
  },
  permissions: 'Permissions',
  permission: { microphone: 'Microphone', speech: 'Speech recognition', camera: 'Camera' },
  status: { granted: 'Allowed', denied: 'Denied', undetermined: 'Not asked yet' },
  browserTitle: 'Change it in your browser',
  browserMessage:
    'Open this site’s settings from the address bar, allow the microphone or camera, then come back.',
  yourData: 'Your data',
  exportAll: 'Export all scripts',
  import: 'Import',
  backup: backup.en,
  importNote:
    'The export also holds your terms and settings. Import reads it, or scripts in .txt and .md files, and overwrites nothing.',
  privacy:
    'No account is needed and the app collects no data. Speech may go to your platform’s online speech service, so voice follow may not work offline. Its accuracy depends on the device, language, network and sound.',
  help: 'Troubleshooting',
  shareLog: 'Share device log',
  logNote:
    'It lists recent errors and changes of state, with no script or speech. It leaves this device only if you share it.',
}

const hongKong: typeof english = {
  reading: '閱讀',
  preview: english.preview,
  fontSize: '字體大小',
  lineSpacing: '行距',
  textWidth: '文字闊度',
  scrollSpeed: '捲動速度',
  points: (value) => `${value} 點`,
  perMinute: (value) => `每分鐘 ${formatCount(value)} 字`,
  followMode: '跟隨模式',
  language: '辨識語言',
  spokenCommands: '語音指令',
  commands: {
    'zh-HK': '單獨說「再嚟過」可重讀，說「上一句」可返回上一句。',
    'zh-TW': '單獨說「再來一次」可重讀，說「上一句」可返回上一句。',
    'en-US': '單獨說「take two」可重讀，說「previous sentence」可返回上一句。',
  },
  countdown: '倒數',
  countdowns: { '0': '關', '3': '3 秒', '10': '10 秒' },
  mirror: '鏡像',
  landscape: '橫向',
  filming: '相機',
  panelHeight: '講稿面板高度',
  panelOpacity: '講稿面板不透明度',
  followWhileFilming: '錄影時使用語音跟隨',
  recordings: '錄影和錄音',
  interfaceLanguage: '介面語言',
  languages: { ...english.languages, device: '跟隨裝置' },
  permissions: '權限',
  permission: { microphone: '咪高風', speech: '語音辨識', camera: '相機' },
  status: { granted: '已允許', denied: '已拒絕', undetermined: '尚未詢問' },
  browserTitle: '請在瀏覽器中更改',
  browserMessage: '請從網址列開啟這個網站的設定，允許使用咪高風或相機，然後返回。',
  yourData: '你的資料',
  exportAll: '匯出所有講稿',
  import: '匯入',
  backup: backup['zh-HK'],
  importNote:
    '匯出的檔案亦包含詞彙和設定。你可匯入這個檔案，或 .txt 和 .md 講稿；現有內容不會被覆寫。',
  privacy:
    '無需帳戶，App 亦不會收集任何資料。語音可能會傳送到系統的網上語音服務，因此離線時語音跟隨未必可用。準確度視乎裝置、語言、網絡和聲音環境而定。',
  help: '疑難排解',
  shareLog: '分享裝置記錄',
  logNote: '記錄只列出最近的錯誤和狀態，不含講稿或說話內容。除非你分享，否則不會離開這部裝置。',
}

const taiwan: Partial<typeof english> = {
  textWidth: '文字寬度',
  backup: backup['zh-TW'],
  permission: { ...hongKong.permission, microphone: '麥克風' },
  browserTitle: '請在瀏覽器中變更',
  browserMessage: '請從網址列開啟這個網站的設定，允許使用麥克風或相機，然後返回。',
  importNote:
    '匯出的檔案也包含詞彙和設定。你可以匯入這個檔案，或 .txt 和 .md 講稿；現有內容不會被覆寫。',
  privacy:
    '不需要帳號，App 也不會收集任何資料。語音可能會傳送到系統的線上語音服務，因此離線時語音跟隨不一定能用。準確度取決於裝置、語言、網路和聲音環境。',
  shareLog: '分享裝置紀錄',
  logNote: '紀錄只列出最近的錯誤和狀態，不含講稿或說話內容。除非你分享，否則不會離開此裝置。',
}

export const settings = translated(english, hongKong, taiwan)
