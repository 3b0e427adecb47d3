import { Platform } from 'react-native'
import { askSystem } from './permissions'
import { permissions } from '@/test/mocks/permissions'

test('a permission that is blocked is denied, and a prompt does not change it', async () => {
  permissions.status.camera = 'denied'
  expect(await askSystem('camera', 'check')).toBe('denied')
  expect(await askSystem('camera', 'request')).toBe('denied')
})

if (Platform.OS === 'android') {
  test('an expired "Only this time" is asked for again, and a "no" to that stands', async () => {
    permissions.status.microphone = 'askable'
    expect(await askSystem('microphone', 'check')).toBe('undetermined')
    permissions.answer = 'askable'
    expect(await askSystem('microphone', 'request')).toBe('denied')
    expect(await askSystem('microphone', 'check')).toBe('denied')
  })
}
