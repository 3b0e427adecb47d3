import type { StoreApi } from 'zustand'
import type { Geometry } from './geometry'
import type { FollowMode } from '@/lib/model'
import type { ReadingState } from '@/lib/reading/snapshot'
import type { LineLayout } from '@/lib/script/layout'
import type { ParsedScript } from '@/lib/script/parse'

export type ShownReading = {
  state: ReadingState
  view: number
  brightSentence: number
  isStalled: boolean
  mode: FollowMode
  scrollCpm: number
}

/** Each part reads what it needs from here, so that speech renders no more than it changes. */
export type ReadingStore = Omit<StoreApi<ShownReading>, 'setState'>

/** What the parts of a script view share. Speech changes none of it. */
export type Stage = {
  script: ParsedScript
  reading: ReadingStore
  layout: LineLayout
  geometry: Geometry
}
