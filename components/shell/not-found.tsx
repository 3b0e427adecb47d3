import { router } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { useStrings } from '@/hooks/use-strings'

export function NotFound(): ReactElement {
  const strings = useStrings()
  return (
    <EmptyState
      icon={SearchX}
      title={strings.errors.notFoundTitle}
      message={strings.errors.notFoundMessage}>
      <Button label={strings.common.toLibrary} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  )
}
