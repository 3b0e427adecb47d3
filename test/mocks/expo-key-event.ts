import { Platform } from 'react-native'

const CODES = {
  ios: {
    PageUp: 75,
    PageDown: 78,
    Left: 80,
    Right: 79,
    Up: 82,
    Down: 81,
    Space: 44,
    Enter: 40,
    A: 4,
  },
  android: {
    PageUp: 92,
    PageDown: 93,
    Left: 21,
    Right: 22,
    Up: 19,
    Down: 20,
    Space: 62,
    Enter: 66,
    A: 29,
  },
}

const listeners = new Set<any>()

/** A keyboard or clicker. Presses arrive only while the library's hidden view has the focus. */
export const keyboard = {
  views: 0,
  hasView: false,
  hasFocus: false,
  reset() {
    listeners.clear()
    Object.assign(this, { views: 0, hasView: false, hasFocus: false })
  },
  press(name: keyof typeof CODES.ios, details = {}) {
    const event = { key: String(CODES[Platform.OS][name]), repeat: false, ...details }
    if (this.hasFocus) for (const listener of [...listeners]) listener(event)
  },
}

/** The native module. A second start does nothing on iOS, and leaves a stray view on Android. */
export default {
  addListener(_, listener) {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  },
  startListening() {
    if (keyboard.hasView && Platform.OS === 'ios') return
    Object.assign(keyboard, { views: keyboard.views + 1, hasView: true, hasFocus: true })
  },
  stopListening() {
    if (!keyboard.hasView) return
    Object.assign(keyboard, { views: keyboard.views - 1, hasView: false, hasFocus: false })
  },
}
