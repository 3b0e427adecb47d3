import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { ShiftSheet } from './cue-sheets'
import type { Origin } from './use-origin'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { flex, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useStrings } from '@/hooks/use-strings'
import type { SubtitleDraft } from '@/lib/model'
import { SPACE } from '@/lib/theme'
import { editCues, exportDraft } from '@/stores/drafts'

type Props = { draft: SubtitleDraft; origin: Origin }

export function DraftHeader({ draft, origin: { title, label, baseName } }: Props): ReactElement {
  const { subtitles: text, formats } = useStrings()
  const [isShifting, setShifting] = useState(false)
  const unmarked = draft.cues.filter(({ mark }) => !mark)
  const marked = draft.cues.length - unmarked.length
  const button = { style: flex.grow, disabled: draft.cues.length === 0 }
  return (
    <Card title={title} style={styles.card}>
      <Text variant="note">
        {[label, formats.date(draft.createdAt)].filter(Boolean).join(' · ')}
        {`\n${text.reminder}`}
      </Text>
      <Row variant="wrap">
        <Button
          {...button}
          variant="primary"
          label={text.exportSrt}
          onPress={() => exportDraft(draft, 'srt', baseName)}
        />
        <Button
          {...button}
          label={text.exportTxt}
          onPress={() => exportDraft(draft, 'txt', baseName)}
        />
        <Button {...button} label={text.shift} onPress={() => setShifting(true)} />
      </Row>
      {marked > 0 && (
        <Banner
          message={text.marked(marked)}
          action={{
            label: text.removeMarked,
            onPress: () => editCues(draft.id, unmarked, text.done.removedMarked(marked)),
          }}
        />
      )}
      {isShifting && <ShiftSheet draft={draft} onClose={() => setShifting(false)} />}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { marginTop: SPACE.sm, marginBottom: SPACE.sm } })
