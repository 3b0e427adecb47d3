import { router } from 'expo-router'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { useStrings } from '@/hooks/use-strings'

export function BackButton(): ReactElement {
  const strings = useStrings()
  return (
    <Button
      size="icon"
      variant="ghost"
      icon={ChevronLeft}
      label={strings.common.goBack}
      onPress={router.back}
    />
  )
}
