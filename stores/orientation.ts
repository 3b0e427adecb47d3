import { create } from 'zustand'
import type { Facing } from '@/device/screen/screen'

/** The one exact orientation that the Camera screen is locked to, once the lock is in place. */
export const useLockedOrientation = create<{ orientation: Facing | null }>(() => ({
  orientation: null,
}))
