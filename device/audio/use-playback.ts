import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio'

/** Plays one file, once `prepare` has set the audio session. The player goes with its component. */
export function usePlayback(
  uri: string,
  prepare: () => Promise<void>
): { isPlaying: boolean; toggle(): Promise<void> } {
  const player = useAudioPlayer(uri)
  const { playing } = useAudioPlayerStatus(player)

  async function toggle(): Promise<void> {
    if (playing) return player.pause()
    await prepare()
    await player.seekTo(0)
    player.play()
  }

  return { isPlaying: playing, toggle }
}
