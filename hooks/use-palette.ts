import { createContext, use } from 'react'
import { useColorScheme } from 'react-native'
import { PALETTES, type Palette } from '@/lib/theme'

/** True around the script, where the colours are dark whatever the system's theme. */
export const OnStage = createContext(false)

export function usePalette(): Palette {
  const scheme = useColorScheme()
  return use(OnStage) || scheme === 'dark' ? PALETTES.dark : PALETTES.light
}
