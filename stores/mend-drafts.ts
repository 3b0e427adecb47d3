import { drafts, writeCues } from './drafts'
import { scripts } from './library'
import type { Locale } from '@/lib/model'
import { mendCues } from '@/lib/subtitles/mend'

/** Applies a correction that was accepted after a reading to that reading's drafts. */
export function mendDrafts(
  correction: { heard: string; text: string },
  draftIds: string[],
  locale: Locale
): void {
  for (const draft of drafts.all().filter(({ id }) => draftIds.includes(id))) {
    const cues = mendCues(draft.cues, correction, scripts.find(draft.scriptId), locale)
    if (cues !== draft.cues) writeCues(draft, 0, cues)
  }
}
