import { clamp } from '@/lib/collections'
import type { Settings } from '@/lib/model'
import type { Rows } from '@/lib/script/framing'

/** The side of the screen that narrowed text keeps to. */
export type Side = 'left' | 'centre' | 'right'

export type Geometry = Rows & {
  /** The column that holds the text and its gutters. */
  left: number
  width: number
  isMirrored: boolean
  fontSize: number
  lineHeight: number
  emsPerLine: number
  /** From the top of the view to the top of its first whole line. */
  inset: number
}

export const GUTTER = 22

/** Two whole lines, and the half that fixed scroll travels above the reading line. */
const LEAST_LINES = 2.5
const LEAST_EMS = 3.1
/** Enough to keep most sentences' starts in sight, and the eyes still near the lens. */
const ROWS_ABOVE = 2
/** Room for kerning, and for glyphs that come from another font. */
const WIDTH_MARGIN = 0.98
const SPARE_ON_LEFT = { left: 0, centre: 0.5, right: 1 }

export function geometryOf(
  view: { width: number; height: number },
  settings: Pick<Settings, 'fontSize' | 'lineSpacing' | 'mirror' | 'textWidth'>,
  readingFraction: number,
  side: Side
): Geometry {
  const { height } = view
  const { lineSpacing } = settings
  const textWidth = (view.width - 2 * GUTTER) * settings.textWidth
  const largest = Math.floor(Math.min(height / LEAST_LINES / lineSpacing, textWidth / LEAST_EMS))
  const fontSize = clamp(largest, 1, settings.fontSize)
  const lineHeight = Math.round(fontSize * lineSpacing)
  const rows = Math.max(2, Math.floor(height / lineHeight))
  const spare = height - rows * lineHeight
  const wantedAbove = Math.max(ROWS_ABOVE, Math.round(rows * readingFraction - 0.5))
  const width = textWidth + 2 * GUTTER
  return {
    left: (view.width - width) * SPARE_ON_LEFT[side],
    width,
    isMirrored: settings.mirror,
    fontSize,
    lineHeight,
    emsPerLine: (textWidth / fontSize) * WIDTH_MARGIN,
    rows,
    rowsAbove: Math.min(wantedAbove, Math.floor((rows - 1) / 2)),
    inset: Math.round(clamp(spare, 0, lineHeight / (rows > 2 ? 8 : 2))),
  }
}
