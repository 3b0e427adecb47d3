import { logRecord } from '@/db/log'
import { describeCause, type Log } from '@/lib/log'

const MAX_LINES = 400
const WRITE_DELAY_MS = 1000

/** The latest errors and changes of state. They stay on the device unless the user shares them. */
class DeviceLog implements Log {
  private lines: string[] = []
  private isLoaded = false
  private timer?: ReturnType<typeof setTimeout>

  /** Nothing is written before this, so a window that does not own the data touches nothing. */
  async load(): Promise<void> {
    if (this.isLoaded) return
    this.lines = [...(await logRecord.load()), ...this.lines]
    this.isLoaded = true
  }

  error(where: string, cause: unknown): void {
    this.note(where, `ERROR ${describeCause(cause)}`)
  }

  note(where: string, state: string): void {
    this.lines = [...this.lines, `${new Date().toISOString()} ${where}: ${state}`].slice(-MAX_LINES)
    if (!this.isLoaded) return
    clearTimeout(this.timer)
    this.timer = setTimeout(() => this.flush(), WRITE_DELAY_MS)
  }

  flush(): void {
    // A failure here has nowhere to be written; the next line tries again.
    if (this.isLoaded) logRecord.save(this.lines).catch(() => {})
  }

  text(): string {
    return `${this.lines.join('\n')}\n`
  }
}

export const log = new DeviceLog()
