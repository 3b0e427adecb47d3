import type { FileRef } from '@/device/files/contract'
import { useStrings } from '@/hooks/use-strings'
import { baseNameFor, baseNameOf } from '@/lib/file-names'
import type { SubtitleDraft } from '@/lib/model'
import { scripts } from '@/stores/library'
import { useReferenceAudio } from '@/stores/reference-audio'
import { takes } from '@/stores/takes'

export type Origin = {
  /** The script's title today, or the one it had if it has been deleted. */
  title: string
  /** Which take, recording or rehearsal. Null where format 1 did not record it. */
  label: string | null
  /** The video or sound that the cues are timed to, while it is on the device. */
  file: FileRef | null
  /** For exports. It is the file's, so that a video editor pairs the two. */
  baseName: string
}

export function useOrigin({ id, scriptId, scriptTitle, createdAt, source }: SubtitleDraft): Origin {
  const text = useStrings().subtitles
  const title = scripts.useItems(() => scripts.find(scriptId)?.title) ?? scriptTitle
  const take = takes.useItems(() => takes.find(id))
  const parts = useReferenceAudio(({ saved }) => saved?.parts) ?? []
  const part = parts.findIndex((each) => each.id === id)

  let label = source && text.sources[source]
  let file: FileRef | null = null
  if (take) {
    label = take.number ? text.take(take.number) : text.sources.take
    file = take.fileName ? { folder: 'takes', name: take.fileName } : null
  } else if (part >= 0) {
    label = parts.length > 1 ? text.part(part + 1) : text.sources.recording
    file = { folder: 'audio', name: parts[part].fileName }
  }
  const baseName = file ? baseNameOf(file.name) : baseNameFor(title, createdAt)
  return { title, label, file, baseName }
}
