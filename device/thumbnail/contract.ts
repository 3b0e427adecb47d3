/** One frame of a video, filling its parent. It is held in memory only, so nothing outlives it. */
export type ThumbnailProps = { uri: string; seconds: number; onError(cause: unknown): void }
