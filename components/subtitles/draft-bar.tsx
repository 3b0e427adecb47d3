import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from '@/components/ui/button'
import { flex, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { usePalette } from '@/hooks/use-palette'
import { useStrings } from '@/hooks/use-strings'
import type { SubtitleDraft } from '@/lib/model'
import { SPACE } from '@/lib/theme'
import { lastEdit, undoEdit } from '@/stores/drafts'

type Props = Pick<ViewProps, 'style' | 'children'> & { draft: SubtitleDraft; canPlay: boolean }

/** Stays in view below the cues: what the last edit did, and Undo. */
export function DraftBar({ draft, canPlay, style, children }: Props): ReactElement {
  const text = useStrings().subtitles
  const { sheet, rule } = usePalette()
  const paddingBottom = SPACE.xs + useSafeAreaInsets().bottom
  const note = lastEdit(draft)
  return (
    <View style={[styles.bar, { backgroundColor: sheet, borderColor: rule, paddingBottom }, style]}>
      {children}
      <Row>
        <Text
          variant="note"
          tone={note ? 'text' : 'mutedText'}
          aria-live="polite"
          style={flex.fill}>
          {note ?? (canPlay ? text.playHint : '')}
        </Text>
        <Button
          variant="ghost"
          icon={Undo}
          label={text.undo}
          disabled={!note}
          onPress={() => undoEdit(draft.id)}
        />
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: SPACE.xs },
})
