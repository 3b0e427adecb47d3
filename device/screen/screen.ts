import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import {
  getOrientationAsync,
  lockAsync,
  Orientation,
  OrientationLock,
} from 'expo-screen-orientation'
import { Platform } from 'react-native'
import type { Log } from '@/lib/log'
import { now, wait } from '@/lib/time'

export type Facing = 'portrait' | 'landscape-left' | 'landscape-right'

type Lock = Facing | 'landscape' | 'free'

const LOCKS: Record<Lock, { lock: OrientationLock; turnsTo?: Orientation }> = {
  free: { lock: OrientationLock.DEFAULT },
  landscape: { lock: OrientationLock.LANDSCAPE },
  portrait: { lock: OrientationLock.PORTRAIT_UP, turnsTo: Orientation.PORTRAIT_UP },
  'landscape-left': { lock: OrientationLock.LANDSCAPE_LEFT, turnsTo: Orientation.LANDSCAPE_LEFT },
  'landscape-right': {
    lock: OrientationLock.LANDSCAPE_RIGHT,
    turnsTo: Orientation.LANDSCAPE_RIGHT,
  },
}
const TURN_TIMEOUT_MS = 1500
const TURN_POLL_MS = 50

export function keepAwake(tag: string, log: Log): () => void {
  activateKeepAwakeAsync(tag).catch(reportTo(log))
  return () => void deactivateKeepAwake(tag).catch(reportTo(log))
}

/** For an exact facing, resolves once the screen has turned, or plainly will not. */
export async function lockOrientation(wanted: Lock, log: Log): Promise<void> {
  const { lock, turnsTo } = LOCKS[wanted]
  try {
    await lockAsync(lock)
    // The lock resolves before the turn, and Android sends no event for a half turn.
    const deadline = now() + TURN_TIMEOUT_MS
    while (turnsTo && (await getOrientationAsync()) !== turnsTo) {
      if (now() >= deadline) return log.note('screen', `did not turn to ${wanted}`)
      await wait(TURN_POLL_MS)
    }
  } catch (cause) {
    reportTo(log)(cause)
  }
}

/** The way round the screen is now, or else the usual one, with the lens on the left. */
export async function currentLandscape(log: Log): Promise<Facing> {
  const orientation = await getOrientationAsync().catch(reportTo(log))
  return orientation === Orientation.LANDSCAPE_LEFT ? 'landscape-left' : 'landscape-right'
}

/** Browsers refuse these calls as a rule, and the app works without them. */
function reportTo(log: Log): (cause: unknown) => void {
  return (cause) => (Platform.OS === 'web' ? undefined : log.error('screen', cause))
}
