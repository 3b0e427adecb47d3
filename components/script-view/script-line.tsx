import { memo, type ReactElement } from 'react'
import { Platform, StyleSheet, Text } from 'react-native'
import { GUTTER } from './geometry'
import type { ParsedScript } from '@/lib/script/parse'
import type { Span } from '@/lib/script/spans'
import { shadeLine, type Marks } from '@/lib/script/shading'
import { SCRIPT_FONT, STAGE } from '@/lib/theme'

type Props = Marks & {
  script: ParsedScript
  line: Span
  index: number
  fontSize: number
  lineHeight: number
}

/** The font's own line height. Android clips glyphs in a tighter one. */
const GLYPH_BOX = 1.45

export const ScriptLine = memo(function ScriptLine({
  script,
  line,
  index,
  fontSize,
  lineHeight,
  ...marks
}: Props): ReactElement {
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
          fontSize,
          height: box,
          lineHeight: box,
          top: index * lineHeight + (lineHeight - box) / 2,
        },
      ]}>
      {shadeLine(script, line, marks).map(({ text, shade }, at) => (
        <Text key={at} testID={`shade-${shade}`} style={styles[shade]}>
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
    // A browser then lays out only the line that changed.
    ...Platform.select({ web: { contain: 'strict' } as object }),
  },
  behind: { color: STAGE.behind },
  matched: { color: STAGE.matched, backgroundColor: STAGE.matchedShade },
  current: { color: STAGE.current },
  ahead: { color: STAGE.ahead },
  direction: { color: STAGE.direction },
})
