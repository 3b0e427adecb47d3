import type { ExpoConfig } from 'expo/config'

const IS_DEVELOPMENT = process.env.APP_VARIANT === 'development'
const APP_ID = `app.teleprompter.subtitle${IS_DEVELOPMENT ? '.dev' : ''}`
const INK = '#161311'
// Three plugins write this text and only one wins, so all three get the same.
const microphonePermission =
  'The microphone lets the script follow your voice, and records the sound of your takes.'

const config: ExpoConfig = {
  name: IS_DEVELOPMENT ? 'Teleprompter (Dev)' : 'Teleprompter Subtitle',
  slug: 'teleprompter-subtitle',
  version: '0.1.2',
  scheme: IS_DEVELOPMENT ? 'teleprompter-dev' : 'teleprompter',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, requireFullScreen: true },
  android: {
    package: APP_ID,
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
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: INK }],
    [
      'expo-camera',
      {
        cameraPermission: 'The front camera films you while you read your script.',
        microphonePermission,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission,
        speechRecognitionPermission:
          'Speech recognition lets the script follow your voice and drafts your subtitles.',
      },
    ],
    './plugins/with-storage-size',
  ],
  experiments: { typedRoutes: true },
}

export default config
