import type { ReactElement } from 'react'
import type { ThumbnailProps } from './contract'

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const

export function Thumbnail({ uri, seconds, onError }: ThumbnailProps): ReactElement {
  return (
    <video
      src={`${uri}#t=${seconds}`}
      preload="metadata"
      style={FILL}
      muted
      playsInline
      aria-hidden
      onError={({ currentTarget }) => onError(currentTarget.error?.message)}
    />
  )
}
