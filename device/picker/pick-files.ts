import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { Platform } from 'react-native'
import type { PickFiles } from './contract'

// Android's file providers often do not know that Markdown is text.
const TYPES = Platform.OS === 'android' ? ['text/*', 'application/octet-stream'] : ['text/*']

export const pickFiles: PickFiles = async () => {
  const options = { type: TYPES, multiple: true, copyToCacheDirectory: true }
  const { assets } = await getDocumentAsync(options)
  return (assets ?? []).map(({ name, uri }) => {
    const copy = new File(uri)
    return { name, size: copy.size, bytes: () => copy.bytes(), release: () => copy.delete() }
  })
}
