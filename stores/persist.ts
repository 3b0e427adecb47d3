import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { showError } from './notices'
import type { Collection } from '@/db/records'
import { strings } from '@/lib/strings'
import { afterFrame } from '@/lib/time'

type StoredList<Item> = {
  useItems: UseBoundStore<StoreApi<{ items: Item[] }>>
  all(): Item[]
  find(id: string | null | undefined): Item | undefined
  /** Resolves with the number of records that could not be read. */
  load(): Promise<number>
  /** The change shows at once. Resolves false when it could not be written. */
  put(item: Item): Promise<boolean>
  /** For an edit to a large record: the write waits until the change is on the screen. */
  putAfterFrame(item: Item): Promise<boolean>
  remove(id: string): Promise<boolean>
}

const latest = new Map<string, () => Promise<void>>()
const failed = new Set<string>()

/** Writes one record. A failure is shown, and the write is tried again after the next success. */
export async function persist(key: string, write: () => Promise<void>): Promise<boolean> {
  latest.set(key, write)
  failed.delete(key)
  if (!(await attempt(key, write))) {
    showError(strings.errors.writeFailed)
    return false
  }
  retryFailedWrites()
  return true
}

export function retryFailedWrites(): void {
  for (const key of [...failed]) {
    failed.delete(key)
    void attempt(key, latest.get(key)!)
  }
}

/** Loading starts from what is stored, so no write of an earlier run may follow it. */
export function forgetPendingWrites(): void {
  latest.clear()
  failed.clear()
}

/** A list that lives in memory, in order, and is written through to its records. */
export function createStoredList<Item extends { id: string }>(
  records: Collection<Item>,
  order: (a: Item, b: Item) => number
): StoredList<Item> {
  const useItems = create<{ items: Item[] }>(() => ({ items: [] }))
  const all = (): Item[] => useItems.getState().items
  const without = (id: string): Item[] => all().filter((item) => item.id !== id)
  const find = (id: string | null | undefined): Item | undefined =>
    all().find((item) => item.id === id)
  const show = (item: Item): void =>
    useItems.setState({ items: [item, ...without(item.id)].sort(order) })
  return {
    useItems,
    all,
    find,
    async load() {
      const { value, unreadable } = await records.load()
      useItems.setState({ items: value.sort(order) })
      return unreadable
    },
    put(item) {
      show(item)
      return persist(`${records.kind}/${item.id}`, () => records.save(item))
    },
    putAfterFrame(item) {
      show(item)
      return persist(`${records.kind}/${item.id}`, async () => {
        await afterFrame()
        if (find(item.id) === item) await records.save(item)
      })
    },
    remove(id) {
      useItems.setState({ items: without(id) })
      return persist(`${records.kind}/${id}`, () => records.remove(id))
    },
  }
}

export function newestFirst(a: { createdAt: string }, b: { createdAt: string }): number {
  return Date.parse(b.createdAt) - Date.parse(a.createdAt)
}

async function attempt(key: string, write: () => Promise<void>): Promise<boolean> {
  const isWritten = await write().then(
    () => true,
    () => false
  )
  if (latest.get(key) !== write) return isWritten
  if (isWritten) latest.delete(key)
  else failed.add(key)
  return isWritten
}
