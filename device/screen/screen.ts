import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import {
  getOrientationAsync,
  lockAsync,
  Orientation,
  OrientationLock,
} from 'expo-screen-orientation'

export type Facing = 'portrait' | 'landscape-left' | 'landscape-right'

// Browsers refuse these calls, and the app works without them.
const ignore = (): void => {}

export function keepAwake(tag: string): () => void {
  activateKeepAwakeAsync(tag).catch(ignore)
  return () => void deactivateKeepAwake(tag).catch(ignore)
}

export async function lockOrientation(lock: Facing | 'landscape' | 'free'): Promise<void> {
  const locks = {
    free: OrientationLock.DEFAULT,
    portrait: OrientationLock.PORTRAIT_UP,
    landscape: OrientationLock.LANDSCAPE,
    'landscape-left': OrientationLock.LANDSCAPE_LEFT,
    'landscape-right': OrientationLock.LANDSCAPE_RIGHT,
  }
  await lockAsync(locks[lock]).catch(ignore)
}

/** The way round the screen is now, or else the usual one, with the lens on the left. */
export async function currentLandscape(): Promise<Facing> {
  const orientation = await getOrientationAsync().catch(ignore)
  return orientation === Orientation.LANDSCAPE_LEFT ? 'landscape-left' : 'landscape-right'
}
