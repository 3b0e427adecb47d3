import { act, render, screen } from '@testing-library/react-native'
import { Profiler } from 'react'
import { CameraControls } from './camera-controls'
import { CameraNotice } from './camera-notice'
import { CameraStatus } from './camera-status'
import { Tally } from './tally'
import { parseScript } from '@/lib/script/parse'
import { AT_REST, showStudio } from '@/stores/studio'
import { LESSON } from '@/test/records'

const reading = { ...AT_REST.reading, script: parseScript(LESSON), state: 'running' as const }

function show() {
  const rendered = jest.fn()
  showStudio({ ...AT_REST, reading, camera: 'ready', voice: 'listening', level: -60 })
  render(
    <>
      <Profiler id="controls" onRender={(id) => rendered(id)}>
        <CameraControls isUpright={false} isFullScreen={false} onFullScreen={() => {}} />
        <CameraNotice />
        <Tally />
      </Profiler>
      <Profiler id="status" onRender={(id) => rendered(id)}>
        <CameraStatus />
      </Profiler>
    </>
  )
  return rendered.mockClear()
}

test('a speech event renders nothing around the script, and what was heard shows soon after', () => {
  const rendered = show()
  act(() => showStudio({ heard: '早晨各位', reading: { ...reading, cursor: 4, view: 4 } }))
  expect(rendered).not.toHaveBeenCalled()
  act(() => jest.advanceTimersByTime(250))
  expect(screen.getByTestId('heard')).toHaveTextContent('早晨各位')
})

test('a level renders the meter and none of the controls', () => {
  const rendered = show()
  act(() => showStudio({ level: -30 }))
  expect(rendered.mock.calls).toEqual([['status']])
  expect(screen.getByLabelText('Microphone level').props['aria-valuenow']).toBe(50)
})
