import * as fc from 'fast-check'
import { draftRecords } from './drafts'
import AsyncStorage, { storage } from '@/test/mocks/async-storage'
import { DATE } from '@/test/records'

const BLANK = { id: 'd', scriptId: 's', scriptTitle: '地理', createdAt: DATE }
const draftOf = (cues) => ({ ...BLANK, source: null, isEdited: true, cues })
const cuesOf = (count, label = '第幾句字幕') =>
  Array.from({ length: count }, (_, at) => ({ startMs: at, endMs: at + 1, text: label + at }))
const reopen = async () => (await draftRecords.load()).value[0]?.cues

/** Calls back after each write and removal, with the number of characters written. */
function watchWrites(onWrite) {
  for (const name of ['setItem', 'removeItem'] as const) {
    const write: any = AsyncStorage[name]
    jest.spyOn(AsyncStorage, name).mockImplementation(async (key, value = '') => {
      await write(key, value)
      onWrite(value.length)
    })
  }
}

beforeEach(() => draftRecords.load())
afterEach(() => jest.restoreAllMocks())

test('what is written grows in step with a reading, and no value grows large', async () => {
  let written = 0
  watchWrites((length) => (written += length))
  const cues = cuesOf(1200)
  const totals = []
  for (let count = 1; count <= cues.length; count++) {
    await draftRecords.save(draftOf(cues.slice(0, count)))
    totals.push(written)
  }
  expect(totals[1199] / totals[599]).toBeLessThan(2.2)
  expect(Math.max(...[...storage.values.values()].map(({ length }) => length))).toBeLessThan(2000)
  expect(await reopen()).toEqual(cues)
})

test('an edit to a long draft writes one page and the draft’s own record', async () => {
  await draftRecords.save(draftOf(cuesOf(1000)))
  const cues = await reopen()
  const writes = []
  watchWrites((length) => length && writes.push(length))
  await draftRecords.save(draftOf(cues.filter((_, at) => at !== 3)))
  expect(writes).toHaveLength(2)
})

test('a crash after any write leaves the old cues or the new, and no stray page', async () => {
  const splice = fc.tuple(fc.nat(90), fc.nat(45), fc.nat(45))
  let disks = []
  watchWrites(() => disks.push(new Map(storage.values)))
  const survivesCrashes = async (splices) => {
    storage.values.clear()
    await draftRecords.load()
    const crashes = []
    let before
    for (const [step, [from, count, added]] of splices.entries()) {
      const after = [...(before ?? [])]
      after.splice(from, count, ...cuesOf(added, `${step}:`))
      disks = []
      await draftRecords.save(draftOf(after))
      crashes.push(...disks.map((disk) => [disk, [before, after]]), [disks.at(-1), [after]])
      before = after
    }
    disks = []
    await draftRecords.remove('d')
    crashes.push(...disks.map((disk) => [disk, [undefined]]))
    for (const [disk, allowed] of crashes) {
      storage.values.clear()
      storage.fill(Object.fromEntries(disk))
      expect(allowed.map((cues) => JSON.stringify(cues))).toContain(JSON.stringify(await reopen()))
      expect(storage.all('draft-cues')).toHaveLength(storage.all('draft')[0]?.pages.length ?? 0)
    }
  }
  await fc.assert(fc.asyncProperty(fc.array(splice, { maxLength: 6 }), survivesCrashes), {
    numRuns: 30,
    seed: 14,
  })
})

test('saves that overlap, one of them refused halfway, end with the last', async () => {
  const cues = cuesOf(90)
  await draftRecords.save(draftOf(cues))
  let writes = 0
  watchWrites(() => {
    if (++writes === 2) throw new Error('Database or disk is full')
  })
  const last = [...cuesOf(30, '後'), ...cues.slice(50)]
  const saves = [cuesOf(70, '先'), last].map((each) => draftRecords.save(draftOf(each)))
  expect(await Promise.allSettled(saves)).toMatchObject([
    { status: 'rejected' },
    { status: 'fulfilled' },
  ])
  expect(await reopen()).toEqual(last)
})

test('a long draft of format 1 opens whole with nothing written, and survives an edit', async () => {
  const cues = cuesOf(500)
  storage.fill({ 'teleprompter/draft/d': JSON.stringify({ version: 1, data: { ...BLANK, cues } }) })
  const onWrite = jest.fn()
  watchWrites(onWrite)
  const opened = await reopen()
  expect(opened).toEqual(cues)
  expect(onWrite).not.toHaveBeenCalled()
  await draftRecords.save(draftOf(opened.slice(1)))
  expect(await reopen()).toEqual(cues.slice(1))
})

test.each(['draft/d', 'draft-cues/d/2'])(
  'while %s cannot be read the draft is reported, and all of it is kept',
  async (key) => {
    await draftRecords.save(draftOf(cuesOf(70)))
    storage.failingReads.add(`teleprompter/${key}`)
    expect(await draftRecords.load()).toEqual({ value: [], unreadable: 1 })
    storage.failingReads.clear()
    expect(await reopen()).toEqual(cuesOf(70))
  }
)
