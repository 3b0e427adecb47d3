import pLimit from 'p-limit'
import {
  LEVEL_INTERVAL_MS,
  SILENCE_DB,
  type LevelListener,
  type LevelMeter,
  type LevelSource,
} from './contract'
import { openLevelSource, WORKS_WHILE_RECORDING } from './source'
import { clamp } from '@/lib/collections'
import type { Log } from '@/lib/log'

export function createLevelMeter(onLevel: LevelListener, log: Log): LevelMeter {
  const inTurn = pLimit(1)
  let source: LevelSource | null = null
  let timer: ReturnType<typeof setInterval> | undefined

  const run = (step: () => Promise<void>): Promise<void> =>
    inTurn(step).catch((cause) => log.error('level', cause))

  async function open(): Promise<void> {
    if (source) return
    const opened = (source = await openLevelSource())
    if (!opened) return
    timer = setInterval(() => onLevel(clamp(opened.read(), SILENCE_DB, 0)), LEVEL_INTERVAL_MS)
  }

  async function close(): Promise<void> {
    const opened = source
    source = null
    clearInterval(timer)
    await opened?.close()
  }

  return {
    start: () => run(open),
    stop: () => run(close),
    worksWhileRecording: WORKS_WHILE_RECORDING,
  }
}
