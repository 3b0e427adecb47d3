import { useEffect, useReducer } from 'react'

const POLL_MS = 200

/** Reads a running clock, and renders again only when its second changes. */
export function useSeconds(readMs: () => number, isRunning: boolean): number {
  const seconds = Math.floor(readMs() / 1000)
  const [, render] = useReducer((count: number) => count + 1, 0)
  useEffect(() => {
    if (!isRunning) return
    const timer = setInterval(() => Math.floor(readMs() / 1000) !== seconds && render(), POLL_MS)
    return () => clearInterval(timer)
  }, [readMs, isRunning, seconds])
  return seconds
}
