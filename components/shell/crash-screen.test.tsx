import { render, screen } from '@testing-library/react-native'
import { CrashScreen } from './crash-screen'
import { log } from '@/stores/log'
import { useSettings } from '@/stores/settings-state'

jest.mock('expo-router', () => ({ SplashScreen: { hideAsync: jest.fn() } }))

test('the crash screen speaks the chosen language without the shell, and logs the cause', () => {
  useSettings.setState({ language: 'zh-HK' })
  render(<CrashScreen error={new Error('Out of memory')} retry={jest.fn()} />)
  expect(screen.getByText('發生錯誤')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: '再試一次' })).toBeEnabled()
  expect(log.text()).toContain('crash: ERROR Error Out of memory')
})
