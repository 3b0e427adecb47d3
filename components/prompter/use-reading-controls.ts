import type { LucideIcon } from 'lucide-react-native'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import SkipBack from 'lucide-react-native/icons/skip-back'
import X from 'lucide-react-native/icons/x'
import { useStrings } from '@/hooks/use-strings'
import { useReading, useStudio } from '@/stores/studio'
import { studio } from '@/studio'

export type Control = {
  label: string
  icon: LucideIcon
  repeats?: boolean
  disabled?: boolean
  onPress(): void
}

/** The controls that the Prompter and the Camera share. Each screen has its own names for `run`. */
export function useReadingControls(
  names: Record<'start' | 'pause' | 'resume' | 'startOver', string>
): Record<'back' | 'reread' | 'run', Control> {
  const { prompter, common } = useStrings()
  const state = useReading((reading) => reading.state)
  const isCounting = useStudio(({ countdown, take }) => countdown !== null && take.phase === 'idle')
  const runs = {
    idle: { label: names.start, icon: Play, onPress: studio.start },
    running: { label: names.pause, icon: Pause, onPress: studio.pause },
    paused: { label: names.resume, icon: Play, onPress: studio.start },
    finished: { label: names.startOver, icon: Play, onPress: studio.start },
  }
  return {
    back: { label: prompter.back, icon: SkipBack, repeats: true, onPress: studio.back },
    reread: { label: prompter.reread, icon: RotateCcw, onPress: studio.reread },
    run: isCounting
      ? { label: common.cancel, icon: X, onPress: studio.cancelCountdown }
      : runs[state],
  }
}
