import { SplashScreen } from 'expo-router'
import { useEffect, useState } from 'react'
import { lockData } from '@/device/data-lock/data-lock'
import { loadStores } from '@/stores/load'

/** `elsewhere`: another window owns the data, and this one starts when that closes. */
type Startup = 'loading' | 'elsewhere' | 'ready'

void SplashScreen.preventAutoHideAsync()

/** Holds the splash until stored data is loaded. A failure goes to the error boundary. */
export function useStartup(): Startup {
  const [status, setStatus] = useState<Startup | Error>('loading')

  useEffect(() => {
    lockData(() => setStatus('elsewhere'))
      .then(loadStores)
      .then(() => setStatus('ready'), setStatus)
  }, [])

  useEffect(() => {
    if (status !== 'loading') void SplashScreen.hideAsync()
  }, [status])

  if (typeof status !== 'string') throw status
  return status
}
