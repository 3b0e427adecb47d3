import type { ReactElement } from 'react'
import { Text } from '@/components/ui/text'
import { useStrings } from '@/hooks/use-strings'
import { formatClock } from '@/lib/format'
import { markedStretches } from '@/lib/subtitles/editing'
import { useDraft } from '@/stores/drafts'

/** Where a take's fluffs and spoken commands lie, in whole seconds that enclose each. */
export function MarkedTimes({ draftId }: { draftId: string }): ReactElement | null {
  const text = useStrings().subtitles
  const stretches = markedStretches(useDraft(draftId)?.cues ?? [])
  const lines = (['repeat', 'command'] as const).flatMap((mark) => {
    const times = stretches
      .filter((stretch) => stretch.mark === mark)
      .map(({ startMs, endMs }) => `${formatClock(startMs)}–${formatClock(endMs + 999)}`)
    return times.length > 0 ? text.markedAt(text.marks[mark], times) : []
  })
  if (lines.length === 0) return null
  return (
    <Text variant="note" tone="text" testID="marked-times" selectable>
      {lines.join('\n')}
    </Text>
  )
}
