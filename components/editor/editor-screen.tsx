import { router, Stack, useLocalSearchParams } from 'expo-router'
import { useHeaderHeight } from 'expo-router/react-navigation'
import {
  memo,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { EditorActions, type EditorAction } from './editor-actions'
import { usePasteLimit } from './use-paste-limit'
import { useScriptForm } from './use-script-form'
import { TitleSheet } from '@/components/library/title-sheet'
import { NotFound } from '@/components/shell/not-found'
import { Banner } from '@/components/ui/banner'
import { Field } from '@/components/ui/field'
import { Page } from '@/components/ui/page'
import { flex } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useLeaveGuard } from '@/hooks/use-leave-guard'
import type { Script } from '@/lib/model'
import { countCharacters, withSuffix } from '@/lib/script/limits'
import { strings } from '@/lib/strings'
import { scripts, setCurrentScript } from '@/stores/library'
import { askToDiscardChanges } from '@/stores/notices'
import { useSettings } from '@/stores/settings'

const text = strings.editor

export function EditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>()
  const script = scripts.find(id)
  return id && !script ? <NotFound /> : <Editor script={script} />
}

function Editor({ script }: { script: Script | undefined }): ReactElement {
  const form = useScriptForm(script)
  const bodyRef = usePasteLimit(form.setFittedBody)
  const isCurrent = useSettings((settings) => settings.currentScriptId === form.id)
  const [isCopying, setCopying] = useState(false)
  const [isLeaving, setLeaving] = useState(false)
  useLeaveGuard(form.isUnsaved && !isLeaving, askToDiscardChanges)
  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (!isLeaving) return
    // `dismissTo` would render the navigators twice.
    router.dismissAll()
    router.navigate('/prompter')
  }, [isLeaving])
  // A reload of the web build then opens the script that was saved.
  useEffect(() => {
    if (form.id && form.id !== script?.id) router.setParams({ id: form.id })
  }, [form.id, script?.id])

  const latestSave = useRef(form.save)
  useLayoutEffect(() => {
    latestSave.current = form.save
  })
  const onAction = useCallback(async (action: EditorAction): Promise<void> => {
    if (action === 'saveAsNew') return setCopying(true)
    const id = await latestSave.current()
    if (!id || action === 'save') return
    setCurrentScript(id)
    setLeaving(action === 'openPrompter')
  }, [])

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={flex.fill}>
      <EditorTitle isNew={!form.id} />
      <Page>
        <Field
          label={text.title}
          value={form.title}
          error={form.error}
          onChangeText={form.setTitle}
        />
        <View ref={bodyRef} style={styles.body}>
          <Field
            variant="page"
            label={text.body}
            placeholder={text.bodyHint}
            value={form.body}
            onChangeText={form.setBody}
          />
        </View>
        {form.wasCut && <Banner message={text.truncated} />}
        <Text variant="note" style={styles.counter}>
          {text.counter(countCharacters(form.body))}
        </Text>
        <EditorActions isStored={Boolean(form.id)} isCurrent={isCurrent} onAction={onAction} />
      </Page>
      {isCopying && (
        <TitleSheet
          heading={text.saveAsNew}
          label={text.newCopyTitle}
          initial={withSuffix(form.title, text.copySuffix)}
          onSave={form.saveAsNew}
          onClose={() => setCopying(false)}
        />
      )}
    </KeyboardAvoidingView>
  )
}

/** Memoised, since new options would render the whole navigator at each keystroke. */
const EditorTitle = memo(function EditorTitle({ isNew }: { isNew: boolean }): ReactElement {
  return <Stack.Screen options={{ title: isNew ? text.newTitle : text.editTitle }} />
})

const styles = StyleSheet.create({
  // A bounded height: iOS draws very tall text as one bitmap, which can go blank.
  body: { flexGrow: 1, height: 130 },
  counter: { textAlign: 'right' },
})
