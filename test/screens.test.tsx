import { router } from 'expo-router'
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import { Linking, View } from 'react-native'
import { pass } from './clock'
import { storage } from './mocks/async-storage'
import { camera } from './mocks/expo-camera'
import { disk } from './mocks/expo-file-system'
import { shareSheet } from './mocks/expo-sharing'
import { speech } from './mocks/expo-speech-recognition'
import { permissions } from './mocks/permissions'
import { LESSON, storedRecords } from './records'
import { scripts, useNotices } from '@/stores'
import { studio } from '@/studio'

// The router's test library installs Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false
// The preset's views have no size.
View.prototype.getBoundingClientRect = () => ({ width: 390, height: 600 })

const wait = (ms = 0) => act(() => pass(ms))
const button = (name) => screen.getAllByRole('button', { name }).at(-1)!
const listed = () => screen.queryAllByRole('button', { name: /^More actions/ })
const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''))
const shaded = (shade) =>
  screen.queryAllByTestId(`shade-${shade}`, { includeHiddenElements: true }).map(textOf).join('')

async function open(initialUrl = '/', data?) {
  if (data) storage.fill(storedRecords(data))
  renderRouter('./app', { initialUrl })
  await settle()
}

async function settle() {
  await wait()
  await wait(400)
  await wait()
}

async function tap(name) {
  fireEvent.press(button(name))
  await settle()
}

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await wait()
}

async function say(text, { isFinal = true } = {}) {
  await act(async () => {
    for (let count = 1; count <= text.length; count++) speech.result(text.slice(0, count))
    if (isFinal) speech.result(text, true)
  })
}

describe('acceptance', () => {
  beforeEach(() => jest.spyOn(console, 'error'))

  afterEach(async () => {
    await act(async () => studio.leavePrompter())
    await wait(2000)
    screen.unmount()
    await wait(2000)
    for (const store of [scripts.useItems, useNotices] as any[])
      store.setState(store.getInitialState())
    expect(console.error).not.toHaveBeenCalled()
  })

  test('check 1: a fresh install shows the empty Library', async () => {
    await open()
    expect(screen.getByText('No scripts yet')).toBeOnTheScreen()
    expect(button('Create')).toBeEnabled()
    expect(listed()).toHaveLength(0)
  })

  test('check 2: a paste of 31,000 characters is cut to 30,000, with a notice', async () => {
    await open('/editor')
    await type('Script', '𨋢字'.repeat(15_500))
    expect(screen.getByText('30,000 / 30,000')).toBeOnTheScreen()
    expect(screen.getByText(/was cut to fit/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Script').props.value).toBe('𨋢字'.repeat(15_000))
  })

  test('check 3: Save as new leaves the original unchanged', async () => {
    await open('/editor?id=script0', { scripts: [{}] })
    await type('Script', '新版本。')
    await tap('Save as new')
    expect(screen.getByDisplayValue('Lesson 1 copy')).toBeOnTheScreen()
    await type('Title of the copy', 'Lesson 1 v2')
    await tap('Save')
    expect(storage.all('script')).toMatchObject([
      { title: 'Lesson 1', body: LESSON },
      { title: 'Lesson 1 v2', body: '新版本。' },
    ])
  })

  test('check 4: search finds a word that is in one body', async () => {
    await open('/', {
      scripts: [{}, { title: 'Baking', body: 'Melt the butter.' }, { title: 'Tea' }],
    })
    expect(listed()).toHaveLength(3)
    await type('Search scripts', 'butter')
    expect(listed()).toHaveLength(1)
    expect(screen.getByText('Baking')).toBeOnTheScreen()
  })

  test('check 5: the highlight follows a Cantonese reading and the timer runs', async () => {
    await open()
    await tap('Create')
    await type('Title', 'Lesson 1')
    await type('Script', LESSON)
    await tap('Open prompter')
    expect(screen).toHavePathname('/prompter')
    expect(router.canDismiss()).toBe(false)
    await tap('Start')
    expect(speech.starts[0].lang).toMatch(/-HK$/)
    await say('早晨各位', { isFinal: false })
    expect(shaded('matched')).toBe('早晨各位')
    await act(async () => speech.result('早晨各位同學', true))
    expect(shaded('current')).toBe('今日上地理堂！')
    await wait(2000)
    expect(screen.getByTestId('elapsed')).toHaveTextContent('00:02')
  })

  test('check 6: a correction makes what was heard match the script', async () => {
    await open('/prompter', {
      scripts: [{ body: '蔣震大樓就喺前面。' }],
      terms: [{ heard: '薑汁蛋奶', text: '蔣震大樓' }],
    })
    await tap('Start')
    await say('薑汁蛋奶')
    expect(shaded('matched')).toBe('蔣震大樓')
    expect(storage.all('draft')).toMatchObject([{ cues: [{ text: '蔣震大樓' }] }])
  })

  test('check 7: Back at sentence 3 goes to the start of sentence 2', async () => {
    await open('/prompter', { scripts: [{}] })
    await tap('Start')
    await say('早晨各位同學今日上地理堂請打開課本')
    expect(shaded('matched')).toBe('請打開課本')
    await tap('Back')
    expect([shaded('matched'), shaded('current')]).toEqual(['', '今日上地理堂！'])
  })

  test('check 8: a take goes on through Pause reading, and is shared as an MP4', async () => {
    await open('/prompter', { scripts: [{}] })
    await tap('Camera')
    await wait(200)
    await tap('Record')
    await say('早晨各位')
    expect(shaded('matched')).toBe('早晨各位')
    expect(camera.view!.props).toMatchObject({ facing: 'front', mute: false })
    expect(camera.view!.props.children).toBeUndefined()
    await tap('Pause reading')
    await wait(5000)
    expect(camera.run).toMatchObject({ isEnding: false })
    expect(screen.getByTestId('recording-time')).toHaveTextContent('00:05')
    await tap('Finish recording')
    await wait(1000)
    await tap('Share MP4')
    expect(shareSheet.offered).toMatchObject([{ uri: expect.stringMatching(/Lesson 1 .*\.mp4$/) }])
    shareSheet.close()
    await wait()
    expect(storage.all('take')).toMatchObject([{ state: 'ready' }])
  })

  test('check 9: in full screen the controls hide after 3 s and a tap shows them', async () => {
    await open('/camera', { scripts: [{}] })
    await wait(200)
    await tap('Full screen')
    await wait(2500)
    expect(button('Record')).toBeOnTheScreen()
    await wait(200)
    expect(screen.queryByRole('button', { name: 'Record' })).toBeNull()
    await tap('Show controls')
    expect(button('Record')).toBeOnTheScreen()
  })

  test('check 10: a cue that runs into the next cannot be saved', async () => {
    const cues = [
      { startMs: 500, endMs: 2000, text: '早晨各位同學' },
      { startMs: 3000, endMs: 5000, text: '今日上地理堂' },
    ]
    await open('/draft/draft0', { drafts: [{ cues }] })
    await tap('Edit: Cue 1')
    await type('End', '00:00:03,500')
    await tap('Save')
    expect(screen.getByText('This overlaps the next cue.')).toBeOnTheScreen()
    expect(storage.all('draft')).toMatchObject([{ cues }])
  })

  test('check 11: without the microphone the Prompter is fixed, with a settings link', async () => {
    permissions.status.microphone = 'denied'
    await open('/prompter', { scripts: [{}] })
    expect(screen.getByText(/so the script uses fixed scroll/)).toBeOnTheScreen()
    expect(screen.getByTestId('mode')).toHaveTextContent('Fixed')
    await tap('Open settings')
    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })

  test('check 12: new reference audio replaces the old only after the user confirms', async () => {
    const audioFiles = () => disk.namesIn('document/Reference')
    await open('/prompter', { scripts: [{}], settings: { recordReferenceAudio: true } })
    await tap('Start')
    await tap('Finish')
    const old = audioFiles()
    expect(old).toHaveLength(1)

    await tap('Start over')
    expect(screen.getByText(/will replace the existing one/)).toBeOnTheScreen()
    await tap('Keep the old one')
    await tap('Finish')
    expect(audioFiles()).toEqual(old)

    await tap('Start over')
    await tap('Replace')
    expect(audioFiles()).toEqual(old)
    await tap('Finish')
    expect(audioFiles()).toHaveLength(1)
    expect(audioFiles()).not.toEqual(old)
  })
})
