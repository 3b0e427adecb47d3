import { OpenDraft, type Blank, type TimeOf } from './open-draft'
import type { StudioParts } from './parts'
import type { ReadingSession } from '@/lib/reading/session'
import type { SpeechEvent } from '@/lib/speech/utterances'
import { clip, shift } from '@/lib/subtitles/cues'

export type RecordingLog = {
  /** Times the cues from the file's real start. Without a file, they stay as they were logged. */
  close(file: { zeroAt: number; durationMs: number | null } | null): void
}

/** Turns speech into the cues of the open draft, and stores them as they come. */
export class CueLog {
  /** The drafts of the latest reading, for a correction to mend. */
  draftIds: string[] = []
  private rehearsal: OpenDraft | null = null
  private recording: OpenDraft | null = null

  constructor(private readonly parts: StudioParts) {}

  /** Speech outside any recording goes to the reading's own draft, in elapsed time. */
  openRehearsal(blank: Blank | null, timeOf: TimeOf): void {
    this.rehearsal = blank && new OpenDraft(this.parts, blank, timeOf)
    this.draftIds = [this.rehearsal, this.recording].flatMap((open) => open?.blank.id ?? [])
  }

  /** Speech goes to this file's draft, on the file's clock, until the log is closed. */
  openRecording(blank: Blank): RecordingLog {
    const { now, stores } = this.parts
    const openedAt = now()
    const open = new OpenDraft(this.parts, blank, (time) => time - openedAt)
    this.recording = open
    this.draftIds.push(blank.id)
    return {
      close: (file) => {
        if (this.recording === open) this.recording = null
        const cues = stores.drafts.find(blank.id)?.cues
        if (!file || !cues) return
        const timed = shift(cues, Math.round(openedAt - file.zeroAt))
        stores.writeCues(open.blank, 0, clip(timed, file.durationMs ?? Infinity))
      },
    }
  }

  /**
   * Feeds the session, and logs what it made of the speech. `isCountingDown` is true between a
   * tap on Record and the start of the file, when speech belongs to no draft.
   */
  hear(event: SpeechEvent, session: ReadingSession, isCountingDown: boolean): void {
    if (event.type !== 'revision') session[event.type](event.text)
    this.recording?.hear(event, session)
    // An utterance that a recording cuts into is finished in the draft where it began.
    const isRehearsal = !this.recording && !isCountingDown
    if (isRehearsal || this.rehearsal?.utteranceId === event.id)
      this.rehearsal?.hear(event, session)
  }

  /** The microphone's level, in dB below full scale. */
  level(db: number): void {
    const open = this.recording ?? this.rehearsal
    open?.level(db)
  }
}
