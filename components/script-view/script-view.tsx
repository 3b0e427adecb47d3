import { memo, useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { geometryOf, type Geometry } from './geometry'
import { ScriptLines, type ScriptLinesProps } from './script-lines'
import { strings } from '@/lib/strings'
import { PALETTES } from '@/lib/theme'
import { useSettings } from '@/stores/settings'

export type ScriptViewProps = Omit<ScriptLinesProps, 'geometry'> & {
  /** How far down the view the reading line lies, from 0 to 1. */
  readingShare: number
}

/** The script, with the line being read held on a fixed reading line. It fills its parent. */
export function ScriptView({ readingShare, ...props }: ScriptViewProps): ReactElement {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null)
  const fontSize = useSettings((settings) => settings.fontSize)
  const lineSpacing = useSettings((settings) => settings.lineSpacing)
  const mirror = useSettings((settings) => settings.mirror)
  const geometry = useMemo(
    () => size && geometryOf(size, { fontSize, lineSpacing, mirror }, readingShare),
    [size, fontSize, lineSpacing, mirror, readingShare]
  )

  return (
    <View
      testID="script-view"
      role="region"
      aria-label={strings.prompter.script}
      style={styles.view}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}>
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
