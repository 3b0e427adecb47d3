import { act, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { Thumbnail } from './thumbnail'
import { pass } from '@/test/clock'

const FOLDER = 'file:///documents/Takes/'
const mockVideos = { names: ['奶茶 100% Take 1.mp4', 'Take 2.mp4'], players: 0, most: 0 }

jest.mock('expo-image', () => ({
  Image: ({ source }) => {
    const { Text } = jest.requireActual('react-native')
    return <Text testID="frame">{`${source.name} at ${source.requestedTime}`}</Text>
  },
}))

// As VideoModule.swift, and as VideoPlayer.kt's `toMetadataRetriever`.
jest.mock('expo-video', () => ({
  createVideoPlayer(uri) {
    const isIos = jest.requireActual('react-native').Platform.OS === 'ios'
    const name = (isIos ? decodeURIComponent(uri) : uri).split('/').at(-1)
    const exists = mockVideos.names.includes(name)
    let listener
    mockVideos.most = Math.max(mockVideos.most, ++mockVideos.players)
    const loading = setTimeout(() => {
      player.status = exists ? 'readyToPlay' : 'error'
      listener?.({ status: player.status, error: exists ? undefined : { message: 'No file' } })
    }, 50)
    const player = {
      status: 'loading',
      addListener: (_event, given) => void (listener = given),
      async generateThumbnailsAsync([requestedTime]) {
        if (isIos && player.status !== 'readyToPlay') return []
        await new Promise((resolve) => setTimeout(resolve, 50))
        if (!exists) throw new Error('No file')
        return [{ name, requestedTime }]
      },
      release() {
        clearTimeout(loading)
        mockVideos.players--
      },
    }
    return player
  },
}))

function show(names, onError = jest.fn()) {
  mockVideos.most = 0
  const uris = names.map((name) => FOLDER + encodeURIComponent(name))
  render(
    <>
      {uris.map((uri) => (
        <Thumbnail key={uri} uri={uri} seconds={2} onError={onError} />
      ))}
    </>
  )
  return onError
}

const frames = () => screen.queryAllByTestId('frame').map(({ props }) => props.children)

test(`each take gets its frame on ${Platform.OS}, from one player at a time`, async () => {
  const onError = show(mockVideos.names)
  await act(() => pass(500))
  expect(frames()).toEqual(['奶茶 100% Take 1.mp4 at 2', 'Take 2.mp4 at 2'])
  expect(mockVideos).toMatchObject({ players: 0, most: 1 })
  expect(onError).not.toHaveBeenCalled()
})

test('a file that will not open is reported, and holds up no other', async () => {
  const onError = show(['Gone.mp4', 'Take 2.mp4'])
  await act(() => pass(500))
  expect(frames()).toEqual(['Take 2.mp4 at 2'])
  expect(onError).toHaveBeenCalledTimes(1)
})

test('leaving releases the player at once and makes no other, so none meets the camera', async () => {
  show(mockVideos.names)
  await act(() => pass(10))
  expect(mockVideos.players).toBe(1)
  screen.unmount()
  await pass(1)
  expect(mockVideos.players).toBe(0)
  mockVideos.most = 0
  await pass(500)
  expect(mockVideos.most).toBe(0)
})
