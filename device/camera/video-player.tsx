import { useVideoPlayer, VideoView } from 'expo-video'
import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

/** On iOS a player takes over the audio session, so never mount one beside the camera. */
export function VideoPlayer({
  uri,
  style,
}: {
  uri: string
  style: StyleProp<ViewStyle>
}): ReactElement {
  const player = useVideoPlayer(uri)
  return <VideoView player={player} style={style} contentFit="contain" nativeControls playsInline />
}
