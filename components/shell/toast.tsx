import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Text } from '@/components/ui/text'
import { usePalette } from '@/hooks/use-palette'
import { RADIUS, SPACE } from '@/lib/theme'
import { dismissToast, useNotices } from '@/stores/notices'

const SHOWN_MS = { info: 3000, error: 7000 }

/** Lies over the header and lets touches through, so that it hides no text and blocks no control. */
export function Toast(): ReactElement | null {
  const toast = useNotices((notices) => notices.toast)
  const palette = usePalette()
  const { top } = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(dismissToast, SHOWN_MS[toast.tone])
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  return (
    <View style={[styles.layer, { top: top + SPACE.sm }]}>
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
    left: SPACE.lg,
    right: SPACE.lg,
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
