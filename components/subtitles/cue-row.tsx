import { memo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { CueActions, type CueActionsProps } from './cue-actions'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { formatTimecode } from '@/lib/subtitles/editing'
import { SPACE } from '@/lib/theme'
import { useDraft } from '@/stores/drafts'

export const CueRow = memo(function CueRow(props: CueActionsProps): ReactElement {
  return (
    <Card testID="cue" style={styles.card}>
      <CueText draftId={props.draftId} index={props.index} />
      <CueActions {...props} />
    </Card>
  )
})

/** It watches its own cue, so that an edit draws nothing but text again. */
function CueText({ draftId, index }: { draftId: string; index: number }): ReactElement | null {
  const cue = useDraft(draftId)?.cues[index]
  if (!cue) return null
  return (
    <>
      <Text variant="note">{`${index + 1} · ${formatTimecode(cue.startMs)} → ${formatTimecode(cue.endMs)}`}</Text>
      <Text>{cue.text}</Text>
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingTop: SPACE.md, paddingBottom: 0 },
})
