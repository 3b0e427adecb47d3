import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native'

type Spot = { pageX: number; pageY: number }
type AcceptTap = (event: GestureResponderEvent | undefined, repeats?: boolean) => boolean

const DOUBLE_TAP_MS = 400
/** How far from the first tap the second may land. */
const REACH = 32

const Accept = createContext<AcceptTap>(() => true)

/**
 * Makes a double tap count once. For a moment after a tap, an unseen cover lies where it landed,
 * so the second reaches nothing: not the same button, nor a tab, field or sheet that is there now.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [covered, setCovered] = useState<Spot | null>(null)
  const latest = useRef<Spot | null>(null)

  const accept = useCallback<AcceptTap>((event, repeats) => {
    const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {}
    // A key or a screen reader presses at no place.
    if (!pageX && !pageY) return true
    const spot = { pageX, pageY }
    // A phone picks a touch's target at once, which can be before the cover is drawn.
    if (latest.current && isNear(latest.current, spot)) return false
    latest.current = repeats ? null : spot
    setCovered(latest.current)
    return true
  }, [])

  useEffect(() => {
    if (!covered) return
    const timer = setTimeout(() => setCovered((latest.current = null)), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [covered])

  return (
    <Accept value={accept}>
      {children}
      {covered && <Cover {...covered} />}
    </Accept>
  )
}

/** Returns a function that says whether a press counts. One that `repeats` leaves no cover. */
export function useAcceptTap(): AcceptTap {
  return use(Accept)
}

function Cover({ pageX, pageY }: Spot): ReactElement {
  const place = { left: pageX - REACH, top: pageY - REACH }
  return <View collapsable={false} style={[styles.cover, place]} {...KEEP_FOCUS} />
}

function isNear(a: Spot, b: Spot): boolean {
  return Math.max(Math.abs(a.pageX - b.pageX), Math.abs(a.pageY - b.pageY)) < REACH
}

const KEEP_FOCUS = Platform.select({
  web: { onMouseDown: (event: Event) => event.preventDefault() } as object,
})

const styles = StyleSheet.create({
  cover: {
    position: Platform.OS === 'web' ? ('fixed' as 'absolute') : 'absolute',
    width: 2 * REACH,
    height: 2 * REACH,
    pointerEvents: 'auto',
  },
})
