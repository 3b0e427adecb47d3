import { randomUUID } from 'expo-crypto'
import { changeCues, drafts } from './drafts'
import type { Cue, Script, SubtitleDraft } from '@/lib/model'
import type { ReadingSession } from '@/lib/reading/session'
import { appendSpeech, clip, shift } from '@/lib/subtitles/cues'
import { now } from '@/lib/time'

type Log = { draft: Omit<SubtitleDraft, 'cues'>; timeOf(clockMs: number): number }

export type RecordingLog = {
  /** Times the cues from the file's real start. Without a file, they stay as they were logged. */
  close(file: { zeroAt: number; durationMs: number | null } | null): void
}

let readingLog: Log | null = null
let recordingLog: Log | null = null

/** Speech outside any recording goes to the reading's own draft, in elapsed time. */
export function openReadingLog(script: Script | undefined, session: ReadingSession): void {
  readingLog = script
    ? { draft: draftFor(script, 'rehearsal'), timeOf: (time) => session.elapsedAt(time) }
    : null
}

/** Speech goes to this file's draft, on the file's clock, until the log is closed. */
export function openRecordingLog(
  script: Script,
  take?: { id: string; createdAt: string }
): RecordingLog {
  const openedAt = now()
  const log = {
    draft: draftFor(script, take ? 'take' : 'recording', take),
    timeOf: (time: number) => Math.max(0, time - openedAt),
  }
  recordingLog = log
  return {
    close(file) {
      if (recordingLog === log) recordingLog = null
      if (!file) return
      changeCues(log.draft.id, (cues) =>
        clip(shift(cues, Math.round(openedAt - file.zeroAt)), file.durationMs ?? Infinity)
      )
    },
  }
}

/** Stores each cue as it comes, so that a crash costs one utterance at most. */
export function logSpeech({ text, startMs, endMs }: Cue): void {
  const log = recordingLog ?? readingLog
  if (!log) return
  const draft = drafts.find(log.draft.id) ?? { ...log.draft, cues: [] }
  const cues = appendSpeech(draft.cues, {
    text,
    startMs: log.timeOf(startMs),
    endMs: log.timeOf(endMs),
  })
  if (cues !== draft.cues) void drafts.put({ ...draft, cues })
}

function draftFor(
  script: Script,
  source: SubtitleDraft['source'],
  { id, createdAt } = { id: randomUUID(), createdAt: new Date().toISOString() }
): Log['draft'] {
  return { id, createdAt, scriptId: script.id, scriptTitle: script.title, source, isEdited: false }
}
