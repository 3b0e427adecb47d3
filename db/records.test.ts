import { draftRecords } from './drafts'
import { progressRecords } from './progress'
import { referenceAudioRecord, unfinishedAudioRecord } from './reference-audio'
import { scriptRecords } from './scripts'
import { settingsRecord } from './settings'
import { takeRecords } from './takes'
import { termRecords } from './terms'
import { unsavedScriptRecords } from './unsaved-scripts'
import { DEFAULT_SETTINGS } from '@/lib/model'
import FORMAT_1 from '@/test/fixtures/format-1.json'
import FORMAT_2 from '@/test/fixtures/format-2.json'
import { storage } from '@/test/mocks/async-storage'

const SETTINGS = 'teleprompter/settings/1'
const RECORDS = {
  script: scriptRecords,
  settings: settingsRecord,
  term: termRecords,
  draft: draftRecords,
  take: takeRecords,
  'reference-audio': referenceAudioRecord,
}
const DAMAGE = [
  ['cut off', '{"version":1,"data":{"id":'],
  ['of the wrong shape', '{"version":1,"data":{"fontSize":"big"}}'],
  ['from a newer release', JSON.stringify({ ...FORMAT_1[SETTINGS], version: 99 })],
]

beforeEach(() => {
  for (const [key, record] of Object.entries(FORMAT_1))
    storage.values.set(key, JSON.stringify(record))
})

test('data stored in format 1 opens whole, and opening it writes nothing', async () => {
  const before = new Map(storage.values)
  for (const [kind, records] of Object.entries(RECORDS)) {
    const { value, unreadable } = await records.load()
    expect(storage.all(kind)).not.toEqual([])
    const stored = storage.all(kind).map((data) => {
      if (kind !== 'reference-audio') return data
      const { fileName, durationMs, ...audio } = data
      return { ...audio, parts: [{ fileName, durationMs }] }
    })
    expect([[value].flat(), unreadable]).toMatchObject([stored, 0])
  }
  expect(storage.values).toEqual(before)
})

test('format 1 gets the new settings’ defaults, and its drafts count as edited', async () => {
  expect((await settingsRecord.load()).value).toMatchObject({
    countdownSeconds: 3,
    spokenCommands: true,
    chineseLocale: 'zh-TW',
  })
  expect((await draftRecords.load()).value).toMatchObject([{ isEdited: true }])
})

test('data stored in format 2 opens whole, and opening it writes nothing', async () => {
  storage.values.clear()
  for (const [key, record] of Object.entries(FORMAT_2))
    storage.values.set(key, JSON.stringify(record))
  const before = new Map(storage.values)
  const { draft, ...others } = {
    ...RECORDS,
    progress: progressRecords,
    'unsaved-script': unsavedScriptRecords,
    'unfinished-audio': unfinishedAudioRecord,
  }
  for (const [kind, records] of Object.entries(others)) {
    const { value, unreadable } = await records.load()
    expect(storage.all(kind)).not.toEqual([])
    expect([[value].flat(), unreadable]).toEqual([storage.all(kind), 0])
  }
  const [{ pages, cues: last, ...head }] = storage.all('draft')
  const cues = pages.flatMap((page) => FORMAT_2[`teleprompter/draft-cues/t1/${page}`].data.cues)
  expect(await draft.load()).toEqual({
    value: [{ ...head, cues: [...cues, ...last] }],
    unreadable: 0,
  })
  expect(storage.values).toEqual(before)
})

test.each(DAMAGE)('a script that is %s is counted, and the others load', async (_, damaged) => {
  storage.values.set('teleprompter/script/s2', damaged)
  expect(await scriptRecords.load()).toMatchObject({ value: [{ id: 's1' }], unreadable: 1 })
  expect(storage.values.get('teleprompter/script/s2')).toBe(damaged)
})

test.each(DAMAGE)('a settings record that is %s is untouched by a save', async (_, damaged) => {
  storage.values.set(SETTINGS, damaged)
  expect(await settingsRecord.load()).toEqual({ value: null, unreadable: 1 })
  await settingsRecord.save(DEFAULT_SETTINGS)
  expect(storage.values.get(SETTINGS)).toBe(damaged)
  expect(await settingsRecord.load()).toEqual({ value: DEFAULT_SETTINGS, unreadable: 1 })
})

test('what was saved after a failed read is still there once reading works again', async () => {
  storage.failingReads.add(SETTINGS)
  await settingsRecord.load()
  await settingsRecord.save(DEFAULT_SETTINGS)
  storage.failingReads.clear()
  expect(await settingsRecord.load()).toEqual({ value: DEFAULT_SETTINGS, unreadable: 0 })
})
