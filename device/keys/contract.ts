export type Key = 'page-up' | 'page-down' | 'left' | 'right' | 'up' | 'down' | 'space' | 'enter'

/**
 * Reports each press on a keyboard, clicker or pedal until the returned function is called. A held
 * key counts once; a shortcut, and typing in a field, do not count.
 */
export type WatchKeys = (onKey: (key: Key) => void) => () => void

/** By the web's `KeyboardEvent.code`, which the phones' library uses too. */
export const KEYS: Partial<Record<string, Key>> = {
  PageUp: 'page-up',
  PageDown: 'page-down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
  ArrowDown: 'down',
  Space: 'space',
  Enter: 'enter',
  NumpadEnter: 'enter',
}

export function isShortcut(event: {
  ctrlKey?: boolean
  altKey?: boolean
  metaKey?: boolean
}): boolean {
  return Boolean(event.ctrlKey || event.altKey || event.metaKey)
}
