import { useIsFocused } from 'expo-router'
import { useEffect, useRef, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native'
import { create } from 'zustand'

/** Where in the window the screen in front wants toasts, if it has said. */
export const useToastArea = create<{ area: LayoutRectangle | null }>(() => ({ area: null }))

/** Fills its parent. While its screen is in front, toasts lie along that parent's bottom edge. */
export function ToastArea(): ReactElement | null {
  return useIsFocused() ? <MeasuredArea /> : null
}

function MeasuredArea(): ReactElement {
  const view = useRef<View>(null)
  // Turning the screen can move the parent without resizing it.
  const screen = useWindowDimensions()
  useEffect(measure, [screen])
  useEffect(() => () => useToastArea.setState({ area: null }), [])

  function measure(): void {
    view.current?.measure((_x, _y, width, height, x, y) => {
      if (view.current) useToastArea.setState({ area: { x, y, width, height } })
    })
  }
  return <View ref={view} onLayout={measure} style={styles.area} />
}

const styles = StyleSheet.create({
  area: { position: 'absolute', inset: 0, pointerEvents: 'none' },
})
