import type { Strings } from './strings'

export type Question = {
  title: string
  message: string
  /** Without it, the dialog only informs. */
  confirmLabel?: string
  cancelLabel?: string
  isDestructive?: boolean
  /** A third action, which leaves the dialog open. */
  extra?: { label: string; onPress(): void }
}

export function discardQuestion({ common }: Strings): Question {
  return {
    title: common.unsavedTitle,
    message: common.unsavedMessage,
    confirmLabel: common.discard,
    cancelLabel: common.keepEditing,
    isDestructive: true,
  }
}
