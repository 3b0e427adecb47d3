import { router } from 'expo-router'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { strings } from '@/lib/strings'

export function BackButton(): ReactElement {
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
