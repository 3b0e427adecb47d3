import type { ReactElement, ReactNode } from 'react'
import { ReadingSettings } from './reading-settings'
import { Sheet } from '@/components/ui/sheet'
import { useStrings } from '@/hooks/use-strings'

type Props = {
  /** Further settings, shown first. */
  children?: ReactNode
  onClose(): void
}

/** Mount it at the screen's root. Among the controls it would close when the screen rotates. */
export function ReadingSettingsSheet({ children, onClose }: Props): ReactElement {
  return (
    <Sheet variant="low" title={useStrings().prompter.readingSettings} onClose={onClose}>
      {children}
      <ReadingSettings />
    </Sheet>
  )
}
