import { useLocalSearchParams } from 'expo-router'
import Captions from 'lucide-react-native/icons/captions'
import { memo, useState, type ReactElement } from 'react'
import { CueRow } from './cue-row'
import { EditCueSheet, ShiftSheet } from './cue-sheets'
import { NotFound } from '@/components/shell/not-found'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { PageList } from '@/components/ui/page'
import { flex, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { strings } from '@/lib/strings'
import { drafts, exportDraft } from '@/stores/drafts'

const text = strings.subtitles

export function DraftScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const draft = drafts.useItems((list) => list.items.find((item) => item.id === id))
  const [open, setOpen] = useState<number | 'shift' | null>(null)
  if (!draft) return <NotFound />
  return (
    <>
      <PageList
        data={draft.cues}
        initialNumToRender={4}
        keyExtractor={(_, index) => String(index)}
        ListHeaderComponent={
          <DraftHeader
            id={id}
            title={draft.scriptTitle}
            isEmpty={draft.cues.length === 0}
            onOpen={setOpen}
          />
        }
        ListEmptyComponent={
          <EmptyState icon={Captions} title={text.noCuesTitle} message={text.noCuesMessage} />
        }
        renderItem={({ item, index }) => (
          <CueRow
            draftId={id}
            index={index}
            cue={item}
            isLast={index === draft.cues.length - 1}
            onEdit={setOpen}
          />
        )}
      />
      {open === 'shift' && <ShiftSheet draft={draft} onClose={() => setOpen(null)} />}
      {typeof open === 'number' && (
        <EditCueSheet draft={draft} index={open} onClose={() => setOpen(null)} />
      )}
    </>
  )
}

const DraftHeader = memo(function DraftHeader({
  id,
  title,
  isEmpty,
  onOpen,
}: {
  id: string
  title: string
  isEmpty: boolean
  onOpen(sheet: 'shift'): void
}): ReactElement {
  const button = { style: flex.grow, disabled: isEmpty }
  function exportAs(format: 'srt' | 'txt'): void {
    const draft = drafts.find(id)
    if (draft) void exportDraft(draft, format)
  }
  return (
    <Card title={title}>
      <Text variant="note">{text.reminder}</Text>
      <Row variant="wrap">
        <Button
          {...button}
          variant="primary"
          label={text.exportSrt}
          onPress={() => exportAs('srt')}
        />
        <Button {...button} label={text.exportTxt} onPress={() => exportAs('txt')} />
        <Button {...button} label={text.shift} onPress={() => onOpen('shift')} />
      </Row>
    </Card>
  )
})
