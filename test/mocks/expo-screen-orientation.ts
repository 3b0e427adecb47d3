const ROTATION_MS = 300

export const Orientation = {
  PORTRAIT_UP: 1,
  PORTRAIT_DOWN: 2,
  LANDSCAPE_LEFT: 3,
  LANDSCAPE_RIGHT: 4,
}
export const OrientationLock = {
  DEFAULT: 0,
  PORTRAIT_UP: 3,
  LANDSCAPE: 5,
  LANDSCAPE_LEFT: 6,
  LANDSCAPE_RIGHT: 7,
}
const TURNS_TO = { 3: 1, 5: 4, 6: 3, 7: 4 }

export const display = {
  orientation: Orientation.PORTRAIT_UP,
  /** A tablet, or an app in split screen, takes a lock and does not turn. */
  turns: true,
  reset() {
    Object.assign(this, { orientation: Orientation.PORTRAIT_UP, turns: true })
  },
}

/** Resolves before the screen has turned. */
export async function lockAsync(lock) {
  const target = display.turns && TURNS_TO[lock]
  if (target) setTimeout(() => (display.orientation = target), ROTATION_MS)
}

export const getOrientationAsync = async () => display.orientation
