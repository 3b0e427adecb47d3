import { NotoSansHK_500Medium } from '@expo-google-fonts/noto-sans-hk/500Medium'
import { useFonts } from 'expo-font'
import { SplashScreen } from 'expo-router'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { lockData } from '@/device/data-lock/data-lock'
import { SCRIPT_FONT } from '@/lib/theme'
import { studio } from '@/studio'

/** `elsewhere`: another window owns the data, and this one starts when that closes. */
type Startup = 'loading' | 'elsewhere' | 'ready'

void SplashScreen.preventAutoHideAsync()

/** Holds the splash until stored data is loaded. A failure goes to the error boundary. */
export function useStartup(): Startup {
  const [status, setStatus] = useState<Startup | Error>('loading')
  const [hasFont, fontError] = useFonts({ [SCRIPT_FONT]: NotoSansHK_500Medium })

  useEffect(() => {
    lockData(() => setStatus('elsewhere'))
      .then(studio.launch)
      .then(() => setStatus('ready'), setStatus)
  }, [])

  useEffect(() => {
    if (status !== 'ready') return
    const subscription = AppState.addEventListener('change', studio.onAppState)
    return () => subscription.remove()
  }, [status])

  const isShown = status !== 'loading' && (hasFont || fontError !== null)
  useEffect(() => {
    if (isShown) void SplashScreen.hideAsync()
  }, [isShown])

  if (typeof status !== 'string') throw status
  return isShown ? status : 'loading'
}
