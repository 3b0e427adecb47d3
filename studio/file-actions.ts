import type { Crew } from './crew'
import type { StudioParts } from './parts'
import type { AudioRecorderHandle } from '@/device/audio/contract'

export type FileActions = {
  shareTake(takeId: string): Promise<void>
  /** Its draft goes with it, unless kept. The latest take also gives the reading its place back. */
  discardTake(takeId: string, options?: { keepsDraft?: boolean }): Promise<void>
  deleteReferenceAudio(): Promise<void>
  /** Sets the audio session for a player. */
  prepareToPlay(): Promise<void>
  onAudioRecorderReady(handle: AudioRecorderHandle): void
}

export function fileActions({ stores }: StudioParts, crew: Crew): FileActions {
  const { queue, takeFiles, audioFiles, filming, reference, microphone } = crew
  return {
    async shareTake(takeId: string): Promise<void> {
      await queue('convert', () => takeFiles.convert(takeId))
      const take = stores.takes.find(takeId)
      if (take && stores.isKept(take)) await stores.shareStoredFile(stores.takeFile(take))
    },
    async discardTake(takeId: string, { keepsDraft = false } = {}): Promise<void> {
      await queue('discard', () => takeFiles.discard(takeId, keepsDraft))
      if (!stores.takes.find(takeId)) filming.returnToStartOf(takeId)
    },
    deleteReferenceAudio: () => queue('delete', () => audioFiles.replace(null)),
    prepareToPlay: () => microphone.setSession('playback'),
    onAudioRecorderReady(handle: AudioRecorderHandle): void {
      reference.handle = handle
    },
  }
}
