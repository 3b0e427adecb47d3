import { disk } from './expo-file-system'

export const storage = {
  values: new Map<string, string>(),
  /** Keys whose reads are rejected. */
  failingReads: new Set<string>(),
  reset() {
    this.values.clear()
    this.failingReads.clear()
  },
  fill(records) {
    for (const key in records) this.values.set(key, records[key])
  },
  all(kind) {
    return [...this.values]
      .filter(([key]) => key.startsWith(`teleprompter/${kind}/`))
      .map(([, value]) => JSON.parse(value).data)
  },
}

export default {
  getAllKeys: async () => [...storage.values.keys()],
  async getItem(key) {
    if (storage.failingReads.has(key)) throw new Error('The row could not be read')
    return storage.values.get(key) ?? null
  },
  async setItem(key, value) {
    if (disk.freeBytes === 0) throw new Error('Database or disk is full')
    storage.values.set(key, value)
  },
  removeItem: async (key) => void storage.values.delete(key),
}
