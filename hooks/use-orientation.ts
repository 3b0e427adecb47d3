import { usePathname } from 'expo-router'
import { useEffect } from 'react'
import { create } from 'zustand'
import { currentLandscape, lockOrientation, type Facing } from '@/device/screen/screen'
import { useSettings } from '@/stores/settings'

/** The one exact orientation that the camera screen is locked to, once the lock is in place. */
export const useCameraFacing = create<{ facing: Facing | null }>(() => ({ facing: null }))

/** The only place that locks the screen. Android fixes a video's rotation when the camera mounts. */
export function useOrientation(): void {
  const path = usePathname()
  const isLandscape = useSettings((settings) => settings.landscape)

  useEffect(() => {
    if (path !== '/camera')
      return void lockOrientation(path === '/prompter' && isLandscape ? 'landscape' : 'free')
    let isCurrent = true
    void (async () => {
      const facing = isLandscape ? await currentLandscape() : 'portrait'
      if (isCurrent) await lockOrientation(facing)
      if (isCurrent) useCameraFacing.setState({ facing })
    })()
    return () => {
      isCurrent = false
      useCameraFacing.setState({ facing: null })
    }
  }, [path, isLandscape])
}
