import * as media from '@/lib/take/media'

const probes = new Map()
const copies = new Map()

/** The real probe and remux, run once for each distinct file: tests film the same few clips. */
export const rememberedMedia = {
  async probe(source) {
    const key = await contentOf(source)
    if (!probes.has(key)) probes.set(key, await media.probe(source))
    source.close()
    return probes.get(key)
  },
  async remux(source, sink, onProgress) {
    const key = await contentOf(source)
    if (!copies.has(key)) {
      const writes: any[] = []
      const write = (position, bytes) => void writes.push([position, bytes.slice()])
      await media.remux(source, { write, close() {} }, () => {})
      copies.set(key, writes)
    }
    try {
      for (const [position, bytes] of copies.get(key)) {
        await sink.write(position, bytes)
        onProgress(1)
        await new Promise((resolve) => setTimeout(resolve))
      }
    } finally {
      source.close()
      sink.close()
    }
  },
}

async function contentOf(source) {
  return Buffer.from(await source.read(0, source.size)).toString('latin1')
}
