import { useEffect } from 'react'
import { keepAwake } from '@/device/screen/screen'
import { log } from '@/stores/log'

export function useKeepAwake(tag: string, isWanted: boolean): void {
  useEffect(() => (isWanted ? keepAwake(tag, log) : undefined), [tag, isWanted])
}
