import { TextInput } from 'react-native'
import { watchKeys } from './keys'
import { keyboard } from '@/test/mocks/expo-key-event'

let keys
let focusedInput

beforeEach(() => {
  keys = []
  focusedInput = null
  TextInput.State = { currentlyFocusedInput: () => focusedInput } as any
})

const watch = () => watchKeys((key) => keys.push(key))

test('each platform’s codes become names, and other keys are left out', () => {
  const stop = watch()
  for (const name of [
    'PageUp',
    'PageDown',
    'Left',
    'Right',
    'Up',
    'Down',
    'A',
    'Space',
    'Enter',
  ] as const)
    keyboard.press(name)
  stop()
  expect(keys).toEqual(['page-up', 'page-down', 'left', 'right', 'up', 'down', 'space', 'enter'])
  expect(keyboard.views).toBe(0)
})

test('a held key, a shortcut and typing do nothing', () => {
  const stop = watch()
  keyboard.press('Space', { repeat: true })
  keyboard.press('Left', { metaKey: true })
  focusedInput = {}
  keyboard.press('Enter')
  stop()
  expect(keys).toEqual([])
})

test('a screen that leaves late does not deafen the one that has taken over', () => {
  const stopCamera = watch()
  keyboard.hasFocus = false
  const stopPrompter = watch()
  expect(keyboard).toMatchObject({ views: 1, hasFocus: true })
  stopCamera()
  keyboard.press('Space')
  stopPrompter()
  expect([keys, keyboard.views]).toEqual([['space'], 0])
})
