import { memo, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { geometryOf, type Geometry } from './geometry'
import { ScriptLines, type ScriptLinesProps } from './script-lines'
import { strings } from '@/lib/strings'
import { PALETTES } from '@/lib/theme'
import { useSettings } from '@/stores/settings'

type ScriptViewProps = Omit<ScriptLinesProps, 'geometry'> & {
  /** How far down the view the reading line lies, from 0 to 1. */
  readingShare: number
}

/** The script, with the line being read held on a fixed reading line. It fills its parent. */
export function ScriptView({ readingShare, ...props }: ScriptViewProps): ReactElement {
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
  const fontSize = useSettings((settings) => settings.fontSize)
  const lineSpacing = useSettings((settings) => settings.lineSpacing)
  const mirror = useSettings((settings) => settings.mirror)
  const geometry = useMemo(
    () =>
      height > 0 && geometryOf({ width, height }, { fontSize, lineSpacing, mirror }, readingShare),
    [width, height, fontSize, lineSpacing, mirror, readingShare]
  )

  return (
    <View
      ref={view}
      testID="script-view"
      role="region"
      aria-label={strings.prompter.script}
      style={styles.view}
      onLayout={({ nativeEvent: { layout } }) => resize(layout)}>
      {geometry && (
        <>
          <ScriptLines geometry={geometry} {...props} />
          <Notch geometry={geometry} />
        </>
      )}
    </View>
  )
}

const Notch = memo(function Notch({ geometry }: { geometry: Geometry }): ReactElement {
  const top = geometry.readingTop + geometry.lineHeight / 2 - NOTCH
  return (
    <View
      testID="reading-line"
      style={[styles.notch, { top }, geometry.isMirrored ? styles.right : styles.left]}
    />
  )
})

const NOTCH = 8

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  left: { left: 2 },
  right: { right: 2, transform: [{ scaleX: -1 }] },
  notch: {
    position: 'absolute',
    borderTopWidth: NOTCH,
    borderBottomWidth: NOTCH,
    borderLeftWidth: 1.4 * NOTCH,
    borderColor: 'transparent',
    borderLeftColor: PALETTES.dark.live,
  },
})
