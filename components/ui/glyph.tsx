import type { LucideIcon, LucideProps } from 'lucide-react-native'
import { memo, type ReactElement } from 'react'

/** A decorative icon. Memoised, since each of its strokes is a component. */
export const Glyph = memo(function Glyph({
  icon: Icon,
  ...props
}: LucideProps & { icon: LucideIcon }): ReactElement {
  return <Icon aria-hidden {...props} />
})
