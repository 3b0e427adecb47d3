const { setImmediate } = jest.requireActual('node:timers')

/** Moves the fake clock on in steps, and lets promises settle between them. */
export async function pass(ms = 0, stepMs = 50) {
  await new Promise(setImmediate)
  for (let left = ms; left > 0; left -= stepMs) {
    jest.advanceTimersByTime(Math.min(left, stepMs))
    await new Promise(setImmediate)
  }
}
