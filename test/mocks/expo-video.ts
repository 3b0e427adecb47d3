import { useEffect } from 'react'
import { View } from 'react-native'
import { speech } from './expo-speech-recognition'

export const VideoView = View

/** On iOS a player forces the playback category on the one audio session. */
export function useVideoPlayer(uri) {
  useEffect(() => {
    speech.audioSession = { category: 'playback', categoryOptions: [], mode: 'moviePlayback' }
  }, [])
  return { uri }
}
