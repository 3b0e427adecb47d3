import { useState } from 'react'
import type { Script } from '@/lib/model'
import { fitEdit, titleError, type FittedText } from '@/lib/script/limits'
import { strings } from '@/lib/strings'
import { saveScript } from '@/stores/library'
import { showToast } from '@/stores/notices'

type ScriptForm = {
  id: string | undefined
  title: string
  body: string
  error: string | null
  wasCut: boolean
  isUnsaved: boolean
  setTitle(title: string): void
  setBody(body: string): void
  setFittedBody(body: FittedText): void
  /** Resolves with the script's id, or null when the title is wrong. */
  save(): Promise<string | null>
  saveAsNew(title: string): Promise<string | null>
}

export function useScriptForm(script: Script | undefined): ScriptForm {
  const [id, setId] = useState(script?.id)
  const [stored, setStored] = useState({ title: script?.title ?? '', body: script?.body ?? '' })
  const [title, setTitle] = useState(stored.title)
  const [{ text: body, wasCut }, setEdit] = useState({ text: stored.body, wasCut: false })
  const [wasRefused, setRefused] = useState(false)
  const problem = titleError(title)
  const isUnsaved = title !== stored.title || body !== stored.body

  async function write(toId: string | undefined, withTitle: string): Promise<string> {
    const saving = saveScript({ id: toId, title: withTitle, body })
    setId(saving.id)
    setTitle(withTitle)
    if (await saving.isStored) {
      setStored({ title: withTitle, body })
      showToast(strings.editor.saved)
    }
    return saving.id
  }

  return {
    id,
    title,
    body,
    error: problem && (wasRefused || problem === 'titleTooLong') ? strings.editor[problem] : null,
    wasCut,
    isUnsaved,
    setTitle,
    setBody: (edited) => setEdit(({ text }) => fitEdit(text, edited)),
    setFittedBody: setEdit,
    async save() {
      setRefused(problem !== null)
      if (problem) return null
      return id && !isUnsaved ? id : write(id, title)
    },
    saveAsNew: (newTitle) => write(undefined, newTitle),
  }
}
