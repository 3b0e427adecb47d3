import { disk } from './expo-file-system'

export default {
  ios: {
    async excludeFromBackupKey(path) {
      const uri = `file://${path}`
      if (!disk.folders.has(uri) && !disk.files.has(uri)) throw new Error('No such file')
      disk.notBackedUp.add(uri)
    },
  },
}
