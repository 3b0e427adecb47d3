import { create } from 'zustand'
import { DEFAULT_SETTINGS, type Settings } from '@/lib/model'

/** Apart from its writing, since a failed write is reported in the language that it holds. */
export const useSettings = create<Settings>(() => DEFAULT_SETTINGS)
