import { Image } from 'expo-image'
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video'
import pLimit from 'p-limit'
import { useEffect, useState, type ReactElement } from 'react'
import { Platform, StyleSheet } from 'react-native'
import type { ThumbnailProps } from './contract'

const SIZE = { maxWidth: 320, maxHeight: 320 }

/** A phone has only a few video decoders, and each player takes one. */
const inTurn = pLimit(1)

/** It needs a player for a moment, so never mount one beside the camera. */
export function Thumbnail({ uri, seconds, onError }: ThumbnailProps): ReactElement | null {
  const [frame, setFrame] = useState<VideoThumbnail>()
  useEffect(() => {
    const mounted = new AbortController()
    inTurn(() => frameOf(uri, seconds, mounted.signal)).then(setFrame, onError)
    return () => mounted.abort()
  }, [uri, seconds, onError])
  return frame ? <Image source={frame} contentFit="cover" style={StyleSheet.absoluteFill} /> : null
}

async function frameOf(
  uri: string,
  seconds: number,
  signal: AbortSignal
): Promise<VideoThumbnail | undefined> {
  if (signal.aborted) return undefined
  const isAndroid = Platform.OS === 'android'
  // Android cuts `file://` off the address and opens the rest as a path, with its escapes left in.
  const player = createVideoPlayer(isAndroid ? decodeURIComponent(uri) : uri)
  const unmounted = new Promise<[]>((resolve) =>
    signal.addEventListener('abort', () => resolve([]))
  )
  const generate = (): Promise<VideoThumbnail[]> => player.generateThumbnailsAsync([seconds], SIZE)
  try {
    // iOS gives no frame until the player has its item.
    const frames = isAndroid ? generate() : whenReady(player).then(generate)
    return (await Promise.race([frames, unmounted]))[0]
  } finally {
    player.release()
  }
}

function whenReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve()
      if (status === 'error') reject(error)
    })
    if (player.status === 'readyToPlay') resolve()
  })
}
