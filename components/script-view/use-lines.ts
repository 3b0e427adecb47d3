import { useEffect, useMemo, useReducer } from 'react'
import { LineLayout } from '@/lib/script/layout'
import type { Span } from '@/lib/script/spans'
import { afterFrame, inSlices } from '@/lib/time'

/** The lines as far as `extra` past the offset's own. The rest follow between other work. */
export function useLines(body: string, emsPerLine: number, offset: number, extra: number): Span[] {
  const layout = useMemo(() => new LineLayout(body, emsPerLine), [body, emsPerLine])
  const [, showAll] = useReducer((count: number) => count + 1, 0)

  useEffect(() => {
    let isCurrent = true
    void (async () => {
      await afterFrame()
      await inSlices(() => isCurrent && layout.breakNext())
      if (isCurrent && !layout.isAllGiven) showAll()
    })()
    return () => void (isCurrent = false)
  }, [layout])

  return layout.linesPast(offset, extra)
}
