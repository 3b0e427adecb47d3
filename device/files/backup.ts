// The library's index would add its fetch and file APIs to the bundle.
import ios from 'react-native-blob-util/ios'

/** Covers all that a folder holds, now and later. The library puts `file://` back on. */
export function excludeFromBackup(uri: string): Promise<void> {
  return ios.excludeFromBackupKey(uri.replace('file://', ''))
}
