import { createStoredList } from './persist'
import { progressRecords } from '@/db/progress'
import type { Progress } from '@/lib/model'

export const progress = createStoredList(progressRecords, () => 0)

export function progressOf(scriptId: string): Progress {
  return progress.find(scriptId) ?? { id: scriptId, offset: 0, lastTakeNumber: 0 }
}

export function changeProgress(scriptId: string, change: Partial<Progress>): void {
  void progress.put({ ...progressOf(scriptId), ...change })
}
