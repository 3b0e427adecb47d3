import { useEffect, useState } from 'react'
import { useStudio, type StudioSnapshot } from '@/stores/studio'

const SAMPLE_MS = 250

/** Looks at the studio four times a second, so that a speech event renders only the script. */
export function useSampled<Part>(select: (snapshot: StudioSnapshot) => Part): Part {
  const [sample, setSample] = useState(() => select(useStudio.getState()))
  useEffect(() => {
    const timer = setInterval(() => setSample(select(useStudio.getState())), SAMPLE_MS)
    return () => clearInterval(timer)
  }, [select])
  return sample
}
