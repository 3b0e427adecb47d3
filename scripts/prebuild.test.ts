import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { after, before, test } from 'node:test'
import { AndroidConfig } from 'expo/config-plugins'
import plist from '@expo/plist'
import { version } from '../package.json'

const ROOT = resolve(__dirname, '..')
const INPUTS = ['app.config.ts', 'package.json', 'react-native.config.js', 'assets', 'plugins']
const USAGES = ['Camera', 'Microphone', 'SpeechRecognition', 'PhotoLibraryAdd'].map(
  (name) => `NS${name}UsageDescription`
)
const IOS = 'ios/TeleprompterSubtitle'
const ANDROID = 'android/app/src/main'

const scratch = mkdtempSync(join(tmpdir(), 'prebuild-'))
const read = (path) => readFileSync(join(scratch, path), 'utf8')
const infoPlist = () => plist.parse(read(`${IOS}/Info.plist`))
const manifestAt = async (path) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest
const appManifest = () => manifestAt(join(scratch, ANDROID, 'AndroidManifest.xml'))

function run(program, options, cwd) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', APP_VARIANT: '', BUILD_NUMBER: '' }
  return execFileSync(join(ROOT, 'node_modules/.bin', program), options, {
    cwd,
    env,
    encoding: 'utf8',
  })
}

function linkedLibraries(platform) {
  const ask = (command) =>
    JSON.parse(run('expo-modules-autolinking', [command, '--platform', platform, '--json'], ROOT))
  return {
    expo: ask('resolve').modules,
    others: Object.values<any>(ask('react-native-config').dependencies),
  }
}

before(() => {
  for (const input of INPUTS) cpSync(join(ROOT, input), join(scratch, input), { recursive: true })
  symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'))
  const template = join(ROOT, 'node_modules/expo/template.tgz')
  run('expo', ['prebuild', '--no-install', '--template', template], scratch)
})

after(() => rmSync(scratch, { recursive: true }))

test('iOS has the scene manifest and delegate that iOS 27 needs', () => {
  const { UISceneConfigurations } = infoPlist().UIApplicationSceneManifest
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate')
  assert.match(read(`${IOS}/AppDelegate.swift`), /ExpoReactNativeFactoryProvider/)
})

test('iOS explains each permission in its own words, Save Video’s too', () => {
  const info = infoPlist()
  for (const key of USAGES) assert.match(info[key], /your (script|voice|takes?)\b/i, key)
})

test('iOS declares no encryption and no background mode', () => {
  assert.equal(infoPlist().ITSAppUsesNonExemptEncryption, false)
  assert.equal(infoPlist().UIBackgroundModes, undefined)
})

test('the name and the permission texts are in Hong Kong’s and Taiwan’s Chinese', () => {
  for (const [language, microphone] of [
    ['zh-HK', '咪高風'],
    ['zh-Hant', '麥克風'],
  ]) {
    const texts = read(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`)
    for (const key of ['CFBundleDisplayName', ...USAGES]) {
      assert.match(texts, new RegExp(`^${key} = "\\p{Script=Han}`, 'mu'))
    }
    assert.match(texts, new RegExp(microphone))
    const folder = `values-b+${language.replace('-', '+')}`
    assert.match(read(`${ANDROID}/res/${folder}/strings.xml`), /name="app_name">"提詞字幕"/)
  }
  // Without this, a phone set to English and then Chinese would be prompted in Chinese.
  assert.ok(infoPlist().CFBundleLocalizations.includes('en'))
})

test('both platforms have the package’s version, and one build number that follows it', () => {
  const [major, minor, patch] = version.split('.').map(Number)
  const build = major * 1_000_000 + minor * 1000 + patch
  const { CFBundleShortVersionString, CFBundleVersion } = infoPlist()
  assert.deepEqual([CFBundleShortVersionString, CFBundleVersion], [version, String(build)])
  assert.match(read('android/app/build.gradle'), new RegExp(`versionCode ${build}\\b`))
})

test('Android backs nothing up, runs no service, and can find the speech service', async () => {
  const { application, queries } = await appManifest()
  assert.equal(application![0].$['android:allowBackup'], 'false')
  assert.equal(application![0].service, undefined)
  assert.match(JSON.stringify(queries), /android\.speech\.RecognitionService/)
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m)
})

test('Android asks only for what the app uses, with every library’s manifest merged in', async () => {
  const { expo, others } = linkedLibraries('android')
  const folders = [
    ...expo.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...others.map(({ platforms }) => platforms.android.sourceDir),
  ]
  const paths = folders
    .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
  assert.ok(paths.some((path) => path.includes('expo-camera')))
  const manifests = await Promise.all([appManifest(), ...paths.map(manifestAt)])
  const entries = manifests.flatMap((manifest) => manifest['uses-permission'] ?? [])
  const names = new Set(entries.map(({ $ }) => $['android:name']))
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name'])
  assert.deepEqual([...names].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
  ])
})

test('iOS links the library that keeps recordings out of iCloud', () => {
  const names = linkedLibraries('ios').others.map(({ name }) => name)
  assert.ok(names.includes('react-native-blob-util'))
})
