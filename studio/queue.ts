import pLimit from 'p-limit'
import type { Log } from '@/lib/log'

/**
 * Runs the studio's slow jobs one after another: whatever opens, records or moves a file. It never
 * rejects. A job that waits for the user stays outside it, and takes an AbortSignal.
 */
export type Queue = (name: string, job: () => unknown) => Promise<void>

export function createQueue(log: Log): Queue {
  const limit = pLimit(1)
  return (name, job) =>
    limit(async () => void (await job())).catch((cause) => log.error(name, cause))
}
