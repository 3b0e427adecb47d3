import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from './icon'
import { Row } from './row'
import { Text } from './text'
import { usePalette } from '@/hooks/use-palette'
import { SPACE } from '@/lib/theme'

type Props = { icon: LucideIcon; title: string; message: string; children?: ReactNode }

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <Icon icon={icon} color={usePalette().mutedText} size={40} strokeWidth={1.25} />
      <Text variant="title" role="heading" aria-level={2} style={styles.text}>
        {title}
      </Text>
      <Text tone="mutedText" style={styles.text}>
        {message}
      </Text>
      <Row variant="wrap" style={styles.actions}>
        {children}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  text: { textAlign: 'center', maxWidth: 340 },
  actions: { justifyContent: 'center', marginTop: SPACE.sm },
})
