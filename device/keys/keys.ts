// The library's hooks each stop its one native listener when they unmount, even under another screen.
import KeyEvents from 'expo-key-event/build/ExpoKeyEventModule'
import { unifyKeyCode } from 'expo-key-event/build/utils/unifyKeyCode'
import { TextInput } from 'react-native'
import { isShortcut, KEYS, type WatchKeys } from './contract'

let watchers = 0

export const watchKeys: WatchKeys = (onKey) => {
  const subscription = KeyEvents.addListener('onKeyPress', (event) => {
    const key = KEYS[unifyKeyCode(event.key)]
    if (key && !event.repeat && !isShortcut(event) && !isTyping()) onKey(key)
  })
  watchers++
  takeFocus()
  return () => {
    subscription.remove()
    if (--watchers === 0) KeyEvents.stopListening()
    else takeFocus()
  }
}

/** Keys go to a hidden view, which takes the focus only when it is made, and never gets it back. */
function takeFocus(): void {
  KeyEvents.stopListening()
  KeyEvents.startListening()
}

function isTyping(): boolean {
  return TextInput.State.currentlyFocusedInput() !== null
}
