import type { ReactElement } from 'react'
import { Chip } from '@/components/ui/chip'
import { Text } from '@/components/ui/text'
import { useSeconds } from '@/hooks/use-seconds'
import { formatClock } from '@/lib/format'
import { strings } from '@/lib/strings'
import { useReading } from '@/stores/studio'
import { studio } from '@/studio'

export function ReadingClock(): ReactElement {
  const state = useReading((reading) => reading.state)
  const mode = useReading((reading) => reading.mode)
  const seconds = useSeconds(elapsedMs, state === 'running')
  return (
    <>
      <Text
        variant="clock"
        role="timer"
        testID="elapsed"
        accessibilityHint={strings.prompter.elapsed}
        maxFontSizeMultiplier={1.4}>
        {formatClock(seconds * 1000)}
      </Text>
      <Chip
        testID="mode"
        label={strings.modes[mode]}
        variant={state === 'running' ? 'live' : 'mutedText'}
      />
    </>
  )
}

function elapsedMs(): number {
  return studio.elapsedMs()
}
