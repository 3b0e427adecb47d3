import { router } from 'expo-router'
import { now, wait } from '@/lib/time'

const GIVE_UP_MS = 2000

/**
 * In one step the router would put the Prompter in the Library's place in the browser's history,
 * and Back would leave the app. So the Prompter is opened once the browser has gone back.
 */
export async function showPrompter(): Promise<void> {
  const until = now() + GIVE_UP_MS
  router.dismissAll()
  while (location.pathname === '/editor' && now() < until) await wait(10)
  router.navigate('/prompter')
}
