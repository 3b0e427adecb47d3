import { create } from 'zustand'
import { currentStrings } from './language'
import { discardQuestion, type Question } from '@/lib/question'

type Toast = { message: string; tone: 'info' | 'error' }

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

/** Takes this message down if it is the one showing. */
export function dismissToast(message: string): void {
  if (useNotices.getState().toast?.message === message) useNotices.setState({ toast: null })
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
  confirmLabel: string = currentStrings().common.delete
): Promise<boolean> {
  return ask({ title, message, confirmLabel, isDestructive: true })
}

export function askToDiscardChanges(): Promise<boolean> {
  return ask(discardQuestion(currentStrings()))
}
