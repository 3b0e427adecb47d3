import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { Button } from './button'
import { DoubleTapGuard } from './double-tap-guard'
import { Sheet, SheetHost } from './sheet'
import { Stepper } from './stepper'
import { Text } from './text'

const INSETS = { top: 0, bottom: 0, left: 0, right: 0 }

function Screen({ isOpen }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      {isOpen && (
        <Sheet title="Save as new" onClose={jest.fn()}>
          <Text>A label</Text>
        </Sheet>
      )}
      <SheetHost />
    </SafeAreaInsetsContext>
  )
}

// While a view around a scroll view holds the touch, neither platform lets it scroll.
test('nothing in a sheet claims a drag that starts on a label', () => {
  render(<Screen isOpen />)
  const claims: boolean[] = []
  for (let view = screen.getByText('A label'); view; view = view.parent)
    if (typeof view.type === 'string') claims.push(view.props.onStartShouldSetResponder?.())
  expect(claims.length).toBeGreaterThan(4)
  expect(claims).not.toContain(true)
})

// Android sends no new event when the focus moves to a field in the sheet.
test('a sheet that opens while the keyboard is up lies above it', async () => {
  render(<Screen isOpen={false} />)
  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: 500, height: 300 },
    })
  )
  screen.rerender(<Screen isOpen />)
  const room = screen.UNSAFE_getByType(KeyboardAvoidingView).children[0]
  await act(() =>
    room.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } })
  )
  expect(StyleSheet.flatten(room.props.style).paddingBottom).toBe(300)
  expect(room.findAll(({ props }) => props.role === 'dialog')).not.toHaveLength(0)
})

// The slider hands its props straight to the native view, which knows no `aria-` names.
test('a slider has a name and a value for a screen reader', () => {
  const range = { min: 18, max: 96, step: 2 }
  render(<Stepper label="Font size" value={36} shown="36 pt" range={range} onChange={jest.fn()} />)
  expect(screen.UNSAFE_getByType('RNCSlider').props).toMatchObject({
    accessibilityLabel: 'Font size',
    accessibilityValue: { text: '36 pt' },
  })
})

test('a second tap that a phone aimed before the cover was drawn does not count', () => {
  const pressed: string[] = []
  const tap = (name, pageX) =>
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX, pageY: 700 } })
  render(
    <DoubleTapGuard>
      <Button label="Merge" onPress={() => pressed.push('Merge')} />
      <Button label="Back" repeats onPress={() => pressed.push('Back')} />
    </DoubleTapGuard>
  )
  tap('Merge', 100)
  tap('Merge', 110)
  tap('Back', 110)
  expect(pressed).toEqual(['Merge'])
  act(() => jest.advanceTimersByTime(400))
  tap('Merge', 100)
  tap('Back', 200)
  tap('Back', 200)
  expect(pressed).toEqual(['Merge', 'Merge', 'Back', 'Back'])
})
