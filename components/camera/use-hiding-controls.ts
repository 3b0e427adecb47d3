import { useEffect, useState } from 'react'

const HIDE_AFTER_MS = 3000

/** While `mayHide`, the controls hide 3 s after the last `show`. */
export function useHidingControls(mayHide: boolean): { isHidden: boolean; show(): void } {
  const [shown, setShown] = useState(0)
  const [expired, setExpired] = useState<number | null>(null)
  useEffect(() => {
    if (!mayHide) return
    const timer = setTimeout(() => setExpired(shown), HIDE_AFTER_MS)
    return () => {
      clearTimeout(timer)
      setExpired(null)
    }
  }, [mayHide, shown])
  return { isHidden: mayHide && expired === shown, show: () => setShown((count) => count + 1) }
}
