const SLICE_MS = 8

/** The one monotonic clock, in milliseconds, that readings, takes and cues are timed on. */
export function now(): number {
  return performance.now()
}

export function wait(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms))
}

/** Repeats a small step until it returns false, pausing often enough for frames and input. */
export async function inSlices(step: () => boolean): Promise<void> {
  let pausedAt = now()
  while (step()) {
    if (now() - pausedAt < SLICE_MS) continue
    await wait(0)
    pausedAt = now()
  }
}
