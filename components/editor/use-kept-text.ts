import { useCallback, useEffect, useRef } from 'react'
import { AppState } from 'react-native'
import type { StoreApi } from 'zustand'
import type { UnsavedScript } from '@/lib/model'
import { forgetUnsaved, unsavedScripts } from '@/stores/unsaved-scripts'

const WRITE_EVERY_MS = 1000

/**
 * Stores unsaved text while it is typed, and at once when the screen or the app is left. Returns a
 * function that drops what has not been stored yet.
 */
export function useKeptText(
  { id, title, body }: { id: string; title: string; body: StoreApi<string> },
  isUnsaved: boolean
): () => void {
  const waiting = useRef<UnsavedScript | null>(null)

  useEffect(() => {
    waiting.current = isUnsaved ? { id, title, body: body.getState() } : null
    if (!isUnsaved) return forgetUnsaved(id)
    return body.subscribe((typed) => (waiting.current = { id, title, body: typed }))
  }, [id, title, body, isUnsaved])

  useEffect(() => {
    function write(): void {
      if (waiting.current) void unsavedScripts.put(waiting.current)
      waiting.current = null
    }
    const timer = setInterval(write, WRITE_EVERY_MS)
    const appState = AppState.addEventListener('change', write)
    return () => {
      clearInterval(timer)
      appState.remove()
      write()
    }
  }, [])

  return useCallback(() => void (waiting.current = null), [])
}
