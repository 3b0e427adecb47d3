import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View, type TextInput, type TextInputChangeEvent } from 'react-native'
import { useStore, type StoreApi } from 'zustand'
import { usePasteLimit } from './use-paste-limit'
import { Banner } from '@/components/ui/banner'
import { Field } from '@/components/ui/field'
import { useStrings } from '@/hooks/use-strings'
import { fitEdit, type FittedText } from '@/lib/script/limits'

type Props = { body: StoreApi<string>; openAt?: number }

/** The script's text, held to the limit. */
export function BodyField({ body, openAt }: Props): ReactElement {
  const text = useStrings().editor
  const value = useStore(body)
  const [wasCut, setCut] = useState(false)
  // Text that differs from what was typed sends the caret to the end, unless it is placed.
  const [selection, setSelection] = useState(
    openAt === undefined ? undefined : caretAt(Math.min(openAt, value.length))
  )
  const caret = useRef<number>(undefined)
  const input = useRef<TextInput>(null)
  // Taking the focus after the caret is placed is what scrolls to it.
  useEffect(() => {
    if (openAt !== undefined) input.current?.focus()
  }, [openAt])

  const show = useCallback(
    (fitted: FittedText): void => {
      setCut(fitted.wasCut)
      body.setState(fitted.text)
    },
    [body]
  )

  function edit(edited: string): void {
    const fitted = fitEdit(body.getState(), edited)
    const at = Math.max(0, (caret.current ?? edited.length) - (edited.length - fitted.text.length))
    setSelection(fitted.text === edited ? undefined : caretAt(at))
    show(fitted)
  }

  return (
    <>
      <View ref={usePasteLimit(show)} style={styles.body}>
        <Field
          ref={input}
          variant="page"
          label={text.body}
          placeholder={text.bodyHint}
          value={value}
          selection={selection}
          onChange={(event) => (caret.current = caretAfter(event))}
          onChangeText={edit}
          onSelectionChange={selection && (() => setSelection(undefined))}
        />
      </View>
      {wasCut && <Banner message={text.truncated} />}
    </>
  )
}

function caretAt(offset: number): { start: number; end: number } {
  return { start: offset, end: offset }
}

/** A phone sends it with the change, though the types do not say so. In a browser the input has it. */
function caretAfter({ nativeEvent }: TextInputChangeEvent): number | undefined {
  const { selection, target } = nativeEvent as unknown as {
    selection?: { end: number }
    target?: { selectionEnd?: number }
  }
  return selection?.end ?? target?.selectionEnd
}

const styles = StyleSheet.create({
  // A bounded height: iOS draws very tall text as one bitmap, which can go blank.
  body: { flexGrow: 1, height: 130 },
})
