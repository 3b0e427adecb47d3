import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import type { TextInputProps } from 'react-native'
import { Button } from './button'
import { Field } from './field'
import { QuestionSheet } from './question-sheet'
import { Sheet } from './sheet'
import { useStrings } from '@/hooks/use-strings'
import { discardQuestion } from '@/lib/question'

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
  const strings = useStrings()
  // The fields hold their own text, so that a keystroke renders nothing.
  const values = useRef(
    Object.fromEntries(fields.map(({ name, initial }) => [name, initial])) as Record<Name, string>
  )
  const [error, setError] = useState<ReturnType<typeof onSave>>(null)
  const [isAsking, setAsking] = useState(false)

  function change(name: Name, text: string): void {
    values.current[name] = text
    // Any field may be the fix: a start that is after the end is also mended at the end.
    setError(null)
  }

  function save(): void {
    const found = onSave(values.current)
    if (found) setError(found)
    else onClose()
  }

  function close(): void {
    if (fields.some(({ name, initial }) => values.current[name] !== initial)) setAsking(true)
    else onClose()
  }

  return (
    <>
      <Sheet title={title} onClose={close}>
        {fields.map(({ name, initial, ...field }) => (
          <Field
            key={name}
            autoCapitalize="none"
            autoCorrect={false}
            {...field}
            defaultValue={initial}
            error={error?.field === name ? error.message : null}
            onChangeText={(text) => change(name, text)}
            onSubmitEditing={field.multiline ? undefined : save}
          />
        ))}
        {children}
        <Button variant="primary" label={strings.common.save} onPress={save} />
      </Sheet>
      {isAsking && (
        <QuestionSheet
          {...discardQuestion(strings)}
          onAnswer={(isConfirmed) => (isConfirmed ? onClose() : setAsking(false))}
        />
      )}
    </>
  )
}
