import type { ShareFile } from './contract'
import { files } from '@/device/files/files'

const DOWNLOAD_START_MS = 60_000

export const shareFile: ShareFile = async (file) => {
  const href = await files.uri(file)
  Object.assign(document.createElement('a'), { href, download: file.name }).click()
  setTimeout(() => files.releaseUri(href), DOWNLOAD_START_MS)
}
