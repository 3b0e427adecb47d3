import type { StudioParts } from './parts'
import type { Cue, SubtitleDraft } from '@/lib/model'
import type { ReadingSession } from '@/lib/reading/session'
import type { ParsedScript } from '@/lib/script/parse'
import type { SpeechEvent } from '@/lib/speech/utterances'
import { Subtitler } from '@/lib/subtitles/subtitler'

export type Blank = Omit<SubtitleDraft, 'cues' | 'isEdited'>

/** Turns the app's clock into the draft's. */
export type TimeOf = (clockMs: number) => number

/** A draft that speech is being written to. */
export class OpenDraft {
  readonly blank: Omit<SubtitleDraft, 'cues'>
  utteranceId: number | null = null
  private subtitler: Subtitler
  private written: Cue[] | undefined
  private script: ParsedScript | undefined

  constructor(
    private readonly parts: StudioParts,
    blank: Blank,
    private readonly timeOf: TimeOf
  ) {
    this.blank = { ...blank, isEdited: false }
    this.subtitler = this.continueAfter([])
  }

  hear(event: SpeechEvent, session: ReadingSession): void {
    if (event.id !== this.utteranceId || event.type === 'revision') {
      // The subtitler rewrites its latest cues, which would undo an edit to them or misread an
      // edited script. So after either, a new one only adds to the draft.
      const stored = this.stored()
      const isChanged =
        stored !== this.written || session.script !== (this.script ?? session.script)
      if (isChanged) this.subtitler = this.continueAfter(stored ?? [])
      this.written = stored
      this.script = session.script
    }
    if (event.type !== 'revision') this.utteranceId = event.id
    this.subtitler.hear(event, session)
  }

  level(db: number): void {
    this.subtitler.level(db, this.parts.now())
  }

  private stored(): Cue[] | undefined {
    return this.parts.stores.drafts.find(this.blank.id)?.cues
  }

  private continueAfter(cues: Cue[]): Subtitler {
    return new Subtitler({
      timeOf: this.timeOf,
      notBeforeMs: cues.at(-1)?.endMs,
      write: (from, tail) => {
        this.parts.stores.writeCues(this.blank, cues.length + from, tail)
        this.written = this.stored()
      },
    })
  }
}
