import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import type { TextInputProps } from 'react-native'
import { Button } from './button'
import { Field } from './field'
import { Sheet } from './sheet'
import { strings } from '@/lib/strings'
import { askToDiscardChanges } from '@/stores/notices'

type Props<Name extends string> = {
  title: string
  fields: (TextInputProps & { name: Name; label: string; initial: string })[]
  /** Saves, or returns what is wrong. The sheet closes after a save. */
  onSave(values: Record<Name, string>): { field: Name; message: string } | null
  onClose(): void
  children?: ReactNode
}

export function FormSheet<Name extends string>({
  title,
  fields,
  onSave,
  onClose,
  children,
}: Props<Name>): ReactElement {
  // The fields hold their own text, so that a keystroke renders nothing.
  const values = useRef(
    Object.fromEntries(fields.map(({ name, initial }) => [name, initial])) as Record<Name, string>
  )
  const [error, setError] = useState<ReturnType<typeof onSave>>(null)

  function save(): void {
    const found = onSave(values.current)
    if (found) setError(found)
    else onClose()
  }

  async function close(): Promise<void> {
    const isChanged = fields.some(({ name, initial }) => values.current[name] !== initial)
    if (!isChanged || (await askToDiscardChanges())) onClose()
  }

  return (
    <Sheet title={title} onClose={close}>
      {fields.map(({ name, initial, ...field }) => (
        <Field
          key={name}
          autoCapitalize="none"
          autoCorrect={false}
          {...field}
          defaultValue={initial}
          error={error?.field === name ? error.message : null}
          onChangeText={(text) => (values.current[name] = text)}
          onSubmitEditing={field.multiline ? undefined : save}
        />
      ))}
      {children}
      <Button variant="primary" label={strings.common.save} onPress={save} />
    </Sheet>
  )
}
