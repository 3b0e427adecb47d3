import type { ReactElement } from 'react'
import { Banner } from '@/components/ui/banner'
import { FormSheet } from '@/components/ui/form-sheet'
import { Text } from '@/components/ui/text'
import { useStrings } from '@/hooks/use-strings'
import type { SubtitleDraft } from '@/lib/model'
import {
  formatTimecode,
  parseShift,
  readCueForm,
  replaceCues,
  shiftAll,
} from '@/lib/subtitles/editing'
import { editCues } from '@/stores/drafts'

type Props = { draft: SubtitleDraft; onClose(): void }

const keyboardType = 'numbers-and-punctuation'

export function EditCueSheet({ draft, index, onClose }: Props & { index: number }): ReactElement {
  const text = useStrings().subtitles
  const cue = draft.cues[index]
  const heard = cue.heard !== cue.text && cue.heard
  return (
    <FormSheet
      title={text.cue(index + 1)}
      fields={[
        { name: 'start', label: text.start, initial: formatTimecode(cue.startMs), keyboardType },
        { name: 'end', label: text.end, initial: formatTimecode(cue.endMs), keyboardType },
        { name: 'text', label: text.text, initial: cue.text, multiline: true, numberOfLines: 3 },
      ]}
      onClose={onClose}
      onSave={(form) => {
        const edited = readCueForm(draft.cues, index, form)
        if ('reason' in edited) return { field: edited.field, message: text.errors[edited.reason] }
        if (edited !== cue)
          editCues(
            draft.id,
            replaceCues(draft.cues, index, 1, [edited]),
            text.done.edited(index + 1)
          )
        return null
      }}>
      {(saveWith) =>
        heard && (
          <Banner
            message={text.heard(heard)}
            action={{ label: text.useHeard, onPress: () => saveWith({ text: heard }) }}
          />
        )
      }
    </FormSheet>
  )
}

export function ShiftSheet({ draft, onClose }: Props): ReactElement {
  const text = useStrings().subtitles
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
        const shifted = shiftAll(draft.cues, byMs)
        if (!shifted) return { field: 'seconds', message: text.errors.beforeZero }
        if (byMs !== 0)
          editCues(draft.id, shifted.cues, text.done.shifted(byMs / 1000, shifted.lostMs / 1000))
        return null
      }}>
      <Text variant="note">{text.shiftHint}</Text>
    </FormSheet>
  )
}
