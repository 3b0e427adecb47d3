import { NotoSansHK_500Medium } from '@expo-google-fonts/noto-sans-hk/500Medium'
import { useFonts } from 'expo-font'
import { SplashScreen } from 'expo-router'
import { useEffect, useState } from 'react'
import { SCRIPT_FONT } from '@/lib/theme'
import { connectStores, loadApp } from '@/stores/lifecycle'

void SplashScreen.preventAutoHideAsync()

/** Holds the splash until stored data is loaded. A failure goes to the error boundary. */
export function useStartup(): boolean {
  const [loaded, setLoaded] = useState<boolean | Error>(false)
  const [hasFont, fontError] = useFonts({ [SCRIPT_FONT]: NotoSansHK_500Medium })

  useEffect(() => {
    loadApp().then(() => setLoaded(true), setLoaded)
    return connectStores()
  }, [])

  const isReady = loaded !== false && (hasFont || fontError !== null)
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync()
  }, [isReady])

  if (typeof loaded !== 'boolean') throw loaded
  return isReady
}
