import Merge from 'lucide-react-native/icons/merge'
import Pencil from 'lucide-react-native/icons/pencil'
import Scissors from 'lucide-react-native/icons/scissors'
import Trash from 'lucide-react-native/icons/trash'
import { memo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { flex, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import type { Cue } from '@/lib/model'
import { strings } from '@/lib/strings'
import { halve, merge } from '@/lib/subtitles/cues'
import { formatTimecode } from '@/lib/subtitles/editing'
import { SPACE } from '@/lib/theme'
import { replaceCues } from '@/stores/drafts'
import { askToDelete, showError } from '@/stores/notices'

type Props = {
  draftId: string
  index: number
  cue: Cue
  next: Cue | undefined
  onEdit(index: number): void
}

const text = strings.subtitles

export const CueRow = memo(function CueRow({
  draftId,
  index,
  cue,
  next,
  onEdit,
}: Props): ReactElement {
  function split(): void {
    const halves = halve(cue)
    if (halves) replaceCues(draftId, index, 1, halves)
    else showError(text.errors.tooShort)
  }

  async function remove(): Promise<void> {
    if (await askToDelete(text.deleteCueTitle, cue.text)) replaceCues(draftId, index, 1, [])
  }

  const actions = [
    { label: strings.common.edit, icon: Pencil, onPress: () => onEdit(index) },
    { label: text.split, icon: Scissors, onPress: split },
    {
      label: text.merge,
      icon: Merge,
      disabled: !next,
      onPress: () => next && replaceCues(draftId, index, 2, [merge(cue, next)]),
    },
    { label: strings.common.delete, icon: Trash, onPress: remove },
  ]
  return (
    <Card testID="cue" style={styles.card}>
      <Text variant="note">{`${index + 1} · ${formatTimecode(cue.startMs)} → ${formatTimecode(cue.endMs)}`}</Text>
      <Text>{cue.text}</Text>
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
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingTop: SPACE.md, paddingBottom: 0 },
})
