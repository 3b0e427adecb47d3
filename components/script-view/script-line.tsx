import { memo, type ReactElement } from 'react'
import { StyleSheet, Text } from 'react-native'
import { GUTTER } from './geometry'
import type { Stage } from './stage'
import { shadeLine, type Marks } from '@/lib/script/shading'
import { SCRIPT_FONT, STAGE } from '@/lib/theme'

/** `index` is the line's number in the script, and `row` its place in its parent. */
type Props = Marks & { stage: Stage; index: number; row: number }

/** The font's own line height. Android clips glyphs in a tighter one. */
const GLYPH_BOX = 1.45

export const ScriptLine = memo(function ScriptLine({
  stage,
  index,
  row,
  ...marks
}: Props): ReactElement {
  const { script, layout, geometry } = stage
  const { fontSize, lineHeight } = geometry
  const line = layout.line(index)!
  const box = Math.round(fontSize * GLYPH_BOX)
  return (
    <Text
      testID="script-line"
      allowFontScaling={false}
      numberOfLines={1}
      ellipsizeMode="clip"
      style={[
        styles.line,
        {
          fontSize: fontSize * line.scale,
          height: box,
          lineHeight: box,
          top: row * lineHeight + (lineHeight - box) / 2,
        },
      ]}>
      {shadeLine(script, line, marks).map(({ key, text, shade }) => (
        <Text key={key} testID={`shade-${shade}`} style={styles[shade]}>
          {text}
        </Text>
      ))}
    </Text>
  )
})

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: GUTTER,
    right: 0,
    fontFamily: SCRIPT_FONT,
    textAlign: 'left',
    userSelect: 'none',
  },
  behind: { color: STAGE.behind },
  matched: { color: STAGE.matched, backgroundColor: STAGE.matchedShade },
  current: { color: STAGE.current },
  ahead: { color: STAGE.ahead },
  direction: { color: STAGE.direction },
})
