import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { showPrompter } from './show-prompter'
import type { ScriptForm } from './use-script-form'
import { TitleSheet } from '@/components/library/title-sheet'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { useLeaveGuard } from '@/hooks/use-leave-guard'
import { useStrings } from '@/hooks/use-strings'
import { withSuffix } from '@/lib/script/limits'
import { exportScript, scripts, setCurrentScript } from '@/stores/library'
import { ask, askToDiscardChanges, dismissToast, showToast } from '@/stores/notices'
import { useSettings } from '@/stores/settings'

/** The Editor's buttons, and the ways out of it. */
export function EditorActions({ form }: { form: ScriptForm }): ReactElement {
  const strings = useStrings()
  const text = strings.editor
  const isCurrent = useSettings((settings) => settings.currentScriptId === form.id)
  const [isCopying, setCopying] = useState(false)
  const [isLeaving, setLeaving] = useState(false)

  useLeaveGuard(form.isUnsaved && !isLeaving, async () => {
    const mayLeave = await askToDiscardChanges()
    if (mayLeave) form.discard()
    return mayLeave
  })
  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (isLeaving) showPrompter()
  }, [isLeaving])
  // "Saved" goes when it stops being true, and when the Editor does.
  useEffect(() => {
    if (!form.isUnsaved) return () => dismissToast(text.saved)
  }, [form.isUnsaved, text.saved])

  async function report(saving: ReturnType<ScriptForm['save']>): Promise<void> {
    if ((await saving) === 'saved') showToast(text.saved)
  }

  async function setCurrent(): Promise<void> {
    if ((await form.save()) !== 'refused') setCurrentScript(form.id)
  }

  async function openPrompter(): Promise<void> {
    const result = await form.save()
    if (result === 'refused' || (result === 'failed' && !(await askToGoOnUnsaved()))) return
    setCurrentScript(form.id)
    setLeaving(true)
  }

  function askToGoOnUnsaved(): Promise<boolean> {
    const script = scripts.find(form.id)!
    dismissToast(strings.errors.writeFailed)
    return ask({
      title: text.notSaved,
      message: strings.errors.writeFailed,
      confirmLabel: text.openAnyway,
      extra: { label: strings.library.exportTxt, onPress: () => exportScript(script) },
    })
  }

  return (
    <Row variant="wrap">
      <Button
        style={styles.action}
        label={strings.common.save}
        onPress={() => report(form.save())}
      />
      <Button
        style={styles.action}
        label={text.saveAsNew}
        disabled={form.isNew}
        onPress={() => setCopying(true)}
      />
      <Button
        style={styles.action}
        label={isCurrent ? text.isCurrent : text.setCurrent}
        disabled={isCurrent}
        onPress={setCurrent}
      />
      <Button
        style={styles.action}
        variant="primary"
        label={text.openPrompter}
        onPress={openPrompter}
      />
      {isCopying && (
        <TitleSheet
          heading={text.saveAsNew}
          label={text.newCopyTitle}
          initial={withSuffix(form.title, text.copySuffix)}
          onSave={(title) => report(form.saveAsNew(title))}
          onClose={() => setCopying(false)}
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '45%' },
})
