import { useSeconds } from '@/hooks/use-seconds'
import { useStrings } from '@/hooks/use-strings'
import { formatClock } from '@/lib/format'
import { runningTime } from '@/lib/reading/running-time'
import { now } from '@/lib/time'
import { useSettings } from '@/stores/settings'
import { useReading, useStudio } from '@/stores/studio'
import { studio } from '@/studio'

type Times = {
  /** The take's length while there is one, and otherwise the reading's elapsed time. */
  clock: string
  isOfTake: boolean
  /** How long the rest of the script will run. Null once it is finished. */
  left: string | null
}

export function useTimes(): Times {
  const text = useStrings().prompter
  const settings = useSettings()
  const take = useStudio(({ take }) => take)
  // While the reading runs, the clock's own renders keep what is left up to date.
  const resting = useReading((reading) => (reading.state === 'running' ? null : reading))
  const isOfTake = 'startedAt' in take
  const seconds = useSeconds(clockMs, isOfTake ? take.phase === 'recording' : !resting)
  const clock = formatClock(seconds * 1000)

  const { script, state, view, mode } = resting ?? useStudio.getState().reading
  if (!script || state === 'finished') return { clock, isOfTake, left: null }
  const { ms } = runningTime(script, settings, { from: view, mode })
  const left = (state === 'idle' ? text.runsFor : text.left)(formatClock(ms + 500))
  return { clock, isOfTake, left }
}

function clockMs(): number {
  const { take } = useStudio.getState()
  if ('startedAt' in take) return now() - take.startedAt
  return take.phase === 'idle' ? studio.elapsedMs() : 0
}
