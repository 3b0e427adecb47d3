import { Platform } from 'react-native'
import { files } from './files'
import { disk } from '@/test/mocks/expo-file-system'

const GIGABYTE = 2 ** 30

test('space that the system can purge counts as free', async () => {
  Object.assign(disk, { freeBytes: 22 * GIGABYTE, purgeableBytes: 21.9 * GIGABYTE })
  expect(await files.freeBytes()).toBe(22 * GIGABYTE)
})

test('every folder of recordings among the documents is kept out of iCloud', async () => {
  await files.keepOutOfBackups()
  for (const folder of ['camera', 'recorder', 'takes', 'audio', 'exports'] as const) {
    await files.list(folder)
  }
  const documents = [...disk.folders].filter((uri) => uri.startsWith('file:///document/'))
  expect(documents).toHaveLength(3)
  expect(disk.notBackedUp).toEqual(new Set(Platform.OS === 'ios' ? documents : []))
})
