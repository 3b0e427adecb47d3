import type { FileRef } from '@/device/files/contract'

/** Rejects when sharing is unavailable. Resolving does not mean that anything was shared. */
export type ShareFile = (file: FileRef) => Promise<void>
