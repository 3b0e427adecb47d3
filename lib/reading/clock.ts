import { clamp } from '@/lib/collections'

/** A reading's elapsed time, which leaves out the pauses. */
export class ReadingClock {
  private isRunning = false
  private runningSince = 0
  private elapsedBefore = 0
  private elapsedAtLastRun = 0
  private notRunningMs = 0

  constructor(readonly now: () => number) {}

  elapsedMs(): number {
    return this.elapsedBefore + (this.isRunning ? this.now() - this.runningSince : 0)
  }

  /** Turns a clock time in the latest running stretch into elapsed time. */
  elapsedAt(time: number): number {
    return clamp(time - this.notRunningMs, this.elapsedAtLastRun, this.elapsedMs())
  }

  setRunning(isRunning: boolean): void {
    this.elapsedBefore = this.elapsedMs()
    this.runningSince = this.now()
    this.isRunning = isRunning
    if (!isRunning) return
    this.elapsedAtLastRun = this.elapsedBefore
    this.notRunningMs = this.runningSince - this.elapsedBefore
  }

  stopAt(elapsedMs: number): void {
    this.isRunning = false
    this.elapsedBefore = elapsedMs
  }

  copy(): ReadingClock {
    return Object.assign(new ReadingClock(this.now), this)
  }
}
