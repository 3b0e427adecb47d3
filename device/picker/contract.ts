import type { PickedFile } from '@/lib/script/import-file'

/** `release` frees what picking the file took. It never touches the user's own file. */
export type Picked = PickedFile & { release(): void }

/** Lets the user choose text files. Resolves with none when they cancel. */
export type PickFiles = () => Promise<Picked[]>
