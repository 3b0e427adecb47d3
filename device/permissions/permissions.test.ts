import { Platform } from 'react-native'
import { askSystem } from './permissions'
import { permissions } from '@/test/mocks/permissions'

const log = { note: jest.fn(), error: jest.fn() }

test('a permission that is blocked is denied, and a prompt does not change it', async () => {
  permissions.status.camera = 'denied'
  expect(await askSystem('camera', 'check', log)).toBe('denied')
  expect(await askSystem('camera', 'request', log)).toBe('denied')
})

if (Platform.OS === 'android') {
  test('an expired "Only this time" is asked for again, and a "no" to that stands', async () => {
    permissions.status.microphone = 'askable'
    expect(await askSystem('microphone', 'check', log)).toBe('undetermined')
    permissions.answer = 'askable'
    expect(await askSystem('microphone', 'request', log)).toBe('denied')
    expect(await askSystem('microphone', 'check', log)).toBe('denied')
  })
}
