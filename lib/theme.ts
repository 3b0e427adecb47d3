const light = {
  page: '#F3ECE0',
  sheet: '#FCF9F3',
  fill: '#E9DFCF',
  text: '#1E1813',
  mutedText: '#62584E',
  rule: '#D5C9B7',
  edge: '#8A7E70',
  live: '#A8431F',
  onLive: '#FFFBF5',
  calm: '#4C6449',
  danger: '#B3261E',
}

export type Palette = typeof light

const dark: Palette = {
  page: '#161311',
  sheet: '#221D19',
  fill: '#302923',
  text: '#F3EADF',
  mutedText: '#B8AB9B',
  rule: '#40372F',
  edge: '#80756A',
  live: '#EB8A63',
  onLive: '#1B0F09',
  calm: '#A3BA9D',
  danger: '#FF9C92',
}

export const PALETTES = { light, dark }

/** The script's own colours, the same in both themes. */
export const STAGE = {
  ground: '#0B0A09',
  current: '#FFFFFF',
  matched: '#B8945F',
  matchedShade: 'rgba(242, 184, 102, 0.10)',
  ahead: '#C6BEB3',
  behind: '#857D74',
  direction: '#93A88F',
  record: '#D92D20',
  scrim: 'rgba(11, 10, 9, 0.7)',
}

export const BACKDROP = 'rgba(11, 10, 9, 0.55)'
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 }
export const RADIUS = 8
export const TARGET = 44
export const CONTENT_WIDTH = 720
export const SCRIPT_FONT = 'NotoSansHK_500Medium'
