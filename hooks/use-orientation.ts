import { usePathname } from 'expo-router'
import { useEffect } from 'react'
import { currentLandscape, lockOrientation } from '@/device/screen/screen'
import { log } from '@/stores/log'
import { useLockedOrientation } from '@/stores/orientation'
import { useSettings } from '@/stores/settings'

/** The only place that locks the screen. Android fixes a video's rotation when the camera mounts. */
export function useOrientation(): void {
  const path = usePathname()
  const isLandscape = useSettings((settings) => settings.landscape)

  useEffect(() => {
    if (path !== '/camera')
      return void lockOrientation(path === '/prompter' && isLandscape ? 'landscape' : 'free', log)
    let isCurrent = true
    void (async () => {
      const orientation = isLandscape ? await currentLandscape(log) : 'portrait'
      if (isCurrent) await lockOrientation(orientation, log)
      if (isCurrent) useLockedOrientation.setState({ orientation })
    })()
    return () => {
      isCurrent = false
      useLockedOrientation.setState({ orientation: null })
    }
  }, [path, isLandscape])
}
