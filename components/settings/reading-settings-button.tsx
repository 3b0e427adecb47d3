import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState, type ReactElement, type ReactNode } from 'react'
import { ReadingSettings } from './reading-settings'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { useStrings } from '@/hooks/use-strings'

/** `children` are further settings, shown first. */
export function ReadingSettingsButton({ children }: { children?: ReactNode }): ReactElement {
  const [isOpen, setOpen] = useState(false)
  const title = useStrings().prompter.readingSettings
  return (
    <>
      <Button
        size="icon"
        variant="ghost"
        icon={SlidersHorizontal}
        label={title}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet variant="low" title={title} onClose={() => setOpen(false)}>
          {children}
          <ReadingSettings />
        </Sheet>
      )}
    </>
  )
}
