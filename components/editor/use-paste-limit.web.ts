import { useCallback, type Ref } from 'react'
import { fitInsertion, type FittedText } from '@/lib/script/limits'

/**
 * A ref for the view around a text area. It cuts a paste that is over the limit before the browser
 * inserts it, since laying out megabytes of text freezes the page.
 */
export function usePasteLimit(onCut: (body: FittedText) => void): Ref<HTMLElement> {
  return useCallback(
    (view: HTMLElement | null) => {
      const input = view?.querySelector('textarea')
      if (!input) return
      const onPaste = (event: ClipboardEvent): void => {
        const start = input.value.slice(0, input.selectionStart)
        const end = input.value.slice(input.selectionEnd)
        const fitted = fitInsertion(start, event.clipboardData?.getData('text/plain') ?? '', end)
        if (!fitted.wasCut) return
        event.preventDefault()
        const caret = fitted.text.length - end.length
        input.value = fitted.text
        input.setSelectionRange(caret, caret)
        onCut(fitted)
      }
      input.addEventListener('paste', onPaste)
      return () => input.removeEventListener('paste', onPaste)
    },
    [onCut]
  )
}
