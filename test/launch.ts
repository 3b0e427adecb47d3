import { pass } from './clock'
import { storage } from './mocks/async-storage'
import { killApp } from './mocks/system'
import { storedRecords } from './records'

const STORES = [
  'camera',
  'drafts',
  'filming',
  'lifecycle',
  'microphone',
  'notices',
  'prompter',
  'reading',
  'reference-audio',
  'settings',
  'takes',
  'voice',
]

// These hold no state and are slow to load, so every launch shares them.
for (const name of [
  'react',
  'react-native',
  'zod',
  'zustand',
  '@/lib/model',
  '@/lib/strings',
  '@/lib/reading/session',
  '@/lib/script/parse',
  '@/lib/subtitles/cues',
  '@/lib/subtitles/export',
  '@/lib/take/media',
  '@/lib/terms/validate',
  '@/lib/speech/utterances',
]) {
  const loaded = jest.requireActual(name)
  jest.doMock(name, () => loaded)
}

/** Ends any running app and starts the stores afresh. It returns all that they export. */
export async function launch(data?) {
  await pass()
  killApp()
  if (data) storage.fill(storedRecords(data))
  const app: any = { toasts: [] }
  jest.isolateModules(() => {
    for (const name of STORES) Object.assign(app, jest.requireActual(`@/stores/${name}`))
  })
  app.useNotices.subscribe(({ toast }, before) => {
    if (toast && toast !== before.toast) app.toasts.push(toast.message)
  })
  app.connectStores()
  await app.loadApp()
  await pass()
  return app
}
