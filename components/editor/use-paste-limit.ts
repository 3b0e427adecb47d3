import type { Ref } from 'react'
import type { View } from 'react-native'
import type { FittedText } from '@/lib/script/limits'

/** A phone's text input has no paste event, so there a paste is cut when the change arrives. */
export const usePasteLimit: (onCut: (body: FittedText) => void) => Ref<View> = () => null
