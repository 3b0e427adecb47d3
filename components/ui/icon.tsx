import type { LucideIcon, LucideProps } from 'lucide-react-native'
import { memo, type ReactElement } from 'react'

/** A decorative icon. Memoised, since each of its strokes is a component. */
export const Icon = memo(function Icon({
  icon: Drawing,
  ...props
}: LucideProps & { icon: LucideIcon }): ReactElement {
  return <Drawing aria-hidden {...props} />
})
