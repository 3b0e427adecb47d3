import type { ReactElement } from 'react'
import { FormSheet } from '@/components/ui/form-sheet'
import { useStrings } from '@/hooks/use-strings'
import type { Term } from '@/lib/model'
import { saveTerm } from '@/stores/terms'

export function TermSheet({
  kind,
  term,
  onClose,
}: {
  kind: Term['kind']
  term?: Term
  onClose(): void
}): ReactElement {
  const labels = useStrings().terms
  const heard = {
    name: 'heard',
    label: labels.heard,
    initial: term?.heard ?? '',
    autoFocus: true,
  } as const
  const text = { name: 'text', initial: term?.text ?? '' } as const
  return (
    <FormSheet
      title={(term ? labels.edit : labels.add)[kind]}
      fields={
        kind === 'word'
          ? [{ ...text, label: labels.word, autoFocus: true }]
          : [heard, { ...text, label: labels.intended }]
      }
      onClose={onClose}
      onSave={(form) => {
        const error = saveTerm(
          { kind, text: form.text, heard: kind === 'word' ? null : form.heard },
          term?.id
        )
        return error && { field: error.field, message: labels.errors[error.reason] }
      }}
    />
  )
}
