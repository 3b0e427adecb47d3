import { useEffect } from 'react'
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { clamp } from '@/lib/collections'
import { lineAt } from '@/lib/script/layout'
import type { Span } from '@/lib/script/spans'

type Glide = {
  lines: Span[]
  linesInView: number
  /** The offset that belongs on the reading line. */
  focus: number
  /** Characters a minute while fixed scroll runs, otherwise zero. */
  scrollCpm: number
  /** A change brings the text back from wherever it was dragged. */
  resetKey: string
}

const GLIDE = { duration: 420, easing: Easing.inOut(Easing.quad) }
const LOOK_AHEAD_MS = 600
const ON_COURSE_LINES = 1.5

/** Linear, but an animation's first frame can be stamped before its start, and must not go back. */
function steady(progress: number): number {
  'worklet'
  return Math.max(0, progress)
}

/** Which line, with its fraction, is on the reading line. It moves on the UI thread. */
export function useGlide({
  lines,
  linesInView,
  focus,
  scrollCpm,
  resetKey,
}: Glide): SharedValue<number> {
  const line = lineAt(lines, focus)
  const position = useSharedValue(line)
  const isContinuous = !useReducedMotion() && scrollCpm > 0
  const scrollingAt = isContinuous ? focus : null

  useEffect(() => {
    // Only the lines near the screen are mounted, so a far jump shows just its last screenful.
    const from = position.get()
    const nearest = clamp(from, line - linesInView, line + linesInView)
    if (nearest !== from) position.set(nearest)
    if (scrollingAt === null) return position.set(withTiming(line, GLIDE))

    // Aiming a little ahead, and again at each character, keeps the speed even.
    const msPerCharacter = 60_000 / scrollCpm
    const characters = Math.ceil(LOOK_AHEAD_MS / msPerCharacter) + 1
    const cruise = withTiming(positionOf(lines, scrollingAt + characters), {
      duration: characters * msPerCharacter,
      easing: steady,
    })
    const isOnCourse = Math.abs(nearest - line) <= ON_COURSE_LINES
    position.set(
      isOnCourse
        ? cruise
        : withSequence(
            withTiming(line, { duration: GLIDE.duration, easing: Easing.out(Easing.cubic) }),
            cruise
          )
    )
  }, [position, lines, line, linesInView, scrollingAt, scrollCpm, resetKey])

  return position
}

/** A line crosses the reading line as it is read: half a line below at first, half above at last. */
function positionOf(lines: Span[], offset: number): number {
  const index = lineAt(lines, offset)
  const { start, end } = lines[index]
  return Math.max(0, index + Math.min(1, (offset - start) / (end - start)) - 0.5)
}
