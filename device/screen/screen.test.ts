import { lockOrientation } from './screen'
import { pass } from '@/test/clock'
import { display, Orientation } from '@/test/mocks/expo-screen-orientation'

const log = { note: jest.fn(), error: jest.fn() }

test.each([
  ['landscape-left', Orientation.LANDSCAPE_LEFT],
  ['landscape-right', Orientation.LANDSCAPE_RIGHT],
  ['portrait', Orientation.PORTRAIT_UP],
] as const)('a lock to %s resolves only once the screen has turned', async (facing, wanted) => {
  display.orientation = Orientation.PORTRAIT_DOWN
  const whenLocked = lockOrientation(facing, log).then(() => display.orientation)
  await pass(400)
  expect(await whenLocked).toBe(wanted)
})

test('a screen that never turns holds the camera up for 2 s at most', async () => {
  display.turns = false
  const locked = jest.fn()
  void lockOrientation('landscape-left', log).then(locked)
  await pass(2000)
  expect(locked).toHaveBeenCalled()
  expect(log.note).toHaveBeenCalledWith('screen', 'did not turn to landscape-left')
})
