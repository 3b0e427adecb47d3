import type { ReadingState } from './session'

/** Why the script cannot follow the voice just now. */
export type VoiceObstacle =
  'denied' | 'unavailable' | 'busy' | 'gave-way' | 'cannot-share' | 'off-while-filming'

export type Recording = 'video' | 'reference' | null

export type MicrophoneFacts = {
  isDenied: boolean
  failure: 'unavailable' | 'busy' | 'gave-way' | null
  recording: Recording
  canShare: boolean
  followWhileFilming: boolean
}

/** A recording's sound always wins over recognition. */
export function voiceObstacle(facts: MicrophoneFacts): VoiceObstacle | null {
  if (facts.isDenied) return 'denied'
  if (facts.recording && !facts.canShare) return 'cannot-share'
  if (facts.recording === 'video' && !facts.followWhileFilming) return 'off-while-filming'
  return facts.failure
}

/**
 * During a recording the recogniser runs on through pauses: a restart could disturb the sound, and
 * the file's subtitles need those words too.
 */
export function needsRecognizer(state: ReadingState, recording: Recording): boolean {
  return state === 'running' || recording !== null
}
