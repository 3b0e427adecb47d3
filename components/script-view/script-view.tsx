import { memo, useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { geometryOf } from './geometry'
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
  const isMirrored = useSettings((settings) => settings.mirror)
  const geometry = useMemo(
    () => size && geometryOf(size, { fontSize, lineSpacing }, readingShare),
    [size, fontSize, lineSpacing, readingShare]
  )

  return (
    <View
      testID="script-view"
      role="region"
      aria-label={strings.prompter.script}
      style={[styles.view, isMirrored && styles.mirrored]}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}>
      {geometry && (
        <>
          <ScriptLines geometry={geometry} {...props} />
          <Notch middle={geometry.readingTop + geometry.lineHeight / 2} />
        </>
      )}
    </View>
  )
}

const Notch = memo(function Notch({ middle }: { middle: number }): ReactElement {
  return <View testID="reading-line" style={[styles.notch, { top: middle - NOTCH }]} />
})

const NOTCH = 8

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
  notch: {
    position: 'absolute',
    left: 2,
    borderTopWidth: NOTCH,
    borderBottomWidth: NOTCH,
    borderLeftWidth: 1.4 * NOTCH,
    borderColor: 'transparent',
    borderLeftColor: PALETTES.dark.live,
  },
})
