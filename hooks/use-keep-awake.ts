import { useEffect } from 'react'
import { keepAwake } from '@/device/screen/screen'

export function useKeepAwake(tag: string, isWanted: boolean): void {
  useEffect(() => (isWanted ? keepAwake(tag) : undefined), [tag, isWanted])
}
