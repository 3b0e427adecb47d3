import AsyncStorage from '@react-native-async-storage/async-storage'
import { z } from 'zod'
import { FORMAT_VERSION, migrate, type RecordKind } from './migrations'

/** `unreadable` counts records that are damaged or too new. They stay in storage, untouched. */
export type Loaded<Value> = { value: Value; unreadable: number }

export type Collection<Item> = {
  kind: RecordKind
  load(): Promise<Loaded<Item[]>>
  save(item: Item): Promise<void>
  remove(id: string): Promise<void>
}

type Single<Item> = {
  load(): Promise<Loaded<Item | null>>
  save(item: Item | null): Promise<void>
}

const envelope = z.object({ version: z.int().positive(), data: z.looseObject({}) })

/** One key per record, so that no value nears Android's row limit and damage stays with one. */
export function collection<Item extends { id: string }>(
  kind: RecordKind,
  schema: z.ZodType<Item>
): Collection<Item> {
  return {
    kind,
    async load() {
      const read = await readAll(kind, schema)
      const value = [...read.values()].filter((item) => item !== null)
      return { value, unreadable: read.size - value.length }
    },
    save: (item) => write(keyOf(kind, item.id), item),
    remove: (id) => AsyncStorage.removeItem(keyOf(kind, id)),
  }
}

/** A record of which there is one. It takes a new numbered slot rather than an unreadable one. */
export function single<Item>(kind: RecordKind, schema: z.ZodType<Item>): Single<Item> {
  let key = keyOf(kind, 1)
  return {
    async load() {
      const read = await readAll(kind, schema)
      const keys = Array.from({ length: read.size + 1 }, (_, at) => keyOf(kind, at + 1))
      // A slot that failed only once can be read again, but the later slot holds the newer value.
      key = keys.findLast((slot) => read.get(slot)) ?? keys.find((slot) => !read.has(slot))!
      const unreadable = [...read.values()].filter((item) => item === null).length
      return { value: read.get(key) ?? null, unreadable }
    },
    save: (item) => (item === null ? AsyncStorage.removeItem(key) : write(key, item)),
  }
}

async function readAll<Item>(
  kind: RecordKind,
  schema: z.ZodType<Item>
): Promise<Map<string, Item | null>> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyOf(kind, '')))
  const read = async (key: string): Promise<Item> => {
    const { version, data } = envelope.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? ''))
    return schema.parse(migrate(kind, version, data))
  }
  const items = await Promise.all(keys.map((key) => read(key).catch(() => null)))
  return new Map(keys.map((key, at) => [key, items[at]]))
}

function write(key: string, data: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }))
}

function keyOf(kind: RecordKind, id: string | number): string {
  return `teleprompter/${kind}/${id}`
}
