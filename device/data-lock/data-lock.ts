import type { LockData } from './contract'

/** A phone runs one copy of the app. */
export const lockData: LockData = async () => {}
