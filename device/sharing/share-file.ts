import { isAvailableAsync, shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import type { ShareFile } from './contract'
import { files } from '@/device/files/files'
import { mimeTypeOf } from '@/lib/file-names'

export const shareFile: ShareFile = async (file) => {
  if (!(await isAvailableAsync())) throw new Error('Sharing is unavailable')
  const options = Platform.OS === 'android' ? { mimeType: mimeTypeOf(file.name) } : {}
  await shareAsync(await files.uri(file), options)
}
