import assert from 'node:assert/strict'
import { mkdtempSync, rmSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { after, test } from 'node:test'
import { build } from 'esbuild'
import { isUnusedModule } from './unused-modules'
import { clip, unfinishedClip } from '../test/clips'

const scratch = mkdtempSync(join(tmpdir(), 'unused-'))
after(() => rmSync(scratch, { recursive: true }))

const sourceOf = (bytes) => ({
  size: bytes.length,
  read: (start, end) => bytes.slice(start, end),
  close() {},
})

// Jest loads libraries whole, and no browser test remuxes.
test('a take is probed and remuxed without the modules that Metro leaves out', async () => {
  const outfile = join(scratch, 'media.js')
  const leftOut: string[] = []
  function setup(bundler) {
    bundler.onResolve({ filter: /^\./ }, ({ resolveDir, path }) =>
      isUnusedModule(join(resolveDir, path)) ? { path, namespace: 'unused' } : null
    )
    bundler.onLoad({ filter: /./, namespace: 'unused' }, ({ path }) => {
      leftOut.push(path)
      return { contents: 'module.exports = {}' }
    })
  }
  await build({
    entryPoints: [resolve(__dirname, '../lib/take/media.ts')],
    outfile,
    bundle: true,
    format: 'cjs',
    ignoreAnnotations: true,
    plugins: [{ name: 'unused', setup }],
  })
  assert.ok(leftOut.length > 10)
  const { probe, remux } = createRequire(__filename)(outfile)

  let mp4 = Buffer.alloc(0)
  function write(position, chunk) {
    mp4 = Buffer.concat([mp4], Math.max(mp4.length, position + chunk.length))
    mp4.set(chunk, position)
  }
  await remux(sourceOf(clip('mov')), { write, close() {} }, () => {})
  const files = [new Uint8Array(mp4), clip('m4a'), unfinishedClip('mov'), new Uint8Array(999)]
  const probes = await Promise.all(files.map((bytes) => probe(sourceOf(bytes))))
  assert.deepEqual(
    probes.map(({ verdict }) => verdict),
    ['playable', 'playable', 'broken', 'unchecked']
  )
  assert.deepEqual(probes[0], await probe(sourceOf(clip('mov'))))
})
