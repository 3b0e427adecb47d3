import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { currentStrings } from './language'
import { log } from './log'
import { dismissToast, showError } from './notices'
import type { Collection } from '@/db/records'

type StoredList<Item> = {
  useItems: UseBoundStore<StoreApi<{ items: Item[] }>>
  all(): Item[]
  find(id: string | null | undefined): Item | undefined
  /** Resolves with the number of records that could not be read. */
  load(): Promise<number>
  /** The change shows at once. Resolves false when it could not be written. */
  put(item: Item): Promise<boolean>
  putAll(items: Item[]): Promise<boolean>
  remove(id: string): Promise<boolean>
  /** Whether the last change to this item is in memory only, because its write failed. */
  useIsUnwritten(id: string | undefined): boolean
  /** Drops a change that could not be written, and shows what storage holds. */
  revert(id: string): void
}

type Write = () => Promise<void>

const latest = new Map<string, Write>()
/** Keys whose latest attempt failed. They stay here while they are tried again. */
const useFailed = create<{ keys: string[] }>(() => ({ keys: [] }))
const underWay = new Set<string>()

/** Writes one record. A failure is shown, and the write is tried again after the next success. */
export async function persist(key: string, write: Write): Promise<boolean> {
  latest.set(key, write)
  if (!(await attempt(key, write))) {
    showError(currentStrings().errors.writeFailed)
    return false
  }
  retryFailedWrites()
  return true
}

export function retryFailedWrites(): void {
  for (const key of useFailed.getState().keys)
    if (!underWay.has(key)) void attempt(key, latest.get(key)!)
}

/** Loading starts from what is stored, so no write of an earlier run may follow it. */
export function forgetPendingWrites(): void {
  latest.clear()
  underWay.clear()
  useFailed.setState({ keys: [] })
}

/** A list that lives in memory, in order, and is written through to its records. */
export function createStoredList<Item extends { id: string }>(
  records: Collection<Item>,
  order: (a: Item, b: Item) => number
): StoredList<Item> {
  const useItems = create<{ items: Item[] }>(() => ({ items: [] }))
  let written = new Map<string, Item>()
  const all = (): Item[] => useItems.getState().items
  const keyOf = (id: string | undefined): string => `${records.kind}/${id}`

  function show(ids: string[], items: Item[]): void {
    const gone = new Set(ids)
    useItems.setState({ items: [...items, ...all().filter(({ id }) => !gone.has(id))].sort(order) })
  }

  async function putAll(items: Item[]): Promise<boolean> {
    const ids = items.map(({ id }) => id)
    show(ids, items)
    const writes = items.map((item) =>
      persist(keyOf(item.id), async () => {
        await records.save(item)
        written.set(item.id, item)
      })
    )
    return (await Promise.all(writes)).every(Boolean)
  }

  return {
    useItems,
    all,
    find: (id) => all().find((item) => item.id === id),
    async load() {
      const { value, unreadable } = await records.load()
      written = new Map(value.map((item) => [item.id, item]))
      useItems.setState({ items: value.sort(order) })
      return unreadable
    },
    put: (item) => putAll([item]),
    putAll,
    remove(id) {
      show([id], [])
      return persist(keyOf(id), async () => {
        await records.remove(id)
        written.delete(id)
      })
    },
    useIsUnwritten: (id) => useFailed(({ keys }) => keys.includes(keyOf(id))),
    revert(id) {
      if (!useFailed.getState().keys.includes(keyOf(id))) return
      settle(keyOf(id))
      show([id], written.has(id) ? [written.get(id)!] : [])
    },
  }
}

export function newestFirst(a: { createdAt: string }, b: { createdAt: string }): number {
  return Date.parse(b.createdAt) - Date.parse(a.createdAt)
}

async function attempt(key: string, write: Write): Promise<boolean> {
  underWay.add(key)
  const isWritten = await write().then(
    () => true,
    (cause) => {
      log.error(`write ${key.split('/')[0]}`, cause)
      return false
    }
  )
  if (latest.get(key) !== write) return isWritten
  underWay.delete(key)
  if (isWritten) settle(key)
  else useFailed.setState(({ keys }) => ({ keys: [...new Set([...keys, key])] }))
  return isWritten
}

function settle(key: string): void {
  latest.delete(key)
  underWay.delete(key)
  const { keys } = useFailed.getState()
  if (!keys.includes(key)) return
  useFailed.setState({ keys: keys.filter((other) => other !== key) })
  if (keys.length === 1) dismissToast(currentStrings().errors.writeFailed)
}
