const ROOMY = 20 * 2 ** 30

export const disk = {
  files: new Map<string, Uint8Array>(),
  folders: new Set<string>(),
  notBackedUp: new Set<string>(),
  freeBytes: ROOMY,
  /** The part of the free space that iOS has filled with what it can delete. */
  purgeableBytes: 0,
  /** Makes writes through a file handle fail, whatever the free space. */
  failsWrites: false,
  reset() {
    this.files.clear()
    this.notBackedUp.clear()
    this.purgeableBytes = 0
    this.folders = new Set([Paths.cache.uri, Paths.document.uri])
    this.mend()
  },
  mend() {
    this.freeBytes = ROOMY
    this.failsWrites = false
  },
  namesIn(folder) {
    return new Directory(`file:///${folder}`).list().map(({ name }) => name)
  },
}

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' }

class Entry {
  uri: string
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/')
  }
  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1)
  }
  get parentUri() {
    return this.uri.slice(0, this.uri.lastIndexOf('/'))
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.folders.has(this.uri)
  }
  create() {
    if (this.exists) throw new Error('The folder already exists')
    disk.folders.add(this.uri)
  }
  list() {
    return [...disk.files.keys()]
      .map((uri) => new File(uri))
      .filter((file) => file.parentUri === this.uri)
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri)
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? null
  }
  async bytes() {
    return contentOf(this.uri)
  }
  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error('The file already exists')
    if (!disk.folders.has(this.parentUri)) throw new Error('No such folder')
    disk.files.set(this.uri, new Uint8Array())
  }
  delete() {
    contentOf(this.uri)
    disk.files.delete(this.uri)
  }
  async move(target) {
    if (target.exists) throw new Error('The destination already exists')
    disk.files.set(target.uri, contentOf(this.uri))
    this.delete()
    this.uri = target.uri
  }
  open(mode) {
    return new FileHandle(this.uri, mode)
  }
}

class FileHandle {
  offset = 0
  size: number
  isOpen = true
  constructor(
    public uri,
    public mode
  ) {
    this.size = contentOf(uri).length
  }
  readBytes(length) {
    if (!this.isOpen) throw new Error('The file handle is closed')
    return contentOf(this.uri).slice(this.offset, (this.offset += length))
  }
  writeBytes(bytes) {
    if (!this.isOpen || this.mode === FileMode.ReadOnly) throw new Error('Not open for writing')
    if (disk.failsWrites || bytes.length > disk.freeBytes) throw new Error('Unable to write')
    const before = contentOf(this.uri)
    const after = new Uint8Array(Math.max(before.length, this.offset + bytes.length))
    after.set(before)
    after.set(bytes, this.offset)
    this.offset += bytes.length
    disk.files.set(this.uri, after)
  }
  close() {
    this.isOpen = false
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///document'),
  get availableDiskSpace() {
    return disk.freeBytes - disk.purgeableBytes
  },
}

/** `expo-file-system/legacy`. */
export const legacy = { getFreeDiskStorageAsync: async () => disk.freeBytes }

function contentOf(uri) {
  const bytes = disk.files.get(uri)
  if (!bytes) throw new Error(`No such file: ${uri}`)
  return bytes
}
