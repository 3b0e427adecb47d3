import { useEventListener } from 'expo'
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video'
import { useEffect, type ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

export type Stretch = { startMs: number; endMs: number }

type Props = {
  /** A video or a sound file. */
  uri: string
  /** Each new object is played once. */
  stretch: Stretch
  style: StyleProp<ViewStyle>
  onError(cause: unknown): void
}

const CHECK_MS = 40
const SHORTEST_MS = 300

/** On iOS a player takes over the audio session, so mount this only when the user asks to hear. */
export function StretchPlayer({ uri, stretch, style, onError }: Props): ReactElement {
  const player = useVideoPlayer(uri)
  useEventListener(player, 'statusChange', ({ status, error }) => {
    if (status === 'error') onError(error)
  })
  useEffect(() => play(player, stretch), [player, stretch])
  return (
    <VideoView
      player={player}
      style={style}
      contentFit="contain"
      nativeControls={false}
      playsInline
    />
  )
}

/** Returns a function that stops watching for the end. */
function play(player: VideoPlayer, { startMs, endMs }: Stretch): () => void {
  const stopAt = Math.max(endMs, startMs + SHORTEST_MS) / 1000
  // Until a seek lands, iOS reports the old time, which may lie past this stretch.
  let hasLanded = false
  player.currentTime = startMs / 1000
  player.play()
  const timer = setInterval(() => {
    if (player.currentTime < stopAt) hasLanded = true
    else if (hasLanded) {
      clearInterval(timer)
      player.pause()
    }
  }, CHECK_MS)
  return () => clearInterval(timer)
}
