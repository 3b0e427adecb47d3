import type { ReactElement } from 'react'
import { FormSheet } from '@/components/ui/form-sheet'
import { useStrings } from '@/hooks/use-strings'
import { titleError } from '@/lib/script/limits'

type Props = {
  heading: string
  label: string
  initial: string
  onSave(title: string): void
  onClose(): void
}

export function TitleSheet({ heading, label, initial, onSave, onClose }: Props): ReactElement {
  const strings = useStrings()
  return (
    <FormSheet
      title={heading}
      fields={[{ name: 'title', label, initial, autoFocus: true }]}
      onClose={onClose}
      onSave={({ title }) => {
        const error = titleError(title)
        if (error) return { field: 'title', message: strings.editor[error] }
        onSave(title)
        return null
      }}
    />
  )
}
