import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useToastArea } from './toast-area'
import { Text } from '@/components/ui/text'
import { usePalette } from '@/hooks/use-palette'
import { RADIUS, SPACE } from '@/lib/theme'
import { dismissToast, useNotices } from '@/stores/notices'

const SHOWN_MS = { info: 3000, error: 7000 }

/** Lies over the header, or in the screen's `ToastArea`, and lets touches through. */
export function Toast(): ReactElement | null {
  const toast = useNotices((notices) => notices.toast)
  const area = useToastArea((state) => state.area)
  const palette = usePalette()
  const { top } = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(() => dismissToast(toast.message), SHOWN_MS[toast.tone])
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  const place = area
    ? { left: area.x, top: area.y, width: area.width, height: area.height }
    : { left: 0, right: 0, top }
  return (
    <View style={[styles.layer, place]}>
      <View
        role="alert"
        style={[
          styles.toast,
          { backgroundColor: toast.tone === 'error' ? palette.danger : palette.calm },
        ]}>
        <Text tone="onLive">{toast.message}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    justifyContent: 'flex-end',
    alignItems: 'center',
    zIndex: 10,
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    borderRadius: RADIUS,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
})
