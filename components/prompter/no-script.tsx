import { router } from 'expo-router'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { useStrings } from '@/hooks/use-strings'
import { useReading } from '@/stores/studio'

export function useHasWords(): boolean {
  return useReading((reading) => Boolean(reading.script?.tokens.length))
}

export function NoScript(): ReactElement {
  const strings = useStrings()
  const isWordless = useReading((reading) => reading.script !== null)
  const { noScriptTitle, noScriptMessage, noWordsTitle, noWordsMessage } = strings.prompter
  return (
    <EmptyState
      icon={ScrollText}
      title={isWordless ? noWordsTitle : noScriptTitle}
      message={isWordless ? noWordsMessage : noScriptMessage}>
      <Button
        variant="primary"
        label={strings.common.toLibrary}
        onPress={() => router.navigate('/')}
      />
    </EmptyState>
  )
}
