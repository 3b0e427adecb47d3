import { createContext, use } from 'react'
import { STRINGS, type Strings } from '@/lib/strings'

/** The text in the interface's language, provided at the root. */
export const InterfaceStrings = createContext<Strings>(STRINGS.en)

export function useStrings(): Strings {
  return use(InterfaceStrings)
}
