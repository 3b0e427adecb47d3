import BlobUtil from 'react-native-blob-util'

/** Covers all that a folder holds, now and later. The library puts `file://` back on. */
export function excludeFromBackup(uri: string): Promise<void> {
  return BlobUtil.ios.excludeFromBackupKey(uri.replace('file://', ''))
}
