import type { LockData } from './contract'

const LOCK = 'teleprompter-data'

let owned: Promise<boolean> | undefined

export const lockData: LockData = async (onWaiting) => {
  // A lock is not re-entrant, and start-up runs again after a crash.
  owned ??= hold({ ifAvailable: true }).then((isHeld) => {
    if (!isHeld) onWaiting()
    return isHeld || hold({})
  })
  await owned
}

function hold(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, options, (lock) => {
        resolve(lock !== null)
        return lock && new Promise(() => {})
      })
      .catch(reject)
  })
}
