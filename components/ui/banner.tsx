import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from './button'
import { Row } from './row'
import { Text } from './text'
import { usePalette } from '@/hooks/use-palette'
import { RADIUS, SPACE } from '@/lib/theme'

type Props = { message: string; action?: { label: string; onPress(): void } }

export function Banner({ message, action }: Props): ReactElement {
  return (
    <Row
      variant="wrap"
      role="status"
      style={[styles.banner, { backgroundColor: usePalette().fill }]}>
      <Text variant="note" tone="text" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} />}
    </Row>
  )
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
})
