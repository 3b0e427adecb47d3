import type { ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { flex, Row } from '@/components/ui/row'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useStrings } from '@/hooks/use-strings'
import { terms } from '@/stores/terms'
import { useStudio } from '@/stores/studio'
import { studio } from '@/studio'

export function SuggestionsSheet(): ReactElement | null {
  const strings = useStrings()
  const suggestions = useStudio(({ suggestions }) => suggestions)
  const known = terms.useItems((list) => list.items)
  if (suggestions.length === 0) return null
  return (
    <Sheet title={strings.prompter.suggestionsTitle} onClose={studio.dismissSuggestions}>
      <Text variant="note">{strings.prompter.suggestionsMessage}</Text>
      {suggestions.map(({ heard, text }) => (
        <Row key={heard}>
          <Text style={flex.fill}>{strings.prompter.suggestion(heard, text)}</Text>
          {known.some((term) => term.heard === heard) ? (
            <Chip variant="calm" label={strings.prompter.added} />
          ) : (
            <Button
              label={strings.common.add}
              aria-label={strings.common.on(strings.common.add, text)}
              onPress={() => studio.acceptSuggestion({ heard, text })}
            />
          )}
        </Row>
      ))}
    </Sheet>
  )
}
