import { Platform } from 'react-native'
import { disk } from './expo-file-system'

export const shareSheet = {
  isAvailable: true,
  offered: [] as { uri: string; mimeType?: string }[],
  onClose: null as (() => void) | null,
  reset() {
    this.isAvailable = true
    this.offered = []
    this.disconnect()
  },
  disconnect() {
    this.onClose = null
  },
  /** The library resolves alike whether the user shared or cancelled. */
  close() {
    this.onClose?.()
    this.onClose = null
  },
}

export const isAvailableAsync = async () => shareSheet.isAvailable

export async function shareAsync(uri, options) {
  if (!disk.files.has(uri)) throw new Error('The file cannot be read')
  if (shareSheet.onClose && Platform.OS === 'android') throw new Error('Sharing is in progress')
  shareSheet.offered.push({ uri, ...options })
  await new Promise<void>((resolve) => (shareSheet.onClose = resolve))
}
