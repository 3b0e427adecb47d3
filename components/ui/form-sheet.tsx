import { useState, type ReactElement, type ReactNode } from 'react'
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
  /** `saveWith` saves the given values in place of the typed ones. */
  children?: ReactNode | ((saveWith: (changes: Partial<Record<Name, string>>) => void) => ReactNode)
}

export function FormSheet<Name extends string>({
  title,
  fields,
  onSave,
  onClose,
  children,
}: Props<Name>): ReactElement {
  const strings = useStrings()
  const [values, setValues] = useState(
    Object.fromEntries(fields.map(({ name, initial }) => [name, initial])) as Record<Name, string>
  )
  const [error, setError] = useState<ReturnType<typeof onSave>>(null)
  const [isAsking, setAsking] = useState(false)

  function change(name: Name, text: string): void {
    setValues((typed) => ({ ...typed, [name]: text }))
    // Any field may be the fix: a start that is after the end is also mended at the end.
    setError(null)
  }

  function save(changes?: Partial<Record<Name, string>>): void {
    const found = onSave({ ...values, ...changes })
    if (found) setError(found)
    else onClose()
  }

  function close(): void {
    if (fields.some(({ name, initial }) => values[name] !== initial)) setAsking(true)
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
            // Not `value`: a phone's sheet is drawn a render late, which would undo fast typing.
            defaultValue={initial}
            error={error?.field === name ? error.message : null}
            onChangeText={(text) => change(name, text)}
            onSubmitEditing={field.multiline ? undefined : () => save()}
          />
        ))}
        {typeof children === 'function' ? children(save) : children}
        <Button variant="primary" label={strings.common.save} onPress={() => save()} />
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
