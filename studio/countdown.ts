import type { StudioParts } from './parts'

/** Counts down the seconds that the user has chosen. It resolves early when aborted. */
export function countDown({ stores }: StudioParts, signal: AbortSignal): Promise<void> {
  let left: number = stores.useSettings.getState().countdownSeconds
  if (left === 0 || signal.aborted) return Promise.resolve()
  stores.showStudio({ countdown: left })
  return new Promise((resolve) => {
    const timer = setInterval(
      () => (--left > 0 ? stores.showStudio({ countdown: left }) : end()),
      1000
    )
    const end = (): void => {
      clearInterval(timer)
      signal.removeEventListener('abort', end)
      stores.showStudio({ countdown: null })
      resolve()
    }
    signal.addEventListener('abort', end)
  })
}
