import Merge from 'lucide-react-native/icons/merge'
import Pencil from 'lucide-react-native/icons/pencil'
import Scissors from 'lucide-react-native/icons/scissors'
import Trash from 'lucide-react-native/icons/trash'
import { memo, type ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { flex, Row } from '@/components/ui/row'
import type { Cue } from '@/lib/model'
import { strings } from '@/lib/strings'
import { halve, merge } from '@/lib/subtitles/cues'
import { replaceCues } from '@/lib/subtitles/editing'
import { drafts, editCues } from '@/stores/drafts'
import { askToDelete, showError } from '@/stores/notices'

export type CueActionsProps = {
  draftId: string
  index: number
  isLast: boolean
  onEdit(index: number): void
}

const text = strings.subtitles

/** It looks its cue up when pressed, so that a split or a merge draws no row's buttons again. */
export const CueActions = memo(function CueActions({
  draftId,
  index,
  isLast,
  onEdit,
}: CueActionsProps): ReactElement {
  const cueAt = (at: number): Cue | undefined => drafts.find(draftId)?.cues[at]

  function split(): void {
    const cue = cueAt(index)
    const halves = cue && halve(cue)
    if (halves) editCues(draftId, (cues) => replaceCues(cues, index, 1, halves))
    else showError(text.errors.tooShort)
  }

  function mergeWithNext(): void {
    const [cue, next] = [cueAt(index), cueAt(index + 1)]
    if (cue && next) editCues(draftId, (cues) => replaceCues(cues, index, 2, [merge(cue, next)]))
  }

  async function remove(): Promise<void> {
    const cue = cueAt(index)
    if (cue && (await askToDelete(text.deleteCueTitle, cue.text)))
      editCues(draftId, (cues) => replaceCues(cues, index, 1, []))
  }

  const actions = [
    { label: strings.common.edit, icon: Pencil, onPress: () => onEdit(index) },
    { label: text.split, icon: Scissors, onPress: split },
    { label: text.merge, icon: Merge, disabled: isLast, onPress: mergeWithNext },
    { label: strings.common.delete, icon: Trash, onPress: remove },
  ]
  return (
    <Row>
      {actions.map((action) => (
        <Button
          key={action.label}
          size="tile"
          variant="ghost"
          style={flex.grow}
          aria-label={strings.common.on(action.label, text.cue(index + 1))}
          {...action}
        />
      ))}
    </Row>
  )
})
