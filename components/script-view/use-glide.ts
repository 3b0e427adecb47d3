import { useEffect } from 'react'
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import type { Stage } from './stage'
import { clamp } from '@/lib/collections'
import type { LineLayout } from '@/lib/script/layout'

type Glide = { top: number; isDragged: boolean; scrollCpm: number; offset: number }

export const GLIDE = { duration: 420, easing: Easing.inOut(Easing.quad) }
/** Only the lines near the screen are mounted, so a far jump shows just this much of its way. */
export const GLIDE_LINES = 4
const LOOK_AHEAD_MS = 600
const ON_COURSE_LINES = 1.5

/** Linear, but an animation's first frame can be stamped before its start, and must not go back. */
function steady(progress: number): number {
  'worklet'
  return Math.max(0, progress)
}

/** Which line, with its fraction, is at the top of the view. It moves on the UI thread. */
export function useGlide(
  { layout, geometry: { rowsAbove } }: Stage,
  { top, isDragged, scrollCpm, offset }: Glide
): SharedValue<number> {
  const position = useSharedValue(top)
  const scrollingAt = !useReducedMotion() && scrollCpm > 0 ? offset : null

  useEffect(() => {
    if (isDragged) return
    const from = position.get()
    const nearest = clamp(from, top - GLIDE_LINES, top + GLIDE_LINES)
    if (nearest !== from) position.set(nearest)
    if (scrollingAt === null) return position.set(withTiming(top, GLIDE))

    // Aiming a little ahead, and again at each character, keeps the speed even.
    const msPerCharacter = 60_000 / scrollCpm
    const characters = Math.ceil(LOOK_AHEAD_MS / msPerCharacter) + 1
    const cruise = withTiming(lineReadAt(layout, scrollingAt + characters) - rowsAbove, {
      duration: characters * msPerCharacter,
      easing: steady,
    })
    const isOnCourse = Math.abs(nearest - top) <= ON_COURSE_LINES
    position.set(
      isOnCourse
        ? cruise
        : withSequence(
            withTiming(top, { duration: GLIDE.duration, easing: Easing.out(Easing.cubic) }),
            cruise
          )
    )
  }, [position, layout, rowsAbove, top, isDragged, scrollingAt, scrollCpm])

  return position
}

/** A line crosses the reading line as it is read: half a line below at first, half above at last. */
function lineReadAt(layout: LineLayout, offset: number): number {
  const index = layout.indexAt(offset)
  const { start, end } = layout.line(index)!
  return Math.max(0, index + Math.min(1, (offset - start) / (end - start)) - 0.5)
}
