/** Why recognition has stopped: its own error, or the user's choice after a long silence. */
export type VoiceFailure =
  'service-off' | 'network' | 'language' | 'busy' | 'unavailable' | 'fixed-chosen'

/** Why the script cannot follow the voice just now. */
export type VoiceObstacle = VoiceFailure | 'denied' | 'android-12-recording' | 'off-while-filming'

export type Recording = 'video' | 'reference' | null

type MicrophoneFacts = {
  isDenied: boolean
  failure: VoiceFailure | null
  recording: Recording
  canListenWhileRecording: boolean
  followWhileFilming: boolean
}

/** A recording's sound always wins over recognition. */
export function voiceObstacle(facts: MicrophoneFacts): VoiceObstacle | null {
  if (facts.isDenied) return 'denied'
  if (facts.recording && !facts.canListenWhileRecording) return 'android-12-recording'
  if (facts.recording === 'video' && !facts.followWhileFilming) return 'off-while-filming'
  return facts.failure
}
