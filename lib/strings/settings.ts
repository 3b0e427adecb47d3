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
  scrollSpeed: 'Scroll speed',
  points: (value: number) => `${value} pt`,
  perMinute: (value: number) => `${formatCount(value)} characters a minute`,
  followMode: 'Follow mode',
  language: 'Recognition language',
  mirror: 'Mirror',
  landscape: 'Landscape',
  filming: 'Camera',
  panelHeight: 'Panel height',
  panelOpacity: 'Panel opacity',
  followWhileFilming: 'Voice follow while filming',
  recordings: 'Recordings',
  permissions: 'Permissions',
  permission: { microphone: 'Microphone', speech: 'Speech recognition', camera: 'Camera' },
  status: { granted: 'Allowed', denied: 'Denied', undetermined: 'Not asked yet' },
  browserTitle: 'Change it in your browser',
  browserMessage:
    'Open this site’s settings from the address bar, allow the microphone or camera, then come back.',
  yourData: 'Your data',
  exportAll: 'Export all scripts',
  allScripts: 'All scripts',
  privacy:
    'No account is needed and the app collects no data. Speech may go to your platform’s online speech service, so voice follow may not work offline. Its accuracy depends on the device, language, network and sound.',
}

export const settings = translated(english, english)
