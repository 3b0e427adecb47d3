import { router } from 'expo-router'

export function showPrompter(): void {
  router.dismissTo('/prompter')
}
