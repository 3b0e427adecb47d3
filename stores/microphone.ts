import { create } from 'zustand'
import { isVoiceDenied } from './permissions'
import { useSettings } from './settings'
import { canListenWhileRecording } from '@/device/recognizer/options'
import {
  voiceObstacle,
  type MicrophoneFacts,
  type Recording,
  type VoiceObstacle,
} from '@/lib/reading/microphone-policy'

type Microphone = {
  recording: Recording
  failure: MicrophoneFacts['failure']
  /** While any of these is setting up the microphone, or the app is away, recognition waits. */
  holds: ('camera' | 'reference' | 'take' | 'background')[]
}

/** Who has the microphone. Recordings declare themselves here, and recognition gives way. */
export const useMicrophone = create<Microphone>(() => ({
  recording: null,
  failure: null,
  holds: [],
}))

export function setHold(holder: Microphone['holds'][number], isHeld: boolean): void {
  const others = useMicrophone.getState().holds.filter((other) => other !== holder)
  useMicrophone.setState({ holds: isHeld ? [...others, holder] : others })
}

export function currentObstacle(): VoiceObstacle | null {
  return voiceObstacle({
    ...useMicrophone.getState(),
    isDenied: isVoiceDenied(),
    canShare: canListenWhileRecording(),
    followWhileFilming: useSettings.getState().followWhileFilming,
  })
}

export function tryVoiceAgain(): void {
  useMicrophone.setState({ failure: null })
}

export function giveWayToFixedScroll(): void {
  useMicrophone.setState({ failure: 'gave-way' })
}
