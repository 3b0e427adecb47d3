import { create } from 'zustand'
import type { Suggestion } from '@/lib/follow/mishearings'
import type { FollowMode, Locale } from '@/lib/model'
import type { Recording, VoiceObstacle } from '@/lib/reading/microphone-policy'
import { IDLE_SNAPSHOT } from '@/lib/reading/snapshot'
import type { ParsedScript } from '@/lib/script/parse'
import type { Strings } from '@/lib/strings'
import { IDLE, type TakeState } from '@/lib/take/machine'

export type Reading = typeof IDLE_SNAPSHOT & {
  script: ParsedScript | null
  scriptId: string | null
  isDemo: boolean
  /** The mode in force, which is fixed scroll while there is an obstacle. */
  mode: FollowMode
  locale: Locale
  scrollCpm: number
  obstacle: VoiceObstacle | null
  /** Whether a call, Siri or an alarm paused it. */
  wasInterrupted: boolean
}

export type CameraStop = keyof Strings['camera']['stops']

export type StudioSnapshot = {
  reading: Reading
  suggestions: Suggestion[]
  voice: 'off' | 'starting' | 'slow' | 'listening'
  /** The end of the latest utterance. */
  heard: string
  isSilent: boolean
  /** The microphone's level in dB below full scale, while something measures it. */
  level: number | null
  recording: Recording
  /** The seconds left before a take or fixed scroll begins. */
  countdown: number | null
  /** The screen shows the preview while it is `opening` or `ready`. Each opening is a fresh mount. */
  camera: 'closed' | 'preparing' | 'opening' | 'ready'
  /** Why the camera closed by itself. */
  cameraStop: CameraStop | null
  take: TakeState
  /** The take that has just been filmed, and whose sheet is showing. */
  reviewedTakeId: string | null
  /** The take that is being copied into an MP4, and how far along that is, from 0 to 1. */
  conversion: { takeId: string; progress: number } | null
}

export const AT_REST: StudioSnapshot = {
  reading: {
    ...IDLE_SNAPSHOT,
    script: null,
    scriptId: null,
    isDemo: false,
    mode: 'voice',
    locale: 'zh-HK',
    scrollCpm: 0,
    obstacle: null,
    wasInterrupted: false,
  },
  suggestions: [],
  voice: 'off',
  heard: '',
  isSilent: false,
  level: null,
  recording: null,
  countdown: null,
  camera: 'closed',
  cameraStop: null,
  take: IDLE,
  reviewedTakeId: null,
  conversion: null,
}

/** What the screens see of the studio. Only the studio writes it. */
export const useStudio = create<StudioSnapshot>(() => AT_REST)

export function useReading<Part>(select: (reading: Reading) => Part): Part {
  return useStudio(({ reading }) => select(reading))
}

export function showStudio(change: Partial<StudioSnapshot>): void {
  useStudio.setState(change)
}
