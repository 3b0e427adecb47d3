import { createContext, use } from 'react'
import { useColorScheme } from 'react-native'
import { PALETTES, type Palette } from '@/lib/theme'

/** The system's colours, provided at the root, so that not every text subscribes to the system. */
export const SystemPalette = createContext<Palette>(PALETTES.light)

/** True around the script, where the colours are dark whatever the system's theme. */
export const OnStage = createContext(false)

export function usePalette(): Palette {
  const system = use(SystemPalette)
  return use(OnStage) ? PALETTES.dark : system
}

export function useSystemPalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light
}
