import { openDB, type IDBPDatabase } from 'idb'
import type { FileRef, Files } from './contract'
import { mimeTypeOf } from '@/lib/file-names'

// A file is a run of blobs keyed [folder, name, position], so a recording is stored as it grows.
const STORE = 'chunks'

type ChunkKey = [folder: string, name: string, position: number]

let opened: Promise<IDBPDatabase> | undefined

export const files: Files = {
  async freeBytes() {
    const { quota, usage = 0 } = (await navigator.storage?.estimate()) ?? {}
    return quota === undefined ? null : quota - usage
  },

  async list(folder) {
    const keys = await (
      await database()
    ).getAllKeys(STORE, IDBKeyRange.bound([folder], [folder, []]))
    return [...new Set((keys as ChunkKey[]).map(([, name]) => name))]
  },

  size: async (file) => (await blobOf(file)).size,

  uri: async (file) => URL.createObjectURL(await blobOf(file)),

  releaseUri: (uri) => URL.revokeObjectURL(uri),

  async read(file) {
    const blob = await blobOf(file)
    return {
      size: blob.size,
      read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
      close() {},
    }
  },

  async write(file) {
    await files.remove(file)
    return { write: (position, bytes) => put(file, position, new Blob([bytes])), close() {} }
  },

  async move(from, to) {
    const { store, done } = (await database()).transaction(STORE, 'readwrite')
    const [keys, chunks] = await Promise.all([
      store.getAllKeys(rangeOf(from)),
      store.getAll(rangeOf(from)),
    ])
    const puts = (keys as ChunkKey[]).map(([, , position], at) =>
      store.put(chunks[at], [to.folder, to.name, position])
    )
    await Promise.all([...puts, store.delete(rangeOf(from)), done])
  },

  remove: async (file) => (await database()).delete(STORE, rangeOf(file)),

  async sweep() {},

  async keepOutOfBackups() {},
}

async function put({ folder, name }: FileRef, position: number, chunk: Blob): Promise<void> {
  await (await database()).put(STORE, chunk, [folder, name, position])
}

async function blobOf(file: FileRef): Promise<Blob> {
  const chunks: Blob[] = await (await database()).getAll(STORE, rangeOf(file))
  if (chunks.length === 0) throw new Error(`No such file: ${file.name}`)
  return new Blob(chunks, { type: mimeTypeOf(file.name) })
}

function rangeOf({ folder, name }: FileRef): IDBKeyRange {
  return IDBKeyRange.bound([folder, name, 0], [folder, name, Infinity])
}

function database(): Promise<IDBPDatabase> {
  return (opened ??= openDB('teleprompter-files', 1, {
    upgrade: (db) => db.createObjectStore(STORE),
  }))
}
