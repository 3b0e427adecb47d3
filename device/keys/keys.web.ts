import { isShortcut, KEYS, type Key, type WatchKeys } from './contract'

const TAKES_EVERY_KEY = 'input, textarea, select, [contenteditable], [role=slider], [role=dialog]'
const TAKES_PRESSES = 'a, button, [role=button], [role=switch], [role=radio], [role=tab]'

/** A click leaves the focus on a button, though the user has not chosen it for the keyboard. */
let clicked: EventTarget | null = null
addEventListener('pointerdown', ({ target }) => (clicked = target), true)
addEventListener('keydown', ({ key }) => key === 'Tab' && (clicked = null), true)

export const watchKeys: WatchKeys = (onKey) => {
  function onKeyDown(event: KeyboardEvent): void {
    const key = KEYS[event.code]
    if (!key || isShortcut(event) || belongsTo(event.target as Element, key)) return
    event.preventDefault()
    event.stopPropagation()
    if (!event.repeat) onKey(key)
  }
  addEventListener('keydown', onKeyDown, true)
  return () => removeEventListener('keydown', onKeyDown, true)
}

function belongsTo(focused: Element, key: Key): boolean {
  if (focused.closest(TAKES_EVERY_KEY)) return true
  const isPress = key === 'space' || key === 'enter'
  return isPress && focused.matches(TAKES_PRESSES) && !focused.contains(clicked as Node | null)
}
