export type StopReason = 'finished' | 'interrupted' | 'storage-full'

type Filming = {
  calledAt: number
  firstBytesAt: number | null
  bytes: number
  grewAt: number
}

type Stop = { reason: StopReason; askedAt: number; sentAt: number | null }

export type TakeState =
  | { phase: 'idle' }
  | { phase: 'preparing'; cancelled: boolean }
  | ({ phase: 'recording' } & Filming)
  | ({ phase: 'stopping'; stop: Stop } & Filming)
  | ({ phase: 'saving'; stop: Stop | null } & Filming)

export type TakeEvent =
  | { type: 'record' | 'called' | 'stop-sent' | 'ended' | 'done' }
  | { type: 'size'; bytes: number }
  | { type: 'stop'; reason: StopReason }

export const IDLE: TakeState = { phase: 'idle' }

const MIN_TAKE_MS = 1000
const ANSWER_TIMEOUT_MS = 10_000
const NO_FILE_MS = 5000
const NO_GROWTH_MS = 15_000
const RESERVE_BYTES = 200 * 2 ** 20

/** One take: idle → preparing → recording → stopping → saving → idle. Other events do nothing. */
export function advance(state: TakeState, event: TakeEvent, now: number): TakeState {
  if (event.type === 'done') return IDLE
  if (state.phase === 'idle')
    return event.type === 'record' ? { phase: 'preparing', cancelled: false } : state
  if (state.phase === 'saving') return state
  if (state.phase === 'preparing') {
    if (event.type === 'stop') return { ...state, cancelled: true }
    if (event.type !== 'called' || state.cancelled) return state
    return { phase: 'recording', calledAt: now, firstBytesAt: null, bytes: 0, grewAt: now }
  }
  if (event.type === 'size' && event.bytes > state.bytes) {
    return { ...state, bytes: event.bytes, grewAt: now, firstBytesAt: state.firstBytesAt ?? now }
  }
  if (event.type === 'ended') return { stop: null, ...state, phase: 'saving' }
  if (state.phase === 'recording' && event.type === 'stop') {
    return {
      ...state,
      phase: 'stopping',
      stop: { reason: event.reason, askedAt: now, sentAt: null },
    }
  }
  if (state.phase === 'stopping' && event.type === 'stop-sent' && state.stop.sentAt === null) {
    return { ...state, stop: { ...state.stop, sentAt: now } }
  }
  return state
}

/** iOS can lose a stop that comes right after the start, so Finish waits. An interruption cannot. */
export function isStopDue(state: TakeState, now: number): boolean {
  if (state.phase !== 'stopping') return false
  return state.stop.reason === 'interrupted' || now - state.calledAt >= MIN_TAKE_MS
}

export function isAnswerOverdue(state: TakeState, now: number): boolean {
  return state.phase === 'stopping' && now - state.stop.askedAt >= ANSWER_TIMEOUT_MS
}

/** A hint only: how evenly a phone's file grows is not known, so this never ends a take. */
export function seemsStalled(state: TakeState, now: number): boolean {
  if (state.phase !== 'recording') return false
  return now - state.grewAt >= (state.firstBytesAt === null ? NO_FILE_MS : NO_GROWTH_MS)
}

/** `copyBytes` is the room that the copy as MP4 will need. Unknown free space is not full. */
export function isStorageFull(freeBytes: number | null, copyBytes = 0): boolean {
  return freeBytes !== null && freeBytes < RESERVE_BYTES + copyBytes
}

/** The clock time of the video's first frame, which no platform reports. */
export function videoZero(
  state: TakeState & { phase: 'saving' },
  durationMs: number | null
): number {
  const { calledAt, firstBytesAt, stop } = state
  const fallback = firstBytesAt ?? calledAt
  if (durationMs === null || !stop?.sentAt || stop.reason === 'interrupted') return fallback
  const zero = stop.sentAt - durationMs
  // A file runs a few frames past the stop call, which puts the estimate just before the start.
  const isPlausible = zero >= calledAt - MIN_TAKE_MS && zero <= fallback + MIN_TAKE_MS
  return isPlausible ? Math.max(zero, calledAt) : fallback
}
