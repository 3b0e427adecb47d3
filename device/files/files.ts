import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy'
import { Platform } from 'react-native'
import { excludeFromBackup } from './backup'
import type { FileRef, Files, Folder } from './contract'

export const files: Files = {
  // `Paths.availableDiskSpace` leaves out the gigabytes that iOS would purge for a recording.
  freeBytes: () => getFreeDiskStorageAsync(),

  list: async (folder) =>
    directoryOf(folder)
      .list()
      .map((entry) => entry.name),

  size: async (file) => fileOf(file).size ?? 0,

  uri: async (file) => fileOf(file).uri,

  releaseUri() {},

  async read(file) {
    const handle = fileOf(file).open(FileMode.ReadOnly)
    return {
      size: handle.size ?? 0,
      // Reads can overlap, so nothing is awaited between the seek and the read.
      read(start, end) {
        handle.offset = start
        return handle.readBytes(end - start)
      },
      close: () => handle.close(),
    }
  },

  async write(file) {
    const target = fileOf(file)
    target.create({ overwrite: true })
    const handle = target.open(FileMode.ReadWrite)
    return {
      write(position, bytes) {
        handle.offset = position
        handle.writeBytes(bytes)
      },
      close: () => handle.close(),
    }
  },

  move: async (from, to) => fileOf(from).move(fileOf(to)),

  async remove(file) {
    const target = fileOf(file)
    if (target.exists) target.delete()
  },

  async sweep() {
    // Each continuous recognition run on Android leaves its audio in the cache.
    for (const entry of Paths.cache.list()) if (/^temp_.*\.pcm$/.test(entry.name)) entry.delete()
  },

  async keepOutOfBackups() {
    const folders = ['recorder', 'takes', 'audio'] as const
    await Promise.all(folders.map((folder) => excludeFromBackup(directoryOf(folder).uri)))
  },
}

function fileOf({ folder, name }: FileRef): File {
  return new File(directoryOf(folder), name)
}

function directoryOf(folder: Folder): Directory {
  const [root, name] = {
    camera: [Paths.cache, 'Camera'] as const,
    recorder: [Paths.document, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'] as const,
    exports: [Paths.cache, 'Exports'] as const,
    takes: [Paths.document, 'Takes'] as const,
    audio: [Paths.document, 'Reference'] as const,
  }[folder]
  const directory = new Directory(root, name)
  if (!directory.exists) directory.create({ intermediates: true })
  return directory
}
