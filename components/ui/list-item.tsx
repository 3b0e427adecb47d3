import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from './card'
import { flex, Row } from './row'
import { Touchable } from './touchable'
import { Text } from './text'
import { SPACE } from '@/lib/theme'

type Props = {
  title: string
  /** Zero shows the whole title. */
  titleLines?: number
  badge?: ReactNode
  detail?: string
  note?: string
  /** A button at the end of the row. */
  action?: ReactNode
  onPress(): void
  onLongPress?(): void
}

export function ListItem({
  title,
  titleLines = 2,
  badge,
  detail,
  note,
  action,
  onPress,
  onLongPress,
}: Props): ReactElement {
  return (
    <Card variant="flush">
      <Touchable style={styles.main} onPress={onPress} onLongPress={onLongPress}>
        <Row variant="wrap" style={styles.title}>
          <Text variant="label" numberOfLines={titleLines} style={flex.shrink}>
            {title}
          </Text>
          {badge}
        </Row>
        {detail ? (
          <Text tone="mutedText" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
        {note ? <Text variant="note">{note}</Text> : null}
      </Touchable>
      {action}
    </Card>
  )
}

const styles = StyleSheet.create({
  title: { rowGap: SPACE.xs },
  main: {
    flex: 1,
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
    justifyContent: 'center',
  },
})
