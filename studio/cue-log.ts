import type { StudioParts } from './parts'
import type { SubtitleDraft } from '@/lib/model'
import type { ReadingSession } from '@/lib/reading/session'
import type { SpeechEvent } from '@/lib/speech/utterances'
import { appendSpeech, clip, shift } from '@/lib/subtitles/cues'

type Blank = Omit<SubtitleDraft, 'cues' | 'isEdited'>

type OpenDraft = { blank: Omit<SubtitleDraft, 'cues'>; timeOf(clockMs: number): number }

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
  openRehearsal(blank: Blank | null, timeOf: OpenDraft['timeOf']): void {
    this.rehearsal = blank && { blank: { ...blank, isEdited: false }, timeOf }
    this.draftIds = [this.rehearsal, this.recording].flatMap((open) => open?.blank.id ?? [])
  }

  /** Speech goes to this file's draft, on the file's clock, until the log is closed. */
  openRecording(blank: Blank): RecordingLog {
    const { now, stores } = this.parts
    const openedAt = now()
    const open: OpenDraft = {
      blank: { ...blank, isEdited: false },
      timeOf: (time) => Math.max(0, time - openedAt),
    }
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
    if (event.type === 'partial') return session.partial(event.text)
    if (event.type !== 'final') return
    const text = session.final(event.text)
    const open = this.recording ?? (isCountingDown ? null : this.rehearsal)
    if (!open) return
    const { stores } = this.parts
    const before = stores.drafts.find(open.blank.id)?.cues ?? []
    const speech = { text, startMs: open.timeOf(event.startMs), endMs: open.timeOf(event.endMs) }
    stores.writeCues(open.blank, before.length, appendSpeech(before, speech).slice(before.length))
  }

  /** The microphone's level, in dB below full scale. */
  level(_db: number): void {}
}
