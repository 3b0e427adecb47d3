import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import type { Key } from '@/device/keys/contract'
import { watchKeys } from '@/device/keys/keys'
import { useNotices } from '@/stores/notices'
import { useStudio } from '@/stores/studio'
import { studio } from '@/studio'

export type KeyActions = Partial<Record<Key, () => void>>

export const READING_KEYS: KeyActions = {
  'page-up': studio.back,
  left: studio.back,
  up: studio.reread,
  'page-down': studio.next,
  right: studio.next,
  down: studio.next,
  space: startOrPause,
}

/** Binds a clicker, pedal or keyboard while the screen is in front and asks no question. */
export function useReadingKeys(actions: KeyActions | null): void {
  const isAsking = useNotices(({ question }) => question !== null)
  useFocusEffect(
    useCallback(
      () => (actions && !isAsking ? watchKeys((key) => actions[key]?.()) : undefined),
      [actions, isAsking]
    )
  )
}

function startOrPause(): void {
  const { countdown, reading } = useStudio.getState()
  if (countdown !== null) studio.cancelCountdown()
  else if (reading.state === 'running') studio.pause()
  else void studio.start()
}
