import Play from 'lucide-react-native/icons/play'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { CueActions, type CueActionsProps } from './cue-actions'
import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { Icon } from '@/components/ui/icon'
import { flex, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { usePalette } from '@/hooks/use-palette'
import { useStrings } from '@/hooks/use-strings'
import type { Cue } from '@/lib/model'
import { formatTimecode } from '@/lib/subtitles/editing'
import { SPACE } from '@/lib/theme'

type Props = CueActionsProps & { cue: Cue; onPlay?(cue: Cue): void }

export const CueRow = memo(function CueRow({ cue, onPlay, ...actions }: Props): ReactElement {
  const text = useStrings().subtitles
  const { mutedText } = usePalette()
  const content = (
    <View style={styles.content}>
      <Row variant="wrap">
        <Text variant="note">{`${actions.index + 1} · ${formatTimecode(cue.startMs)} → ${formatTimecode(cue.endMs)}`}</Text>
        {cue.mark && <Chip variant="live" label={text.marks[cue.mark]} />}
      </Row>
      <Text tone={cue.mark ? 'mutedText' : 'text'}>{cue.text}</Text>
    </View>
  )
  return (
    <Card testID="cue" style={styles.card}>
      {onPlay ? (
        // A copy, so that a second tap plays the cue again.
        <Touchable accessibilityHint={text.play} onPress={() => onPlay({ ...cue })}>
          <Row>
            <View style={flex.fill}>{content}</View>
            <Icon icon={Play} color={mutedText} size={18} />
          </Row>
        </Touchable>
      ) : (
        content
      )}
      <CueActions {...actions} />
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingTop: SPACE.md, paddingBottom: 0, marginBottom: SPACE.sm },
  content: { gap: SPACE.xs },
})
