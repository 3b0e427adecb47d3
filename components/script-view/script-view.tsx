import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { geometryOf, type Side } from './geometry'
import { ScriptLines } from './script-lines'
import type { ReadingStore } from './stage'
import { useStrings } from '@/hooks/use-strings'
import { LineLayout } from '@/lib/script/layout'
import type { ParsedScript } from '@/lib/script/parse'
import { useSettings } from '@/stores/settings'

export type Placing = {
  /** How far down the view the reading line lies at least, from 0 to a half. */
  readingFraction?: number
  side?: Side
}

type Props = Placing & {
  script: ParsedScript
  reading: ReadingStore
  onTapSentence?(index: number): void
}

/** The script, with the words to say next on screen. It fills its parent. */
export function ScriptView({
  script,
  reading,
  readingFraction = 0,
  side = 'centre',
  onTapSentence,
}: Props): ReactElement {
  const strings = useStrings()
  const view = useRef<View>(null)
  const [width, setWidth] = useState(0)
  const [height, setHeight] = useState(0)
  function resize(size: { width: number; height: number }): void {
    if (size.width === 0 || size.height === 0) return
    setWidth(Math.round(size.width))
    setHeight(Math.round(size.height))
  }
  // `onLayout` comes a frame or two later, and the stage would show empty until then.
  useLayoutEffect(() => resize(view.current!.getBoundingClientRect()), [])
  const settings = useSettings(
    useShallow(({ fontSize, lineSpacing, mirror, textWidth }) => ({
      fontSize,
      lineSpacing,
      mirror,
      textWidth,
    }))
  )
  const geometry = useMemo(
    () => geometryOf({ width, height }, settings, readingFraction, side),
    [width, height, settings, readingFraction, side]
  )
  const { emsPerLine } = geometry
  const layout = useMemo(() => new LineLayout(script.shown, emsPerLine), [script, emsPerLine])
  const stage = useMemo(
    () => ({ script, reading, layout, geometry }),
    [script, reading, layout, geometry]
  )

  return (
    <View
      ref={view}
      testID="script-view"
      role="region"
      aria-label={strings.prompter.script}
      style={styles.view}
      onLayout={({ nativeEvent: { layout: size } }) => resize(size)}>
      {height > 0 && <ScriptLines stage={stage} onTapSentence={onTapSentence} />}
    </View>
  )
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
})
