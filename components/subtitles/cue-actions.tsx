import Merge from 'lucide-react-native/icons/merge'
import Pencil from 'lucide-react-native/icons/pencil'
import Scissors from 'lucide-react-native/icons/scissors'
import Trash from 'lucide-react-native/icons/trash'
import { memo, type ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { flex, Row } from '@/components/ui/row'
import { useStrings } from '@/hooks/use-strings'
import type { Cue } from '@/lib/model'
import { limitPassed, MAX_CUE_LENGTH, MAX_CUE_MS, merge, split } from '@/lib/subtitles/cues'
import { replaceCues } from '@/lib/subtitles/editing'
import { drafts, editCues } from '@/stores/drafts'
import { askToDelete, showError } from '@/stores/notices'

export type CueActionsProps = {
  draftId: string
  index: number
  isLast: boolean
  onEdit(index: number): void
}

/** It looks its cue up when pressed, so that a split or a merge draws no row's buttons again. */
export const CueActions = memo(function CueActions({
  draftId,
  index,
  isLast,
  onEdit,
}: CueActionsProps): ReactElement {
  const { subtitles: text, common } = useStrings()
  const cues = (): Cue[] => drafts.find(draftId)?.cues ?? []
  const replace = (count: number, by: Cue[], note: string): void =>
    editCues(draftId, replaceCues(cues(), index, count, by), note)

  function splitInTwo(): void {
    const cue = cues().at(index)
    const halves = cue && split(cue)
    if (halves) replace(1, halves, text.done.split(index + 1))
    else showError(text.errors.tooShort)
  }

  function mergeWithNext(): void {
    const [cue, next] = cues().slice(index, index + 2)
    if (!next) return
    const merged = merge(cue, next)
    const limit = limitPassed(merged)
    const limits = {
      length: text.characters(MAX_CUE_LENGTH),
      duration: text.seconds(MAX_CUE_MS / 1000),
    }
    replace(2, [merged], text.done.merged(index + 1, limit && limits[limit]))
  }

  async function remove(): Promise<void> {
    const cue = cues().at(index)
    if (cue && (await askToDelete(text.deleteCueTitle, cue.text)))
      replace(1, [], text.done.deleted(index + 1))
  }

  const actions = [
    { label: common.edit, icon: Pencil, onPress: () => onEdit(index) },
    { label: text.split, icon: Scissors, onPress: splitInTwo },
    { label: text.merge, icon: Merge, disabled: isLast, onPress: mergeWithNext },
    { label: common.delete, icon: Trash, onPress: remove },
  ]
  return (
    <Row>
      {actions.map((action) => (
        <Button
          key={action.label}
          size="tile"
          variant="ghost"
          style={flex.grow}
          aria-label={common.on(action.label, text.cue(index + 1))}
          {...action}
        />
      ))}
    </Row>
  )
})
