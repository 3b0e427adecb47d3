import { clamp } from '@/lib/collections'
import type { Settings } from '@/lib/model'

export type Geometry = {
  width: number
  isMirrored: boolean
  fontSize: number
  lineHeight: number
  emsPerLine: number
  /** From the top of the view to the top of the line being read. */
  readingTop: number
  linesInView: number
}

export const GUTTER = 22

/** Two whole lines, and the half that fixed scroll travels above the reading line. */
const LEAST_LINES = 2.5
/** Room for kerning, and for glyphs that come from another font. */
const WIDTH_MARGIN = 0.98

export function geometryOf(
  { width, height }: { width: number; height: number },
  { fontSize: wanted, lineSpacing, mirror }: Pick<Settings, 'fontSize' | 'lineSpacing' | 'mirror'>,
  readingShare: number
): Geometry {
  const fontSize = Math.max(1, Math.min(wanted, Math.floor(height / LEAST_LINES / lineSpacing)))
  const lineHeight = Math.round(fontSize * lineSpacing)
  return {
    width,
    isMirrored: mirror,
    fontSize,
    lineHeight,
    emsPerLine: ((width - 2 * GUTTER) / fontSize) * WIDTH_MARGIN,
    readingTop: Math.round(
      clamp(height * readingShare - lineHeight / 2, lineHeight / 2, height - 2 * lineHeight)
    ),
    linesInView: Math.ceil(height / lineHeight),
  }
}
