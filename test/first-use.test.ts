import { pass } from './clock'
import { storage } from './mocks/async-storage'
import { storedRecords } from './records'

const CANTONESE = '@/lib/follow/tables/jyutping.json'
const HEAVY = ['mediabunny', CANTONESE, '@/lib/follow/tables/pinyin.json']

test('a launch runs neither the media library nor a sound table, and a reading only its own', async () => {
  const loaded: string[] = []
  for (const name of HEAVY) jest.doMock(name, () => (loaded.push(name), jest.requireActual(name)))
  const { studio } = jest.requireActual('@/studio')
  storage.fill(storedRecords({ scripts: [{}] }))
  await jest.requireActual('@/stores').loadStores()
  await studio.launch()
  await pass(1000)
  expect(loaded).toEqual([])
  void studio.start()
  await pass(5000)
  expect(loaded).toEqual([CANTONESE])
})
