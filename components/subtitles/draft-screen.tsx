import { FlashList } from '@shopify/flash-list'
import { useFocusEffect, useLocalSearchParams } from 'expo-router'
import Captions from 'lucide-react-native/icons/captions'
import { useCallback, useState, type ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CuePlayer } from './cue-player'
import { CueRow } from './cue-row'
import { EditCueSheet } from './cue-sheets'
import { DraftBar } from './draft-bar'
import { DraftHeader } from './draft-header'
import { useOrigin } from './use-origin'
import { NotFound } from '@/components/shell/not-found'
import { EmptyState } from '@/components/ui/empty-state'
import { flex } from '@/components/ui/row'
import { useStrings } from '@/hooks/use-strings'
import type { Cue, SubtitleDraft } from '@/lib/model'
import { CONTENT_WIDTH, SPACE } from '@/lib/theme'
import { useDraft } from '@/stores/drafts'

export function DraftScreen(): ReactElement {
  const draft = useDraft(useLocalSearchParams<{ id: string }>().id)
  return draft ? <CueEditor draft={draft} /> : <NotFound />
}

function CueEditor({ draft }: { draft: SubtitleDraft }): ReactElement {
  const text = useStrings().subtitles
  const { left, right } = useSafeAreaInsets()
  const margin = Math.max(left, right, (useWindowDimensions().width - CONTENT_WIDTH) / 2)
  const sides = { paddingHorizontal: margin + SPACE.lg }
  const origin = useOrigin(draft)
  const [editing, setEditing] = useState<number | null>(null)
  const [playing, setPlaying] = useState<Cue | null>(null)
  // The player must be gone before the Camera or the Prompter takes the audio session.
  useFocusEffect(useCallback(() => () => setPlaying(null), []))
  const { id, cues } = draft
  return (
    <View style={flex.fill}>
      <FlashList
        data={cues}
        contentContainerStyle={{ ...sides, paddingVertical: SPACE.sm }}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<DraftHeader draft={draft} origin={origin} />}
        ListEmptyComponent={
          <EmptyState icon={Captions} title={text.noCuesTitle} message={text.noCuesMessage} />
        }
        renderItem={({ item, index }) => (
          <CueRow
            draftId={id}
            cue={item}
            index={index}
            isLast={index === cues.length - 1}
            onEdit={setEditing}
            onPlay={origin.file ? setPlaying : undefined}
          />
        )}
      />
      <DraftBar draft={draft} canPlay={origin.file !== null} style={sides}>
        {playing && origin.file && (
          <CuePlayer
            file={origin.file}
            stretch={playing}
            cues={cues}
            onClose={() => setPlaying(null)}
          />
        )}
      </DraftBar>
      {editing !== null && editing < cues.length && (
        <EditCueSheet draft={draft} index={editing} onClose={() => setEditing(null)} />
      )}
    </View>
  )
}
