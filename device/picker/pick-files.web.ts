import { getDocumentAsync } from 'expo-document-picker'
import type { PickFiles } from './contract'
import { IMPORT_EXTENSIONS } from '@/lib/script/import-file'

export const pickFiles: PickFiles = async () => {
  const type = IMPORT_EXTENSIONS.map((extension) => `.${extension}`)
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false })
  return (assets ?? []).map(({ name, uri, file }) => ({
    name,
    size: file!.size,
    bytes: async () => new Uint8Array(await file!.arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  }))
}
