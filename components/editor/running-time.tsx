import { useEffect, useMemo, useState, type ReactElement } from 'react'
import type { StoreApi } from 'zustand'
import { flex } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useStrings } from '@/hooks/use-strings'
import { formatClock } from '@/lib/format'
import { DEFAULT_PACE } from '@/lib/reading/pace'
import { runningTime } from '@/lib/reading/running-time'
import { BEATS_PER_WORD, parseScript, type ParsedScript } from '@/lib/script/parse'
import { writingOf } from '@/lib/script/writing'
import { useSettings } from '@/stores/settings'

/** It reads the whole script, so it waits for a pause in the typing. */
const PAUSE_MS = 600

export function RunningTime({ body }: { body: StoreApi<string> }): ReactElement {
  const text = useStrings().editor
  const settings = useSettings()
  const [script, setScript] = useState<ParsedScript | null>(null)
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    function readSoon(): void {
      clearTimeout(timer)
      timer = setTimeout(() => setScript(parseScript(body.getState())), PAUSE_MS)
    }
    readSoon()
    const unsubscribe = body.subscribe(readSoon)
    return () => {
      unsubscribe()
      clearTimeout(timer)
    }
  }, [body])

  const estimate = useMemo(() => {
    if (!script || script.sentences.length === 0) return ''
    const { ms, basis } = runningTime(script, settings)
    const usual =
      writingOf(script) === 'english'
        ? text.wordsPace(Math.round(DEFAULT_PACE / BEATS_PER_WORD))
        : text.charactersPace(DEFAULT_PACE)
    const pace = { scroll: text.scrollPace, 'own-pace': text.ownPace, 'default-pace': usual }
    return text.runningTime(formatClock(Math.max(1000, ms + 500)), pace[basis])
  }, [script, settings, text])

  return (
    <Text variant="note" style={flex.fill}>
      {estimate}
    </Text>
  )
}
