import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const IS_DEVELOPMENT = process.env.APP_VARIANT === 'development'
const APP_ID = `app.teleprompter.subtitle${IS_DEVELOPMENT ? '.dev' : ''}`
const INK = '#161311'

// It rises with the version. A store takes each number once, so a second upload sets its own.
const BUILD_NUMBER =
  Number(process.env.BUILD_NUMBER) ||
  version.split('.').reduce((number, part) => number * 1000 + parseInt(part), 0)

const ENGLISH = {
  name: IS_DEVELOPMENT ? 'Teleprompter (Dev)' : 'Teleprompter Subtitle',
  camera: 'The front camera films you while you read your script.',
  microphone:
    'The microphone lets the script follow your voice, and records the sound of your takes.',
  speech: 'Speech recognition lets the script follow your voice and drafts your subtitles.',
  photos: 'Your take is added to Photos when you choose Save Video.',
}

const HONG_KONG: typeof ENGLISH = {
  name: IS_DEVELOPMENT ? '提詞字幕（開發版）' : '提詞字幕',
  camera: '前置相機用來在你朗讀講稿時為你拍攝。',
  microphone: '咪高風用來讓講稿跟隨你的聲音，並錄下片段的聲音。',
  speech: '語音辨識用來讓講稿跟隨你的聲音，並產生字幕草稿。',
  photos: '選擇「儲存影片」時，片段會加入你的相片圖庫。',
}

const TAIWAN: typeof ENGLISH = {
  ...HONG_KONG,
  microphone: '麥克風用來讓講稿跟隨你的聲音，並錄下片段的聲音。',
  photos: '選擇「儲存影片」時，片段會加入你的照片圖庫。',
}

// Both systems use zh-Hant for Taiwan, and zh-HK for Hong Kong and Macau.
const LOCALES = { en: localeOf(ENGLISH), 'zh-HK': localeOf(HONG_KONG), 'zh-Hant': localeOf(TAIWAN) }

// Three plugins write this text and only one wins, so all three get the same.
const microphonePermission = ENGLISH.microphone

const config: ExpoConfig = {
  name: ENGLISH.name,
  slug: 'teleprompter-subtitle',
  version,
  scheme: IS_DEVELOPMENT ? 'teleprompter-dev' : 'teleprompter',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: LOCALES,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSPhotoLibraryAddUsageDescription: ENGLISH.photos },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: INK },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    // Built with Xcode 27, an app with no scene manifest does not launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: { ios: Object.keys(LOCALES) } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: INK }],
    [
      'expo-camera',
      { cameraPermission: ENGLISH.camera, microphonePermission, barcodeScannerEnabled: false },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    [
      'expo-speech-recognition',
      { microphonePermission, speechRecognitionPermission: ENGLISH.speech },
    ],
    './plugins/with-storage-size',
  ],
  experiments: { typedRoutes: true },
}

export default config

function localeOf(texts: typeof ENGLISH): Record<'ios' | 'android', Record<string, string>> {
  return {
    ios: {
      CFBundleDisplayName: texts.name,
      NSCameraUsageDescription: texts.camera,
      NSMicrophoneUsageDescription: texts.microphone,
      NSSpeechRecognitionUsageDescription: texts.speech,
      NSPhotoLibraryAddUsageDescription: texts.photos,
    },
    android: { app_name: texts.name },
  }
}
