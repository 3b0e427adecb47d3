import type { LucideIcon, LucideProps } from 'lucide-react-native'
import { memo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

/** A decorative icon. Memoised, since each of its strokes is a component. */
export const Icon = memo(function Icon({
  icon: Drawing,
  ...props
}: LucideProps & { icon: LucideIcon }): ReactElement {
  return <Drawing aria-hidden style={styles.icon} {...props} />
})

// In a browser a drawing shrinks to nothing before the text beside it does.
const styles = StyleSheet.create({ icon: { flexShrink: 0 } })
