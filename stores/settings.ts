import { create } from 'zustand'
import { persist } from './persist'
import { settingsRecord } from '@/db/settings'
import { DEFAULT_SETTINGS, type Settings } from '@/lib/model'

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS)

export async function loadSettings(): Promise<number> {
  const { value, unreadable } = await settingsRecord.load()
  useSettings.setState(value ?? DEFAULT_SETTINGS)
  return unreadable
}

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change)
  const settings = useSettings.getState()
  void persist('settings', () => settingsRecord.save(settings))
}
