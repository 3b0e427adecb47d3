import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import SkipBack from 'lucide-react-native/icons/skip-back'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { flex } from '@/components/ui/row'
import { strings } from '@/lib/strings'
import { studio } from '@/studio'

export function ReturnButtons(): ReactElement {
  const tile = { size: 'tile', variant: 'ghost', style: flex.fill } as const
  return (
    <>
      <Button {...tile} icon={SkipBack} label={strings.prompter.back} onPress={studio.back} />
      <Button {...tile} icon={RotateCcw} label={strings.prompter.reread} onPress={studio.reread} />
    </>
  )
}
