import { memo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { CueActions, type CueActionsProps } from './cue-actions'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import type { Cue } from '@/lib/model'
import { formatTimecode } from '@/lib/subtitles/editing'
import { SPACE } from '@/lib/theme'

export const CueRow = memo(function CueRow({
  cue,
  ...actions
}: CueActionsProps & { cue: Cue }): ReactElement {
  return (
    <Card testID="cue" style={styles.card}>
      <Text variant="note">{`${actions.index + 1} · ${formatTimecode(cue.startMs)} → ${formatTimecode(cue.endMs)}`}</Text>
      <Text>{cue.text}</Text>
      <CueActions {...actions} />
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingTop: SPACE.md, paddingBottom: 0 },
})
