import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio'

/** Plays one file. The player is released when its component unmounts. */
export function usePlayback(uri: string): { isPlaying: boolean; toggle(): Promise<void> } {
  const player = useAudioPlayer(uri)
  const { playing } = useAudioPlayerStatus(player)

  async function toggle(): Promise<void> {
    if (playing) return player.pause()
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true })
    await player.seekTo(0)
    player.play()
  }

  return { isPlaying: playing, toggle }
}
