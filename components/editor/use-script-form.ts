import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { createStore, useStore, type StoreApi } from 'zustand'
import { useKeptText } from './use-kept-text'
import { titleFrom } from '@/lib/script/first-line'
import { titleError } from '@/lib/script/limits'
import { discardChanges, saveScript, scripts, unsavedNewScript } from '@/stores/library'
import { unsavedScripts } from '@/stores/unsaved-scripts'

export type ScriptForm = {
  id: string
  title: string
  /** A store, so that a keystroke renders only what shows the text. */
  body: StoreApi<string>
  titleProblem: ReturnType<typeof titleError>
  /** The title is the body's first line until the user types one. */
  isTitleOffered: boolean
  isNew: boolean
  isUnsaved: boolean
  /** The text is what an earlier visit left unsaved. */
  isRestored: boolean
  setTitle(title: string): void
  /** `failed` leaves the script changed in memory only, and `refused` leaves it as it was. */
  save(): Promise<'saved' | 'failed' | 'refused'>
  saveAsNew(title: string): Promise<'saved' | 'failed'>
  discard(): void
}

export function useScriptForm(openedId: string | undefined): ScriptForm {
  const [id, setId] = useState(() => openedId ?? unsavedNewScript()?.id ?? randomUUID())
  const script = scripts.useItems(({ items }) => items.find((item) => item.id === id))
  const isUnwritten = scripts.useIsUnwritten(id)
  const [restored, setRestored] = useState(() => unsavedScripts.find(id))
  const [typedTitle, setTitle] = useState(restored?.title || script?.title || null)
  const [body] = useState(() => createStore(() => (restored ?? script)?.body ?? ''))
  const [isSaving, setSaving] = useState(false)
  const [wasRefused, setRefused] = useState(false)

  const title = useStore(body, (typed) => typedTitle ?? titleFrom(typed))
  const problem = titleError(title)
  const isBodyChanged = useStore(body, (typed) => typed !== (script?.body ?? ''))
  const isChanged = isBodyChanged || title.trim() !== (script?.title ?? '')
  const isUnsaved = isChanged || isSaving || isUnwritten
  const dropKeptText = useKeptText({ id, title: typedTitle ?? '', body }, isUnsaved)

  async function write(toId: string, withTitle: string): Promise<'saved' | 'failed'> {
    setId(toId)
    setTitle(withTitle)
    setRestored(undefined)
    setSaving(true)
    const isWritten = await saveScript({ id: toId, title: withTitle, body: body.getState() })
    setSaving(false)
    return isWritten ? 'saved' : 'failed'
  }

  return {
    id,
    title,
    body,
    titleProblem: wasRefused || problem === 'titleTooLong' ? problem : null,
    isTitleOffered: typedTitle === null,
    isNew: !script,
    isUnsaved,
    isRestored: restored !== undefined && isUnsaved,
    setTitle,
    async save() {
      setRefused(problem !== null)
      if (problem) return 'refused'
      return isUnsaved ? write(id, title) : 'saved'
    },
    saveAsNew(copyTitle) {
      discardChanges(id)
      return write(randomUUID(), copyTitle)
    },
    discard() {
      discardChanges(id)
      setTitle(scripts.find(id)?.title ?? null)
      body.setState(scripts.find(id)?.body ?? '')
      dropKeptText()
      setRestored(undefined)
    },
  }
}
