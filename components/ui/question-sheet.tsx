import type { ReactElement } from 'react'
import { Button } from './button'
import { flex, Row } from './row'
import { Sheet } from './sheet'
import { Text } from './text'
import { useStrings } from '@/hooks/use-strings'
import type { Question } from '@/lib/question'

export function QuestionSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  extra,
  onAnswer,
}: Question & { onAnswer(isConfirmed: boolean): void }): ReactElement {
  const { cancel } = useStrings().common
  return (
    <Sheet variant="dialog" title={title} onClose={() => onAnswer(false)}>
      <Text tone="mutedText">{message}</Text>
      {extra && <Button {...extra} />}
      {confirmLabel && (
        <Row variant="wrap">
          <Button style={flex.grow} label={cancelLabel ?? cancel} onPress={() => onAnswer(false)} />
          <Button
            style={flex.grow}
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </Row>
      )}
    </Sheet>
  )
}
