import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect } from 'react'
import { Platform } from 'react-native'

/** While active, the screen is left only if `mayLeave` agrees. A browser asks before unloading. */
export function useLeaveGuard(isActive: boolean, mayLeave: () => Promise<boolean>): void {
  const navigation = useNavigation()
  usePreventRemove(isActive, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action)
  })
  useEffect(() => {
    if (!isActive || Platform.OS !== 'web') return
    const hold = (event: Event): void => event.preventDefault()
    window.addEventListener('beforeunload', hold)
    return () => window.removeEventListener('beforeunload', hold)
  }, [isActive])
}
