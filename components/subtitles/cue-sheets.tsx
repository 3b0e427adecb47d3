import type { ReactElement } from 'react'
import { FormSheet } from '@/components/ui/form-sheet'
import { Text } from '@/components/ui/text'
import type { SubtitleDraft } from '@/lib/model'
import { strings } from '@/lib/strings'
import { clip, shift } from '@/lib/subtitles/cues'
import { formatTimecode, parseShift, readCueForm, replaceCues } from '@/lib/subtitles/editing'
import { editCues } from '@/stores/drafts'

type Props = { draft: SubtitleDraft; onClose(): void }

const text = strings.subtitles
const keyboardType = 'numbers-and-punctuation'

export function EditCueSheet({ draft, index, onClose }: Props & { index: number }): ReactElement {
  const cue = draft.cues[index]
  return (
    <FormSheet
      title={text.cue(index + 1)}
      fields={[
        { name: 'start', label: text.start, initial: formatTimecode(cue.startMs), keyboardType },
        { name: 'end', label: text.end, initial: formatTimecode(cue.endMs), keyboardType },
        { name: 'text', label: text.text, initial: cue.text, multiline: true },
      ]}
      onClose={onClose}
      onSave={(form) => {
        const edited = readCueForm(draft.cues, index, form)
        if ('reason' in edited) return { field: edited.field, message: text.errors[edited.reason] }
        editCues(draft.id, (cues) => replaceCues(cues, index, 1, [edited]))
        return null
      }}
    />
  )
}

export function ShiftSheet({ draft, onClose }: Props): ReactElement {
  return (
    <FormSheet
      title={text.shift}
      fields={[
        { name: 'seconds', label: text.shiftLabel, initial: '', keyboardType, autoFocus: true },
      ]}
      onClose={onClose}
      onSave={({ seconds }) => {
        const byMs = parseShift(seconds)
        if (byMs === null) return { field: 'seconds', message: text.errors.badShift }
        if (draft.cues[0].endMs + byMs <= 0)
          return { field: 'seconds', message: text.errors.beforeZero }
        editCues(draft.id, (cues) => clip(shift(cues, byMs), Infinity))
        return null
      }}>
      <Text variant="note">{text.shiftHint}</Text>
    </FormSheet>
  )
}
