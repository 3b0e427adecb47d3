import { useLocalSearchParams } from 'expo-router'
import Captions from 'lucide-react-native/icons/captions'
import { memo, useDeferredValue, useState, type ReactElement } from 'react'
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
import { drafts, exportDraft, useDraft } from '@/stores/drafts'

/** A cue's index opens its editor. */
type OpenSheet = number | 'shift'

const text = strings.subtitles

export function DraftScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const draft = useDraft(id)
  const [open, setOpen] = useState<OpenSheet | null>(null)
  // A split or a merge changes the list only at its far end, which can wait.
  const count = useDeferredValue(draft?.cues.length ?? 0)
  if (!draft) return <NotFound />
  return (
    <>
      <CueList id={id} title={draft.scriptTitle} count={count} onOpen={setOpen} />
      {open === 'shift' && <ShiftSheet draft={draft} onClose={() => setOpen(null)} />}
      {typeof open === 'number' && (
        <EditCueSheet draft={draft} index={open} onClose={() => setOpen(null)} />
      )}
    </>
  )
}

const CueList = memo(function CueList({
  id,
  title,
  count,
  onOpen,
}: {
  id: string
  title: string
  count: number
  onOpen(sheet: OpenSheet): void
}): ReactElement {
  return (
    <PageList
      data={Array.from({ length: count }, (_, index) => index)}
      initialNumToRender={4}
      ListHeaderComponent={
        <DraftHeader id={id} title={title} isEmpty={count === 0} onOpen={onOpen} />
      }
      ListEmptyComponent={
        <EmptyState icon={Captions} title={text.noCuesTitle} message={text.noCuesMessage} />
      }
      renderItem={({ index }) => (
        <CueRow draftId={id} index={index} isLast={index === count - 1} onEdit={onOpen} />
      )}
    />
  )
})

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
