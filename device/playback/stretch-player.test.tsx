import { render } from '@testing-library/react-native'
import * as video from 'expo-video'
import { View } from 'react-native'
import { StretchPlayer } from './stretch-player'

/** As on iOS, a seek takes a while, and the old time is reported until it lands. */
function slowPlayer() {
  let time = 0
  const player = {
    playing: false,
    addListener: () => ({ remove() {} }),
    play: () => (player.playing = true),
    pause: () => (player.playing = false),
    get currentTime() {
      return time
    },
    set currentTime(to) {
      setTimeout(() => (time = to), 200)
    },
  }
  setInterval(() => (time += player.playing ? 0.01 : 0), 10)
  return player
}

test('a stretch stops at its end, also when it lies before the last one played', () => {
  const player = slowPlayer()
  jest.spyOn(video, 'useVideoPlayer').mockReturnValue(player as any)
  const view = render(<View />)
  for (const startMs of [8000, 2000, 2000]) {
    const stretch = { startMs, endMs: startMs + 1000 }
    view.rerender(
      <StretchPlayer uri="file:///a.mp4" stretch={stretch} style={{}} onError={jest.fn()} />
    )
    jest.advanceTimersByTime(1000)
    expect(player.playing).toBe(true)
    jest.advanceTimersByTime(1000)
    expect(player.playing).toBe(false)
    expect(player.currentTime).toBeCloseTo(stretch.endMs / 1000, 1)
  }
})
