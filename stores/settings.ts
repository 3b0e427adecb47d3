import { persist } from './persist'
import { useSettings } from './settings-state'
import { settingsRecord } from '@/db/settings'
import { DEFAULT_SETTINGS, type Settings } from '@/lib/model'

export { useSettings }

export async function loadSettings(): Promise<number> {
  const { value, unreadable } = await settingsRecord.load()
  useSettings.setState(value ?? DEFAULT_SETTINGS)
  return unreadable
}

export function changeSettings(change: Partial<Settings>): void {
  const { locale } = change
  useSettings.setState(locale && locale !== 'en-US' ? { chineseLocale: locale, ...change } : change)
  const settings = useSettings.getState()
  void persist('settings', () => settingsRecord.save(settings))
}
