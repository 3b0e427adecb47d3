import { create } from 'zustand'
import { strings } from '@/lib/strings'

type Toast = { message: string; tone: 'info' | 'error' }

type Question = {
  title: string
  message: string
  /** Without it, the dialog only informs. */
  confirmLabel?: string
  cancelLabel?: string
  isDestructive?: boolean
}

type Notices = {
  toast: Toast | null
  question: (Question & { answer(isConfirmed: boolean): void }) | null
}

export const useNotices = create<Notices>(() => ({ toast: null, question: null }))

export function showToast(message: string): void {
  useNotices.setState({ toast: { message, tone: 'info' } })
}

export function showError(message: string): void {
  useNotices.setState({ toast: { message, tone: 'error' } })
}

export function dismissToast(): void {
  useNotices.setState({ toast: null })
}

export function ask(question: Question): Promise<boolean> {
  useNotices.getState().question?.answer(false)
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      useNotices.setState({ question: null })
      resolve(isConfirmed)
    }
    useNotices.setState({ question: { ...question, answer } })
  })
}

export function askToDelete(
  title: string,
  message: string,
  confirmLabel: string = strings.common.delete
): Promise<boolean> {
  return ask({ title, message, confirmLabel, isDestructive: true })
}

export function askToDiscardChanges(): Promise<boolean> {
  const { unsavedTitle: title, unsavedMessage: message, discard, keepEditing } = strings.common
  return ask({
    title,
    message,
    confirmLabel: discard,
    cancelLabel: keepEditing,
    isDestructive: true,
  })
}
