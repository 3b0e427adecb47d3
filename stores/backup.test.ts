import { getDocumentAsync } from 'expo-document-picker'
import { importFiles } from './backup'
import { log } from './log'
import { useNotices } from './notices'
import { pass } from '@/test/clock'
import { launch } from '@/test/launch'
import { storage } from '@/test/mocks/async-storage'
import { disk } from '@/test/mocks/expo-file-system'

/** As the library does it: a copy in the cache under a name of its own, or no assets at all. */
function choose(files) {
  const assets = Object.entries(files).map(([name, text], at) => {
    const uri = `file:///cache/DocumentPicker/${at}`
    disk.files.set(uri, new TextEncoder().encode(text))
    return { name, uri }
  })
  const canceled = assets.length === 0
  getDocumentAsync.mockResolvedValueOnce({ canceled, assets: canceled ? null : assets })
}

test('a picked file becomes the current script, and no copy of it is left in the cache', async () => {
  const { toasts } = await launch()
  choose({})
  await importFiles()
  choose({ '第一課.TXT': '\ufeff早晨。\r\n', 'Same.md': '早晨。' })
  await importFiles()
  const [script, ...others] = storage.all('script')
  expect([script.title, script.body, others]).toEqual(['第一課', '早晨。', []])
  expect(storage.all('settings')).toMatchObject([{ currentScriptId: script.id }])
  expect(toasts).toEqual(['Imported 1 script.'])
  expect(disk.namesIn('cache/DocumentPicker')).toEqual([])
})

test('an import onto a full disk is not called a success, and is written once there is room', async () => {
  const { toasts, onAppState } = await launch()
  choose({ 'Talk.txt': 'Hello.' })
  disk.freeBytes = 0
  await importFiles()
  expect(toasts.at(-1)).toMatch(/^Could not save/)
  disk.mend()
  onAppState('active')
  await pass()
  expect(storage.all('script')).toMatchObject([{ body: 'Hello.' }])
  expect(useNotices.getState().toast).toBeNull()
})

test('a picker that fails is reported and logged', async () => {
  const { toasts } = await launch()
  getDocumentAsync.mockRejectedValueOnce(new Error('Failed to read the selected document.'))
  await importFiles()
  expect(toasts).toEqual(['The files could not be opened. Try again.'])
  expect(log.text()).toContain('pick files: ERROR Error Failed to read')
})

test('a write that failed before a restart is not made after it', async () => {
  await launch()
  choose({ 'Talk.txt': 'Hello.' })
  disk.freeBytes = 0
  await importFiles()
  disk.mend()
  const { onAppState } = await launch()
  onAppState('active')
  await pass()
  expect(storage.all('script')).toEqual([])
})
