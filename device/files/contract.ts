import type { ByteSink, ByteSource } from '@/lib/take/media'

/**
 * `camera` and `recorder` are where the libraries record; `exports` is temporary; `takes` and
 * `audio` are kept.
 */
export type Folder = 'camera' | 'recorder' | 'takes' | 'audio' | 'exports'

export type FileRef = { folder: Folder; name: string }

export type Files = {
  /** Null when the platform does not tell. */
  freeBytes(): Promise<number | null>
  list(folder: Folder): Promise<string[]>
  size(file: FileRef): Promise<number>
  /** An address that a player or the share sheet can open. Give it back with `releaseUri`. */
  uri(file: FileRef): Promise<string>
  releaseUri(uri: string): void
  read(file: FileRef): Promise<ByteSource>
  /** Replaces the file. In a browser the writes must not overlap. */
  write(file: FileRef): Promise<ByteSink>
  move(from: FileRef, to: FileRef): Promise<void>
  remove(file: FileRef): Promise<void>
  /** Deletes what libraries leave behind. */
  sweep(): Promise<void>
  /** Keeps recordings out of the phone's cloud backup. Call it at each launch. */
  keepOutOfBackups(): Promise<void>
}
