/**
 * Resolves once this window alone owns the stored data, which it then does until it closes. If
 * another window has it, `onWaiting` is called first.
 */
export type LockData = (onWaiting: () => void) => Promise<void>
