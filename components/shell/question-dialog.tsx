import type { ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { flex, Row } from '@/components/ui/row'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { strings } from '@/lib/strings'
import { useNotices } from '@/stores/notices'

export function QuestionDialog(): ReactElement | null {
  const question = useNotices((notices) => notices.question)
  if (!question) return null
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = strings.common.cancel,
    isDestructive,
    answer,
  } = question
  return (
    <Sheet variant="dialog" title={title} onClose={() => answer(false)}>
      <Text tone="mutedText">{message}</Text>
      {confirmLabel && (
        <Row variant="wrap">
          <Button style={flex.grow} label={cancelLabel} onPress={() => answer(false)} />
          <Button
            style={flex.grow}
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </Row>
      )}
    </Sheet>
  )
}
