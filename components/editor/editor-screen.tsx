import { router, useLocalSearchParams } from 'expo-router'
import { useHeaderHeight } from 'expo-router/react-navigation'
import { useEffect, useState, type ReactElement } from 'react'
import { KeyboardAvoidingView } from 'react-native'
import { useStore, type StoreApi } from 'zustand'
import { BodyField } from './body-field'
import { EditorActions } from './editor-actions'
import { RunningTime } from './running-time'
import { useScriptForm } from './use-script-form'
import { NotFound } from '@/components/shell/not-found'
import { Banner } from '@/components/ui/banner'
import { Field } from '@/components/ui/field'
import { Page } from '@/components/ui/page'
import { flex, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useStrings } from '@/hooks/use-strings'
import { countCharacters } from '@/lib/script/limits'
import { scripts } from '@/stores/library'
import { askToDiscardChanges } from '@/stores/notices'
import { unsavedScripts } from '@/stores/unsaved-scripts'

/** `at` is the offset in the body to start editing at. */
export function EditorScreen(): ReactElement {
  const { id, at } = useLocalSearchParams<{ id?: string; at?: string }>()
  const [isMissing] = useState(() => id && !scripts.find(id) && !unsavedScripts.find(id))
  return isMissing ? (
    <NotFound />
  ) : (
    <Editor openedId={id} at={/^\d+$/.test(at ?? '') ? Number(at) : undefined} />
  )
}

function Editor({ openedId, at }: { openedId?: string; at?: number }): ReactElement {
  const strings = useStrings()
  const text = strings.editor
  const form = useScriptForm(openedId)
  // The header follows the id, and a reload of the web build opens the script that was saved.
  useEffect(() => {
    if (!form.isNew && form.id !== openedId) router.setParams({ id: form.id })
  }, [form.isNew, form.id, openedId])

  async function discard(): Promise<void> {
    if (await askToDiscardChanges()) form.discard()
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={flex.fill}>
      <Page>
        {form.isRestored && (
          <Banner
            message={text.restored}
            action={{ label: strings.common.discard, onPress: discard }}
          />
        )}
        <Field
          label={text.title}
          value={form.title}
          error={form.titleProblem && text[form.titleProblem]}
          selectTextOnFocus={form.isTitleOffered}
          onChangeText={form.setTitle}
        />
        <BodyField body={form.body} openAt={at} />
        <Row>
          <RunningTime body={form.body} />
          <Counter body={form.body} />
        </Row>
        <EditorActions form={form} />
      </Page>
    </KeyboardAvoidingView>
  )
}

function Counter({ body }: { body: StoreApi<string> }): ReactElement {
  return <Text variant="note">{useStrings().editor.counter(useStore(body, countCharacters))}</Text>
}
